import { shiftDate, type WallClock } from '../dates';
import type { Day } from '../schemas/day';
import { dayReminders, type Reminder, type ReminderToggles } from './dayReminders';

/** Android holds 50 pending notifications, and scheduled messages need the rest. */
export const MAX_REMINDERS = 40;

const ASSURED_DAYS_AHEAD = 2;

function byTime(a: WallClock, b: WallClock) {
  if (a.date === b.date) return a.minute - b.minute;
  return a.date < b.date ? -1 : 1;
}

/**
 * The reminders still to come, soonest first. Over the limit, the meals of today and the next two
 * days are kept first.
 */
export function planReminders(
  days: readonly Day[],
  now: WallClock,
  toggles: ReminderToggles,
  limit = MAX_REMINDERS,
): Reminder[] {
  const lastAssured = shiftDate(now.date, ASSURED_DAYS_AHEAD);
  const rankOf = ({ date, kind }: Reminder) => (date <= lastAssured && kind !== 'water' ? 0 : 1);
  const soonestFirst = (a: Reminder, b: Reminder) => byTime(a.at, b.at);
  return days
    .flatMap(day => dayReminders(day, toggles))
    .filter(({ at }) => byTime(at, now) > 0)
    .sort((a, b) => rankOf(a) - rankOf(b) || soonestFirst(a, b))
    .slice(0, limit)
    .sort(soonestFirst);
}
