import { unreachable } from '../services/api/failures';
import { useAccount } from './useAccount';

/** Sends every write that waits on this phone, and fails if one is still waiting afterward. */
export function useSendAll() {
  const { outbox, sync } = useAccount();
  return async () => {
    await sync.run();
    if (outbox.store.getState().entries.some(entry => entry.state === 'waiting')) {
      throw unreachable();
    }
  };
}
