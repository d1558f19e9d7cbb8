import { getDay } from '@topoff/core/api/days';
import { getTeamWeek } from '@topoff/core/api/reports';
import { getRoster } from '@topoff/core/api/roster';
import { listTeams } from '@topoff/core/api/teams';
import { MS_PER_DAY } from '@topoff/core/dates';
import { journalOf } from '../../../server/src/test-utils/journal';
import { link, teamOf } from '../../../server/src/test-utils/people';
import { TODAY } from '../../../server/src/test-utils/stores';
import { open, until } from '../../test-utils/phone/screens';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { errorReply } from '../../test-utils/phone/wire';

const { server, phoneOf } = setUpPhones();
let coach, maya, team, phone;

const openDay = () => open(phone, getDay, { params: { id: maya.athlete.id, date: TODAY } });
const openAll = () => ({
  day: openDay(),
  roster: open(phone, getRoster),
  teams: open(phone, listTeams),
  week: open(phone, getTeamWeek, { params: { id: team.id }, query: {} }),
});

/** The last part of each path asked for, once nothing is being restored, fetched or stored. */
async function asked() {
  for (let stage = 0; stage < 3; stage++) {
    await until(() => phone.account().queries.client.isFetching() === 0);
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  return phone.requests
    .splice(0)
    .map(({ url }) => url.split('/').at(-1))
    .sort();
}

beforeEach(async () => {
  coach = await server.signUp('coach');
  maya = journalOf(server, await server.athlete());
  team = await teamOf(server, coach, [maya.athlete]);
  await maya.train();
  phone = await phoneOf(coach);
  openAll();
  await asked();
  await phone.restart();
});

test('with nothing changed, a start is one request, whether the sync or the screens come first', async () => {
  openAll();
  await phone.sync();
  expect(await asked()).toEqual(['sync']);

  await phone.restart();
  await phone.sync();
  const { week } = openAll();
  expect(await asked()).toEqual(['sync']);
  expect(week().data.items).toHaveLength(1);
});

test('a log that was missed brings what follows from journals, and no more', async () => {
  const { day, roster, week } = openAll();
  await asked();
  await maya.drink();
  await phone.sync();
  expect(await asked()).toEqual([TODAY, 'roster', 'sync', 'week']);
  expect(day().data.drinkLogs).toHaveLength(1);
  expect(roster().data.items[0].waterPct).toBe(9);
  expect(week().data.items[0].days.at(-1).waterPct).toBe(9);
});

test('a workout that has started brings the roster alone', async () => {
  const { roster } = openAll();
  await asked();
  server.clock.set(`${TODAY}T16:01:00-04:00`);
  await phone.sync();
  expect(await asked()).toEqual(['roster', 'sync']);
  expect(roster().data.items[0].nextWorkout).toBeNull();
});

test('a stored day that a live event has outdated is fetched when it is opened', async () => {
  await maya.drink();
  await phone.account().queries.applyRosterEvent((await server.call(coach, getRoster)).items[0]);
  const day = openDay();
  await until(() => day().data?.drinkLogs.length === 1);
});

test('a first reply that a sync overtakes is fetched again', async () => {
  phone.disk.damage(/\/days\//, null);
  phone.carry = async request => {
    phone.carry = phone.deliver;
    const reply = await phone.deliver(request);
    await maya.drink();
    await phone.sync();
    return reply;
  };
  const day = openDay();
  await until(() => day().data?.drinkLogs.length === 1);
});

test('a refusal that arrives after the link is back hides the athlete only until the next sync', async () => {
  const roster = open(phone, getRoster);
  await asked();
  phone.disk.damage(/\/days\//, null);
  phone.carry = async () => {
    phone.carry = phone.deliver;
    return errorReply(403, 'no_link');
  };
  openDay();
  await until(() => roster().data.items.length === 0);
  await phone.sync();
  await asked();
  expect(roster().data.items).toHaveLength(1);
});

test('what was refused for want of a link comes back with the link', async () => {
  const lena = await server.athlete();
  const day = open(phone, getDay, { params: { id: lena.id, date: TODAY } });
  await until(() => day().error?.code === 'no_link');
  await link(server, coach, lena);
  await phone.sync();
  await until(() => day().data);
});

test('what was refused while the server refused everything comes back with the next sync', async () => {
  phone.disk.damage(/\/teams/, null);
  phone.carry = async () => errorReply(404, 'not_found');
  const teams = open(phone, listTeams);
  await phone.sync();
  await until(() => teams().error);
  phone.carry = phone.deliver;
  await phone.sync();
  await until(() => teams().data?.items.length === 1);
});

test('after a day offline, opening a stored reply does not count as fetching it', async () => {
  phone.online = false;
  server.clock.advance(MS_PER_DAY);
  await phone.restart();
  const day = openDay();
  await until(() => day().data && day().error);
});

test('what release 1.0 stored, with no stamps, opens offline and is fetched again once', async () => {
  const cache = phone.disk.stores.get(`topoff-cache-${coach.id}`);
  const stamps = /,"stamps":{.*?}|,\\"stamp\\":\\".*?\\"/;
  cache.forEach((text, key) => cache.set(key, text.replace(stamps, '')));
  expect(phone.disk.dump()).not.toMatch(/"stamps?\\/);
  phone.online = false;
  await phone.restart();
  const { roster } = openAll();
  await asked();
  expect(roster().data.items).toHaveLength(1);
  expect(phone.sessions().health.store.getState()).toBeNull();

  phone.online = true;
  await phone.sync();
  expect(await asked()).toEqual([TODAY, 'roster', 'sync', 'teams', 'week']);
  await phone.sync();
  expect(await asked()).toEqual(['sync']);
});

test('with a server that sends no stamps, every sync fetches the open queries', async () => {
  phone.carry = async request => {
    const { statusCode, body } = await phone.deliver(request);
    return { statusCode, body: JSON.stringify({ ...JSON.parse(body), stamps: undefined }) };
  };
  await phone.sync();
  openAll();
  await asked();
  await phone.sync();
  expect(await asked()).toEqual([TODAY, 'roster', 'sync', 'teams', 'week']);
});
