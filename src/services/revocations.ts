import { signOut } from '@topoff/core/api/auth';
import type { Adapters } from './adapters';
import { createApi } from './api/client';
import { hasCode } from './api/failures';

// Marked in the vault itself, so that no damage to another store can sign its owner back in.
const MARK = 'signed-out ';

export const markedAsSignedOut = (token: string) => MARK + token;

export const signedOutTokenIn = (saved: string | null) =>
  saved?.startsWith(MARK) ? saved.slice(MARK.length) : null;

/** Ends sessions on the server as soon as it can be reached. */
export function createRevocations(adapters: Adapters, onRevoked: (token: string) => void) {
  const waiting = new Set<string>();
  let unsubscribe: (() => void) | undefined;

  function stop() {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  async function revoke(token: string) {
    const ended = await createApi(adapters, { token })(signOut).then(
      () => true,
      error => hasCode(error, 'signed_out'),
    );
    if (ended && waiting.delete(token)) {
      onRevoked(token);
    }
    if (waiting.size === 0) {
      stop();
    }
  }

  const retry = () => waiting.forEach(revoke);

  return {
    retry,
    stop,
    add(token: string) {
      waiting.add(token);
      stop();
      unsubscribe = adapters.network.subscribe(online => online && retry());
    },
  };
}
