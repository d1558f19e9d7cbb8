import { addChild } from '@topoff/core/api/children';
import { getDay } from '@topoff/core/api/days';
import { unlink } from '@topoff/core/api/links';
import { addDrinkLog } from '@topoff/core/api/logs';
import { listSentMessages, sendMessage } from '@topoff/core/api/messages';
import { getRoster } from '@topoff/core/api/roster';
import { link } from '../../../server/src/test-utils/people';
import { PROFILE, TODAY } from '../../../server/src/test-utils/stores';
import { drink, swim } from '../../test-utils/phone/drafts';
import { open, until } from '../../test-utils/phone/screens';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { settle } from '../../test-utils/phone/phone';

const { server, phoneOf } = setUpPhones();

async function following(role) {
  const [adult, athlete] = [await server.signUp(role), await server.athlete({}, 'Maya')];
  const { id } = await link(server, adult, athlete);
  await link(server, adult, await server.athlete({}, 'Zoe'));
  const phone = await phoneOf(adult);
  const today = { params: { id: athlete.id, date: TODAY } };
  const [day, roster] = [open(phone, getDay, today), open(phone, getRoster)];
  await until(() => /\/days\//.test(phone.disk.dump()) && /roster/.test(phone.disk.dump()));
  const endLink = () => server.call(athlete, unlink, { params: { id } });
  return { adult, athlete, phone, today, day, roster, endLink };
}

test('a parent logs offline for a child without a phone, but not for one with', async () => {
  const { adult, athlete, phone } = await following('parent');
  const profile = { ...PROFILE, birthDate: '2018-03-01' };
  const body = { id: 'child', displayName: 'Leo', profile, consent: true };
  const { userId: id } = await server.call(adult, addChild, { body });
  await phone.sync();

  phone.online = false;
  await phone.actions(id).logDrink(drink(TODAY));
  await expect(phone.actions(athlete.id).logDrink(drink(TODAY))).rejects.toMatchObject({
    code: 'not_allowed',
  });
  phone.online = true;
  await phone.sync();
  const day = await server.call(adult, getDay, { params: { id, date: TODAY } });
  expect(day.drinkLogs).toMatchObject([{ loggedBy: adult.id }]);
});

test("a coach's write goes straight out, and the open day shows it when it returns", async () => {
  const { athlete, phone, day } = await following('coach');
  await phone.actions(athlete.id).addWorkout(swim(TODAY));
  expect(day().data.workouts).toHaveLength(1);

  phone.online = false;
  await expect(phone.actions(athlete.id).addWorkout(swim(TODAY, '08:00'))).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('what a coach has read is there after an offline restart', async () => {
  const { phone, today, day } = await following('coach');
  const read = day().data;
  phone.online = false;
  await phone.restart();
  const [again, roster] = [open(phone, getDay, today), open(phone, getRoster)];
  await until(() => again().data && roster().data);
  expect(again().data).toEqual(read);
  expect(roster().data.items).toHaveLength(2);
});

test('a reply that was stored in another shape is never shown', async () => {
  const { phone } = await following('coach');
  for (const values of phone.disk.stores.values()) {
    values.forEach(
      (text, key) => /roster/.test(key) && values.set(key, text.replace('items', 'rows')),
    );
  }
  phone.online = false;
  await phone.restart();
  const roster = open(phone, getRoster);
  await until(() => roster().error);
  expect(roster().data).toBeUndefined();
});

test("a parent's roster is fetched again only once a journal has changed", async () => {
  const { athlete, phone } = await following('parent');
  await phone.restart();
  phone.requests.length = 0;
  const roster = open(phone, getRoster);
  await until(() => roster().data);
  await roster().refetch();
  await phone.sync();
  expect(phone.requests).toMatchObject([{ url: '/v1/sync' }]);

  const body = { id: 'glass', ...drink(TODAY) };
  await server.call(athlete, addDrinkLog, { params: { id: athlete.id }, body });
  await phone.sync();
  await until(() => roster().data.items[0].lastLogAt);
});

test("a roster event changes one row and refreshes that athlete's open day", async () => {
  const { adult, athlete, phone, day, roster } = await following('coach');
  const [, zoe] = roster().data.items;
  const body = { id: 'glass', ...drink(TODAY, 1000) };
  await server.call(athlete, addDrinkLog, { params: { id: athlete.id }, body });
  const [maya] = (await server.call(adult, getRoster)).items;

  phone.sessions().setOnScreen(true);
  phone.requests.length = 0;
  phone.streams.forEach(stream => stream.onEvent('roster', JSON.stringify(maya)));
  await until(() => day().data.drinkLogs.length === 1);
  expect(roster().data.items[0].waterPct).toBe(50);
  expect(roster().data.items[1]).toBe(zoe);
  expect(phone.requests).toHaveLength(1);
});

test('a roster reply that predates an event does not undo it', async () => {
  const { phone, roster } = await following('coach');
  const changed = { ...roster().data.items[0], kcalPct: 40 };
  phone.carry = async request => {
    phone.carry = phone.deliver;
    const reply = await phone.deliver(request);
    void phone.account().queries.applyRosterEvent(changed);
    return reply;
  };
  const { client, optionsFor } = phone.account().queries;
  await client.invalidateQueries(optionsFor(getRoster));
  await settle();
  expect(roster().data.items[0].kcalPct).toBe(40);
});

describe.each(['coach', 'parent'])("an ended link leaves nothing on a %s's phone", role => {
  test.each([
    ['a sync', ({ phone }) => phone.sync()],
    ['a 403', ({ phone }) => phone.account().queries.refreshAll()],
  ])('when %s tells of it', async (_, learn) => {
    const scene = await following(role);
    const { athlete, phone, day, roster } = scene;
    await scene.endLink();
    await learn(scene);
    await until(() => !/Maya|\/days\//.test(phone.disk.dump()) && !day().data);

    expect(day().error.code).toBe('no_link');
    expect(roster().data.items).toMatchObject([{ displayName: 'Zoe' }]);
    expect(phone.account().journals.file(athlete.id)).toBeUndefined();
  });
});

test('a sent list from before a restart does not keep the name of an athlete who unlinked', async () => {
  const { adult, athlete, phone, endLink } = await following('coach');
  const body = { id: 'hi', audience: { athleteIds: [athlete.id] }, title: 'Hi', body: 'Drink up.' };
  await server.call(adult, sendMessage, { body });
  open(phone, listSentMessages, { query: {} });
  await until(() => phone.disk.dump().includes('Drink up.'));
  await phone.restart();
  await endLink();
  await phone.sync();
  expect(phone.disk.dump()).not.toContain('Maya');
  expect(phone.disk.dump()).toContain('Zoe');
});

test('any other 403 removes nobody', async () => {
  const { athlete, phone, day } = await following('coach');
  await expect(phone.actions(athlete.id).logDrink(drink(TODAY))).rejects.toMatchObject({
    status: 403,
  });
  await phone.sync();
  expect(day().data).toBeDefined();
  expect(phone.disk.dump()).toContain('Maya');
});
