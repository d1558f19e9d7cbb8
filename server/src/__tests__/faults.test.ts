import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { shiftDate } from '@topoff/core/dates';
import { Client } from 'pg';
import { isoAfter } from '../clock';
import { aroundNoon } from '../test-utils/aroundNoon';
import { openDeployment } from '../test-utils/deployment';
import { eventually } from '../test-utils/eventually';
import { PROFILE } from '../test-utils/stores';
import { listenAt } from '../test-utils/streams';

const { timeZone, date: today } = aroundNoon();
const MESSAGE_IDS = ['after', 'caught', 'during', 'later'];
const idsOf = list => list.map(({ id }) => id).sort();

const acknowledged = [];
const failures = [];
let loading = true;
let deployment, database, victim, survivor, coach, athletes;
/** A coach's and an athlete's streams: those that stay open, and those that have to move. */
let steady, moved;

async function signUp(role) {
  const account = { email: `${randomUUID()}@example.com`, password: 'a long password', role };
  const { token, user } = await survivor.call(null, '/v1/auth/sign-up', {
    ...account,
    displayName: role,
  });
  return { ...user, token };
}

async function linkedAthlete() {
  const athlete = await signUp('athlete');
  const profile = { ...PROFILE, birthDate: '2001-01-01', timeZone };
  await victim.call(athlete, `/v1/athletes/${athlete.id}/profile`, profile, 'PUT');
  await victim.call(coach, '/v1/links/accept', await victim.call(athlete, '/v1/links/invites', {}));
  return athlete;
}

/** As a phone does behind a load balancer: the same write again until a process acknowledges it. */
async function keepLogging(athlete) {
  for (let turn = 0, saved = 0; loading; saved++) {
    // A day holds only so many logs.
    const date = shiftDate(today, -Math.floor(saved / 100));
    const drink = { id: randomUUID(), date, beverageId: 'water', volumeMl: 50 };
    await eventually(() =>
      [victim, survivor][turn++ % 2]
        .call(athlete, `/v1/athletes/${athlete.id}/drink-logs`, drink)
        .catch(error => {
          failures.push(error.status ?? 'no reply');
          throw error;
        }),
    );
    acknowledged.push(drink);
    await sleep(10);
  }
}

function untilMoreAreAcknowledged() {
  const enough = acknowledged.length + 100;
  return eventually(() => expect(acknowledged.length).toBeGreaterThan(enough));
}

const message = (server, id, inMs?) =>
  server.call(coach, '/v1/messages', {
    id,
    audience: { athleteIds: [athletes[0].id] },
    title: 'Water',
    body: 'Drink up',
    sendAt: inMs && isoAfter(new Date(), inMs),
  });

/** Opens the streams and then fetches, as the app does. */
async function follow(server) {
  const { roster } = await listenAt(server.url, coach);
  const { push, ended } = await listenAt(server.url, athletes[0]);
  const { items } = await server.call(coach, '/v1/roster');
  return { push, ended, rows: () => [...items, ...roster] };
}

/** Stalls the victim between claiming a message and sending it, and kills it there. */
async function killInMidSend() {
  await database.query('begin; lock table message_reads');
  const reply = message(victim, 'caught').catch(() => 'lost');
  const claim = "select from messages where id = 'caught' and claimed_at is not null";
  await eventually(async () => expect((await database.query(claim)).rowCount).toBe(1));
  victim.program.child.kill('SIGKILL');
  expect(await reply).toBe('lost');
  await cutConnections();
  await database.query('rollback');
}

async function cutConnections() {
  const { rowCount } = await database.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
  expect(rowCount).toBeGreaterThan(0);
}

beforeAll(async () => {
  deployment = await openDeployment();
  const start = () => deployment.startServer({ DATABASE_POOL_SIZE: '5' });
  [victim, survivor] = await Promise.all([start(), start()]);
  database = new Client(deployment.database.url);
  await database.connect();
  coach = await signUp('coach');
  athletes = await Promise.all(Array.from({ length: 8 }, linkedAthlete));
});

beforeAll(async () => {
  steady = await follow(survivor);
  const doomed = await follow(victim);
  const load = Promise.all(athletes.map(keepLogging));
  await untilMoreAreAcknowledged();
  await message(victim, 'later', 4000);
  await message(survivor, 'after', 2000);
  await message(victim, 'during', 200);

  await killInMidSend();
  await doomed.ended;
  await untilMoreAreAcknowledged();
  moved = await follow(survivor);
  await cutConnections();
  await untilMoreAreAcknowledged();
  loading = false;
  await load;
});

afterAll(async () => {
  loading = false;
  await database.end();
  await deployment.close();
});

describe('after a process is killed and the connections are cut under load', () => {
  test('every acknowledged write is there once, and every other could be retried', async () => {
    expect(idsOf((await database.query('select id from logs')).rows)).toEqual(idsOf(acknowledged));
    expect(new Set([...failures, 503])).toEqual(new Set(['no reply', 503]));
  });

  test('a stream that stayed and one that moved both end with the true roster', async () => {
    const lastLogsIn = rows => Object.fromEntries(rows.map(row => [row.athleteId, row.lastLogAt]));
    const truth = lastLogsIn((await survivor.call(coach, '/v1/roster')).items);
    await eventually(() =>
      expect([lastLogsIn(steady.rows()), lastLogsIn(moved.rows())]).toEqual([truth, truth]),
    );
  });

  test('each message arrives once, even the one that the killed process was sending', async () => {
    await eventually(async () => {
      expect(idsOf((await survivor.call(athletes[0], '/v1/inbox')).items)).toEqual(MESSAGE_IDS);
      expect([idsOf(steady.push), idsOf(moved.push)]).toEqual([MESSAGE_IDS, MESSAGE_IDS]);
    });
  });
});
