import {
  HEARTBEAT_MS,
  STREAM_EVENT_NAMES,
  STREAM_PATH,
  type StreamEvents,
} from '@topoff/core/schemas/stream';
import type { Adapters } from './adapters';
import { backoffMs } from './backoff';

const POLL_MS = 10_000;
/** A stream that opens within this time catches up by itself, so that a resume is one request. */
const FIRST_POLL_MS = 1500;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;
/** A phone keeps everything that one stream has ever sent in memory. */
const RECYCLE_MS = 15 * 60_000;

type TimerName = 'poll' | 'silence' | 'connect';

/** Keeps one stream open while started. `catchUp` is called whenever events may have been missed. */
export function createLiveStream(
  adapters: Pick<Adapters, 'apiUrl' | 'openStream'>,
  token: string,
  catchUp: () => void,
) {
  const listeners = new Set<(name: string, data: string) => void>();
  const timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  let connection: { close?: () => void } | null = null;
  let failures = 0;
  // The stream opens before the app has drawn, and no sync makes up for a push. Null once heard.
  let earlyPushes: string[] | null = [];

  function cancel(name: TimerName) {
    clearTimeout(timers.get(name));
    timers.delete(name);
  }

  function after(name: TimerName, delayMs: number, work: () => void) {
    cancel(name);
    timers.set(name, setTimeout(work, delayMs));
  }

  function poll() {
    after('poll', POLL_MS, poll);
    catchUp();
  }

  function hangUp() {
    const ended = connection;
    connection = null;
    ended?.close?.();
    cancel('silence');
    cancel('connect');
  }

  function fallBackToPolling() {
    hangUp();
    if (!timers.has('poll')) {
      after('poll', FIRST_POLL_MS, poll);
    }
  }

  function onDrop() {
    fallBackToPolling();
    after('connect', backoffMs(++failures), connect);
  }

  function connect() {
    fallBackToPolling();
    const mine: NonNullable<typeof connection> = {};
    let heartbeats = 0;
    connection = mine;
    after('silence', SILENCE_MS, onDrop);
    mine.close = adapters.openStream({
      url: adapters.apiUrl + STREAM_PATH,
      token,
      eventNames: STREAM_EVENT_NAMES,
      onOpen() {
        if (connection === mine) {
          cancel('poll');
          after('silence', SILENCE_MS, onDrop);
          after('connect', RECYCLE_MS, connect);
          catchUp();
        }
      },
      onEvent(name, data) {
        if (connection === mine) {
          after('silence', SILENCE_MS, onDrop);
          // A stream that opens only to drop again keeps backing off.
          if (name === 'heartbeat' && ++heartbeats > 1) {
            failures = 0;
          }
          if (name === 'push') {
            earlyPushes?.push(data);
          }
          listeners.forEach(listener => listener(name, data));
        }
      },
      // A refused stream needs no handling of its own: the next poll meets the same refusal.
      onDrop: () => connection === mine && onDrop(),
    });
  }

  return {
    /** Connects now, whatever came before. */
    start() {
      failures = 0;
      connect();
    },

    stop() {
      hangUp();
      cancel('poll');
    },

    on<Name extends keyof StreamEvents>(wanted: Name, handle: (event: StreamEvents[Name]) => void) {
      const listener = (name: string, data: string) => name === wanted && handle(JSON.parse(data));
      listeners.add(listener);
      if (wanted === 'push') {
        earlyPushes?.forEach(data => listener(wanted, data));
        earlyPushes = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
