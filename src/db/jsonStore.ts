import { Refusal } from '@topoff/core/refusal';
import type { z } from 'zod';
import type { KeyValueStore } from './keyValueStore';
import { migratingStore, MigrationFailed } from './migratingStore';
import type { Migration } from './migrations';

/** `lost_write` is damage to a write that the server never got. Any other damage is refilled. */
export type StoreFault = 'full' | 'damaged' | 'lost_write';

export const storeFull = () => new Refusal(507, 'store_full', 'The store refused a write.');

export type JsonStore = Awaited<ReturnType<typeof openJsonStore>>;

function decode<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Checked JSON over a key-value store. It never throws: each failure goes to `onFault`. */
export async function openJsonStore(
  disk: KeyValueStore,
  migrations: readonly Migration[],
  onFault: (fault: StoreFault) => void,
) {
  let erased = false;

  async function attempt<Result>(fault: StoreFault, work: () => Promise<Result>) {
    try {
      return { result: await work() };
    } catch (error) {
      onFault(error instanceof MigrationFailed ? 'damaged' : fault);
      return null;
    }
  }

  const change = async (work: () => Promise<void>) =>
    !erased && (await attempt('full', work)) !== null;

  const migrating = migratingStore(disk, migrations);
  const due = await attempt('damaged', migrating.hasUnsaved);
  const isCurrent = due && (!due.result || (await change(() => migrating.setMany({}))));
  const store = isCurrent ? disk : migrating;

  async function readMany<Value>(keys: string[], schema: z.ZodType<Value>) {
    const stored = keys.length > 0 ? await attempt('damaged', () => store.getMany(keys)) : null;
    const values = new Map<string, Value>();
    const garbled: string[] = [];
    for (const key of keys) {
      const text = stored?.result[key];
      if (typeof text === 'string') {
        const value = decode(text, schema);
        if (value === undefined) {
          garbled.push(key);
          onFault('damaged');
        } else {
          values.set(key, value);
        }
      }
    }
    return { values, garbled };
  }

  return {
    readMany,

    read: async <Value>(key: string, schema: z.ZodType<Value>) =>
      (await readMany([key], schema)).values.get(key),

    async keys(prefix: string) {
      const all = await attempt('damaged', () => store.getAllKeys());
      return all?.result.filter(key => key.startsWith(prefix)) ?? [];
    },

    /** Saves all or nothing, and says which. */
    write(values: Record<string, unknown>) {
      const texts = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
      return change(() => store.setMany(Object.fromEntries(texts)));
    },

    remove: async (keys: string[]) => keys.length === 0 || change(() => store.removeMany(keys)),

    /** Empties the store for good: work that finishes late can put nothing back. */
    async erase() {
      erased = true;
      await attempt('damaged', () => store.clear());
    },
  };
}
