import { randomUUID } from 'node:crypto';
import { getInbox, sendMessage } from '@topoff/core/api/messages';
import { Client } from 'pg';
import { FakePushGateway } from '../../../../dev/FakePushGateway';
import { createRouteCaller } from '../../../../dev/server/routeCaller';
import { buildApp } from '../../app';
import { isoAfter, systemClock as clock } from '../../clock';
import { withDefaultUser } from '../../db/connection';
import { openPostgresStore } from '../../db/postgresStore';
import { createPostgresJobs } from '../../jobs/postgresJobs';
import { createLogger } from '../../logger';
import { createStreamPushGateway } from '../../push/streamPushGateway';
import { aroundNoon } from '../../test-utils/aroundNoon';
import { eventually } from '../../test-utils/eventually';
import { journalOf } from '../../test-utils/journal';
import { link } from '../../test-utils/people';
import { listen } from '../../test-utils/streams';
import { setUpTestApp } from '../../test-utils/testApp';
import { openPostgresEvents } from '../postgresEvents';

const logger = createLogger('silent');

// Its events stay in its own process, like those of one that dies between a commit and its NOTIFY.
const silent = setUpTestApp({ ports: { clock } });

/** On the shared database, with the event bus, jobs and push that a deployed server has. */
async function startServer() {
  const address = new URL(silent.databaseUrl);
  address.searchParams.set('application_name', 'deployed');
  const url = address.href;
  const store = await openPostgresStore({ url, poolSize: 2, logger });
  const events = await openPostgresEvents(url, logger);
  const push = new FakePushGateway(createStreamPushGateway({ store, events, clock, logger }));
  const jobs = createPostgresJobs(url);
  const { app } = await buildApp({ ...silent.ports, store, events, jobs, push, logger });
  await app.ready();
  async function stop() {
    await app.close();
    await events.close();
    await store.close();
  }
  return { app, events, push, stop, ...createRouteCaller(app) };
}

async function cutConnections() {
  const client = new Client(withDefaultUser(silent.databaseUrl));
  await client.connect();
  const { rowCount } = await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'deployed'`);
  await client.end();
  expect(rowCount).toBeGreaterThanOrEqual(4);
}

const { timeZone, date } = aroundNoon();

let one, two, coach, athlete;
beforeAll(async () => {
  [one, two] = await Promise.all([startServer(), startServer()]);
});
beforeEach(async () => {
  coach = await silent.signUp('coach');
  athlete = await silent.athlete({ birthDate: '2001-01-01', timeZone });
  await link(silent, athlete, coach);
});

const message = (server, details = {}) =>
  server.call(coach, sendMessage, {
    body: {
      id: randomUUID(),
      audience: { athleteIds: [athlete.id] },
      title: 'Water',
      body: 'Drink up',
      ...details,
    },
  });

async function expectBusToCarry(ids: string[]) {
  const heard = new Set();
  const unsubscribe = two.events.subscribe('athletes', batch => batch.forEach(id => heard.add(id)));
  await eventually(() => {
    one.events.athletesChanged(ids);
    expect(ids.filter(id => !heard.has(id))).toEqual([]);
  });
  unsubscribe();
}

describe('two servers on one database', () => {
  afterAll(() => Promise.all([one.stop(), two.stop()]));

  test('a meal logged on one reaches a roster on the other', async () => {
    const stream = await listen(two, coach);
    await journalOf(one, athlete).eat({ date });
    await eventually(() => expect(stream.roster).toMatchObject([{ athleteId: athlete.id }]));
    expect(stream.roster[0].kcalPct).toBeGreaterThan(0);
    expect(stream.sync).toEqual([]);
  });

  test('the bus carries more of the longest ids than fit in one notice', () =>
    expectBusToCarry(Array.from({ length: 500 }, (_, index) => `${index}`.padEnd(80, 'x'))));

  test('streams learn of writes whose notice was never sent', async () => {
    const [coachStream, athleteStream] = [await listen(two, coach), await listen(two, athlete)];
    await journalOf(silent, athlete).drink({ date, volumeMl: 500 });
    const { id } = await message(silent);
    await eventually(() => {
      expect(coachStream.roster).toMatchObject([{ waterPct: 25 }]);
      expect(athleteStream.push).toMatchObject([{ id }]);
      expect(athleteStream.sync).not.toEqual([]);
    });
  });

  test('a scheduled message goes out once, through a restart of both', async () => {
    await two.stop();
    const { id } = await message(one, { sendAt: isoAfter(clock.now(), 2000) });
    await one.stop();
    const earlier = one;
    [one, two] = await Promise.all([startServer(), startServer()]);
    const stream = await listen(two, athlete);
    await eventually(async () => {
      expect((await two.call(athlete, getInbox)).items).toMatchObject([{ id }]);
      expect(stream.push).toMatchObject([{ id }]);
    });
    expect([earlier, one, two].flatMap(server => server.push.sends)).toHaveLength(1);
  });

  test('streams, the bus and jobs carry on after their connections are cut', async () => {
    const [coachStream, athleteStream] = [await listen(two, coach), await listen(one, athlete)];
    const { id } = await message(one, { sendAt: isoAfter(clock.now(), 3000) });
    await cutConnections();
    const drink = { id: randomUUID(), date, volumeMl: 500 };
    await eventually(() => journalOf(one, athlete).drink(drink));
    await expectBusToCarry(['again']);
    await eventually(() => {
      expect(coachStream.roster).toMatchObject([{ waterPct: 25 }]);
      expect(athleteStream.push).toMatchObject([{ id }]);
    });
  });
});
