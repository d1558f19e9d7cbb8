import { toMinute } from '../dates';
import { nearestStep } from '../numbers';
import type { DayPlan } from '../schemas/day';
import type { Span } from './schedule';

export interface DrinkStop {
  occasion: 'meal' | 'between' | 'before_workout' | 'during_workout' | 'after_workout';
  minute: number;
  /** Later than `minute` only for what is sipped through a workout. */
  untilMinute: number;
  /** A whole number of half glasses. */
  waterMl: number;
  workoutId: string | null;
}

const BEFORE_WORKOUT_MIN = 60;
const MIN_GAP_MIN = 60;
const CLOCK_STEP_MIN = 15;
/** The last drink comes well before bed, unless a meal or a workout is later still. */
const LAST_DRINK = { afterWakeMin: 14 * 60, atLatest: toMinute('20:00') };

function stopAt(occasion: DrinkStop['occasion'], minute: number, span?: Span): DrinkStop {
  const untilMinute = span && occasion === 'during_workout' ? span.end : minute;
  return { occasion, minute, untilMinute, waterMl: 0, workoutId: span?.workout.id ?? null };
}

const byMinute = (a: DrinkStop, b: DrinkStop) => a.minute - b.minute;

function workoutStops(plan: DayPlan, spans: readonly Span[], wake: number): DrinkStop[] {
  return spans.flatMap((span, index) => {
    const midBreak = Math.floor(((spans[index - 1]?.end ?? -Infinity) + span.start) / 2);
    const before = Math.max(span.start - BEFORE_WORKOUT_MIN, wake, midBreak);
    const recovery = plan.meals.find(
      meal => meal.purpose === 'recovery' && meal.workoutId === span.workout.id,
    );
    return [
      stopAt('before_workout', Math.min(before, span.start), span),
      stopAt('during_workout', span.start, span),
      stopAt('after_workout', recovery?.minute ?? span.end, span),
    ];
  });
}

function stopsBetween(from: number, to: number, maxGapMin: number): DrinkStop[] {
  const parts = Math.ceil((to - from) / maxGapMin);
  const stops = [];
  for (let part = 1; part < parts; part++) {
    const minute = from + ((to - from) * part) / parts;
    stops.push(stopAt('between', nearestStep(minute, CLOCK_STEP_MIN)));
  }
  return stops;
}

/** The times to drink, still empty: around workouts, at meals, and in the long gaps between. */
export function drinkStops(plan: DayPlan, spans: readonly Span[], maxGapMin: number): DrinkStop[] {
  const wake = toMinute(plan.wakeTime);
  const stops = workoutStops(plan, spans, wake);
  const addIfClear = (occasion: DrinkStop['occasion'], minute: number) => {
    const isNear = (stop: DrinkStop) =>
      minute > stop.minute - MIN_GAP_MIN && minute < stop.untilMinute + MIN_GAP_MIN;
    if (minute >= wake && !stops.some(isNear)) {
      stops.push(stopAt(occasion, minute));
    }
  };
  plan.meals.forEach(meal => addIfClear('meal', meal.minute));
  addIfClear('between', wake);
  const evening = Math.min(wake + LAST_DRINK.afterWakeMin, LAST_DRINK.atLatest);
  addIfClear('between', evening - (evening % CLOCK_STEP_MIN));

  const fillers: DrinkStop[] = [];
  let lastDrink = wake;
  for (const stop of stops.sort(byMinute)) {
    fillers.push(...stopsBetween(lastDrink, stop.minute, maxGapMin));
    lastDrink = Math.max(lastDrink, stop.untilMinute);
  }
  return [...stops, ...fillers].sort(byMinute);
}
