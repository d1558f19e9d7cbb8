import { sumBy } from '../numbers';
import type { PlanFacts } from '../schemas/profile';
import type { Intensity } from '../schemas/workout';
import type { Effort } from './schedule';

const DAILY_LIVING_FACTOR = 1.4;

/** Metabolic equivalents: kcal for each kg in an hour. */
const MET: Record<Intensity, number> = { low: 4, moderate: 7, high: 10 };

/** The Mifflin-St Jeor equation. */
const restingKcal = ({ weightKg, heightCm, sex }: PlanFacts, age: number) =>
  10 * weightKg + 6.25 * heightCm - 5 * age + (sex === 'm' ? 5 : -161);

/** In kcal, not yet rounded. */
export function energyNeed(facts: PlanFacts, age: number, workouts: readonly Effort[]): number {
  const metMinutes = sumBy(workouts, workout => MET[workout.intensity] * workout.durationMin);
  return restingKcal(facts, age) * DAILY_LIVING_FACTOR + (metMinutes * facts.weightKg) / 60;
}
