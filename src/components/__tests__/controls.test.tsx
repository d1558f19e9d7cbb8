import { screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { renderUi, tap, wait } from '../../test-utils/renderUi';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { SearchField } from '../forms/SearchField';
import { Stepper } from '../forms/Stepper';
import { WeekdayPicker } from '../forms/WeekdayPicker';
import { ProgressBar } from '../ProgressBar';
import { Ring } from '../Ring';
import { Segments } from '../Segments';
import { SwipeRow } from '../SwipeRow';
import { SwitchRow } from '../SwitchRow';

function Held({ control: Control, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return <Control value={value} onChange={setValue} {...props} />;
}

beforeEach(() => jest.useFakeTimers());

test('a button takes no tap until its work is done, and shows that it is busy if that lasts', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  renderUi(<Button label="Send" onPress={onPress} />);
  await tap('Send');
  await tap('Send');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  await wait(200);
  expect(screen.getByRole('button')).toBeBusy();
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();
});

test('a quick save shows no spinner, and a double tap on its button saves once', async () => {
  const onPress = jest.fn().mockResolvedValue();
  renderUi(<Button label="Log it" onPress={onPress} />);
  await tap('Log it');
  await wait(300);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  await tap('Log it');
  expect(onPress).toHaveBeenCalledTimes(1);
  await wait(200);
  await tap('Log it');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a quick save does not render its button', async () => {
  const onRender = jest.fn();
  const save = jest.fn(() => new Promise(resolve => setTimeout(resolve, 20)));
  renderUi(
    <Profiler id="button" onRender={onRender}>
      <Button label="Log it" onPress={save} />
    </Profiler>,
  );
  onRender.mockClear();
  await tap('Log it');
  await wait(600);
  expect(save).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

test('a button spins until both its press and its form have finished', async () => {
  const save = () => new Promise(resolve => setTimeout(resolve, 300));
  renderUi(<Button label="Save" onPress={save} />);
  await tap('Save');
  screen.rerender(<Button busy label="Save" onPress={save} />);
  await wait(400);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();
  screen.rerender(<Button label="Save" onPress={save} />);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});

test('a button with nothing to wait for counts every tap', async () => {
  const onPress = jest.fn();
  renderUi(<Button label="Select all" onPress={onPress} />);
  await tap('Select all');
  await tap('Select all');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a stepper lands exactly on its limit and stops', async () => {
  const { haptics } = renderUi(
    <Held
      control={Stepper}
      label="Protein"
      initial={1.2}
      min={1.2}
      max={1.5}
      step={0.1}
      format={String}
    />,
  );
  for (let taps = 0; taps < 4; taps++) await tap('Increase Protein');
  expect(screen.getByText('1.5')).toBeVisible();
  expect(screen.getByLabelText('Increase Protein')).toBeDisabled();
  expect(haptics.step).toHaveBeenCalledTimes(3);
});

test('weekdays come out in order', async () => {
  const onChange = jest.fn();
  renderUi(<WeekdayPicker label="Days" value={[3, 7]} onChange={onChange} />);
  await tap('Monday', 'checkbox');
  expect(onChange).toHaveBeenCalledWith([1, 3, 7]);
});

test('switches and segments tell their state', async () => {
  const options = ['Goals', 'Messages'].map(label => ({ label, value: label }));
  renderUi(
    <>
      <Held control={SwitchRow} title="Water" initial={false} />
      <Held control={Segments} label="View" initial="Goals" options={options} />
    </>,
  );
  await tap('Water', 'switch');
  await tap('Messages', 'tab');
  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Messages');
});

test('a search can be cleared', async () => {
  renderUi(<Held control={SearchField} label="Foods" initial="rice" />);
  await tap('Clear search');
  expect(screen.getByLabelText('Foods')).toHaveDisplayValue('');
});

test('a row that a swipe deletes has a button for it too', async () => {
  const [onDelete, onPress] = [jest.fn(), jest.fn()];
  renderUi(
    <SwipeRow title="Banana" deleteLabel="Delete Banana" onDelete={onDelete} onPress={onPress} />,
  );
  await tap('Delete Banana');
  expect(onDelete).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [0.62, 62],
  [1.4, 100],
  [0 / 0, 0],
])('a progress of %d is read out as %d', (progress, now) => {
  renderUi(
    <>
      <Ring label="Carbs" progress={progress} />
      <ProgressBar label="Water" progress={progress} />
    </>,
  );
  for (const label of ['Carbs', 'Water'])
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ now });
});

test('an error state offers another try and keeps technical words to itself', async () => {
  const onRetry = jest.fn();
  renderUi(<ErrorState error={new TypeError('x is undefined')} onRetry={onRetry} />);
  await tap('Try again');
  expect(onRetry).toHaveBeenCalled();
  expect(screen.queryByText(/undefined/)).toBeNull();
});
