import { listLinks } from '@topoff/core/api/links';
import { getProfile } from '@topoff/core/api/profile';
import { getRoster } from '@topoff/core/api/roster';
import { HEARTBEAT_MS } from '@topoff/core/schemas/stream';
import { journalOf } from '../../../server/src/test-utils/journal';
import { link } from '../../../server/src/test-utils/people';
import { TODAY } from '../../../server/src/test-utils/stores';
import { drink } from '../../test-utils/phone/drafts';
import { settle } from '../../test-utils/phone/phone';
import { open } from '../../test-utils/phone/screens';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { errorReply } from '../../test-utils/phone/wire';

const { server, phoneOf } = setUpPhones();
let athlete, phone;

const stream = () => [...phone.streams][0];

/** Lets time pass a second at a time, and says how many requests it brought. */
async function requestsIn(seconds: number) {
  const { idle } = phone.account().sync;
  await idle();
  for (let second = 0; second < seconds; second++) {
    jest.advanceTimersByTime(1000);
    await idle();
    await settle();
  }
  return phone.requests.splice(0).length;
}

beforeEach(async () => {
  athlete = await server.athlete();
  phone = await phoneOf(athlete);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  phone.sessions().setOnScreen(true);
  stream().onOpen();
  expect(await requestsIn(12)).toBe(1);
});
afterEach(() => jest.useRealTimers());

test("a sync event brings another phone's log", async () => {
  const other = await phoneOf(athlete);
  await other.actions().logDrink(drink(TODAY));
  await other.sync();
  stream().onEvent('sync', '{}');
  await requestsIn(0);
  expect((await phone.day(TODAY)).drinkLogs).toHaveLength(1);
});

test('a push reaches its subscriber until it stops listening', () => {
  const heard = jest.fn();
  const stop = phone.account().foreground.onEvent('push', heard);
  stream().onEvent('push', '{"id":"1"}');
  stop();
  stream().onEvent('push', '{"id":"2"}');
  expect(heard.mock.calls).toEqual([[{ id: '1' }]]);
});

test('a dropped stream is polled for every 10 s, and caught up when it is back', async () => {
  stream().onDrop();
  expect(await requestsIn(30)).toBe(3);
  stream().onOpen();
  expect(await requestsIn(30)).toBe(1);
});

test('reconnects back off', () => {
  let attempts = 0;
  for (let second = 0; second < 120; second++) {
    attempts += phone.streams.size;
    stream()?.onDrop(503);
    jest.advanceTimersByTime(1000);
  }
  expect(attempts).toBeGreaterThan(5);
  expect(attempts).toBeLessThan(11);
});

test('heartbeats keep a stream, and silence replaces it', async () => {
  const first = stream();
  for (let beat = 0; beat < 5; beat++) {
    first.onEvent('heartbeat', '{}');
    jest.advanceTimersByTime(HEARTBEAT_MS);
  }
  expect(stream()).toBe(first);
  await requestsIn(30);
  expect(phone.streams.size).toBe(1);
  expect(stream()).not.toBe(first);
});

test('a reply that arrives as the signal is lost leaves the phone offline, until the next', async () => {
  const { status } = phone.account().sync;
  phone.carry = request => phone.deliver(request).finally(() => phone.setOnline(false));
  await phone.sync();
  expect(status.getState().online).toBe(false);

  phone.carry = phone.deliver;
  phone.setOnline(true);
  await requestsIn(2);
  expect(status.getState().online).toBe(true);
});

test('nothing runs in the background', async () => {
  phone.sessions().setOnScreen(false);
  expect(await requestsIn(120)).toBe(0);
  expect(phone.streams.size).toBe(0);
});

test('a write that the server fails on is retried ever more slowly, until it gets through', async () => {
  phone.carry = async () => errorReply(500);
  await phone.actions().logDrink(drink(TODAY));
  expect(await requestsIn(60)).toBeGreaterThan(await requestsIn(60));

  phone.carry = phone.deliver;
  await requestsIn(60);
  expect(phone.account().outbox.entries()).toEqual([]);
});

test('an old reply whose refetch fails is asked for ever more slowly, until it is replaced', async () => {
  const links = open(phone, listLinks);
  await requestsIn(20);
  await link(server, await server.signUp('coach'), athlete);
  phone.carry = async request =>
    request.url === listLinks.path ? errorReply(500) : phone.deliver(request);
  stream().onEvent('sync', '{}');
  const atFirst = await requestsIn(8);
  expect(atFirst).toBeGreaterThan(4);
  expect(await requestsIn(8)).toBeLessThan(atFirst);
  expect(links().data.items).toEqual([]);

  phone.carry = phone.deliver;
  for (let beat = 0; beat < 4; beat++) {
    stream().onEvent('heartbeat', '{}');
    await requestsIn(10);
  }
  expect(links().data.items).toHaveLength(1);
  expect(await requestsIn(10)).toBe(0);
});

test('a roster that fails is asked for ever more slowly, although live rows keep arriving', async () => {
  phone.sessions().setOnScreen(false);
  const coach = await server.signUp('coach');
  await link(server, coach, athlete);
  phone = await phoneOf(coach);
  phone.sessions().setOnScreen(true);
  stream().onOpen();
  const roster = open(phone, getRoster);
  await requestsIn(1);

  await journalOf(server, athlete).drink();
  phone.carry = async request =>
    request.url === getRoster.path ? errorReply(429) : phone.deliver(request);
  stream().onEvent('sync', '{}');
  let requests = 0;
  for (let second = 0; second < 30; second++) {
    requests += await requestsIn(1);
    stream().onEvent('roster', JSON.stringify(roster().data.items[0]));
  }
  expect(requests).toBeGreaterThan(4);
  expect(requests).toBeLessThan(15);
});

test('a request that hangs is given up on', async () => {
  phone.carry = () => new Promise(() => undefined);
  await phone.actions().logDrink(drink(TODAY));
  await jest.advanceTimersByTimeAsync(20_000);
  expect(phone.account().sync.status.getState().online).toBe(false);
  expect(phone.outbox('waiting')).toHaveLength(1);
});

test('the outbox empties as soon as the network returns', async () => {
  phone.setOnline(false);
  await phone.actions().logDrink(drink(TODAY));
  await requestsIn(300);
  phone.setOnline(true);
  await requestsIn(2);
  expect(phone.account().outbox.entries()).toEqual([]);
});

test('the zone follows the phone that traveled, and the one at home lets it', async () => {
  const traveler = await phoneOf(athlete);
  traveler.timeZone = 'Europe/Berlin';
  traveler.sessions().setOnScreen(true);
  for (const each of [traveler, traveler, phone, phone]) await each.sync();
  await requestsIn(90);
  const { timeZone } = await server.call(athlete, getProfile, { params: { id: athlete.id } });
  expect(timeZone).toBe('Europe/Berlin');
});
