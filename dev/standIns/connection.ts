import { openStream } from '../../src/native/openStream';
import type { Adapters } from '../../src/services/adapters';
import type { PhoneSettings } from './phoneSettings';

const CHANGES = ['online', 'offline', 'storage'];

/** Requests and streams that fail, even midway, in airplane mode or when the browser is offline. */
export function createConnection(
  settings: PhoneSettings,
): Pick<Adapters, 'fetch' | 'openStream' | 'network'> {
  const isOnline = () => navigator.onLine && !settings.get('airplane');
  const listeners = new Set<(online: boolean) => void>();
  let online = isOnline();
  let radio = new AbortController();
  const noSignal = () => new TypeError('Network request failed');

  for (const change of CHANGES) {
    window.addEventListener(change, () => {
      if (online === isOnline()) return;
      online = !online;
      if (online) radio = new AbortController();
      else radio.abort(noSignal());
      listeners.forEach(listener => listener(online));
    });
  }

  return {
    network: {
      subscribe(listener) {
        listeners.add(listener);
        listener(online);
        return () => listeners.delete(listener);
      },
    },

    async fetch(input, init) {
      if (!online) throw noSignal();
      const signal = init?.signal ? AbortSignal.any([init.signal, radio.signal]) : radio.signal;
      return fetch(input, { ...init, signal });
    },

    openStream(request) {
      if (!online) {
        const failure = setTimeout(() => request.onDrop());
        return () => clearTimeout(failure);
      }
      const { signal } = radio;
      const closeStream = openStream({ ...request, onDrop: drop });
      const cut = () => drop();
      signal.addEventListener('abort', cut);

      function close() {
        signal.removeEventListener('abort', cut);
        closeStream();
      }
      function drop(status?: number) {
        close();
        request.onDrop(status);
      }
      return close;
    },
  };
}
