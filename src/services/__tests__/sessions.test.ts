import { changeName, signOutEverywhere } from '@topoff/core/api/account';
import { getDay } from '@topoff/core/api/days';
import { eventually } from '../../../server/src/test-utils/eventually';
import { TODAY } from '../../../server/src/test-utils/stores';
import { PASSWORD } from '../../../server/src/test-utils/testApp';
import { drink, food } from '../../test-utils/phone/drafts';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { settle } from '../../test-utils/phone/phone';

const { server, newPhone, phoneOf } = setUpPhones();
const stateOf = phone => phone.sessions().store.getState();
const dayOnServer = (phone, id) => server.call(phone, getDay, { params: { id, date: TODAY } });

/** With a synced meal and two queued drinks. */
async function usedPhone() {
  const athlete = await server.athlete();
  const phone = await phoneOf(athlete);
  await phone.actions().logFood(food(TODAY, 'Grandma pie'));
  await phone.sync();
  phone.online = false;
  await phone.actions().logDrink(drink(TODAY), drink(TODAY));
  await phone.sync();
  return { athlete, phone };
}

test('a 401 returns to sign-in, and the queue waits for that user through a restart', async () => {
  const { athlete, phone } = await usedPhone();
  await server.call(athlete, signOutEverywhere);
  phone.online = true;
  await phone.sync();
  expect(stateOf(phone)).toEqual({ status: 'signedOut', reason: 'expired' });
  expect(phone.disk.dump()).not.toContain('Grandma pie');

  await phone.restart();
  await phone.signIn(athlete);
  expect((await dayOnServer(phone, athlete.id)).drinkLogs).toHaveLength(2);
});

test("after an offline sign-out, the next user sees and sends nothing of the first's", async () => {
  const { athlete, phone } = await usedPhone();
  await phone.sessions().signOut();
  expect(phone.notificationsCleared).toBe(1);
  expect(phone.disk.dump()).not.toMatch(/Grandma pie|weightKg|@example/);

  phone.online = true;
  phone.requests.length = 0;
  await phone.signIn(await server.athlete());
  expect(await phone.day(TODAY)).toMatchObject({ foodLogs: [], drinkLogs: [] });
  expect(JSON.stringify(phone.requests)).not.toContain(athlete.id);

  await phone.sessions().signOut();
  await phone.signIn(athlete);
  expect((await dayOnServer(phone, athlete.id)).drinkLogs).toHaveLength(2);
});

test('an offline sign-out holds through a restart, and reaches the server with the network', async () => {
  const { athlete, phone } = await usedPhone();
  const { token } = phone;
  await phone.sessions().signOut();
  await phone.restart();
  expect(stateOf(phone)).toEqual({ status: 'signedOut', reason: null });

  phone.setOnline(true);
  await eventually(() => expect(phone.token).toBeNull());
  await expect(dayOnServer({ token }, athlete.id)).rejects.toMatchObject({ status: 401 });
});

test('signing out clears the reminders of a pass that was under way', async () => {
  const { phone } = await usedPhone();
  const clearedBefore: number[] = [];
  phone.adapters.notifications.replaceScheduled = async () => {
    await settle();
    clearedBefore.push(phone.notificationsCleared);
  };
  const pass = phone.account().notifier.schedule([], { items: [], upcoming: [] });
  await Promise.all([pass, phone.sessions().signOut()]);
  expect(clearedBefore).toEqual([0]);
});

test("when the vault can't be read, the next sign-in still removes the last user's data", async () => {
  const { phone } = await usedPhone();
  jest.spyOn(phone.adapters.tokenVault, 'read').mockRejectedValueOnce(new Error('Keystore'));
  await phone.restart();
  expect(phone.crashes.splice(0)).toHaveLength(1);

  phone.online = true;
  await phone.signIn(await server.athlete());
  expect(phone.disk.dump()).not.toContain('Grandma pie');
});

test("a token put in the vault is resolved by the server, not taken for the last user's", async () => {
  const { athlete, phone } = await usedPhone();
  const other = await server.athlete();
  phone.token = other.token;
  await phone.restart();
  expect(stateOf(phone)).toEqual({ status: 'signedOut', reason: 'unreachable' });

  phone.online = true;
  phone.requests.length = 0;
  await phone.restart();
  await phone.sync();
  expect(stateOf(phone).user.id).toBe(other.id);
  expect(JSON.stringify(phone.requests)).not.toContain(athlete.id);
  expect(phone.disk.dump()).not.toMatch(new RegExp(`Grandma pie|${other.token}`));
});

test('a token that the server does not know is dropped', async () => {
  const phone = Object.assign(newPhone(), { token: 'stale' });
  await phone.sessions().start();
  expect(stateOf(phone)).toEqual({ status: 'signedOut', reason: 'expired' });
  expect(phone.token).toBeNull();
});

test('a new name reaches the phone and is there when it opens offline', async () => {
  const athlete = await server.athlete();
  const phone = await phoneOf(athlete);
  await server.call(athlete, changeName, { body: { displayName: 'Robin' } });
  await phone.sync();
  phone.online = false;
  await phone.restart();
  expect(stateOf(phone).user.displayName).toBe('Robin');
});

test('deleting the account leaves nothing on the phone, and a wrong password leaves all', async () => {
  const { athlete, phone } = await usedPhone();
  phone.online = true;
  await expect(phone.sessions().deleteAccount('wrong')).rejects.toMatchObject({ status: 403 });
  expect(phone.outbox('waiting')).toHaveLength(2);

  await phone.sessions().deleteAccount(PASSWORD);
  expect(stateOf(phone)).toEqual({ status: 'signedOut', reason: 'deleted' });
  expect(phone.disk.dump()).not.toContain(athlete.id);
});
