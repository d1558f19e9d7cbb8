import { createStore } from 'zustand/vanilla';
import type { StoreFault } from '../db/jsonStore';

export type StoreHealth = ReturnType<typeof createStoreHealth>;

/** The fault of the phone's store that the user should hear of. It stays until it is dismissed. */
export function createStoreHealth() {
  const store = createStore<StoreFault | null>(() => null);
  return {
    store,
    report: (fault: StoreFault) =>
      store.setState(shown => (shown === 'lost_write' ? shown : fault)),
    clear: () => store.setState(null),
  };
}
