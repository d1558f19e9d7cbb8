import { clamp, leastBy, sumBy } from '../numbers';
import { oncePer } from '../oncePer';
import type { DayPlan } from '../schemas/day';
import { GLASS_ML } from '../units';
import { drinkStops, type DrinkStop } from './drinkStops';
import { spansOf, type Effort, type PlannedWorkout } from './schedule';
import { MAX_PLANNED_ML_PER_HOUR } from './sweatRate';

export const SAFE_ML_PER_HOUR = 1500;
export const CARBS_DURING_G_PER_HOUR = { min: 30, max: 60 };

const HALF_GLASS_ML = GLASS_ML / 2;
/** The rest of a workout's water is drunk around it. */
const DRUNK_DURING = 0.75;
const MAX_GAP_MIN = { usual: 150, fullDay: 60 };

const WEIGHT: Record<DrinkStop['occasion'], number> = {
  between: 0.8,
  meal: 1,
  before_workout: 1.2,
  during_workout: 0,
  after_workout: 1.4,
};

export const needsCarbsDuring = (workout: Effort) => workout.durationMin > 60;

const lengthOf = (stop: DrinkStop) => stop.untilMinute - stop.minute;

/** What the stops add up to by the end of a minute. A workout's water is spread over it. */
export function waterDueBy(stops: readonly DrinkStop[], minute: number): number {
  return sumBy(stops, stop => {
    if (minute >= stop.untilMinute) {
      return stop.waterMl;
    }
    return minute > stop.minute ? (stop.waterMl * (minute - stop.minute)) / lengthOf(stop) : 0;
  });
}

/** Whether more water at a minute keeps every hour safe. The fullest hour starts or ends at a stop. */
function hasRoomFor(ml: number, minute: number, stops: readonly DrinkStop[]): boolean {
  const roomMl = SAFE_ML_PER_HOUR - ml;
  const near = stops.filter(stop => stop.untilMinute > minute - 60 && stop.minute < minute + 60);
  const safeUpTo = (edge: number) => {
    const end = clamp(edge, minute, minute + 59);
    return waterDueBy(near, end) - waterDueBy(near, end - 60) <= roomMl;
  };
  return (
    sumBy(near, stop => stop.waterMl) <= roomMl ||
    near.every(stop => [stop.untilMinute, stop.minute + 59, stop.minute + 60].every(safeUpTo))
  );
}

/** Returns what is left of the day's water. */
function fillWorkouts(stops: readonly DrinkStop[], plan: DayPlan): number {
  const during = stops.filter(stop => stop.occasion === 'during_workout');
  const mlPerMinute = (plan.trainingWaterMl * DRUNK_DURING) / sumBy(during, lengthOf);
  let leftMl = plan.waterGlasses * GLASS_ML;
  for (const stop of during) {
    const wanted = Math.round((mlPerMinute * lengthOf(stop)) / HALF_GLASS_ML);
    const most = Math.floor((MAX_PLANNED_ML_PER_HOUR * lengthOf(stop)) / 60 / HALF_GLASS_ML);
    stop.waterMl = Math.min(leftMl, Math.max(1, Math.min(wanted, most)) * HALF_GLASS_ML);
    leftMl -= stop.waterMl;
  }
  return leftMl;
}

/** Every stop gets a first pour, the weightiest first, before any gets a second. */
function thirstiest(stops: readonly DrinkStop[], pourMl: number): DrinkStop {
  const fullness = (stop: DrinkStop) => (stop.waterMl + pourMl) / WEIGHT[stop.occasion];
  return leastBy(stops, fullness);
}

/** Pours whole glasses where there are enough to go round. Returns what no hour has room for. */
function fill(stops: readonly DrinkStop[], plan: DayPlan): number {
  let withRoom = stops.filter(stop => stop.occasion !== 'during_workout');
  let leftMl = fillWorkouts(stops, plan);
  const pourMl = leftMl >= withRoom.length * GLASS_ML ? GLASS_ML : HALF_GLASS_ML;
  while (leftMl > 0 && withRoom.length > 0) {
    const ml = Math.min(pourMl, leftMl);
    const stop = thirstiest(withRoom, pourMl);
    if (hasRoomFor(ml, stop.minute, stops)) {
      stop.waterMl += ml;
      leftMl -= ml;
    } else {
      withRoom = withRoom.filter(other => other !== stop);
    }
  }
  return leftMl;
}

/**
 * The day's glasses dealt along it, in time order. A day too full for the usual stops gets hourly
 * ones, and what still can't be drunk safely is left out.
 */
export function drinkPlan(plan: DayPlan, workouts: readonly PlannedWorkout[]): DrinkStop[] {
  const spans = spansOf(workouts);
  let stops = drinkStops(plan, spans, MAX_GAP_MIN.usual);
  if (fill(stops, plan) > 0) {
    stops = drinkStops(plan, spans, MAX_GAP_MIN.fullDay);
    fill(stops, plan);
  }
  return stops.filter(stop => stop.waterMl > 0);
}

const keptStops = oncePer((plan: DayPlan) =>
  oncePer((workouts: readonly PlannedWorkout[]) => drinkPlan(plan, workouts)),
);

/** The same, for what is asked again at every log. A plan and its workouts outlive their day's logs. */
export const keptDrinkPlan = (
  plan: DayPlan,
  workouts: readonly PlannedWorkout[],
): readonly DrinkStop[] => keptStops(plan)(workouts);
