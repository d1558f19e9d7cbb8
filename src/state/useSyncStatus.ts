import { Refusal } from '@topoff/core/refusal';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxEntry } from '../db/outbox';
import { itemIdOf } from '../services/journal/writes';
import { useSessions } from './DataProvider';
import { useAccount } from './useAccount';

function useOutbox<Result>(state: OutboxEntry['state'], read: (entries: OutboxEntry[]) => Result) {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => read(entries.filter(entry => entry.state === state))),
  );
}

export const useOnline = () => useStore(useAccount().sync.status, status => status.online);

export function useSyncStatus() {
  const { sync } = useAccount();
  const { online, lastSyncedAt } = useStore(sync.status);
  const unsyncedCount = useOutbox('waiting', entries => entries.length);
  return { online, lastSyncedAt, unsyncedCount };
}

/** Syncs, fetches every open query again and says how that went. It subscribes to nothing. */
export function useRefresh() {
  const { sync, queries } = useAccount();
  return async () => {
    await sync.refresh();
    if (!sync.status.getState().online) return 'offline';
    return queries.anyFailed() ? 'failed' : 'current';
  };
}

/** Counts when asked, for a screen that shouldn't render with every write. */
export function useCountUnsynced() {
  const { outbox } = useAccount();
  return () => outbox.entries().filter(entry => entry.state === 'waiting').length;
}

function idsOf({ write, changes }: OutboxEntry) {
  const repeats = changes.flatMap(change => change.workouts ?? []);
  return [itemIdOf(write), ...repeats.map(({ id }) => id)].filter(id => id !== undefined);
}

/** Those of these logs, workouts or saved foods with a change that the server hasn't got yet. */
export const useUnsyncedIds = (items: readonly { id: string }[]): ReadonlySet<string> =>
  useOutbox('waiting', entries => {
    const waiting = new Set(entries.flatMap(idsOf));
    return new Set(items.map(({ id }) => id).filter(id => waiting.has(id)));
  });

/** Writes that the server turned down for good, oldest first. */
export function useRefusedWrites() {
  const { outbox, sync } = useAccount();
  const entries = useOutbox('refused', refused => refused);
  return useMemo(
    () =>
      entries.map(({ id, athleteId, write, name, changes, madeOn, refusal }) => ({
        id,
        athleteId,
        kind: write.kind,
        name,
        date: changes[0]?.date ?? madeOn,
        error: refusal && new Refusal(refusal.status, refusal.code, refusal.message),
        retry: () => outbox.retry(id).then(sync.run),
        dismiss: () => outbox.dismiss(id),
      })),
    [entries, outbox, sync],
  );
}

/** What is wrong with the phone's store, for a banner. */
export function useStoreFault() {
  const { health } = useSessions();
  const { outbox } = useAccount();
  async function dismiss() {
    health.clear();
    await outbox.discardGarbled();
  }
  return { fault: useStore(health.store), dismiss };
}
