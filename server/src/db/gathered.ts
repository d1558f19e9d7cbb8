import { setImmediate } from 'node:timers';
import DataLoader from 'dataloader';

/** Small enough that several connections share a rush, and that nobody waits long for the others. */
const MOST_AT_ONCE = 8;

/**
 * Makes one statement of the reads that requests ask for in the same turn of the event loop, since
 * a trip to PostgreSQL costs more than a look-up by key. Nothing is kept, and a lone read doesn't
 * wait. `readMany` answers in the order of its keys, and a key that it can't take fails them all.
 */
export function gathered<Key, Value>(readMany: (keys: readonly Key[]) => Promise<Value[]>) {
  const loader = new DataLoader(readMany, {
    cache: false,
    maxBatchSize: MOST_AT_ONCE,
    batchScheduleFn: setImmediate,
  });
  return (key: Key) => loader.load(key);
}
