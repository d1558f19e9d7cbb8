import { screen } from '@testing-library/react-native';
import { renderUi, tap } from '../../test-utils/renderUi';
import { CrashBoundary } from '../CrashBoundary';
import { Text } from '../Text';

afterEach(() => jest.restoreAllMocks());

test('a screen that fails to draw is reported once, and the user can start again', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const failure = new Error('55 kg is not a date');
  const onCrash = jest.fn();
  let broken = true;
  function Flaky() {
    if (broken) throw failure;
    return <Text>Today</Text>;
  }

  renderUi(
    <CrashBoundary onCrash={onCrash}>
      <Flaky />
    </CrashBoundary>,
  );
  expect(screen.getByText('Topoff tripped up')).toBeOnTheScreen();
  expect(screen.queryByText(/55 kg/)).toBeNull();
  expect(onCrash.mock.calls).toEqual([[failure]]);

  broken = false;
  await tap('Start again');
  expect(screen.getByText('Today')).toBeOnTheScreen();
});
