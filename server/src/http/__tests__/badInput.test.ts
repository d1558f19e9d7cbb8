import { getDay } from '@topoff/core/api/days';
import { listGoals } from '@topoff/core/api/goals';
import { getRoster } from '@topoff/core/api/roster';
import { sync } from '@topoff/core/api/sync';
import { STREAM_PATH } from '@topoff/core/schemas/stream';
import fc from 'fast-check';
import { openClub } from '../../test-utils/everyRoute/club';
import { CALLERS, ROWS } from '../../test-utils/everyRoute/permissionTable';
import { inject, validRequest } from '../../test-utils/everyRoute/validRequests';
import { TODAY } from '../../test-utils/stores';

const SAMPLING = { seed: 2027, numRuns: 12 };
const ROUTES = ROWS.filter(row => row === ROWS.find(({ route }) => route === row.route));

const UNSTORABLE = ['a\0b', '\ud800'];
const NEVER_VALID = ['x'.repeat(9000), 1e300, -1e300, [[]], { a: {} }];
const NEVER_IN_A_URL = ['a%00b', 'x'.repeat(500)];
const LONE_SURROGATE = '%ED%A0%80';
const IMPOSSIBLE_DATES = ['2027-02-30', '0000-01-01', '9999-12-31'];
const DATE = /^\d{4}-\d\d-\d\d/;
/** These are only hashed or compared, so any character will do. */
const OPAQUE = /^(password|newPassword|cursor)$/;
const MALFORMED = [
  '{"a":',
  'null',
  '7',
  '[]',
  '['.repeat(5000) + ']'.repeat(5000),
  `"${'x'.repeat(300_000)}"`,
];
const HEADERS = ['content-type', 'accept', 'accept-encoding', 'x-forwarded-for'];

let club;
beforeAll(async () => {
  club = await openClub({ trustedProxies: ['127.0.0.1'] });
});
afterAll(() => club.close());

const requestFor = row =>
  validRequest(
    club,
    row,
    CALLERS.find(name => row.outcomes[name] === 'allowed'),
  );

/** Every value under this one, at any depth. */
const placesIn = (parent, above = []) =>
  Object.entries(parent instanceof Object ? parent : {}).flatMap(([key, value]) => [
    { path: [...above, key], value },
    ...placesIn(value, [...above, key]),
  ]);

const fieldsOf = request =>
  ['params', 'query', 'body'].flatMap(part => placesIn(request[part], [part]));

function replaced(parent, { path: [key, ...path], value }) {
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = path.length > 0 ? replaced(copy[key], { path, value }) : value;
  return copy;
}

function invalidFor({ path, value }) {
  const dates =
    typeof value === 'string' && DATE.test(value)
      ? IMPOSSIBLE_DATES.map(date => value.replace(DATE, date))
      : [];
  if (path[0] !== 'body') {
    // A search takes what can't be decoded as the text that it is.
    return [...dates, ...NEVER_IN_A_URL, ...(path[1] === 'q' ? [] : [LONE_SURROGATE])];
  }
  const otherType = typeof value === 'string' ? true : String(value);
  return [...dates, ...NEVER_VALID, otherType, ...(OPAQUE.test(path.at(-1)) ? [] : UNSTORABLE)];
}

/** Of the right type, so that many get past validation and reach the rules and the SQL. */
function oddFor({ path, value }) {
  if (typeof value === 'number') {
    return fc.constantFrom(0, -1, 1, 1.5, 1e-7, 3, 20, 200, 300, 1000, 2 ** 31, null);
  }
  if (typeof value !== 'string') {
    return fc.constantFrom(null, undefined, [], Array.isArray(value) ? [...value, ...value] : {});
  }
  if (DATE.test(value)) {
    const dates = ['1900-01-01', '2000-02-29', '2026-06-09', '2027-11-07', '2199-12-31'];
    return fc.constantFrom(...dates.map(date => value.replace(DATE, date)));
  }
  const text = /^\d\d:\d\d$/.test(value)
    ? fc.constantFrom('00:00', '23:59', '24:00')
    : fc.oneof(
        fc.constantFrom('', 'kept', 'NULL', '__proto__', 'constructor', '"{a,b}\\', "'; --"),
        fc.string({ unit: 'binary' }),
      );
  return path[0] === 'body' ? text : text.map(encodeURIComponent);
}

/** 'accepted', 'refused' for a 4xx whose message is a sentence, or else what went wrong. */
async function outcomeOf(request) {
  const { statusCode, headers, body } = await inject(club, request);
  if (statusCode < 300) {
    return 'accepted';
  }
  const message = headers['content-type'].includes('html')
    ? /role="alert">([^<]*)/.exec(body)[1]
    : JSON.parse(body).error.message;
  return statusCode < 500 && message.endsWith('.') ? 'refused' : `${statusCode} ${message}`;
}

async function expectStillReadable() {
  const { t, coach, athletes } = club;
  const params = { id: athletes.teen.id, date: TODAY };
  const responses = await Promise.all([
    t.send(athletes.teen, getDay, { params }),
    t.send(athletes.teen, listGoals, { params }),
    t.send(athletes.teen, sync, { body: { cursors: [] } }),
    t.send(coach, getRoster),
  ]);
  expect(Math.max(...responses.map(response => response.statusCode))).toBeLessThan(500);
}

// The pages and the health check take no input.
test.each(ROUTES.filter(({ route }) => !/^GET \/(?!v1)/.test(route)))(
  '$route refuses each invalid value, with a reason',
  async row => {
    const valid = await requestFor(row);
    const faults = [
      ...fieldsOf(valid).flatMap(field => invalidFor(field).map(value => ({ ...field, value }))),
      ...(valid.body ? MALFORMED : []).map(value => ({ path: ['payload'], value })),
      ...(row.outcomes.anonymous === 'allowed' ? [] : UNSTORABLE).map(token => ({
        path: ['headers', 'authorization'],
        value: `Bearer ${token}`,
      })),
    ];
    const results = await Promise.all(
      faults.map(async fault => ({
        fault: JSON.stringify(fault).slice(0, 100),
        outcome: await outcomeOf(replaced(valid, fault)),
      })),
    );
    expect(results.filter(({ outcome }) => outcome !== 'refused')).toEqual([]);
  },
);

// A stream that is accepted never ends.
test.each(ROUTES.filter(({ route }) => !route.endsWith(STREAM_PATH)))(
  '$route takes or refuses odd values, and breaks nothing',
  async row => {
    const valid = await requestFor(row);
    const oddities = fc.oneof(
      fc.record({
        path: fc.constantFrom(...HEADERS.map(name => ['headers', name])),
        value: fc.constantFrom('', ';;,', '::1%', 'x'.repeat(9000), ...UNSTORABLE),
      }),
      ...fieldsOf(valid).map(field => oddFor(field).map(value => ({ ...field, value }))),
    );
    const holds = async changes => {
      const outcome = await outcomeOf(changes.reduce(replaced, valid));
      if (outcome === 'accepted' && valid.method !== 'GET') {
        await expectStillReadable().finally(club.restore);
      }
      expect(outcome).toMatch(/^(accepted|refused)$/);
    };
    await fc.assert(
      fc.asyncProperty(fc.array(oddities, { minLength: 1, maxLength: 2 }), holds),
      SAMPLING,
    );
  },
);
