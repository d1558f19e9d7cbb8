import { EventEmitter } from 'node:events';

export const TOPICS = ['athletes', 'accounts'] as const;
export type Topic = (typeof TOPICS)[number];

/**
 * Tells every process that a journal or an account changed. Told after a commit, and never waited
 * for. A notice can be lost, so listeners also look for themselves every CATCH_UP_MS.
 */
export interface Events {
  athletesChanged(athleteIds: readonly string[]): void;
  accountsChanged(userIds: readonly string[]): void;
  /** Returns the way to stop listening. */
  subscribe(topic: Topic, listener: (ids: string[]) => void): () => void;
}

export const CATCH_UP_MS = 5000;
const BATCH_MS = 20;

/** Gathers ids for a moment and hands them to `carry`, which brings them to each process's `hear`. */
export function createEventBus(carry: (topic: Topic, ids: string[]) => void) {
  const listeners = new EventEmitter();

  function publisherOf(topic: Topic) {
    const batch = new Set<string>();
    function flush() {
      const ids = [...batch];
      batch.clear();
      carry(topic, ids);
    }
    return (ids: readonly string[]) => {
      if (batch.size === 0 && ids.length > 0) {
        setTimeout(flush, BATCH_MS).unref();
      }
      ids.forEach(id => batch.add(id));
    };
  }

  const events: Events = {
    athletesChanged: publisherOf('athletes'),
    accountsChanged: publisherOf('accounts'),
    subscribe(topic, listener) {
      listeners.on(topic, listener);
      return () => listeners.off(topic, listener);
    },
  };
  return { events, hear: (topic: string, ids: string[]) => listeners.emit(topic, ids) };
}
