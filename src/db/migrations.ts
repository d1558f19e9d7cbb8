import type { KeyValueStore } from './keyValueStore';

/** Reads the old format and returns the values to write. It writes nothing itself. */
export type Migration = (
  store: Pick<KeyValueStore, 'getItem' | 'getMany' | 'getAllKeys'>,
) => Promise<Record<string, string>>;

const VERSION_KEY = 'version';

const firstFormat: Migration = async () => ({});

/** For each kind of store. A migration's number is its place in the list, so only append. */
export const MIGRATIONS = {
  device: [firstFormat],
  own: [firstFormat],
  cache: [firstFormat],
};

/** Each migration's values and its version stamp go in one atomic write. */
export async function migrate(store: KeyValueStore, migrations: readonly Migration[]) {
  const version = Number(await store.getItem(VERSION_KEY));
  for (const [index, migration] of migrations.entries()) {
    if (index >= version) {
      await store.setMany({ ...(await migration(store)), [VERSION_KEY]: String(index + 1) });
    }
  }
}
