import { EventQueue } from '../eventQueue';

const push = (id: string, body = '') => ({ id, title: 'Hi', body });

test('a slow reader gets only the newest word on each subject', async () => {
  const queue = new EventQueue(() => {});
  for (let round = 1; round <= 10_000; round++) {
    queue.put('push', push('a', `${round}`), 'a');
    queue.put('sync', {});
  }
  const reader = queue[Symbol.asyncIterator]();
  expect((await reader.next()).value).toEqual({ event: 'push', data: push('a', '10000') });
  expect((await reader.next()).value).toEqual({ event: 'sync', data: {} });

  const waiting = reader.next();
  queue.put('heartbeat', {});
  expect((await waiting).value).toEqual({ event: 'heartbeat', data: {} });
});

test('a reader that falls too far behind is dropped', async () => {
  const onEnd = jest.fn();
  const queue = new EventQueue(onEnd);
  for (let id = 0; id < 10_000; id++) {
    queue.put('push', push(`${id}`), `${id}`);
  }
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect((await queue[Symbol.asyncIterator]().next()).done).toBe(true);
});
