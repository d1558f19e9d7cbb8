import { getDay } from '@topoff/core/api/days';
import { TODAY } from '../../../server/src/test-utils/stores';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
// Preferences and a queued write of every kind, as phones hold them. Never edit it: add a migration.
import ownStore from './ownStore-1.0.json';

const { server, newPhone } = setUpPhones();

const SYNCED = {
  wakeTime: '06:15',
  foodLogs: [{ servings: 2 }],
  drinkLogs: [{ volumeMl: 500 }],
  workouts: [{ durationMin: 90 }],
  plan: { proteinG: 96 },
};

async function releasedPhone() {
  const athlete = await server.athlete();
  const phone = newPhone();
  const stored = JSON.parse(JSON.stringify(ownStore).replaceAll('USER_ID', athlete.id));
  const own = phone.disk.open(`topoff-own-${athlete.id}`);
  await own.setMany(stored);
  const onServer = () => server.call(athlete, getDay, { params: { id: athlete.id, date: TODAY } });
  return { athlete, phone, own, onServer };
}

test('what only a phone of release 1.0 holds still opens and syncs', async () => {
  const { athlete, phone, onServer } = await releasedPhone();
  await phone.signIn(athlete);

  expect(phone.sessions().health.store.getState()).toBeNull();
  expect(phone.account().outbox.entries()).toEqual([]);
  expect(phone.account().preferences.store.getState().reminders.water).toBe(false);
  expect(await onServer()).toMatchObject(SYNCED);
});

test('with a migration due and no room for it, the phone says so and sends its outbox', async () => {
  const { athlete, phone, own, onServer } = await releasedPhone();
  await own.removeItem('version');
  phone.disk.full = true;
  await phone.signIn(athlete);

  expect(phone.sessions().health.store.getState()).toBe('full');
  expect(await onServer()).toMatchObject(SYNCED);
});
