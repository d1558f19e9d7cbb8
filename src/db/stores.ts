import { openJsonStore, type StoreFault } from './jsonStore';
import type { KeyValueStore } from './keyValueStore';
import { MIGRATIONS } from './migrations';

export type Stores = ReturnType<typeof createStores>;

/** Each is a database of its own, so damage to a cache, or erasing it, can't reach an outbox. */
export function createStores(
  openStorage: (name: string) => KeyValueStore,
  onFault: (fault: StoreFault) => void,
) {
  const open = (kind: keyof typeof MIGRATIONS, suffix = '') =>
    openJsonStore(openStorage(`topoff-${kind}${suffix}`), MIGRATIONS[kind], onFault);
  return {
    /** Who is signed in. */
    device: () => open('device'),
    /** What exists only on this phone: the outbox and preferences. */
    own: (userId: string) => open('own', `-${userId}`),
    /** Copies of what the server holds. */
    cache: (userId: string) => open('cache', `-${userId}`),
  };
}
