import { signIn, signOut } from '@topoff/core/api/auth';
import { getDay } from '@topoff/core/api/days';
import { addGoal } from '@topoff/core/api/goals';
import { addDrinkLog, addFoodLog, saveFood } from '@topoff/core/api/logs';
import { editProfile } from '@topoff/core/api/profile';
import { addWorkout } from '@topoff/core/api/workouts';
import { concernsAthlete } from '@topoff/core/permissions';
import { SERVING, WORKOUT } from '../../test-utils/journal';
import { addLink, NOW, PROFILE, TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ limitFactor: Infinity });
const BAD_VALUES = ['a\0b', '\ud800', '2027-02-30', 'x'.repeat(5000), -1e300, [[]], { a: {} }];
const EDGE_VALUES = [null, '', 0, 1.5, '1900-01-01', '2199-12-31', '__proto__', '"{a,b}\\'];

let sam;
let people;
beforeAll(async () => {
  sam = await t.athlete();
  const adults = [await t.signUp('dietitian'), await t.signUp('parent')];
  await Promise.all(adults.map(adult => addLink(t.store, sam, adult)));
  people = [sam, ...adults];
});

const paramsOf = route =>
  Object.fromEntries(
    (route.path.match(/(?<=:)\w+/g) ?? []).map(name => [name, name === 'date' ? TODAY : sam.id]),
  );
const filled = (schema, value) =>
  Object.fromEntries(Object.keys(schema.shape ?? {}).map(key => [key, value]));
const outcomeOf = response => `${response.statusCode} ${response.json().error.code}`;

function badRequestsTo(route) {
  const params = paramsOf(route);
  return [
    ...Object.keys(params).flatMap(name =>
      ['a\0b', 'x'.repeat(500)].map(value => ({ params: { ...params, [name]: value } })),
    ),
    ...(route.query ? [{ params, query: filled(route.query, 'a\0b') }] : []),
    ...(route.body
      ? BAD_VALUES.flatMap(value => [value, filled(route.body, value)]).map(body => ({
          params,
          body,
        }))
      : []),
  ];
}

test('no route answers bad input with a server error', async () => {
  const failures = [];
  for (const route of t.routes) {
    const responses = await Promise.all(
      people.flatMap(person => badRequestsTo(route).map(request => t.send(person, route, request))),
    );
    const unclear = response =>
      response.statusCode >= 500 || (response.statusCode >= 400 && !response.json().error?.message);
    failures.push(
      ...responses
        .filter(unclear)
        .map(response => `${route.method} ${route.path} ${response.statusCode}`),
    );
  }
  expect(failures).toEqual([]);
});

/** Copies of a body with one value, at any depth, replaced. */
const spoiled = body =>
  Object.entries(body).flatMap(([key, good]) => {
    const inner = good?.constructor === Object ? spoiled(good) : [];
    return [...BAD_VALUES, ...EDGE_VALUES, ...inner].map(value => ({ ...body, [key]: value }));
  });

const LOG = { date: TODAY, madeOn: TODAY, loggedAt: NOW };

test.each([
  {
    route: addFoodLog,
    good: { ...LOG, slot: 'lunch', slotKey: 'lunch', mealId: null, servings: 1, serving: SERVING },
  },
  { route: addDrinkLog, good: { ...LOG, beverageId: 'water', volumeMl: 250 } },
  { route: saveFood, good: { food: { id: 'bar', kind: 'food', serving: SERVING } } },
  {
    route: addWorkout,
    good: { ...WORKOUT, durationMin: 10, madeOn: TODAY, repeat: { weekdays: [3], until: TODAY } },
  },
  {
    route: addGoal,
    good: { metric: 'protein_g', target: 90, period: 'daily', startDate: TODAY, endDate: null },
  },
  { route: editProfile, good: { ...PROFILE, madeOn: TODAY } },
])('one bad value breaks neither $route.path nor the day', async ({ route, good }) => {
  const sender = route === addGoal ? people[1] : sam;
  const statuses = [];
  for (const body of [good, ...spoiled(good)]) {
    const response = await t.send(sender, route, {
      params: { id: sam.id },
      body: { id: `id${statuses.length}`, ...body },
    });
    statuses.push(response.statusCode);
  }
  expect(statuses[0]).toBeLessThan(300);
  expect(Math.max(...statuses)).toBeLessThan(500);
  await t.call(sam, getDay, { params: paramsOf(getDay) });
});

test('every route on an athlete turns away strangers and anonymous callers', async () => {
  const stranger = await t.athlete();
  for (const route of t.routes.filter(
    ({ action }) => action !== 'public' && concernsAthlete(action),
  )) {
    const outcomes = await Promise.all(
      [null, stranger].map(async sender =>
        outcomeOf(await t.send(sender, route, { params: paramsOf(route) })),
      ),
    );
    expect([route.path, ...outcomes]).toEqual([route.path, '401 signed_out', '403 no_link']);
  }
});

test('each bad field is named, in a body and in a path', async () => {
  const body = { ...WORKOUT, id: 'w', date: '2027-02-30', durationMin: '60', type: 'a\0b' };
  const workout = await t.send(sam, addWorkout, { params: { id: sam.id }, body });
  expect(Object.keys(workout.json().error.fields)).toEqual(['date', 'durationMin', 'type']);
  const day = await t.send(sam, getDay, { params: { id: sam.id, date: '2027-02-30' } });
  expect(day.json().error.fields).toEqual({ date: 'Use a real date, written as YYYY-MM-DD.' });
});

test.each([
  ['400 invalid_json', { payload: '{"email":' }],
  ['400 invalid_json', { payload: '{"__proto__":{}}' }],
  ['400 invalid_input', { payload: '' }],
  ['400 body_too_deep', { payload: '['.repeat(100_000) + ']'.repeat(100_000) }],
  ['413 body_too_large', { payload: JSON.stringify('x'.repeat(300_000)) }],
  ['415 unsupported_media_type', { payload: 'hello', headers: { 'content-type': 'text/plain' } }],
  ['400 invalid_url', { url: '/v1/athletes/%E0%A4%A/workouts' }],
  ['404 no_such_route', { url: '/v1/nothing' }],
])('a malformed request gets %s (%#)', async (expected, request) => {
  const response = await t.app.inject({
    method: 'POST',
    url: signIn.path,
    headers: { 'content-type': 'application/json' },
    ...request,
  });
  expect(outcomeOf(response)).toBe(expected);
});

test('the OpenAPI document describes every route, and only a reply that big is compressed', async () => {
  const { paths } = (await t.app.inject('/openapi.json')).json();
  for (const { path, method, summary } of t.routes) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]).toMatchObject({ summary });
  }
  expect(paths[signOut.path].post.responses[204].content).toBeUndefined();
  const encodingOf = async url =>
    (await t.app.inject({ url, headers: { 'accept-encoding': 'gzip' } })).headers[
      'content-encoding'
    ];
  expect([await encodingOf('/openapi.json'), await encodingOf('/health')]).toEqual([
    'gzip',
    undefined,
  ]);
});
