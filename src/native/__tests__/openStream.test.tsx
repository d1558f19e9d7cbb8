import { HeldRequest } from '../../test-utils/native/HeldRequest';
import { openStream } from '../openStream';

Object.assign(globalThis, { XMLHttpRequest: HeldRequest });
jest.useFakeTimers();

function open() {
  HeldRequest.sent.length = 0;
  const heard = { onOpen: jest.fn(), onEvent: jest.fn(), onDrop: jest.fn() };
  const close = openStream({
    url: 'https://topoff.test/v1/stream',
    token: 't',
    eventNames: ['sync'],
    ...heard,
  });
  jest.advanceTimersByTime(1);
  return { ...heard, close, request: HeldRequest.sent[0] };
}

test('an event that arrives in pieces is heard whole, and closing is not a drop', () => {
  const { request, onOpen, onEvent, onDrop, close } = open();
  request.receive('event: sync\ndata: {"a"');
  request.receive(':1}\n\n');
  close();
  jest.runAllTimers();

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(onEvent.mock.calls).toEqual([['sync', '{"a":1}']]);
  expect(request.abort).toHaveBeenCalled();
  expect(onDrop).not.toHaveBeenCalled();
});

test.each([
  ['a refusal', 401, request => request.receive('{}', 401, HeldRequest.DONE)],
  ['a clean end', undefined, request => request.receive('', 200, HeldRequest.DONE)],
  ['a network error', undefined, request => request.onerror()],
  ['old age', undefined, () => jest.advanceTimersByTime(10 * 60_000)],
])('%s is one drop, and the library never reconnects by itself', (_, status, happen) => {
  const { request, onDrop } = open();
  happen(request);
  jest.advanceTimersByTime(10);
  expect(onDrop).toHaveBeenCalledWith(status);

  jest.runAllTimers();
  expect(onDrop).toHaveBeenCalledTimes(1);
  expect(request.abort).toHaveBeenCalled();
  expect(HeldRequest.sent).toHaveLength(1);
});
