import { CONTENTS, type Content } from '../schemas/catalog';
import { ADULT_AGE } from '../schemas/profile';
import type { Choice, MealChoice, SideChoice } from './choices';
import { TEEN_AGE } from './fit';
import type { MenuReason, Occasion } from './occasions';
import type { Role } from './pairing';
import { conflictsOf, type Restrictions } from './restrictions';

const COST = {
  notPackable: 8,
  notForMorning: 1,
  grownUpForChild: 0.7,
  grownUpForTeen: 0.15,
  needlessSubstitute: 0.3,
};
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

/** Nobody wants to buy soy milk as well for an athlete who drinks milk. */
export function substituteCost(eater: Restrictions): (choice: Choice) => number {
  const ruledOut = CONTENTS.filter(content => conflictsOf([content], eater).length > 0);
  const needed = (content: Content) => ruledOut.includes(content);
  return ({ replaces }) =>
    replaces.length === 0 || replaces.some(needed) ? 0 : COST.needlessSubstitute;
}

/** Many schools and children's teams ask for no nuts. */
const travels = (side: SideChoice, age: number) =>
  side.packable && (side.role !== 'nuts' || age >= TEEN_AGE);

export const sideSuits = (side: SideChoice, { away, reason }: Occasion, age: number) =>
  (!away || travels(side, age)) &&
  (QUICK_TO_DIGEST.includes(side.role) || !RIGHT_BEFORE_EFFORT.includes(reason));
