import { idsToConfirm } from '@topoff/core/reminders/messageAlerts';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount';
import { useStreamEvent } from './useApi';
import { useInbox } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';
import { useQuietFailure } from './useQuietFailure';
import { useOnline } from './useSyncStatus';

/** Shows pushed messages, and tells the server of every message that this phone has shown. */
export function usePushes() {
  const { notifier } = useAccount();
  const online = useOnline();
  const onFailure = useQuietFailure();
  const granted = useNotificationPermission().permission === 'granted';
  const inbox = useInbox().data?.items ?? [];
  const unconfirmed = useStore(
    notifier.store,
    useShallow(({ alerts }) => idsToConfirm(alerts, inbox)),
  );

  useStreamEvent('push', push => notifier.showPush(push).catch(onFailure));

  useEffect(() => {
    if (online && granted && unconfirmed.length > 0) notifier.confirm(unconfirmed).catch(onFailure);
  }, [notifier, online, granted, unconfirmed, onFailure]);
}
