import { epochMsOf, shiftDate, wallClockAt, type WallClock } from '@topoff/core/dates';
import type { Reminder } from '@topoff/core/reminders/dayReminders';
import { MAX_REMINDERS, planReminders } from '@topoff/core/reminders/planReminders';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useCallback } from 'react';
import { firstName } from '../../i18n/firstName';
import { t } from '../../i18n/i18n';
import type { LocalNotification } from '../../services/adapters/notifications';
import { useAdapters } from '../../state/DataProvider';
import { useToday } from '../../state/useAthlete';
import { useDaysReader } from '../../state/useJournal';
import { useLocalTime } from '../../state/useLocalTime';
import { useNotificationPermission } from '../../state/useNotificationPermission';
import { usePreference } from '../../state/usePreferences';
import { useRemindedAthletes } from './useRemindedAthletes';
import { reminderWords } from './wording';

const DAYS_AHEAD = 6;

function notificationOf(reminder: Reminder, athlete: Athlete): LocalNotification {
  const { title, body } = reminderWords(reminder);
  const day = { athleteId: athlete.userId, date: reminder.date };
  return {
    id: `${athlete.userId}:${reminder.id}`,
    channel: 'reminders',
    title: athlete.managed
      ? t('reminders.forChild', { name: firstName(athlete.displayName), title })
      : title,
    body,
    target: reminder.meal
      ? { screen: 'meal', ...day, slotKey: reminder.meal.key }
      : { screen: 'drink', ...day },
  };
}

/** The clock of a child who lives in another zone than this phone's. */
const timeThere = ({ utcOffsetMin }: Athlete) => ({
  toWallClock: (epochMs: number) => wallClockAt(epochMs, utcOffsetMin),
  toEpochMs: (time: WallClock) => epochMsOf(time, utcOffsetMin),
});

/** Gives the way to list the coming reminders. The caller chooses when to do that work. */
export function useReminderList() {
  const { clock } = useAdapters();
  const timeHere = useLocalTime();
  const today = useToday();
  const [toggles] = usePreference('reminders');
  const athletes = useRemindedAthletes();
  const granted = useNotificationPermission().permission === 'granted';
  const readDays = useDaysReader();

  return useCallback(async () => {
    const share = Math.floor(MAX_REMINDERS / athletes.length);
    // Yesterday's recovery meal can fall after midnight.
    const range = { from: shiftDate(today, -1), to: shiftDate(today, DAYS_AHEAD) };

    async function remindersOf(athlete: Athlete) {
      const days = await readDays(athlete.userId, range);
      const time =
        athlete.managed && athlete.timeZone !== clock.timeZone() ? timeThere(athlete) : timeHere;
      return planReminders(days, time.toWallClock(clock.now()), toggles, share).map(reminder => ({
        ...notificationOf(reminder, athlete),
        fireAt: time.toEpochMs(reminder.at),
      }));
    }
    return granted ? (await Promise.all(athletes.map(remindersOf))).flat() : [];
  }, [readDays, granted, athletes, toggles, clock, timeHere, today]);
}
