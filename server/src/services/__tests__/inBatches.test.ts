import { setImmediate as nextTurn } from 'node:timers/promises';
import { inBatches } from '../inBatches';

test('what arrives during a write goes in the next one, and a failure fails only its own batch', async () => {
  let failFirst;
  const write = jest
    .fn()
    .mockReturnValueOnce(new Promise((_, reject) => (failFirst = reject)))
    .mockResolvedValue(undefined);
  const save = inBatches(write);

  const first = save('a');
  await nextTurn();
  const later = [save('b'), save('c')];
  await nextTurn();
  expect(write).toHaveBeenCalledTimes(1);

  failFirst(new Error('down'));
  await expect(first).rejects.toThrow('down');
  await Promise.all(later);
  expect(write.mock.calls).toEqual([[['a']], [['b', 'c']]]);
});
