import { sync } from '@topoff/core/api/sync';
import { STREAM_PATH } from '@topoff/core/schemas/stream';
import { openClub } from '../../../server/src/test-utils/everyRoute/club';
import { CALLERS, ROWS } from '../../../server/src/test-utils/everyRoute/permissionTable';
import { inject, validRequest } from '../../../server/src/test-utils/everyRoute/validRequests';
import { createStaffStamps } from '../api/staffStamps';

const STAFF = ['coach', 'dietitian'];
const NEVER_STORED = [`GET ${STREAM_PATH}`, 'GET /v1/me/export'];

const callerOf = row => CALLERS.find(name => row.outcomes[name] === 'allowed');
const READS = ROWS.filter(({ route }) => /^GET \/v1/.test(route) && !NEVER_STORED.includes(route));
const WRITES = ROWS.filter(row => !row.route.startsWith('GET') && callerOf(row));

let club;
const stored = [];

async function stampsOf(name) {
  const stamps = createStaffStamps(undefined, club.t.clock);
  const reply = await club.t.send(club[name], sync, { body: { cursors: [] } });
  stamps.noteSync(reply.json());
  return stamps;
}

beforeAll(async () => {
  club = await openClub();
  for (const name of STAFF) {
    const stamps = await stampsOf(name);
    for (const row of READS.filter(({ outcomes }) => outcomes[name] === 'allowed')) {
      const route = club.t.routes.find(({ method, path }) => `${method} ${path}` === row.route);
      const request = await validRequest(club, row, name);
      const read = async () => (await inject(club, request)).body;
      stored.push({ name, route, read, reply: await read(), stamp: stamps.of(route) });
    }
  }
});
afterEach(() => club.restore());
afterAll(() => club.close());

/** The stored replies that a sync would leave in place. */
async function kept() {
  const stamps = { coach: await stampsOf('coach'), dietitian: await stampsOf('dietitian') };
  return stored.filter(({ name, route, stamp }) => stamps[name].of(route) === stamp);
}

test('with no write, staff keep every reply', async () => {
  expect(stored).not.toEqual([]);
  expect(await kept()).toEqual(stored);
});

test.each(WRITES)('$route, about the $about, leaves staff no stale reply', async row => {
  const { statusCode } = await inject(club, await validRequest(club, row, callerOf(row)));
  expect(statusCode).toBeLessThan(300);
  const stale = [];
  for (const { name, route, read, reply } of await kept()) {
    if ((await read()) !== reply) stale.push(`${name}: ${route.path}`);
  }
  expect(stale).toEqual([]);
});
