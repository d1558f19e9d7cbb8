import { roundHalfUp, roundUp, sumBy } from '../numbers';
import type { PlanFacts } from '../schemas/profile';
import type { Effort } from './schedule';
import { plannedMlPerHour } from './sweatRate';

const ML_PER_KG = 35;

/** The day's minutes are summed first, then rounded to the half hour. */
export function trainingWaterMl(facts: PlanFacts, workouts: readonly Effort[]): number {
  const hours = roundHalfUp(sumBy(workouts, workout => workout.durationMin) / 30) / 2;
  return roundUp(hours * plannedMlPerHour(facts.sweatMlPerHour));
}

export function waterNeedMl(facts: PlanFacts, workouts: readonly Effort[]): number {
  const extraMl = facts.adjustments?.extraWaterMl ?? 0;
  return roundUp(ML_PER_KG * facts.weightKg) + trainingWaterMl(facts, workouts) + extraMl;
}
