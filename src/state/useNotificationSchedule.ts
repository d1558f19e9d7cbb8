import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { ScheduledNotification } from '../services/adapters/notifications';
import { useAccount } from './useAccount';
import { useInbox } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';
import { useQuietFailure } from './useQuietFailure';

/** Longer than the animations that follow a log, which planning would otherwise hold up. */
const SETTLE_MS = 700;
const NO_MESSAGES = { items: [], upcoming: [] };

/** Keeps the system's pending notifications current. `listReminders` is null until it can answer. */
export function useNotificationSchedule(listReminders: (() => ScheduledNotification[]) | null) {
  const { notifier } = useAccount();
  const onFailure = useQuietFailure();
  const { permission } = useNotificationPermission();
  const { data: inbox = NO_MESSAGES, isLoading } = useInbox();

  useEffect(() => {
    if (!permission || !listReminders || isLoading) return;
    const update = () =>
      notifier
        .schedule(listReminders(), permission === 'granted' ? inbox : NO_MESSAGES)
        .catch(onFailure);
    const timer = setTimeout(update, SETTLE_MS);
    // Timers stop in the background, and a phone is often pocketed right after a log.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' || update(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [notifier, permission, listReminders, inbox, isLoading, onFailure]);
}
