import { expect } from '@playwright/test';
import { signOutEverywhere } from '@topoff/core/api/account';
import { signOut } from '@topoff/core/api/auth';
import { deleteWorkout } from '@topoff/core/api/workouts';
import type { Api, Person } from './support/api';
import { checkScreen } from './support/checkScreen';
import type { Phone } from './support/Phone';
import { signInAs } from './support/profile';
import { test, TODAY } from './support/test';
import { expectDay, expectGlasses, GLASS, journalOf } from './support/today';
import { fillWorkout } from './support/workoutForm';

async function drinkOffline(phone: Phone, glasses: number) {
  await expect(phone.control('button', GLASS)).toBeVisible();
  await phone.goOffline();
  for (let drunk = 1; drunk <= glasses; drunk++) {
    await phone.tap(GLASS);
    await expectGlasses(phone, drunk);
  }
}

/** Ends the phone's session on the server, and gives the test a new one. */
async function expireSession(api: Api, person: Person): Promise<Person> {
  await api.call(person, signOut);
  const { token } = await api.anotherSession(person);
  return { ...person, token };
}

/** Overwrites every stored value whose key has this in it. */
function garble(phone: Phone, keyPart: string) {
  return phone.page.evaluate(async part => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const table of db.objectStoreNames) {
        const store = db.transaction(table, 'readwrite').objectStore(table);
        for (const key of await result(store.getAllKeys())) {
          if (String(key).includes(part)) await result(store.put('{"torn', key));
        }
      }
    }
  }, keyPart);
}

test('check 9: two drinks logged offline outlast a restart and sync once', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  const phone = await openPhone(maya);
  await drinkOffline(phone, 1);

  await phone.restart();
  await expect(phone.text('1,877 kcal')).toBeVisible();
  await expect(phone.text('Offline · 1 change waiting to sync')).toBeVisible();
  await checkScreen(phone.page, 'today-offline');
  await phone.tap('+ Drink');
  await phone.type('Search drinks', 'school milk');
  await phone.tap(/^1% milk/);
  await phone.tap('Add drink');
  await phone.tap('+ Drink');
  await phone.tap('Logged (2)', 'tab');
  await expect(phone.text('Not synced yet')).toHaveCount(2);
  await checkScreen(phone.page, 'log-drink-offline');
  expect(await journal.waterMl()).toEqual([]);

  await phone.goOnline();
  await expect(phone.text(/Not synced yet|^Offline/)).toHaveCount(0);
  expect(await journal.waterMl()).toEqual([250, 225]);
  await expect(phone.text('475 ml of 2,000 ml')).toBeVisible();
});

test('resuming offline the next morning shows the new day, with nothing logged', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await drinkOffline(phone, 6);
  await phone.tap('Previous day');

  await clock.set('2027-06-10T07:10-05:00');
  await expectDay(phone, 'Today, Thu, Jun 10');
  await expectGlasses(phone, 0);
  await phone.tap('Log it');
  await expect(phone.control('button', /Breakfast Logged.*Not synced yet/)).toBeVisible();

  await phone.goOnline();
  await expect.poll(journalOf(api, maya).waterMl).toHaveLength(6);
});

test('a double tap on Add, whose reply is lost, makes one log', async ({
  api,
  openPhone,
  consoleErrors,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  consoleErrors.allow(/ERR_FAILED/);
  let posts = 0;
  await phone.page.route('**/drink-logs', async route => {
    const response = await route.fetch();
    await (++posts === 1 ? route.abort() : route.fulfill({ response }));
  });

  await phone.tap('+ Drink');
  await phone.tap('Water 100% water');
  await phone.doubleTap('Add drink');
  await expect.poll(() => posts).toBe(2);
  await expectDay(phone, 'Today, Wed, Jun 9');
  await expectGlasses(phone, 1);
  expect(await journalOf(api, maya).waterMl()).toEqual([250]);
});

test('queued drinks outlast a 401 and a restart, and are never shown to or sent by another user', async ({
  api,
  openPhone,
}) => {
  let maya = await api.athlete();
  const sam = await api.athlete('Sam', { weightKg: 70 });
  const phone = await openPhone(maya);
  await drinkOffline(phone, 2);
  maya = await expireSession(api, maya);
  await phone.goOnline();
  await expect(phone.text(/^You've been signed out/)).toBeVisible();

  await phone.restart();
  await signInAs(phone, sam.email);
  await expectGlasses(phone, 0, 10);
  await phone.tap(GLASS);
  await expect.poll(journalOf(api, sam).waterMl).toEqual([250]);
  expect(await journalOf(api, maya).waterMl()).toEqual([]);

  await api.call(sam, signOutEverywhere);
  await expect(phone.text(/^You've been signed out/)).toBeVisible();
  await phone.restart();
  await signInAs(phone, maya.email);
  await expectGlasses(phone, 2);
  await expect.poll(journalOf(api, maya).waterMl).toEqual([250, 250]);
});

test("a workout that the server refuses says why, and doesn't hold up the drink behind it", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  const phone = await openPhone(maya);
  await drinkOffline(phone, 0);
  const clash = await journal.train();
  await phone.tap('Schedule', 'tab');
  for (const start of ['16:00', '16:45']) {
    await phone.tap('Add workout');
    await fillWorkout(phone, { start, minutes: 45 });
    await phone.tap('Save');
  }
  await phone.tap('Today', 'tab');
  await expect(phone.page.getByTestId('timeline').getByText('Not synced yet')).toHaveCount(2);
  await phone.tap(GLASS);

  await phone.goOnline();
  await expect.poll(journal.waterMl).toEqual([250]);
  const refusal = phone.page.getByRole('alert').filter({ hasText: "A workout wasn't saved" });
  await expect(refusal).toContainText(/overlaps.*Swim practice/);
  await expect(phone.text('1 more')).toBeVisible();
  await checkScreen(phone.page, 'today-refused');

  await phone.tap('Dismiss');
  await expect(phone.text('1 more')).toBeHidden();
  await api.call(maya, deleteWorkout, { params: { id: maya.id, itemId: clash.id }, query: {} });
  await phone.tap('Try again');
  await expect
    .poll(async () => (await journal.day()).workouts)
    .toMatchObject([{ startTime: '16:45' }]);
  await expect(refusal).toBeHidden();
});

test('a full store says so and loses nothing; a damaged one refills', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  await journal.drink('water', 500);
  const phone = await openPhone(maya);
  await expect(phone.control('button', GLASS)).toBeVisible();
  await phone.goOffline();
  await phone.tap(GLASS);
  await expectGlasses(phone, 3);

  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await phone.tap(GLASS);
  await expect(phone.text('This phone is out of space')).toBeVisible();
  await expectGlasses(phone, 3);
  await checkScreen(phone.page, 'today-store-full');

  await phone.restart();
  await garble(phone, TODAY);
  await phone.restart();
  await expect(phone.text('Some data on this phone was damaged')).toBeVisible();
  await expectGlasses(phone, 1);
  await phone.goOnline();
  await expectGlasses(phone, 3);
  await expect.poll(journal.waterMl).toEqual([500, 250]);
  await phone.tap('Got it');
  await expect(phone.text('Some data on this phone was damaged')).toBeHidden();
});

test('a queued drink that was damaged is reported until the athlete has seen it', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.athlete());
  await drinkOffline(phone, 1);
  await garble(phone, 'outbox/');
  await phone.restart();
  await expect(phone.text('A change was lost')).toBeVisible();
  await checkScreen(phone.page, 'today-lost-write');

  await phone.tap('Got it');
  await drinkOffline(phone, 1);
  await phone.restart();
  await expectGlasses(phone, 1);
  await expect(phone.text('A change was lost')).toBeHidden();
});

test("a log is marked on a stalled network, and under the browser's own offline mode", async ({
  api,
  openPhone,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  let posts = 0;
  await phone.page.route('**/food-logs', route => ++posts > 1 && route.continue());
  await phone.tap('Log it');
  await expect(phone.text('Not synced yet')).toBeVisible();
  await expect(phone.text(/^Offline/)).toBeHidden();

  await phone.page.context().setOffline(true);
  await phone.tap(GLASS);
  await expect(phone.text(/^Offline · \d changes waiting/)).toBeVisible();
  await phone.page.context().setOffline(false);
  await expect(phone.text(/Not synced yet|^Offline/)).toHaveCount(0);
  await expect.poll(journalOf(api, maya).waterMl).toEqual([250]);
});

test('a phone whose date has gone back says so, and logs again once it is put right', async ({
  api,
  openPhone,
  clock,
}) => {
  const phone = await openPhone(await api.athlete());
  await drinkOffline(phone, 1);
  await phone.page.clock.setSystemTime('2020-01-01T15:00:00Z');
  await phone.restart();
  await phone.tap(GLASS);
  await expect(phone.text(/^Your phone's date is wrong/)).toBeVisible();
  await checkScreen(phone.page, 'wrong-date');
  await expectGlasses(phone, 0);

  await clock.advance(1);
  await phone.tap(GLASS);
  await expectGlasses(phone, 2);
});
