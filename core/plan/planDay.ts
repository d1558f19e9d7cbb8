import { toTime } from '../dates';
import type { AssignedMeal, DayPlan, MealSlot } from '../schemas/day';
import type { PlanFacts } from '../schemas/profile';
import { dayTargets } from './dayTargets';
import { fillMacros } from './mealMacros';
import { fillPortions } from './mealPortions';
import { mealTimes } from './mealTimes';
import { dayKindOf, wakeTimeOn, type DaySchedule } from './schedule';
import { keyForAssigned } from './slotKeys';
import type { TimedMeal } from './usualTimes';
import { trainingWaterMl } from './waterNeed';

/** Whose plan it is, and the instant at which it is worked out. */
export type PlanStamp = Pick<DayPlan, 'athleteId' | 'computedAt'>;

function emptySlots(timed: readonly TimedMeal[], assigned: readonly AssignedMeal[]): MealSlot[] {
  return timed.map(({ key, slot, minute, purpose, placement, workoutId }) => ({
    key,
    slot,
    time: toTime(minute),
    minute,
    purpose,
    placement,
    workoutId,
    kcal: 0,
    carbG: 0,
    proteinG: 0,
    fatG: 0,
    foodGroups: [],
    assignedMealIds: assigned
      .filter(({ slotKey }) => keyForAssigned(timed, slotKey) === key)
      .map(({ mealId }) => mealId),
  }));
}

/** Its meals have no food groups, which a roster has no use for. */
export function planWithoutPortions(
  facts: PlanFacts,
  schedule: DaySchedule & { assignment?: { meals: readonly AssignedMeal[] } | null },
  { athleteId, computedAt }: PlanStamp,
): DayPlan {
  const { date, workouts, assignment } = schedule;
  const targets = dayTargets(facts, date, workouts);
  const meals = emptySlots(mealTimes(facts, schedule), assignment?.meals ?? []);
  fillMacros(meals, targets, facts.weightKg);
  return {
    athleteId,
    date,
    kind: dayKindOf(workouts),
    wakeTime: wakeTimeOn(facts, schedule),
    trainingWaterMl: trainingWaterMl(facts, workouts),
    meals,
    computedAt,
    ...targets,
  };
}

export const planDay: typeof planWithoutPortions = (facts, schedule, stamp) => {
  const plan = planWithoutPortions(facts, schedule, stamp);
  fillPortions(plan.meals, plan);
  return plan;
};
