import { toMinute } from '../dates';
import { leastBy } from '../numbers';
import { SLOTS } from '../schemas/catalog';
import type { PlanFacts } from '../schemas/profile';
import { CLEARANCE_MIN, withRemainingMeals } from './remainingMeals';
import { spansOf, wakeTimeOn, type DaySchedule, type PlannedWorkout, type Span } from './schedule';
import { clearOfPins, isMain, isPinned, usualTimes, type TimedMeal } from './usualTimes';

const MAIN_BEFORE_MIN = 180;
const SNACK_BEFORE_MIN = 60;
const RECOVERY_AFTER_MIN = 30;
/** A gap shorter than this has room for only one meal. */
export const SHORT_GAP_MIN = 90;
/** A main meal further ahead of a workout than this no longer counts as its fuel. */
export const FUEL_LASTS_MIN = 300;

const hasPin = (meal: TimedMeal) =>
  isPinned(meal) || meal.placement === 'pin_in_workout' || meal.placement === 'pin_before_wake';

const isShortGap = (from: number, to: number) => to >= from && to - from < SHORT_GAP_MIN;

/** Moves a main meal and the snack ahead of the day's first workout. Pinned meals stay. */
function fueledFor({ workout, start }: Span, meals: TimedMeal[], wake: number): TimedMeal[] {
  if (start < wake) {
    return meals;
  }
  const early = isShortGap(wake, start);
  const mainAt = start - MAIN_BEFORE_MIN;
  const nearestMain = leastBy(meals.filter(isMain), meal => Math.abs(meal.minute - mainAt));
  const movedTo = clearOfPins(nearestMain, mainAt, meals, wake);
  const crowds = (meal: TimedMeal) =>
    meal !== nearestMain && isMain(meal) && Math.abs(meal.minute - movedTo) < CLEARANCE_MIN;
  const mainMoves = !early && !isPinned(nearestMain) && !meals.some(crowds);
  const pinIsTheSnack = meals.some(meal => isPinned(meal) && isShortGap(meal.minute, start));
  const before = (meal: TimedMeal, minute: number, purpose: TimedMeal['purpose']): TimedMeal => ({
    ...meal,
    minute,
    purpose,
    placement: 'before_workout',
    workoutId: workout.id,
  });

  return meals
    .filter(meal => !early || meal.slot !== 'breakfast' || hasPin(meal))
    .map(meal => {
      if (meal === nearestMain && mainMoves) {
        return before(meal, movedTo, 'pre_workout_main');
      }
      if (meal.slot === 'snack' && !pinIsTheSnack) {
        return before(meal, Math.max(wake, start - SNACK_BEFORE_MIN), 'pre_workout_snack');
      }
      return meal;
    });
}

const recoveryKeyOf = (workout: PlannedWorkout) => `recovery:${workout.id}`;

function recoveryMeals(spans: readonly Span[], pinned: TimedMeal[], wake: number): TimedMeal[] {
  return spans.map(({ workout, end }, index) => {
    const nextStart = spans[index + 1]?.start ?? Infinity;
    const hurried =
      nextStart - end < SHORT_GAP_MIN || pinned.some(pin => isShortGap(end, pin.minute));
    return {
      key: recoveryKeyOf(workout),
      slot: 'recovery',
      minute: Math.max(wake, hurried ? end : end + RECOVERY_AFTER_MIN),
      purpose: 'recovery',
      placement: 'after_workout',
      workoutId: workout.id,
    };
  });
}

/** A main meal that stayed put is still fuel when it is the last one before a workout. */
function withFuelMarked(meals: TimedMeal[], { workout, start }: Span): TimedMeal[] {
  const ahead = meals.filter(meal => isMain(meal) && meal.minute < start);
  const last = ahead.at(-1);
  const fueled = ahead.some(meal => meal.workoutId === workout.id);
  if (!last || fueled || last.workoutId || start - last.minute > FUEL_LASTS_MIN) {
    return meals;
  }
  return meals.map(meal =>
    meal === last ? { ...meal, purpose: 'pre_workout_main', workoutId: workout.id } : meal,
  );
}

/** The meals whose times workouts and pins decide, and those that have yet to find room. */
function firstPlacing(facts: PlanFacts, schedule: DaySchedule) {
  const wake = toMinute(wakeTimeOn(facts, schedule));
  const spans = spansOf(schedule.workouts);
  const [first] = spans;
  const usual = usualTimes(facts.routine, schedule.date, wake, spans);
  const meals = first ? fueledFor(first, usual, wake) : usual;

  const pinned = meals.filter(isPinned);
  const fuel = meals.filter(meal => meal.placement === 'before_workout');
  const fixed = [...fuel, ...recoveryMeals(spans, pinned, wake), ...pinned];
  const waiting = meals.filter(meal => !fixed.includes(meal));
  return { fixed, waiting, spans };
}

const byMinute = (a: TimedMeal, b: TimedMeal) => a.minute - b.minute;

/** Which slots a day has, without the work of timing them all. Recovery slots are in time order. */
export function slotsOn(
  facts: PlanFacts,
  schedule: DaySchedule,
): Pick<TimedMeal, 'key' | 'slot'>[] {
  const [workout, another] = schedule.workouts;
  const isEarly =
    workout && isShortGap(toMinute(wakeTimeOn(facts, schedule)), toMinute(workout.startTime));
  if (!another && !isEarly) {
    return SLOTS.map(slot => ({
      key: workout && slot === 'recovery' ? recoveryKeyOf(workout) : slot,
      slot,
    }));
  }
  const { fixed, waiting, spans } = firstPlacing(facts, schedule);
  return waiting.concat(spans.length > 1 ? fixed.sort(byMinute) : fixed);
}

/** The day's meals in time order. Meals at the same minute keep the order they were placed in. */
export function mealTimes(facts: PlanFacts, schedule: DaySchedule): TimedMeal[] {
  const { fixed, waiting, spans } = firstPlacing(facts, schedule);
  const timed = withRemainingMeals(fixed, waiting, spans).sort(byMinute);
  return spans.reduce(withFuelMarked, timed);
}
