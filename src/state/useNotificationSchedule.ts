import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { ScheduledNotification } from '../services/adapters/notifications';
import { useAccount } from './useAccount';
import { useInbox } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';
import { useQuietFailure } from './useQuietFailure';

/** Long enough for a run of logs, or a log and its Undo, to be planned once. */
const SETTLE_MS = 2000;

const NO_MESSAGES = { items: [], upcoming: [] };

/** Keeps the system's pending notifications current. It follows the journals without rendering. */
export function useNotificationSchedule(listReminders: () => Promise<ScheduledNotification[]>) {
  const { journals, notifier } = useAccount();
  const onFailure = useQuietFailure();
  const { permission } = useNotificationPermission();
  const { data: inbox = NO_MESSAGES, isLoading } = useInbox();

  useEffect(() => {
    if (!permission || isLoading) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let outdated = false;

    async function handOver() {
      const reminders = await listReminders();
      // The user may have signed out in the meantime.
      if (outdated) return;
      await notifier.schedule(reminders, permission === 'granted' ? inbox : NO_MESSAGES);
    }
    const update = () => handOver().catch(onFailure);
    function updateSoon() {
      clearTimeout(timer);
      if (AppState.currentState === 'background') void update();
      else timer = setTimeout(update, SETTLE_MS);
    }

    updateSoon();
    const unsubscribe = journals.revision.subscribe(updateSoon);
    // Timers stop in the background, and a phone is often pocketed right after a log.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' || update(),
    );
    return () => {
      outdated = true;
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [journals, notifier, permission, listReminders, inbox, isLoading, onFailure]);
}
