import { MINUTES_PER_DAY } from '../dates';
import { spansOf } from '../plan/schedule';
import type { Day, MealSlot } from '../schemas/day';
import { dealMeals } from './day';

export interface NextMeal {
  /** The day whose plan holds the meal, and under which it is logged. */
  date: string;
  meal: MealSlot;
  /** Negative once its time has passed. */
  minutesUntil: number;
}

const LINGERS_MIN = 90;

/** The day's last meal leads until midnight, long after it stopped being the time for it. */
export const isLongPast = (minutesUntil: number) => minutesUntil <= -LINGERS_MIN;

/** A meal gives way when the next one is due, and a workout's fuel when the workout starts. */
export function leadsUntil(meal: MealSlot, day: Day): number {
  const following = day.plan.meals.find(other => other.minute > meal.minute);
  if (!following) {
    return Math.max(MINUTES_PER_DAY, meal.minute + LINGERS_MIN);
  }
  const fueled = spansOf(day.workouts).find(
    ({ workout }) => workout.id === meal.workoutId && meal.purpose !== 'recovery',
  );
  return Math.min(meal.minute + LINGERS_MIN, following.minute, fueled?.start ?? Infinity);
}

function firstOpenMeal(day: Day, minute: number): NextMeal | null {
  const open = dealMeals(day).find(
    ({ meal, logs }) => logs.length === 0 && minute < leadsUntil(meal, day),
  );
  return open ? { date: day.date, meal: open.meal, minutesUntil: open.meal.minute - minute } : null;
}

/**
 * The meal that leads Today, or null when none is left. Just after midnight it can be yesterday's,
 * such as the recovery meal of a late workout.
 */
export function nextMeal(today: Day, minute: number, yesterday?: Day): NextMeal | null {
  return (
    (yesterday && firstOpenMeal(yesterday, minute + MINUTES_PER_DAY)) ??
    firstOpenMeal(today, minute)
  );
}
