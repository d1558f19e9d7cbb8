import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { uses24HourClock } from 'react-native-localize';
import { setHourCycle } from '../i18n/formatDates';
import type { Adapters } from '../services/adapters';
import { createBilling } from './billing';
import { clock } from './clock';
import { crashReporter } from './crashReporter';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { openStream } from './openStream';
import { Picker } from './Picker';
import { sharing } from './sharing';
import { Skeleton } from './Skeleton';
import { tokenVault } from './tokenVault';

/** Call once, at the top of an entry file: Android delivers notification events with no screen mounted. */
export function createNativeAdapters(serverAddress: string): Adapters {
  const apiUrl = serverAddress.replace(/\/$/, '');
  setHourCycle(uses24HourClock() ? 24 : 12);
  return {
    apiUrl,
    fetch,
    openStream,
    network: createNetwork(apiUrl),
    openStorage: createAsyncStorage,
    tokenVault,
    clock,
    notifications: createNotifications(),
    crashReporter,
    sharing,
    createBilling,
    haptics,
    Picker,
    Skeleton,
  };
}
