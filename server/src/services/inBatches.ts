import { oneAtATime } from '@topoff/core/oneAtATime';

/**
 * Writes one batch at a time, so that load only makes the batches larger. Each call settles as
 * the batch with its item does.
 */
export function inBatches<Item>(write: (items: Item[]) => Promise<void>) {
  const inTurn = oneAtATime();
  let waiting: Item[] = [];
  let latest = Promise.resolve();

  function writeWaiting() {
    const batch = waiting;
    waiting = [];
    return write(batch);
  }

  return (item: Item): Promise<void> => {
    if (waiting.push(item) === 1) {
      latest = inTurn(writeWaiting);
    }
    return latest;
  };
}
