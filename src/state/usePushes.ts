import { idsAt } from '@topoff/core/reminders/messageAlerts';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount';
import { useStreamEvent } from './useApi';
import { useQuietFailure } from './useQuietFailure';
import { useOnline } from './useSyncStatus';

/** Shows pushed messages, and tells the server of every message that this phone has shown. */
export function usePushes() {
  const { notifier } = useAccount();
  const online = useOnline();
  const onFailure = useQuietFailure();
  const unconfirmed = useStore(
    notifier.store,
    useShallow(({ alerts }) => idsAt('shown', alerts)),
  );

  useStreamEvent('push', push => notifier.showPush(push).catch(onFailure));

  useEffect(() => {
    if (online && unconfirmed.length > 0) notifier.confirm(unconfirmed).catch(onFailure);
  }, [notifier, online, unconfirmed, onFailure]);
}
