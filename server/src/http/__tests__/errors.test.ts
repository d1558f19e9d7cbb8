import { signIn, signOut } from '@topoff/core/api/auth';
import { getDay } from '@topoff/core/api/days';
import { addWorkout } from '@topoff/core/api/workouts';
import { WORKOUT } from '../../test-utils/journal';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ store: 'memory' });
const outcomeOf = response => `${response.statusCode} ${response.json().error.code}`;

let sam;
beforeAll(async () => {
  sam = await t.athlete();
});

test.each([
  [{ type: undefined }, '"type" is missing.'],
  [{ game: 'yes' }, '"game" must be true or false.'],
  [{ intensity: 'hard' }, '"intensity" must be one of low, moderate, high.'],
  [{ id: 'x'.repeat(70) }, '"id" must have at most 64 characters.'],
  [{ repeat: { weekdays: [0], until: TODAY } }, '"repeat.weekdays.0" must be at least 1.'],
])('a fault that a schema has no sentence for is put plainly (%#)', async (fault, message) => {
  const body = { ...WORKOUT, id: 'w', ...fault };
  await expect(t.call(sam, addWorkout, { params: sam, body })).rejects.toMatchObject({ message });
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
