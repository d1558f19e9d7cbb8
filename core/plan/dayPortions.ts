import { clamp } from '../numbers';
import type { FoodGroup, Nutrients } from '../nutrients';

/** USDA's Healthy U.S.-Style Dietary Pattern: grains and protein foods in oz, the rest in cups. */
const PATTERN_KCAL = { first: 1000, step: 200, last: 3200 };
const PATTERN: Record<FoodGroup, readonly number[]> = {
  vegetables: [1, 1.5, 1.5, 2, 2.5, 2.5, 3, 3, 3.5, 3.5, 4, 4],
  fruit: [1, 1, 1.5, 1.5, 1.5, 2, 2, 2, 2, 2.5, 2.5, 2.5],
  grains: [3, 4, 5, 5, 6, 6, 7, 8, 9, 10, 10, 10],
  dairy: [2, 2.5, 2.5, 3, 3, 3, 3, 3, 3, 3, 3, 3],
  protein: [2, 3, 4, 5, 5, 5.5, 6, 6.5, 6.5, 7, 7, 7],
};

/** Round estimates for one of the pattern's units. */
const CARB_G = { grains: 15, fruit: 27, vegetables: 15, dairy: 12 };
/** Sauces, spreads and drinks bring the rest of the carbs. */
const CARBS_FROM_GROUPS = 0.9;
const CARB_SCALE = { min: 0.75, max: 1.75 };
export const CUPS_PER_OZ_OF_GRAINS = 0.5;

/** Read between the pattern's columns, and scaled in proportion past its ends. */
function patternAmount(group: FoodGroup, kcal: number): number {
  const within = clamp(kcal, PATTERN_KCAL.first, PATTERN_KCAL.last);
  const column = (within - PATTERN_KCAL.first) / PATTERN_KCAL.step;
  const below = PATTERN[group][Math.floor(column)] ?? 0;
  const above = PATTERN[group][Math.ceil(column)] ?? 0;
  return (below + (above - below) * (column % 1)) * (kcal / within);
}

/** A day's food groups in kitchen measures, with grains and fruit scaled toward its carbs. */
export function dayPortions({ kcal, carbG }: Nutrients): Record<FoodGroup, number> {
  const vegetables = patternAmount('vegetables', kcal);
  const dairy = patternAmount('dairy', kcal);
  const grains = patternAmount('grains', kcal);
  const fruit = patternAmount('fruit', kcal);
  const wantedG = carbG * CARBS_FROM_GROUPS - vegetables * CARB_G.vegetables - dairy * CARB_G.dairy;
  const givenG = grains * CARB_G.grains + fruit * CARB_G.fruit;
  const scale = clamp(wantedG / givenG, CARB_SCALE.min, CARB_SCALE.max);
  return {
    grains: grains * scale * CUPS_PER_OZ_OF_GRAINS,
    protein: patternAmount('protein', kcal),
    vegetables,
    fruit: fruit * scale,
    dairy,
  };
}
