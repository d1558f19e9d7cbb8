import { TZDate, tzOffset } from '@date-fns/tz';
import { shiftDate } from '@topoff/core/dates';
import type { Clock } from '../../../server/src/clock';
import type { Adapters, StreamRequest } from '../../services/adapters';
import { createSessions } from '../../services/sessions';
import { createDisk } from './disk';
import { API_URL, fetchOver, networkError, type Carrier, type WireRequest } from './wire';

/** The real data layer on a pretend device. It starts off screen. */
export function createPhone(clock: Clock, deliver: Carrier) {
  const networkListeners = new Set<(online: boolean) => void>();
  const device = {
    disk: createDisk(),
    token: null as string | null,
    online: true,
    timeZone: 'America/New_York',
    /** Replace it to tamper with requests. `deliver` takes one to the server. */
    carry: deliver,
    requests: [] as WireRequest[],
    /** The open streams, whose events a test raises itself. */
    streams: new Set<StreamRequest>(),
    notificationsCleared: 0,
    crashes: [] as unknown[],
  };

  const withoutUi: Partial<Adapters> = {
    apiUrl: API_URL,
    fetch: fetchOver(async request => {
      if (!device.online) throw networkError();
      device.requests.push(request);
      return device.carry(request);
    }),
    openStream(request) {
      device.streams.add(request);
      return () => device.streams.delete(request);
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(device.online);
        return () => networkListeners.delete(listener);
      },
    },
    openStorage: device.disk.open,
    tokenVault: {
      read: async () => device.token,
      save: async token => {
        device.token = token;
      },
      clear: async () => {
        device.token = null;
      },
    },
    clock: {
      now: () => clock.now().getTime(),
      timeZone: () => device.timeZone,
      utcOffsetMin: at => tzOffset(device.timeZone, new Date(at)),
      afterFrame: work => work(),
    },
    notifications: {
      permission: async () => 'granted',
      replaceScheduled: async _scheduled => undefined,
      clear: async () => {
        device.notificationsCleared++;
      },
    } as Adapters['notifications'],
    crashReporter: {
      setEnabled: _enabled => undefined,
      report: error => device.crashes.push(error),
    },
  };
  const adapters = withoutUi as Adapters;

  let sessions = createSessions(adapters);

  function account() {
    const state = sessions.store.getState();
    if (state.status !== 'signedIn') throw new Error(`The phone is ${state.status}.`);
    return state.account;
  }

  /** Runs a round, and waits for what it sets off, such as the sign-out after a 401. */
  async function sync() {
    await account().sync.run();
    await settle();
  }

  return Object.assign(device, {
    adapters,
    deliver,
    account,
    sync,
    today: () => new TZDate(clock.now(), device.timeZone).toISOString().slice(0, 10),
    sessions: () => sessions,
    actions: (athleteId = account().userId) => account().actionsFor(athleteId),
    outbox: (state: string) =>
      account()
        .outbox.entries()
        .filter(entry => entry.state === state),

    async day(date: string, athleteId = account().userId) {
      await account().journals.load(athleteId, { from: date, to: shiftDate(date, 1) });
      return account().views.day(athleteId, date)!;
    },

    setOnline(online: boolean) {
      device.online = online;
      networkListeners.forEach(listener => listener(online));
    },

    async restart() {
      await sessions.stop();
      await settle();
      device.disk.writesLeft = Infinity;
      sessions = createSessions(adapters);
      await sessions.start();
    },
  });
}

/** Lets everything run that waits on neither a timer nor the network. */
export const settle = () => new Promise(resolve => setImmediate(resolve));
