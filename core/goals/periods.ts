import { datesFromTo, earlierOf, laterOf, mondayOf, shiftDate } from '../dates';
import type { DateRange } from '../schemas/day';
import { MAX_GOAL_DAYS, type Goal, type GoalPeriod } from '../schemas/goal';

export type GoalDates = Pick<Goal, 'period' | 'startDate' | 'endDate'>;

export const DAYS_IN: Record<GoalPeriod, number> = { daily: 1, weekly: 7 };

/** The day or the week that holds a date. A week begins on Monday, and ends early if the goal does. */
function periodAround({ period, endDate }: GoalDates, date: string): DateRange {
  if (period === 'daily') {
    return { from: date, to: date };
  }
  const from = mondayOf(date);
  const sunday = shiftDate(from, DAYS_IN.weekly - 1);
  return { from, to: earlierOf(sunday, endDate ?? sunday) };
}

export const currentPeriod = (goal: GoalDates, today: string) =>
  periodAround(goal, laterOf(goal.startDate, earlierOf(today, goal.endDate ?? today)));

/** From the first period to the current one. A goal with no end is counted over its last year. */
export function countedRange(goal: GoalDates, today: string): DateRange {
  const { to } = currentPeriod(goal, today);
  const firstDay = laterOf(goal.startDate, shiftDate(to, -MAX_GOAL_DAYS));
  return { from: periodAround(goal, firstDay).from, to };
}

/** The dates of each period in a range, oldest first. */
export function periodsIn({ from, to }: DateRange, period: GoalPeriod): string[][] {
  const dates = datesFromTo(from, to);
  const length = DAYS_IN[period];
  return Array.from({ length: Math.ceil(dates.length / length) }, (_, index) =>
    dates.slice(index * length, (index + 1) * length),
  );
}
