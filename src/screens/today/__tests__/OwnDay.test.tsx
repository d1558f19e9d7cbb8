/**
 * The server's packages need Node's own export conditions.
 * @jest-environment node
 */
import { NavigationContainer } from '@react-navigation/native';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { shiftDate } from '@topoff/core/dates';
import { Dimensions } from 'react-native';
import { keepingAmountsWhole } from '../../../components/meals/wording';
import { placementText } from '../../../components/today/placementText';
import { afterFrame } from '../../../services/afterFrame';
import { DataProvider } from '../../../state/DataProvider';
import { useSession } from '../../../state/useSession';
import { TODAY } from '../../../../server/src/test-utils/stores';
import { setUpPhones } from '../../../test-utils/phone/setUpPhones';
import { renderUi, tap } from '../../../test-utils/renderUi';
import { OwnDay } from '../OwnDay';

function mockCounting(path: string, name: string) {
  const actual = jest.requireActual(path);
  return { ...actual, [name]: jest.fn(actual[name]) };
}
jest.mock('../../../components/meals/wording', () =>
  mockCounting('../../../components/meals/wording', 'keepingAmountsWhole'),
);
jest.mock('../../../components/today/placementText', () =>
  mockCounting('../../../components/today/placementText', 'placementText'),
);

// Jest's phone has its text doubled.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

const { server, phoneOf } = setUpPhones();
const SignedIn = ({ children }) => useSession().status === 'signedIn' && children;
const shown = name => waitFor(() => screen.getByRole('button', { name }), { timeout: 15_000 });

/** Returns the way to show another day. */
async function openToday() {
  const athlete = await server.athlete();
  const phone = await phoneOf(athlete);
  await phone.sessions().stop();
  phone.online = false;
  const dayOf = (date: string) => (
    <DataProvider adapters={phone.adapters}>
      <NavigationContainer>
        <SignedIn>
          <OwnDay athleteId={athlete.id} date={date} onShowDate={() => undefined} />
        </SignedIn>
      </NavigationContainer>
    </DataProvider>
  );
  renderUi(dayOf(TODAY));
  await shown('Log it');
  return (date: string) => screen.rerender(dayOf(date));
}

/** How often each part rendered, told by a function that it calls once a render. */
async function rendersAfterTapping(name: string) {
  await openToday();
  jest.clearAllMocks();
  await tap(name);
  await shown('Undo');
  await act(() => new Promise(afterFrame));
  return {
    leadCard: keepingAmountsWhole.mock.calls.length,
    timelineMeals: placementText.mock.calls.length,
  };
}

test('a glass renders neither the lead card nor the meals that have no water due', async () => {
  const { leadCard, timelineMeals } = await rendersAfterTapping('Add a glass of water');
  expect(screen.getByTestId('water-card')).toHaveTextContent(/^1 of/);
  expect(leadCard).toBe(0);
  expect(timelineMeals).toBeLessThanOrEqual(1);
});

test('the suggested meal renders its own stop, and finds the next meal already rendered', async () => {
  const renders = await rendersAfterTapping('Log it');
  expect(within(screen.getByTestId('timeline')).getByText('Logged')).toBeVisible();
  expect(renders).toEqual({ leadCard: 0, timelineMeals: 1 });
});

test("another day's timeline says what is logged in it from its first frame", async () => {
  const showDay = await openToday();
  const logged = () => within(screen.getByTestId('timeline')).queryAllByText('Logged').length;
  await tap('Log it');
  await waitFor(() => expect(logged()).toBe(1), { timeout: 15_000 });

  showDay(shiftDate(TODAY, 1));
  expect(logged()).toBe(0);
  showDay(TODAY);
  expect(logged()).toBe(1);
});
