import { afterFrame } from '../afterFrame';

function drawFrame() {
  jest.advanceTimersByTime(16);
  jest.runOnlyPendingTimers();
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['requestAnimationFrame'] });
  globalThis.requestAnimationFrame = onFrame => setTimeout(onFrame, 16);
});

test('work runs in order after the frame, as often as it was asked for', () => {
  const done = [];
  const first = () => done.push('first');
  afterFrame(first);
  afterFrame(() => done.push('second'));
  afterFrame(first);
  jest.advanceTimersByTime(15);
  expect(done).toEqual([]);
  drawFrame();
  expect(done).toEqual(['first', 'second', 'first']);
});

test('work can be called off, even by the work before it', () => {
  const [dropped, kept] = [jest.fn(), jest.fn()];
  afterFrame(() => callOff());
  const callOff = afterFrame(dropped);
  afterFrame(kept);
  drawFrame();
  expect(dropped).not.toHaveBeenCalled();
  expect(kept).toHaveBeenCalledTimes(1);
});

test('work asked for after a frame waits for the next', () => {
  const later = jest.fn();
  afterFrame(() => afterFrame(later));
  drawFrame();
  expect(later).not.toHaveBeenCalled();
  drawFrame();
  expect(later).toHaveBeenCalledTimes(1);
});
