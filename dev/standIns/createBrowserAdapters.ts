import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { afterFrame } from '../../src/services/afterFrame';
import { setHourCycle } from '../../src/i18n/formatDates';
import type { Adapters } from '../../src/services/adapters';
import { FakeBilling } from '../FakeBilling';
import { createConnection } from './connection';
import { createNotifications } from './notifications';
import { phoneSettings } from './phoneSettings';
import { Picker } from './Picker';
import { sharing } from './sharing';
import { Skeleton } from './Skeleton';
import { systemPrompt } from './systemPrompt';

const nothing = () => undefined;

let known: { offset: number; timeZone: string } | undefined;
/** A browser tells its zone only through a new formatter, which is too slow to make at every write. */
function timeZone() {
  const offset = new Date().getTimezoneOffset();
  if (known?.offset !== offset) {
    known = { offset, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return known.timeZone;
}

export function createBrowserAdapters(phone: string): Adapters {
  const settings = phoneSettings(phone);
  const connection = createConnection(settings);
  // The preview's server passes the API's routes on.
  const apiUrl = location.origin;
  setHourCycle(settings.get('twelveHour') ? 12 : 24);

  return {
    ...connection,
    apiUrl,
    // In a browser the library keeps its data in IndexedDB.
    openStorage: name => createAsyncStorage(`${phone}.${name}`),
    tokenVault: {
      read: async () => settings.get('token'),
      save: async token => settings.set('token', token),
      clear: async () => settings.set('token', null),
    },
    clock: {
      now: () => Date.now(),
      timeZone,
      utcOffsetMin: at => -new Date(at).getTimezoneOffset(),
      afterFrame,
    },
    notifications: createNotifications(settings),
    crashReporter: {
      setEnabled: enabled => settings.set('crashReports', enabled ? 'on' : null),
      report: error => console.error('Crash report:', error),
    },
    haptics: { step: nothing, saved: nothing, targetMet: nothing },
    sharing,
    Picker,
    Skeleton,
    createBilling: backend =>
      new FakeBilling(backend, { apiUrl, fetch: connection.fetch, ask: systemPrompt }),
  };
}
