import { confirmDelivery } from '@topoff/core/api/messages';
import { idsToConfirm, withConfirmed, withPush } from '@topoff/core/reminders/messageAlerts';
import type { StreamEvents } from '@topoff/core/schemas/stream';
import { useEffect } from 'react';
import { messageNotification } from '../services/notificationSchedule';
import { useAdapters } from './DataProvider';
import { useApi, useStreamEvent } from './useApi';
import { useInbox } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';
import { usePreference } from './usePreferences';
import { useQuietFailure } from './useQuietFailure';
import { useOnline } from './useSyncStatus';

/** Shows each pushed message once, and tells the server of every message that this phone showed. */
export function usePushes() {
  const { notifications } = useAdapters();
  const api = useApi();
  const online = useOnline();
  const onFailure = useQuietFailure();
  const granted = useNotificationPermission().permission === 'granted';
  const [alerts, changeAlerts] = usePreference('messageAlerts');
  // As text, so that the effect runs only when the ids differ.
  const unconfirmed = idsToConfirm(alerts, useInbox().data?.items ?? []).join();

  async function show(push: StreamEvents['push']) {
    if (alerts.some(({ id }) => id === push.id)) return;
    if ((await notifications.permission()) !== 'granted') return;
    await notifications.show(messageNotification(push));
    await changeAlerts(before => withPush(before, push.id));
  }
  useStreamEvent('push', push => show(push).catch(onFailure));

  useEffect(() => {
    if (!online || !granted || !unconfirmed) return;
    const ids = unconfirmed.split(',');
    api(confirmDelivery, { body: { ids } })
      .then(() => changeAlerts(before => withConfirmed(before, ids)))
      .catch(onFailure);
  }, [online, granted, unconfirmed, api, changeAlerts, onFailure]);
}
