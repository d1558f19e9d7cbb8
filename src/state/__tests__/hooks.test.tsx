/**
 * The server's packages need Node's own export conditions.
 * @jest-environment node
 */
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { changeName } from '@topoff/core/api/account';
import { saveProfile } from '@topoff/core/api/profile';
import { addWorkout } from '@topoff/core/api/workouts';
import { AppState } from 'react-native';
import { link } from '../../../server/src/test-utils/people';
import { PROFILE, TODAY } from '../../../server/src/test-utils/stores';
import { PASSWORD } from '../../../server/src/test-utils/testApp';
import { drink, food, swim } from '../../test-utils/phone/drafts';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { DataProvider } from '../DataProvider';
import { useUser } from '../useAccount';
import { useApiMutation } from '../useApi';
import { useAthlete, useHeldAthletes, useToday, useWallClock } from '../useAthlete';
import { useCatalog } from '../useCatalog';
import * as journal from '../useJournal';
import { useWatchNotificationPermission } from '../useNotificationPermission';
import { useNotificationSchedule } from '../useNotificationSchedule';
import { usePermissions } from '../usePermissions';
import { usePreference, useUnits } from '../usePreferences';
import { useRecentFoodLogs } from '../useRecentLogs';
import { useSession, useSessionActions } from '../useSession';
import { useRefresh, useRefusedWrites, useSyncStatus, useUnsyncedIds } from '../useSyncStatus';

const { server, newPhone, phoneOf } = setUpPhones();
const WEEK = { from: '2027-06-03', to: TODAY };
const eventually = check => waitFor(check, { timeout: 15_000, interval: 10 });

const SignedIn = ({ children }) => useSession().status === 'signedIn' && children;

/** Opens the app on a phone where the user has signed in before. */
async function openApp(user, useScreen, device = {}) {
  const phone = await phoneOf(user);
  await phone.sessions().stop();
  Object.assign(phone, device);
  const wrapper = ({ children }) => (
    <DataProvider adapters={phone.adapters}>
      <SignedIn>{children}</SignedIn>
    </DataProvider>
  );
  const { result } = renderHook(useScreen, { wrapper });
  await eventually(() => expect(result.current).not.toBeNull());
  return { phone, result };
}

test('signing up leads through profile setup to Today, and signing out back', async () => {
  let save;
  function Setup() {
    save = useApiMutation(saveProfile).run;
    return null;
  }
  const { adapters } = newPhone();
  const wrapper = ({ children }) => (
    <DataProvider adapters={adapters}>
      {children}
      <SignedIn>
        <Setup />
      </SignedIn>
    </DataProvider>
  );
  const { result } = renderHook(() => ({ ...useSession(), ...useSessionActions() }), { wrapper });
  expect(result.current.status).toBe('starting');
  await eventually(() => expect(result.current.status).toBe('signedOut'));

  const account = { email: 'sam@example.com', password: PASSWORD, displayName: 'Sam' };
  await act(() => result.current.signUp({ ...account, role: 'athlete' }));
  await eventually(() => expect(result.current.needsProfile).toBe(true));
  await act(() => save({ params: { id: result.current.user.id }, body: PROFILE }));
  expect(result.current.needsProfile).toBe(false);

  await act(() => result.current.signOut());
  expect(result.current).toMatchObject({ status: 'signedOut', reason: null });
});

test('resuming offline the next morning shows the new, empty day at once', async () => {
  const athlete = await server.athlete();
  const useScreen = () => ({
    day: journal.useDay(athlete.id, useToday(athlete.id)).data,
    actions: journal.useJournalActions(athlete.id),
    catalog: useCatalog().data,
  });
  const { result } = await openApp(athlete, useScreen, { online: false });
  await act(() => result.current.actions.logDrink(drink(TODAY, 1500)));
  expect(result.current.day.drinkLogs).toHaveLength(1);
  expect(result.current.catalog.beverages).toContainEqual(expect.objectContaining({ id: 'water' }));

  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => onAppState('background'));
  server.clock.set('2027-06-10T11:00:00Z');
  act(() => onAppState('active'));
  expect(result.current.day).toMatchObject({ date: '2027-06-10', drinkLogs: [] });
});

test.each(['parent', 'coach'])("a %s in Chicago sees a Berlin athlete's own day", async role => {
  server.clock.set('2027-06-11T22:30:00Z');
  const [adult, athlete] = [
    await server.signUp(role),
    await server.athlete({ timeZone: 'Europe/Berlin' }),
  ];
  await link(server, adult, athlete);
  const own = Object.assign(await phoneOf(athlete), { timeZone: 'Europe/Berlin' });
  await own.actions().logDrink(drink('2027-06-12'));
  await own.actions().addWorkout(swim('2027-06-12'));
  await own.sync();

  const { id } = athlete;
  const range = { from: '2027-06-11', to: '2027-06-12' };
  const useScreen = () => ({
    clock: useWallClock(id),
    athlete: useAthlete(id).data,
    day: journal.useDay(id, useToday(id)).data,
    history: journal.useHistory(id, range).data,
    workouts: journal.useWorkouts(id, range).data,
    goals: journal.useGoals(id).data,
    setsGoals: usePermissions({ athleteId: id }).can('setGoal'),
  });
  const { result } = await openApp(adult, useScreen, { timeZone: 'America/Chicago' });
  await eventually(() =>
    expect(result.current).toMatchObject({
      clock: { date: '2027-06-12', minute: 30 },
      athlete: { sport: 'Swimming' },
      day: { date: '2027-06-12', drinkLogs: [{ waterMl: 250 }] },
      history: [{ waterMl: null }, { waterMl: 250 }],
      workouts: [{ type: 'Swim' }],
      goals: [],
      setsGoals: role === 'coach',
    }),
  );
});

test('a drink renders nothing again that does not show it', async () => {
  const athlete = await server.athlete();
  const { id } = athlete;
  const useScreen = jest.fn(() => ({
    actions: journal.useJournalActions(id),
    recents: useRecentFoodLogs(id),
    rest: [
      useAthlete(id),
      useHeldAthletes(),
      journal.useWorkouts(id, WEEK),
      journal.useSavedFoods(id),
      useUnsyncedIds([{ id: 'a-workout' }]),
      journal.useHeldDays([id], { from: '2027-06-10', to: '2027-06-16' }),
    ],
  }));
  const { result } = await openApp(athlete, useScreen, { online: false });
  await act(() => result.current.actions.logFood(food(TODAY)));
  expect(result.current.recents).toHaveLength(1);

  useScreen.mockClear();
  await act(() => result.current.actions.logDrink(drink(TODAY)));
  expect(useScreen).not.toHaveBeenCalled();
});

test('a run of drinks has the reminders planned once, without a render', async () => {
  const athlete = await server.athlete();
  const listReminders = jest.fn(async () => []);
  const useScreen = jest.fn(function useReminders() {
    useWatchNotificationPermission();
    useNotificationSchedule(listReminders);
    return journal.useJournalActions(athlete.id);
  });
  const { result } = await openApp(athlete, useScreen, { online: false });
  await eventually(() => expect(listReminders).toHaveBeenCalledTimes(1));

  useScreen.mockClear();
  for (const ml of [250, 500]) await act(() => result.current.logDrink(drink(TODAY, ml)));
  await eventually(() => expect(listReminders).toHaveBeenCalledTimes(2));
  expect(useScreen).not.toHaveBeenCalled();
});

test('a write is marked while it waits, and listed with its reason if refused', async () => {
  const athlete = await server.athlete();
  const useScreen = () => ({
    ...useSyncStatus(),
    refresh: useRefresh(),
    marked: [...useUnsyncedIds([{ id: 'mine' }, { id: 'theirs' }])],
    refused: useRefusedWrites(),
    actions: journal.useJournalActions(athlete.id),
  });
  const { phone, result } = await openApp(athlete, useScreen, { online: false });
  await act(() => result.current.actions.addWorkout(swim(TODAY), 'mine'));
  expect(result.current).toMatchObject({ online: false, unsyncedCount: 1, marked: ['mine'] });

  const body = { ...swim(TODAY), id: 'theirs' };
  await server.call(athlete, addWorkout, { params: { id: athlete.id }, body });
  phone.online = true;
  await act(() => result.current.refresh());
  expect(result.current).toMatchObject({
    online: true,
    marked: [],
    refused: [{ kind: 'addWorkout', name: 'Swim', date: TODAY, error: { code: 'workout_clash' } }],
  });
  await act(() => result.current.refused[0].dismiss());
  expect(result.current.refused).toEqual([]);
});

test("a coach's units and name follow their changes", async () => {
  const useScreen = () => ({
    name: useUser().displayName,
    rename: useApiMutation(changeName).run,
    units: useUnits(),
    setUnits: usePreference('units')[1],
  });
  const { result } = await openApp(await server.signUp('coach'), useScreen);
  await act(() => result.current.setUnits(() => 'imperial'));
  await act(() => result.current.rename({ body: { displayName: 'Coach Kim' } }));
  expect(result.current).toMatchObject({ name: 'Coach Kim', units: 'imperial' });
});
