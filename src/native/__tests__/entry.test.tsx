import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform, RefreshControl } from 'react-native';
import { systemClock, wallClockIn } from '../../../server/src/clock';
import { journalOf } from '../../../server/src/test-utils/journal';
import { PASSWORD, setUpTestApp } from '../../../server/src/test-utils/testApp';
import { HeldRequest } from '../../test-utils/native/HeldRequest';
import { device, native } from '../../test-utils/native/nativeModules';
import { deliverTo, fetchOver } from '../../test-utils/phone/wire';

jest.mock('../../../app.json', () => ({
  ...jest.requireActual('../../../app.json'),
  apiUrl: 'https://topoff.test/',
}));
// Each platform's own ScrollView places the refresh control: Android's goes inside it.
jest.unmock('react-native/Libraries/Components/ScrollView/ScrollView');
jest.unmock('react-native/Libraries/Components/RefreshControl/RefreshControl');

const server = setUpTestApp({ store: 'memory', ports: { clock: systemClock } });
const patiently = { timeout: 60_000 };

Object.assign(globalThis, {
  fetch: fetchOver(request => deliverTo(server.app, request)),
  XMLHttpRequest: HeldRequest,
});
AppState.currentState = 'active';
const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [[name, getRoot]] = registration.mock.calls;

// netinfo has no way to stop asking the server, but for a new configuration.
afterAll(() =>
  require('@react-native-community/netinfo').configure({ reachabilityShouldRun: () => false }),
);

test(`the release entry signs in, logs a drink, plans reminders and refreshes on ${Platform.OS}`, async () => {
  const athlete = await server.athlete({ timeZone: device.timeZone });
  const Root = getRoot();
  expect(name).toBe('Topoff');
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }, patiently));
  fireEvent.changeText(await screen.findByLabelText('Email', {}, patiently), athlete.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  const glass = await screen.findByLabelText('Add a glass of water', {}, patiently);
  const { date } = wallClockIn(device.timeZone, systemClock.now());
  fireEvent.press(glass);

  await screen.findByText(/^1 of \d+ glasses$/, {}, patiently);
  await waitFor(async () => {
    const { drinkLogs } = await journalOf(server, athlete).day(date);
    expect(drinkLogs).toMatchObject([{ beverageId: 'water', volumeMl: 250 }]);
    expect(device.pending.size).toBeGreaterThan(0);
    expect(HeldRequest.sent).not.toEqual([]);
  }, patiently);
  const [{ password: token }] = device.keychain.values();
  expect(HeldRequest.sent[0].headers).toMatchObject({ Authorization: `Bearer ${token}` });
  expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith('impactMedium', expect.anything());

  await journalOf(server, athlete).drink({ date });
  const [nativeControl] = screen.UNSAFE_getByType(RefreshControl).children;
  fireEvent(nativeControl, 'refresh');
  expect(nativeControl.props.refreshing).toBe(true);
  await waitFor(() => expect(nativeControl.props.refreshing).toBe(false), patiently);
  expect(screen.getByText(/^2 of \d+ glasses$/)).toBeVisible();
}, 300_000);
