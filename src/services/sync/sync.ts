import { oneAtATime } from '@topoff/core/oneAtATime';
import { isStaff } from '@topoff/core/permissions';
import { Refusal } from '@topoff/core/refusal';
import type { SyncReply } from '@topoff/core/schemas/sync';
import { createStore } from 'zustand/vanilla';
import type { JsonStore } from '../../db/jsonStore';
import { saveLastSync, type LastSync } from '../../db/lastSync';
import type { Adapters } from '../adapters';
import type { Api } from '../api/client';
import { hasCode, isFinal } from '../api/failures';
import type { Queries } from '../api/queries';
import { backoffMs } from '../backoff';
import type { Outbox } from '../journal/outbox';
import type { Replica } from '../journal/replica';
import { agreedTimeAfter } from '../wrongDate';
import { pull } from './pull';
import { push } from './push';

export type Sync = ReturnType<typeof createSync>;

interface Parts {
  adapters: Pick<Adapters, 'clock' | 'crashReporter'>;
  api: Api;
  cache: JsonStore;
  outbox: Outbox;
  replica: Replica;
  queries: Queries;
  lastSync: LastSync | undefined;
  onReply(reply: SyncReply): void;
}

/** Sends the outbox and then pulls, one round at a time. */
export function createSync(parts: Parts) {
  const { adapters, api, cache, outbox, replica, queries } = parts;
  let last = parts.lastSync;
  const status = createStore(() => ({
    online: true,
    lastSyncedAt: last?.at ?? null,
    /** Whether the phone holds every journal that it should, so that a missing one doesn't exist. */
    complete: last?.heldIds.every(id => replica.file(id)) ?? false,
  }));

  const inTurn = oneAtATime();
  let nextRound: Promise<void> | null = null;
  let queriesAreStale = false;
  let refreshing = Promise.resolve();
  let failures = 0;
  /** Rounds in a row that got through, but found an open query failed. */
  let mendingRounds = 0;
  /** Noted here too, since a live row clears the roster's own error. */
  let refetchFailed = false;
  /** A reply from before the network was lost doesn't show that it is back. */
  let lostDuringRound = false;
  let retrying = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function forget(athleteIds: readonly string[]) {
    if (athleteIds.length > 0) {
      await Promise.all([...athleteIds.map(replica.drop), queries.forget(athleteIds)]);
    }
  }

  /** Starts refreshing the queries, which no round waits for, and says whom the user follows. */
  async function followedIdsAfter(reply: SyncReply) {
    const moved = reply.accountRev !== last?.accountRev;
    const stale = queriesAreStale || (moved && last !== undefined);
    queriesAreStale = false;
    mendingRounds = refetchFailed || queries.anyFailed() ? mendingRounds + 1 : 0;
    refetchFailed = false;
    if (stale) {
      refreshing = queries.refreshAll();
    } else {
      void queries.refreshLagging();
    }
    if (!isStaff(reply.user.role)) {
      return reply.athleteIds;
    }
    return last && !moved ? last.followedIds : queries.rosterIds();
  }

  async function takeIn(reply: SyncReply) {
    const followedIds = await followedIdsAfter(reply);
    const gone = new Set([...(last?.followedIds ?? []), ...replica.athleteIds()]);
    followedIds.forEach(id => gone.delete(id));
    await forget([...gone]);
    const { serverTime, accountRev, stamps } = reply;
    const heldIds = replica.athleteIds();
    const at = adapters.clock.now();
    const agreedAt = agreedTimeAfter(last?.agreedAt, serverTime, at);
    last = { at, agreedAt, accountRev, stamps, followedIds, heldIds };
    await saveLastSync(cache, last);
    status.setState({ online: !lostDuringRound, lastSyncedAt: last.at, complete: true });
  }

  /** Says whether the outbox was emptied. A write that the server fails on doesn't stop the pull. */
  async function sendOutbox() {
    try {
      await push(api, outbox);
      return true;
    } catch (error) {
      if (error instanceof Refusal && !hasCode(error, 'unreachable')) {
        return false;
      }
      throw error;
    }
  }

  async function round() {
    nextRound = null;
    lostDuringRound = false;
    clearTimeout(retryTimer);
    try {
      const sent = await sendOutbox();
      await takeIn(await pull(api, replica, outbox, parts.onReply));
      failures = sent ? 0 : failures + 1;
    } catch (error) {
      failures++;
      status.setState({ online: false });
      // A server that refuses even a sync is at fault itself, so its other refusals won't last.
      queriesAreStale ||= isFinal(error);
      if (!(error instanceof Refusal)) {
        adapters.crashReporter.report(error);
      }
    }
    if (failures > 0) {
      retryLater();
    }
  }

  function retryLater() {
    clearTimeout(retryTimer);
    if (retrying) {
      retryTimer = setTimeout(run, backoffMs(Math.max(failures, mendingRounds + 1)));
    }
  }

  /** Ends after a round that began after the call. It never fails: `status` tells the outcome. */
  function run(): Promise<void> {
    nextRound ??= inTurn(round);
    return nextRound;
  }

  return {
    status,
    run,
    forget,
    agreedAt: () => last?.agreedAt,
    idle: () => inTurn(async () => undefined),

    /** A round that also fetches every open query again. */
    async refresh() {
      queriesAreStale = true;
      await run();
      await refreshing;
    },

    noteNetworkLost() {
      lostDuringRound = true;
      status.setState({ online: false });
    },

    noteFailedRefetch() {
      refetchFailed = true;
      retryLater();
    },

    /** An open stream that announces nothing means that nothing has changed. */
    noteUpToDate() {
      if (last && status.getState().online) {
        status.setState({ lastSyncedAt: adapters.clock.now() });
      }
    },

    setRetrying(wanted: boolean) {
      retrying = wanted;
      clearTimeout(retryTimer);
    },
  };
}
