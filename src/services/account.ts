import { shiftDate } from '@topoff/core/dates';
import { isStaff } from '@topoff/core/permissions';
import type { Session, User } from '@topoff/core/schemas/user';
import { readLastSync } from '../db/lastSync';
import { openSetupDraft } from '../db/setupDraft';
import type { Stores } from '../db/stores';
import type { Adapters } from './adapters';
import { createApi } from './api/client';
import { createFamilyStamps } from './api/familyStamps';
import { createQueries } from './api/queries';
import { createStaffStamps } from './api/staffStamps';
import { createCatalogCopy } from './catalog';
import { readClock, wallClockOf } from './deviceTime';
import { createForeground } from './foreground';
import { journalActions } from './journal/actions';
import { createChecker } from './journal/checker';
import { createJournals } from './journal/journals';
import { openOutbox } from './journal/outbox';
import { openReplica } from './journal/replica';
import { createViews } from './journal/views';
import { createWriter } from './journal/writer';
import { openNotifier } from './notifier';
import { openPreferences } from './preferences';
import type { StoreHealth } from './storeHealth';
import { createSync } from './sync/sync';

export type Account = Awaited<ReturnType<typeof openAccount>>;

interface Surroundings {
  adapters: Adapters;
  stores: Stores;
  health: StoreHealth;
  onUser(user: User): void;
  onUnauthorized(): void;
}

/** Wires up everything that belongs to one signed-in user. Opening needs no network. */
export async function openAccount({ user, token }: Session, surroundings: Surroundings) {
  const { adapters, stores, health } = surroundings;
  const { clock } = adapters;

  const [own, cache] = await Promise.all([stores.own(user.id), stores.cache(user.id)]);
  const [outbox, preferences, lastSync, setupDraft] = await Promise.all([
    openOutbox(own, clock),
    openPreferences(own),
    readLastSync(cache),
    openSetupDraft(cache),
  ]);
  if (outbox.hasGarbled) {
    health.report('lost_write');
  }

  const replica = await openReplica(cache, lastSync?.heldIds ?? [], () => {
    health.report('damaged');
    void sync.run();
  });

  const lifetime = new AbortController();
  const api = createApi(adapters, {
    token,
    signal: lifetime.signal,
    onRefusal({ status, code }, athleteId) {
      if (status === 401) {
        lifetime.abort();
        surroundings.onUnauthorized();
      } else if (code === 'no_link' && athleteId && athleteId !== user.id) {
        void sync.forget([athleteId]);
      } else if (code === 'entitlement_required') {
        // A plan has lapsed, and the open screens have yet to show their gates.
        void queries.refreshAll();
      }
    },
  });

  const journals = createJournals(replica, outbox);
  const stamps = isStaff(user.role)
    ? createStaffStamps(lastSync, clock)
    : createFamilyStamps(lastSync, { user, clock, replica });
  const queries = createQueries(cache, api, stamps, () => sync.noteFailedRefetch());
  const catalog = createCatalogCopy(cache, api);
  const sync = createSync({
    adapters,
    api,
    cache,
    outbox,
    replica,
    queries,
    lastSync,
    onReply(reply) {
      stamps.noteSync(reply);
      surroundings.onUser(reply.user);
      void catalog.load(reply.catalogVersion);
    },
  });
  const check = createChecker({ user, clock, journals, sync });
  const writer = createWriter({ clock, api, journals, check, outbox, sync });
  const actionsFor = (athleteId: string) => journalActions(writer, athleteId);
  const foreground = createForeground({ adapters, user, token, sync, queries, journals, writer });

  // The first render has all that Today needs, down to tomorrow's game, which shapes the dinner.
  const today = wallClockOf(undefined, user.id, readClock(clock)).date;
  const [notifier] = await Promise.all([
    openNotifier(adapters, cache, api),
    journals.load(user.id, { from: today, to: shiftDate(today, 1) }),
    user.role === 'athlete' && catalog.restore(),
  ]);

  return {
    userId: user.id,
    api,
    journals,
    views: createViews(journals),
    check,
    actionsFor,
    outbox,
    sync,
    queries,
    catalog,
    preferences,
    setupDraft,
    notifier,
    foreground,

    /** Stops all work. What is stored stays. */
    async close() {
      foreground.stop();
      lifetime.abort();
      // A reminder pass that ended later would bring back what signing out has cleared.
      await Promise.all([sync.idle(), notifier.idle()]);
      queries.client.clear();
    },

    /** After `close`. The server has everything that goes, unless `everything` is to. */
    async erase({ everything }: { everything: boolean }) {
      await cache.erase();
      await (everything ? own.erase() : outbox.releaseAccepted({ keepStored: false }));
    },
  };
}
