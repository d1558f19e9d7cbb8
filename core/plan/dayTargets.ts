import { ageOn } from '../dates';
import type { Nutrients } from '../nutrients';
import type { DayTargets } from '../schemas/day';
import { ADULT_AGE, type PlanFacts } from '../schemas/profile';
import { GLASS_ML } from '../units';
import { energyNeed } from './energyNeed';
import { macrosFor, trainingLoadOf } from './macros';
import type { Effort } from './schedule';
import { waterNeedMl } from './waterNeed';

function nutrientTargets(facts: PlanFacts, age: number, workouts: readonly Effort[]): Nutrients {
  const { weightKg, adjustments } = facts;
  const energy = energyNeed(facts, age, workouts);
  const load = trainingLoadOf(workouts);
  const defaults = macrosFor(energy, weightKg, load, null);
  if (!adjustments) {
    return defaults;
  }
  // Fewer carbs can lower the energy too, through the fat floor, so a minor's is held up here.
  const leastKcal = age < ADULT_AGE ? defaults.kcal : 0;
  return macrosFor(
    Math.max(energy + adjustments.extraKcal, leastKcal),
    weightKg,
    load,
    adjustments,
  );
}

export function dayTargets(
  facts: PlanFacts,
  date: string,
  workouts: readonly Effort[],
): DayTargets {
  const age = ageOn(facts.birthDate, date);
  const { kcal, carbG, proteinG, fatG } = nutrientTargets(facts, age, workouts);
  const waterMl = waterNeedMl(facts, workouts);
  return { kcal, carbG, proteinG, fatG, waterMl, waterGlasses: Math.ceil(waterMl / GLASS_ML) };
}
