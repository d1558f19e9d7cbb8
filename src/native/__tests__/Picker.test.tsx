import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device, native } from '../../test-utils/native/nativeModules';
import { Picker } from '../Picker';

const isAndroid = Platform.OS === 'android';

/** `shown` is what the system's picker was given, and `pick` answers as it would. */
function open(props) {
  const dialog = props.mode === 'date' ? native.RNCDatePicker : native.RNCTimePicker;
  let answer;
  dialog.open.mockReturnValue(new Promise(resolve => (answer = resolve)));
  const heard = { onChange: jest.fn(), onClose: jest.fn() };
  render(<Picker label="When" {...props} onChange={jest.fn()} onClose={jest.fn()} />);
  screen.rerender(<Picker label="When" {...props} {...heard} />);

  const given = isAndroid ? dialog.open.mock.calls[0][0] : screen.root.props;
  const pick = instant =>
    act(async () => {
      const picked = { timestamp: Date.parse(instant), utcOffset: 0 };
      if (isAndroid) answer({ ...picked, action: `${props.mode}SetAction` });
      else fireEvent(screen.root, 'change', { nativeEvent: picked });
    });
  return { ...heard, dialog, answer, pick, shown: { ...given, value: given.value ?? given.date } };
}

test('a date keeps its day on a phone far from UTC', async () => {
  device.timeZone = 'Pacific/Kiritimati';
  const { shown, pick, onChange } = open({
    mode: 'date',
    value: '2027-06-12',
    minDate: '2027-06-09',
  });
  expect(shown.value).toBe(Date.parse('2027-06-12T12:00+14:00'));
  expect(shown.minimumDate).toBe(Date.parse('2027-06-09T12:00+14:00'));

  await pick('2027-06-13T00:30+14:00');
  expect(onChange.mock.calls).toEqual([['2027-06-13']]);
});

test("a time is the phone's wall clock, and only Android's dialog closes on a pick", async () => {
  const { shown, pick, onChange, onClose, dialog } = open({ mode: 'time', value: '02:30' });
  expect(shown.value).toBe(Date.parse('2025-01-15T02:30-05:00'));

  await pick('2025-01-15T23:45-05:00');
  expect(onChange.mock.calls).toEqual([['23:45']]);
  expect(dialog.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test.each([
    ['is dismissed', () => ({ action: 'dismissedAction' })],
    ["can't open", () => Promise.reject(new Error('No activity'))],
  ])('a dialog that %s closes and changes nothing', async (_, outcome) => {
    const { answer, onChange, onClose } = open({ mode: 'date', value: '2027-06-12' });
    await act(async () => answer(outcome()));
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a birth date starts on the list of years, and the dialog leaves with its screen', () => {
    const { shown, dialog } = open({
      mode: 'date',
      value: '2011-01-01',
      minDate: '1947-01-01',
      maxDate: '2019-01-01',
    });
    expect(shown.startOnYearSelection).toBe(true);
    screen.unmount();
    expect(dialog.dismiss).toHaveBeenCalled();
  });
}
