import { getDay } from '@topoff/core/api/days';
import { addDrinkLog } from '@topoff/core/api/logs';
import { addWorkout, deleteWorkout } from '@topoff/core/api/workouts';
import { datesFromTo, MS_PER_DAY, shiftDate } from '@topoff/core/dates';
import { TODAY } from '../../../server/src/test-utils/stores';
import { drink, swim } from '../../test-utils/phone/drafts';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { errorReply, networkError } from '../../test-utils/phone/wire';

const { server, newPhone, phoneOf } = setUpPhones();
let athlete, phone, params;

const onServer = (date = TODAY) => server.call(athlete, getDay, { params: { ...params, date } });
const drinkElsewhere = (date: string) =>
  server.call(athlete, addDrinkLog, { params, body: { id: date, ...drink(date) } });
const fault = () => phone.sessions().health.store.getState();

beforeEach(async () => {
  athlete = await server.athlete();
  params = { id: athlete.id };
  phone = await phoneOf(athlete);
});

test('two drinks logged in airplane mode survive a restart and sync once', async () => {
  phone.online = false;
  await phone.actions().logDrink(drink(TODAY));
  await phone.actions().logDrink(drink(TODAY));
  await phone.restart();
  await phone.sync();
  expect(phone.account().sync.status.getState().online).toBe(false);
  expect((await phone.day(TODAY)).drinkLogs).toHaveLength(2);

  phone.online = true;
  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
  expect((await onServer()).drinkLogs).toHaveLength(2);
  expect((await phone.day(TODAY)).drinkLogs).toHaveLength(2);
  expect(phone.requests).toHaveLength(3);
});

test.each([
  ['a lost reply', request => phone.deliver(request).then(() => Promise.reject(networkError()))],
  ['a 500', async () => errorReply(500)],
  ['a 429', async () => errorReply(429)],
  ["a proxy's 404", async () => ({ statusCode: 404, body: '{}' })],
  ["a Wi-Fi portal's page", async () => ({ statusCode: 200, body: '<html>' })],
])('after %s the write is sent again, and logged once', async (_, carry) => {
  phone.carry = carry;
  await phone.actions().logDrink(drink(TODAY));
  await phone.sync();
  expect(phone.outbox('waiting')).toHaveLength(1);

  phone.carry = phone.deliver;
  await phone.sync();
  expect((await onServer()).drinkLogs).toHaveLength(1);
});

test('a refused workout keeps its reason, lets the drink by, and can be retried', async () => {
  phone.online = false;
  await phone.actions().addWorkout(swim(TODAY));
  await phone.actions().logDrink(drink(TODAY));
  await server.call(athlete, addWorkout, {
    params,
    body: { ...swim(TODAY), id: 'gym', type: 'Gym' },
  });
  phone.online = true;
  await phone.sync();
  await phone.restart();

  const [refused] = phone.outbox('refused');
  expect(refused.name).toBe('Swim');
  expect(refused.refusal.message).toContain('overlaps Gym');
  expect((await onServer()).drinkLogs).toHaveLength(1);
  expect((await phone.day(TODAY)).workouts).toMatchObject([{ type: 'Gym' }]);

  await server.call(athlete, deleteWorkout, { params: { ...params, itemId: 'gym' }, query: {} });
  await phone.account().outbox.retry(refused.id);
  await phone.sync();
  expect((await onServer()).workouts).toMatchObject([{ type: 'Swim' }]);
});

test('with a year of history, opening reads no more and catching up is one small request', async () => {
  async function keysReadToOpen() {
    phone.disk.keysRead = 0;
    await phone.restart();
    expect(phone.account().views.day(athlete.id, TODAY).drinkLogs).toHaveLength(1);
    return phone.disk.keysRead;
  }
  await drinkElsewhere(TODAY);
  await phone.sync();
  const whenNew = await keysReadToOpen();

  const yearAgo = shiftDate(TODAY, -365);
  for (const date of datesFromTo(yearAgo, TODAY)) await drinkElsewhere(date);
  await phone.sync();
  expect(await keysReadToOpen()).toBe(whenNew);
  expect((await phone.day(yearAgo)).drinkLogs).toHaveLength(1);

  phone.requests.length = 0;
  await phone.sync();
  expect(phone.requests).toHaveLength(1);
  expect((await phone.deliver(phone.requests[0])).body.length).toBeLessThan(2000);
});

test('after the server is restored from a backup, days that it lost go', async () => {
  await drinkElsewhere(TODAY);
  await phone.sync();
  phone.carry = async request => {
    const reply = JSON.parse((await phone.deliver({ ...request, payload: '{"cursors":[]}' })).body);
    Object.assign(reply.journals[0], { restart: true, days: [] });
    return { statusCode: 200, body: JSON.stringify(reply) };
  };
  await phone.sync();
  expect((await phone.day(TODAY)).drinkLogs).toEqual([]);
  expect(phone.disk.dump()).not.toContain('volumeMl');
});

describe("the phone's clock", () => {
  test('once reset, has a log refused rather than filed under a day long past', async () => {
    const now = jest.spyOn(phone.adapters.clock, 'now').mockReturnValue(Date.UTC(2027, 4, 1, 12));
    phone.online = false;
    await phone.restart();
    const log = () => phone.actions().logDrink(drink('2027-05-01'));
    await expect(log()).rejects.toMatchObject({ code: 'wrong_date' });
    expect(phone.outbox('waiting')).toEqual([]);

    now.mockRestore();
    await log();
    expect(phone.outbox('waiting')).toHaveLength(1);
  });

  test('once reset, is refused online too', async () => {
    jest.spyOn(phone.adapters.clock, 'now').mockReturnValue(Date.UTC(2027, 4, 1, 12));
    await phone.sync();
    await expect(phone.actions().logDrink(drink('2027-05-01'))).rejects.toMatchObject({
      code: 'wrong_date',
    });
  });

  test("is not blamed when the server's jumps ahead", async () => {
    jest.spyOn(phone.adapters.clock, 'now').mockReturnValue(server.clock.now().getTime());
    server.clock.advance(3 * MS_PER_DAY);
    await phone.sync();
    phone.online = false;
    await phone.restart();
    await phone.actions().logDrink(drink(TODAY));

    phone.online = true;
    await phone.sync();
    expect((await onServer()).drinkLogs).toHaveLength(1);
  });

  test('is blamed at its first sync with a server that is ahead, until that is corrected', async () => {
    const rightTime = server.clock.now();
    server.clock.advance(3 * MS_PER_DAY);
    const fresh = newPhone();
    jest.spyOn(fresh.adapters.clock, 'now').mockReturnValue(rightTime.getTime());
    await fresh.signIn(athlete);
    const log = () => fresh.actions().logDrink(drink(TODAY));
    await expect(log()).rejects.toMatchObject({ code: 'wrong_date' });

    server.clock.set(rightTime.toISOString());
    await fresh.sync();
    await log();
    expect((await fresh.day(TODAY)).drinkLogs).toHaveLength(1);
  });

  test('may go back a day on a flight over the date line', async () => {
    server.clock.set('2027-06-10T09:00:00Z');
    await phone.sync();
    phone.timeZone = 'Pacific/Honolulu';
    await phone.actions().logDrink(drink(phone.today()));
    await phone.sync();
    expect((await onServer('2027-06-09')).drinkLogs).toHaveLength(1);
  });
});

describe('a full store', () => {
  test('refuses a save, and shows nothing that it did not keep', async () => {
    phone.disk.full = true;
    const refusal = { code: 'store_full' };
    await expect(phone.actions().logDrink(drink(TODAY))).rejects.toMatchObject(refusal);
    await expect(phone.account().preferences.update(() => ({}))).rejects.toMatchObject(refusal);
    expect(fault()).toBe('full');
    expect((await phone.day(TODAY)).drinkLogs).toEqual([]);
  });

  test('still shows what the server sends, and stores it once there is room', async () => {
    await drinkElsewhere(TODAY);
    phone.disk.full = true;
    await phone.sync();
    expect((await phone.day(TODAY)).drinkLogs).toHaveLength(1);

    phone.disk.full = false;
    await phone.sync();
    await phone.restart();
    expect((await phone.day(TODAY)).drinkLogs).toHaveLength(1);
  });
});

describe('a damaged store', () => {
  beforeEach(async () => {
    await drinkElsewhere(TODAY);
    await phone.sync();
    phone.online = false;
    await phone.actions().logDrink(drink(TODAY));
  });

  test.each([
    ['a garbled day', () => phone.disk.damage(/2027-06-09$/)],
    ['a missing day', () => phone.disk.damage(/2027-06-09$/, null)],
    ['a profile of the wrong shape', () => phone.disk.damage(/head$/, '{"file":7}')],
    ['a garbled record of the last sync', () => phone.disk.damage(/last-sync/)],
    ['a cache that will not open', () => (phone.disk.broken = /cache/)],
  ])('with %s says so, keeps the outbox and refills', async (_, harm) => {
    harm();
    await phone.restart();
    expect(fault()).toBe('damaged');
    expect(phone.outbox('waiting')).toHaveLength(1);

    phone.online = true;
    await phone.sync();
    expect((await phone.day(TODAY)).drinkLogs).toHaveLength(2);
  });

  test('owns up to an unreadable write, and sends the others', async () => {
    await phone.actions().logDrink(drink(TODAY, 500));
    phone.disk.damage(new RegExp(phone.outbox('waiting')[0].id));
    await phone.restart();
    phone.online = true;
    await phone.sync();
    expect(fault()).toBe('lost_write');
    expect((await onServer()).drinkLogs.map(log => log.volumeMl).sort()).toEqual([250, 500]);
  });
});
