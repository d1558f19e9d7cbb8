import { ADULT_AGE } from '../schemas/profile';
import type { MealChoice, SideChoice } from './choices';
import { TEEN_AGE } from './fit';
import type { MenuReason, Occasion } from './occasions';
import type { Role } from './pairing';

const COST = { notPackable: 5, notForMorning: 0.7, grownUpForChild: 0.5, grownUpForTeen: 0.06 };
const MORNING_ENDS = 10 * 60;
const RIGHT_BEFORE_EFFORT: readonly MenuReason[] = ['quick_energy', 'between_games'];
const QUICK_TO_DIGEST: readonly Role[] = ['fruit', 'drink', 'snack', 'starch', 'dairy'];

function grownUpCost(age: number): number {
  if (age < TEEN_AGE) {
    return COST.grownUpForChild;
  }
  return age < ADULT_AGE ? COST.grownUpForTeen : 0;
}

/** A cost rather than a ban, so that someone with few safe meals still gets one. */
export const unsuitedCost = (meal: MealChoice, { away, target }: Occasion, age: number) =>
  (away && !meal.packable ? COST.notPackable : 0) +
  (target.minute < MORNING_ENDS && !meal.suitsMorning ? COST.notForMorning : 0) +
  (meal.kidFriendly ? 0 : grownUpCost(age));

export const sideSuits = (side: SideChoice, { away, reason }: Occasion) =>
  (side.packable || !away) &&
  (QUICK_TO_DIGEST.includes(side.role) || !RIGHT_BEFORE_EFFORT.includes(reason));
