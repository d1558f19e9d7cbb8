import { useEffect } from 'react';
import { useToast } from '../components/useToast';
import { useReminderList } from '../screens/reminders/useReminderList';
import { useCrashConsent } from '../state/useCrashConsent';
import { useReadReports } from '../state/useInbox';
import { useLoggingWarmUp } from '../state/useLoggingWarmUp';
import { useWatchNotificationPermission } from '../state/useNotificationPermission';
import { useNotificationSchedule } from '../state/useNotificationSchedule';
import { useCoverage } from '../state/usePermissions';
import { usePushes } from '../state/usePushes';
import { useNotificationTaps } from './useNotificationTaps';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function AccountEffects() {
  // Read ahead, so that a screen has its gates from its first frame.
  useCoverage();
  useCrashConsent();
  useWatchNotificationPermission();
  useNotificationSchedule(useReminderList());
  usePushes();
  useReadReports();
  useNotificationTaps();
  useLoggingWarmUp();

  // One user's last toast, and its Undo, are not for the next.
  const { dismiss } = useToast();
  useEffect(() => dismiss, [dismiss]);
  return null;
}
