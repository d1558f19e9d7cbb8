import EventSource from 'react-native-sse';
import type { StreamRequest } from '../services/adapters';

/** The library keeps the whole response in memory, so no connection is allowed to live longer. */
const MAX_STREAM_AGE_MS = 10 * 60_000;

/**
 * The library reports a stream that ended cleanly only by reconnecting, and retries a refusal
 * forever. This turns any second connection into a `close` event.
 */
class SingleConnection extends EventSource<string> {
  private used = false;

  override open() {
    if (this.used) {
      this.close();
    } else {
      this.used = true;
      super.open();
    }
  }
}

export function openStream(request: StreamRequest): () => void {
  const source = new SingleConnection(request.url, {
    headers: { Authorization: `Bearer ${request.token}` },
    lineEndingCharacter: '\n',
    timeoutBeforeConnection: 0,
    pollingInterval: 1,
  });
  const recycle = setTimeout(() => drop(), MAX_STREAM_AGE_MS);

  function close() {
    clearTimeout(recycle);
    source.removeAllEventListeners();
    source.close();
  }

  function drop(status?: number) {
    close();
    request.onDrop(status);
  }

  source.addEventListener('open', () => request.onOpen());
  source.addEventListener('close', () => drop());
  source.addEventListener('error', event =>
    drop(event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : undefined),
  );
  for (const name of request.eventNames) {
    source.addEventListener(name, event => request.onEvent(name, event.data ?? ''));
  }
  return close;
}
