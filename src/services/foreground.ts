import { MS_PER_MINUTE } from '@topoff/core/dates';
import { isStaff } from '@topoff/core/permissions';
import type { User } from '@topoff/core/schemas/user';
import type { Adapters } from './adapters';
import { hasCode } from './api/failures';
import type { Queries } from './api/queries';
import { createDeviceTime } from './deviceTime';
import { journalActions } from './journal/actions';
import type { Journals } from './journal/journals';
import type { Writer } from './journal/writer';
import { createLiveStream } from './liveStream';
import type { Sync } from './sync/sync';

const PHONE_FAULTS = ['store_full', 'wrong_date'];

interface Parts {
  adapters: Adapters;
  user: User;
  token: string;
  sync: Sync;
  queries: Queries;
  journals: Journals;
  writer: Writer;
}

/** What runs only while the app is on screen: the clock, the live stream and the retries. */
export function createForeground({
  adapters,
  user,
  token,
  sync,
  queries,
  journals,
  writer,
}: Parts) {
  const time = createDeviceTime(adapters.clock);
  const stream = createLiveStream(adapters, token, sync.run);
  let subscriptions: (() => void)[] | null = null;
  let checkedZone: string | null = null;

  stream.on('sync', sync.run);
  stream.on('roster', queries.applyRosterEvent);
  stream.on('heartbeat', sync.noteUpToDate);

  /** Only on opening or traveling, or else two phones in two zones would overrule each other forever. */
  function keepZoneCurrent() {
    const { timeZone } = time.store.getState();
    const athlete = journals.file(user.id)?.athlete;
    if (athlete && timeZone !== checkedZone) {
      checkedZone = timeZone;
      if (athlete.timeZone !== timeZone) {
        journalActions(writer, user.id)
          .editProfile({ timeZone })
          // After a full store or a wrong date, the next opening tries again.
          .catch(
            error =>
              PHONE_FAULTS.some(code => hasCode(error, code)) ||
              adapters.crashReporter.report(error),
          );
      }
    }
  }

  function watchNetwork() {
    let wasOnline = true;
    return adapters.network.subscribe(online => {
      if (online !== wasOnline) {
        wasOnline = online;
        if (!online) {
          sync.noteNetworkLost();
        }
        // The old stream is dead either way, and only a request can tell whether the server is there.
        stream.start();
      }
    });
  }

  /** What staff see also changes with the clock, which no event tells of. */
  function syncEachMinute() {
    const timer = setInterval(sync.run, MS_PER_MINUTE);
    return () => clearInterval(timer);
  }

  return {
    time: time.store,
    onEvent: stream.on,

    start() {
      if (subscriptions) {
        return;
      }
      checkedZone = null;
      sync.setRetrying(true);
      stream.start();
      subscriptions = [
        time.store.subscribe(keepZoneCurrent),
        journals.files.subscribe(keepZoneCurrent),
        watchNetwork(),
        ...(isStaff(user.role) ? [syncEachMinute()] : []),
      ];
      time.start();
      if (!sync.status.getState().complete) {
        void sync.run();
      }
    },

    stop() {
      subscriptions?.forEach(unsubscribe => unsubscribe());
      subscriptions = null;
      sync.setRetrying(false);
      stream.stop();
      time.stop();
    },
  };
}
