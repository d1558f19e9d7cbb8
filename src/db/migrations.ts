import type { KeyValueStore } from './keyValueStore';

export type StoreReader = Pick<KeyValueStore, 'getMany' | 'getAllKeys'>;

/** Reads the old format and returns the values to write. It passes over one that is garbled. */
export type Migration = (store: StoreReader) => Promise<Record<string, string>>;

const firstFormat: Migration = async () => ({});

/** For each kind of store. A migration's number is its place in the list, so only append. */
export const MIGRATIONS = {
  device: [firstFormat],
  own: [firstFormat],
  cache: [firstFormat],
};
