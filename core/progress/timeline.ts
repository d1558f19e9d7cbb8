import { wallClockAt } from '../dates';
import { keptDrinkPlan, needsCarbsDuring } from '../plan/drinkPlan';
import type { DrinkStop } from '../plan/drinkStops';
import { spansOf } from '../plan/schedule';
import type { Day } from '../schemas/day';
import type { DrinkLog } from '../schemas/logs';
import type { Workout } from '../schemas/workout';
import { dealMeals, type DealtMeal } from './day';
import { intakeOf } from './intake';
import { openStops } from './waterPace';

interface MealEntry extends DealtMeal {
  kind: 'meal';
  /** To drink with it. Water around a workout is on the workout's entry. */
  waterMl: number;
}

export interface WorkoutEntry {
  kind: 'workout';
  workout: Workout;
  waterMl: { before: number; during: number; after: number };
  carbsDuring: boolean;
}

/** Water planned between meals. */
interface WaterEntry {
  kind: 'water';
  waterMl: number;
  /** Whether the day's drinks so far cover it. */
  covered: boolean;
}

export type TimelineEntry = { key: string; minute: number } & (
  MealEntry | WorkoutEntry | WaterEntry
);

function mealEntries(day: Day, stops: readonly DrinkStop[]): TimelineEntry[] {
  return dealMeals(day).map((dealt, index) => {
    const { key, minute } = dealt.meal;
    const sharesTime = day.plan.meals[index - 1]?.minute === minute;
    const stop = stops.find(other => other.occasion === 'meal' && other.minute === minute);
    const waterMl = stop && !sharesTime ? stop.waterMl : 0;
    return { kind: 'meal', key: `meal:${key}`, minute, waterMl, ...dealt };
  });
}

function workoutEntries(day: Day, stops: readonly DrinkStop[]): TimelineEntry[] {
  return spansOf(day.workouts).map(({ workout, start }) => {
    const mlAt = (occasion: DrinkStop['occasion']) =>
      stops.find(stop => stop.workoutId === workout.id && stop.occasion === occasion)?.waterMl ?? 0;
    return {
      kind: 'workout',
      key: `workout:${workout.id}`,
      minute: start,
      workout,
      waterMl: {
        before: mlAt('before_workout'),
        during: mlAt('during_workout'),
        after: mlAt('after_workout'),
      },
      carbsDuring: needsCarbsDuring(workout),
    };
  });
}

function waterEntries(day: Day, stops: readonly DrinkStop[]): TimelineEntry[] {
  const open = openStops(stops, intakeOf(day).waterMl ?? 0);
  return stops
    .filter(stop => stop.occasion === 'between')
    .map(stop => ({
      kind: 'water',
      key: `water:${stop.minute}`,
      minute: stop.minute,
      waterMl: stop.waterMl,
      covered: !open.includes(stop),
    }));
}

/** A day's meals, workouts and planned water, in time order. */
export function timelineOf(day: Day): TimelineEntry[] {
  const stops = keptDrinkPlan(day.plan, day.workouts);
  return [
    ...mealEntries(day, stops),
    ...workoutEntries(day, stops),
    ...waterEntries(day, stops),
  ].sort((a, b) => a.minute - b.minute);
}

/** On the athlete's clock. Null for a log that was added on another date, and so has no time of day. */
export function minuteLogged(log: Pick<DrinkLog, 'date' | 'loggedAt'>, utcOffsetMin: number) {
  const { date, minute } = wallClockAt(Date.parse(log.loggedAt), utcOffsetMin);
  return date === log.date ? minute : null;
}
