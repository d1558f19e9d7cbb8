import { roundHalfUp, roundUp, sumBy } from '../numbers';
import type { Nutrients } from '../nutrients';
import type { Adjustments } from '../schemas/profile';
import type { Effort } from './schedule';

/** Atwater's general factors. */
export const KCAL_PER_G = { carb: 4, protein: 4, fat: 9 };

export const TRAINING_LOADS = ['rest', 'moderate', 'hard'] as const;
export type TrainingLoad = (typeof TRAINING_LOADS)[number];

export const DEFAULT_CARB_G_PER_KG: Record<TrainingLoad, number> = {
  rest: 4,
  moderate: 5,
  hard: 7,
};
export const DEFAULT_PROTEIN_G_PER_KG = 1.6;
const HARD_AFTER_MIN = 120;
const MIN_FAT_SHARE = 0.2;

export function trainingLoadOf(workouts: readonly Effort[]): TrainingLoad {
  if (workouts.length === 0) {
    return 'rest';
  }
  const long = sumBy(workouts, workout => workout.durationMin) > HARD_AFTER_MIN;
  return long || workouts.some(workout => workout.intensity === 'high') ? 'hard' : 'moderate';
}

/** Carbs and protein go by body weight and fat takes the rest. Its floor can raise the energy. */
export function macrosFor(
  energyKcal: number,
  weightKg: number,
  load: TrainingLoad,
  rates: Adjustments | null,
): Nutrients {
  const carbG = roundHalfUp(weightKg * (rates?.carbGPerKg[load] ?? DEFAULT_CARB_G_PER_KG[load]));
  const proteinG = roundHalfUp(weightKg * (rates?.proteinGPerKg ?? DEFAULT_PROTEIN_G_PER_KG));
  const leanKcal = carbG * KCAL_PER_G.carb + proteinG * KCAL_PER_G.protein;
  const kcal = roundUp(Math.max(energyKcal, leanKcal / (1 - MIN_FAT_SHARE)));
  const fatG = Math.max(
    roundHalfUp((kcal - leanKcal) / KCAL_PER_G.fat),
    roundUp((kcal * MIN_FAT_SHARE) / KCAL_PER_G.fat),
  );
  return { kcal, carbG, proteinG, fatG };
}
