import { MINUTES_PER_DAY, shiftDate, toMinute, type WallClock } from '../dates';
import { keptDrinkPlan } from '../plan/drinkPlan';
import type { DrinkStop } from '../plan/drinkStops';
import { dealMeals } from '../progress/day';
import { intakeOf } from '../progress/intake';
import { openStops } from '../progress/waterPace';
import type { Day, MealSlot } from '../schemas/day';
import type { Workout } from '../schemas/workout';

export const REMINDER_KINDS = ['meals', 'snack', 'recovery', 'water'] as const;
type ReminderKind = (typeof REMINDER_KINDS)[number];
export type ReminderToggles = Record<ReminderKind, boolean>;

export interface Reminder {
  /** The same each time it is planned, so that scheduling it again replaces it. */
  id: string;
  kind: ReminderKind;
  at: WallClock;
  /** The plan's date, which is the day before `at` for a meal after midnight. */
  date: string;
  meal: Pick<MealSlot, 'key' | 'slot' | 'purpose'> | null;
  /** The workout that it prepares for or follows. */
  workout: Pick<Workout, 'type' | 'startTime' | 'game'> | null;
  /** To drink then, or 0. */
  waterMl: number;
}

const QUIET_FROM = toMinute('21:00');

const KIND_OF: Record<MealSlot['purpose'], ReminderKind> = {
  main: 'meals',
  pre_workout_main: 'meals',
  snack: 'meals',
  refuel: 'meals',
  pre_workout_snack: 'snack',
  recovery: 'recovery',
};

function factsAt(day: Day, { minute, workoutId }: MealSlot | DrinkStop) {
  const workout = day.workouts.find(({ id }) => id === workoutId);
  return {
    at: {
      date: shiftDate(day.date, Math.floor(minute / MINUTES_PER_DAY)),
      minute: minute % MINUTES_PER_DAY,
    },
    date: day.date,
    workout: workout
      ? { type: workout.type, startTime: workout.startTime, game: workout.game }
      : null,
  };
}

/** One for each meal not logged and each drink not covered. Water due with a meal joins its reminder. */
export function dayReminders(day: Day, toggles: ReminderToggles): Reminder[] {
  const { plan, date } = day;
  const meals = dealMeals(day)
    .filter(({ meal, logs }) => logs.length === 0 && toggles[KIND_OF[meal.purpose]])
    .map(({ meal }) => meal);

  const lastMinute = Math.max(QUIET_FROM, ...plan.meals.map(meal => meal.minute));
  const planned = toggles.water ? keptDrinkPlan(plan, day.workouts) : [];
  const stopAt = new Map(
    openStops(planned, intakeOf(day).waterMl ?? 0)
      .filter(({ occasion }) => occasion !== 'during_workout')
      .filter(({ minute }) => minute >= toMinute(plan.wakeTime) && minute <= lastMinute)
      .map(stop => [stop.minute, stop]),
  );

  const forMeals = meals.map((meal): Reminder => ({
    id: `${date}:${meal.key}`,
    kind: KIND_OF[meal.purpose],
    meal: { key: meal.key, slot: meal.slot, purpose: meal.purpose },
    waterMl: stopAt.get(meal.minute)?.waterMl ?? 0,
    ...factsAt(day, meal),
  }));
  const forWater = [...stopAt.values()]
    .filter(stop => !meals.some(meal => meal.minute === stop.minute))
    .map((stop): Reminder => ({
      id: `${date}:water:${stop.minute}`,
      kind: 'water',
      meal: null,
      waterMl: stop.waterMl,
      ...factsAt(day, stop),
    }));
  return [...forMeals, ...forWater];
}
