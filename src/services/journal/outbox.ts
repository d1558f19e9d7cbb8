import type { Refusal } from '@topoff/core/refusal';
import { createStore } from 'zustand/vanilla';
import { storeFull, type JsonStore } from '../../db/jsonStore';
import { readOutbox, removeEntries, saveEntries, type OutboxEntry } from '../../db/outbox';
import type { Clock } from '../adapters';
import { newId } from '../newId';
import { idsIn } from './overlay';
import { isDelete, itemIdOf } from './writes';

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
export type NewEntry = Omit<OutboxEntry, 'id' | 'position' | 'state' | 'refusal'>;

/** The writes made on this phone whose result the replica doesn't hold yet, oldest first. */
export async function openOutbox(own: JsonStore, clock: Clock) {
  const stored = await readOutbox(own);
  const store = createStore(() => ({ entries: stored.entries }));
  const entries = () => store.getState().entries;
  const inState = (state: OutboxEntry['state']) => entries().filter(e => e.state === state);
  const idsOf = (some: readonly OutboxEntry[]) => some.map(entry => entry.id);

  let lastPosition = stored.entries.at(-1)?.position ?? 0;
  // The time keeps the order even among entries that couldn't be read at this start.
  const nextPosition = () => (lastPosition = Math.max(lastPosition + 1, clock.now()));
  /** Entries that are finished with, but still in the store. */
  let spentIds: string[] = [];
  /** Entries whose verdict the store had no room for. */
  const unstored = new WeakSet<OutboxEntry>();

  function show(changed: readonly OutboxEntry[], goneIds = idsOf(changed)) {
    if (goneIds.length > 0) {
      const gone = new Set(goneIds);
      const kept = entries().filter(entry => !gone.has(entry.id));
      store.setState({ entries: [...kept, ...changed].sort((a, b) => a.position - b.position) });
    }
  }

  async function enqueue(some: readonly Omit<OutboxEntry, 'state'>[]) {
    const waiting = some.map((entry): OutboxEntry => ({ ...entry, state: 'waiting' }));
    if (!(await saveEntries(own, waiting))) {
      throw storeFull();
    }
    show(waiting);
  }

  /** Until a verdict is stored, a restart sends its write again. */
  async function record(entry: OutboxEntry) {
    if (!(await saveEntries(own, [entry]))) {
      unstored.add(entry);
    }
    show([entry]);
  }

  async function discard(some: readonly OutboxEntry[]) {
    await removeEntries(own, idsOf(some));
    show([], idsOf(some));
  }

  /** Retrying a refused write must not bring back what the user has since deleted. */
  async function dropFromRefused(deletion: OutboxEntry) {
    const deletedIds = new Set(deletion.changes.flatMap(idsIn));
    for (const refused of inState('refused')) {
      const changes = refused.changes.filter(
        change => !idsIn(change).some(id => deletedIds.has(id)),
      );
      if (itemIdOf(refused.write) === itemIdOf(deletion.write)) {
        await discard([refused]);
      } else if (changes.length < refused.changes.length) {
        await record({ ...refused, changes });
      }
    }
  }

  return {
    store,
    entries,
    hasGarbled: stored.garbledIds.length > 0,
    discardGarbled: () => removeEntries(own, stored.garbledIds),
    nextWaiting: () => entries().find(entry => entry.state === 'waiting'),

    /** Saves all or none, and only then shows them. */
    add: (some: readonly NewEntry[]) =>
      enqueue(some.map(entry => ({ ...entry, id: newId(), position: nextPosition() }))),

    async markAccepted(entry: OutboxEntry) {
      if (isDelete(entry.write)) {
        await dropFromRefused(entry);
      }
      await record({ ...entry, state: 'accepted' });
    },

    markRefused: (entry: OutboxEntry, { status, code, message }: Refusal) =>
      record({ ...entry, state: 'refused', refusal: { status, code, message } }),

    /** It keeps its place, ahead of any later edit or delete of the same item. */
    retry: (id: string) => enqueue(inState('refused').filter(entry => entry.id === id)),
    dismiss: (id: string) => discard(inState('refused').filter(entry => entry.id === id)),

    async storeVerdicts() {
      const some = entries().filter(entry => unstored.has(entry));
      if (some.length > 0 && (await saveEntries(own, some))) {
        some.forEach(entry => unstored.delete(entry));
      }
    },

    /** Lets go of accepted writes. They stay in the store while it lacks their result. */
    async releaseAccepted({ keepStored }: { keepStored: boolean }) {
      const ids = idsOf(inState('accepted'));
      show([], ids);
      spentIds = [...spentIds, ...ids];
      if (!keepStored && (await removeEntries(own, spentIds))) {
        spentIds = [];
      }
    },
  };
}
