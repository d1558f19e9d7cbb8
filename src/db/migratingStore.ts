import { oneAtATime } from '@topoff/core/oneAtATime';
import type { KeyValueStore } from './keyValueStore';
import type { Migration, StoreReader } from './migrations';

const VERSION_KEY = 'version';

type Texts = Map<string, string>;

/** More room would not mend this, even when it is a write that meets it. */
export class MigrationFailed extends Error {}

const laidOver = (store: StoreReader, texts: Texts): StoreReader => ({
  getAllKeys: async () => [...new Set([...(await store.getAllKeys()), ...texts.keys()])],
  async getMany(keys) {
    const stored = await store.getMany(keys);
    return Object.fromEntries(keys.map(key => [key, texts.get(key) ?? stored[key] ?? null]));
  },
});

/** What has to be saved for a store to have the current format, its version stamp included. */
async function migratedTexts(store: StoreReader, migrations: readonly Migration[]) {
  const version = Number((await store.getMany([VERSION_KEY]))[VERSION_KEY] ?? 0);
  const texts: Texts = new Map();
  for (const migration of migrations.filter((_, index) => index >= version)) {
    const changed = await migration(laidOver(store, texts));
    Object.entries(changed).forEach(([key, text]) => texts.set(key, text));
    texts.set(VERSION_KEY, String(migrations.length));
  }
  return texts;
}

/**
 * A store that reads in the current format even if the disk has no room for that. The migrated
 * values wait in memory and go out with the first write that succeeds, so the disk never mixes formats.
 */
export function migratingStore(store: KeyValueStore, migrations: readonly Migration[]) {
  const inTurn = oneAtATime();
  let unsaved: Texts | undefined;

  const migrate = () =>
    migratedTexts(store, migrations).catch(cause => {
      throw new MigrationFailed(String(cause));
    });

  const onceMigrated = <Result>(work: (texts: Texts) => Promise<Result>) =>
    inTurn(async () => work((unsaved ??= await migrate())));

  return {
    hasUnsaved: () => onceMigrated(async texts => texts.size > 0),
    getAllKeys: () => onceMigrated(texts => laidOver(store, texts).getAllKeys()),
    getMany: (keys: string[]) => onceMigrated(texts => laidOver(store, texts).getMany(keys)),

    setMany: (changed: Record<string, string>) =>
      onceMigrated(async texts => {
        await store.setMany({ ...Object.fromEntries(texts), ...changed });
        texts.clear();
      }),

    removeMany: (keys: string[]) =>
      onceMigrated(async texts => {
        await store.removeMany(keys);
        keys.forEach(key => texts.delete(key));
      }),

    clear: () =>
      inTurn(async () => {
        await store.clear();
        unsaved = undefined;
      }),
  };
}
