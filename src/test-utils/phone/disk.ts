import type { KeyValueStore } from '../../db/keyValueStore';

/** Android's SQLite cursor can't read a larger row. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** A phone's storage, which outlives the app, and can fill up, break or lose power. */
export function createDisk() {
  const stores = new Map<string, Map<string, string>>();
  const disk = {
    stores,
    full: false,
    /** The stores whose names match fail on every call. */
    broken: null as RegExp | null,
    /** After this many more writes, nothing reaches the disk: the app was killed. */
    writesLeft: Infinity,
    keysRead: 0,
    open,
    dump: () => JSON.stringify([...stores.values()].map(values => [...values])),
    /** Replaces each matching value, or with null removes it. */
    damage(keys: RegExp, text: string | null = '{"half') {
      for (const values of stores.values()) {
        for (const key of [...values.keys()].filter(name => keys.test(name))) {
          void (text === null ? values.delete(key) : values.set(key, text));
        }
      }
    },
  };

  function open(name: string): KeyValueStore {
    const held = stores.get(name) ?? new Map<string, string>();
    stores.set(name, held);

    function values() {
      if (disk.broken?.test(name)) throw new Error('database disk image is malformed');
      return held;
    }
    function get(key: string) {
      const value = values().get(key) ?? null;
      if (value && Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error('Row too big');
      disk.keysRead++;
      return value;
    }
    async function change(work: (into: Map<string, string>) => unknown, grows = false) {
      if (disk.writesLeft-- <= 0) throw new Error('killed');
      if (grows && disk.full) throw new Error('database or disk is full');
      work(values());
    }
    const setMany = (entries: Record<string, string>) =>
      change(into => Object.entries(entries).forEach(([key, text]) => into.set(key, text)), true);
    const removeMany = (keys: string[]) => change(from => keys.forEach(key => from.delete(key)));

    return {
      getItem: async key => get(key),
      getMany: async keys => Object.fromEntries(keys.map(key => [key, get(key)])),
      getAllKeys: async () => [...values().keys()].sort(),
      setItem: (key, text) => setMany({ [key]: text }),
      setMany,
      removeItem: key => removeMany([key]),
      removeMany,
      clear: () => change(all => all.clear()),
    };
  }

  return disk;
}
