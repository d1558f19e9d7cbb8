/**
 * The server's packages need Node's own export conditions.
 * @jest-environment node
 */
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, RefreshControl, View } from 'react-native';
import { App } from '../../../../App';
import { journalOf } from '../../../../server/src/test-utils/journal';
import { link, teamOf } from '../../../../server/src/test-utils/people';
import { setUpPhones } from '../../../test-utils/phone/setUpPhones';
import { errorReply } from '../../../test-utils/phone/wire';

// The app then neither listens nor polls, so only a pull brings anything.
AppState.currentState = 'background';
// Jest's View can't be measured as a phone's can.
View.prototype.getBoundingClientRect = () => ({ width: 390 });

const { server, phoneOf } = setUpPhones();
const patiently = { timeout: 15_000 };
let people, phone;

beforeEach(async () => {
  const athlete = await server.athlete({}, 'Maya');
  people = { athlete, coach: await server.signUp('coach'), parent: await server.signUp('parent') };
  await teamOf(server, people.coach, [athlete], 'Sharks');
  await link(server, people.parent, athlete);
});

const shown = text => waitFor(() => screen.getAllByText(text), patiently);
const press = async text => fireEvent.press((await shown(text)).at(-1));
const control = () =>
  screen.UNSAFE_getAllByType(RefreshControl).find(one => !isHiddenFromAccessibility(one));

async function openApp(role) {
  phone = await phoneOf(people[role]);
  await phone.sessions().stop();
  const adapters = {
    ...phone.adapters,
    notifications: { ...phone.adapters.notifications, onTap: () => () => undefined },
    haptics: { step() {}, saved() {}, targetMet() {} },
    Skeleton: () => null,
  };
  render(<App adapters={adapters} />);
  await shown(role === 'athlete' ? '+ Glass' : 'Maya');
}

async function pull() {
  fireEvent(control(), 'refresh');
  expect(control().props.refreshing).toBe(true);
  await waitFor(() => expect(control().props.refreshing).toBe(false), patiently);
}

test("a pull on Today brings another phone's log", async () => {
  await openApp('athlete');
  await act(() => journalOf(server, people.athlete).drink());
  await pull();
  expect(screen.getByTestId('water-card')).toHaveTextContent(/^1 of/);
  expect(screen.queryByText(/^Couldn't refresh/)).toBeNull();
});

test('a log does not render the control', async () => {
  await openApp('athlete');
  const { props } = control();
  phone.requests.length = 0;
  fireEvent.press(screen.getByText('+ Glass'));
  await shown('Undo');
  await waitFor(() => expect(phone.requests.at(-1).url).toBe('/v1/sync'), patiently);
  expect(control().props.onRefresh).toBe(props.onRefresh);
});

test('offline, a pull stops and says so', async () => {
  await openApp('athlete');
  phone.online = false;
  await pull();
  expect(screen.getByText(/^Couldn't refresh\. Check your connection/)).toBeVisible();
  await shown(/^Offline/);
});

test('a pull that gets only part of the way says so, and keeps what was shown', async () => {
  await openApp('coach');
  phone.carry = async request =>
    request.url === '/v1/roster' ? errorReply(500) : phone.deliver(request);
  await pull();
  expect(screen.getByText(/^Couldn't refresh everything/)).toBeVisible();
  expect(screen.getByText('Maya')).toBeVisible();
});

test('a pull asks again for what was refused', async () => {
  await openApp('coach');
  phone.carry = async () => errorReply(403);
  await press('Teams');
  await shown('Try again');
  phone.carry = phone.deliver;
  await pull();
  expect(await shown('Sharks')).toHaveLength(1);
});

test.each([
  ['athlete', ['Schedule'], 'June 2027', '/v1/sync'],
  ['athlete', ['Goals & Messages'], 'Goals', '/v1/inbox'],
  ['parent', [], 'Maya', '/v1/roster'],
  ['parent', ['Settings', 'Invite / Link'], 'Maya', '/v1/links'],
  ['coach', [], 'Maya', '/v1/roster'],
  ['coach', ['Maya'], /glasses$/, '/days/'],
  ['coach', ['Messages'], 'Messages', '/v1/messages'],
  ['coach', ['Teams', 'Sharks'], 'Members', '/v1/teams/'],
  ['coach', ['Teams', 'Sharks', 'Members'], 'Maya', '/v1/teams/'],
  ['coach', ['Settings', 'Invite / Link'], 'Maya', '/v1/links'],
])('the %s can pull the screen at %j', async (role, taps, content, path) => {
  await openApp(role);
  for (const text of taps) await press(text);
  await shown(content);
  phone.requests.length = 0;
  await pull();
  expect(phone.requests.map(({ url }) => url)).toContainEqual(expect.stringContaining(path));
});
