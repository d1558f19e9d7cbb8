import { setImmediate } from 'node:timers/promises';
import { signOut } from '@topoff/core/api/auth';
import { openStream } from '@topoff/core/api/stream';
import { MS_PER_DAY } from '@topoff/core/dates';
import { eventually } from '../../test-utils/eventually';
import { journalOf } from '../../test-utils/journal';
import { listen } from '../../test-utils/streams';
import { createTestApp, setUpTestApp } from '../../test-utils/testApp';
import { MAX_STREAMS_PER_USER } from '../streamHub';

const t = setUpTestApp();

test('a stream opens with a heartbeat, and tells an athlete to sync their own journal', async () => {
  const athlete = await t.athlete();
  const stream = await listen(t, athlete);
  expect(stream.response.headers['content-type']).toBe('text/event-stream');
  await eventually(() => expect(stream.heartbeat).toEqual([{}]));
  expect(stream.sync).toEqual([]);

  await journalOf(t, athlete).drink();
  await eventually(() => expect(stream.sync).toEqual([{}]));
  expect(stream.roster).toEqual([]);
});

test('a stream ends with its session, and cannot be opened again', async () => {
  const coach = await t.signUp('coach');
  const stream = await listen(t, coach);
  await t.call(coach, signOut);
  await stream.ended;
  expect(stream.errors).toEqual([]);
  expect((await listen(t, coach)).response.statusCode).toBe(401);
});

test('a stream ends when its session expires', async () => {
  const coach = await t.signUp('coach');
  const stream = await listen(t, coach);
  t.clock.advance(365 * MS_PER_DAY);
  t.ports.events.accountsChanged([coach.id]);
  await eventually(() => expect(stream.response.complete).toBe(true));
});

test("one stream too many ends that user's oldest", async () => {
  const athlete = await t.athlete();
  const streams = [];
  while (streams.length <= MAX_STREAMS_PER_USER) {
    streams.push(await listen(t, athlete));
  }
  const [oldest, ...rest] = streams;
  await oldest.ended;
  await journalOf(t, athlete).drink();
  await eventually(() => rest.forEach(stream => expect(stream.sync).toHaveLength(1)));
});

test('the server stops with streams open', async () => {
  const other = await createTestApp({ store: 'memory' });
  const stream = await listen(other, await other.signUp('coach'));
  await other.close();
  await stream.ended;
  expect(stream.errors).toEqual([]);
});

test('the OpenAPI document and the list of routes have the stream', async () => {
  const { paths } = (await t.app.inject('/openapi.json')).json();
  expect(Object.keys(paths['/v1/stream'].get.responses[200].content)).toEqual([
    'text/event-stream',
  ]);
  expect(t.routes).toContain(openStream);
});

test('a reader that has stopped reading is cut off', async () => {
  const register = jest.spyOn(t.ports.push, 'register');
  const stream = await listen(t, await t.athlete());
  const [[token]] = register.mock.calls;
  stream.response.pause();
  const body = 'x'.repeat(100_000);
  for (let id = 0; id < 3000; id++) {
    token.deliver({ id: `${id}`, title: 'Hi', body });
    await setImmediate();
  }
  stream.response.resume();
  await stream.ended;
  expect(stream.push.length).toBeLessThan(1000);
});
