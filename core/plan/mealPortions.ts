import { roundHalfUp, shareOut } from '../numbers';
import { FOOD_GROUPS, type FoodGroup, type Nutrients, type Portion } from '../nutrients';
import type { MealSlot } from '../schemas/day';
import { dayPortions } from './dayPortions';

export const unitOf = (group: FoodGroup): Portion['unit'] => (group === 'protein' ? 'oz' : 'cup');

/** The smallest amounts that a kitchen measures. */
export const PORTION_STEP = { cup: 0.25, oz: 0.5 };

/** How strongly each kind of meal draws on a group, for its size. */
const EMPHASIS: Record<MealSlot['purpose'] | 'breakfast', Record<FoodGroup, number>> = {
  breakfast: { grains: 1, protein: 0.7, vegetables: 0, fruit: 1.4, dairy: 1.4 },
  main: { grains: 1, protein: 1.2, vegetables: 1, fruit: 0.6, dairy: 0.8 },
  pre_workout_main: { grains: 1.1, protein: 1.1, vegetables: 0.6, fruit: 0.7, dairy: 0.6 },
  pre_workout_snack: { grains: 0.8, protein: 0, vegetables: 0, fruit: 2.5, dairy: 0 },
  snack: { grains: 0.8, protein: 0, vegetables: 0, fruit: 2.5, dairy: 1.6 },
  refuel: { grains: 1, protein: 0.8, vegetables: 0, fruit: 0, dairy: 1.6 },
  recovery: { grains: 0.8, protein: 0.8, vegetables: 0, fruit: 1.2, dairy: 3 },
};

function drawOn(group: FoodGroup, meal: MealSlot): number {
  const size = group === 'grains' || group === 'fruit' ? meal.carbG : meal.kcal;
  return size * EMPHASIS[meal.slot === 'breakfast' ? 'breakfast' : meal.purpose][group];
}

/** A small child's snack can round to nothing. It takes a step of the day's largest portion of grains. */
function lendGrainsTo(empty: MealSlot, meals: readonly MealSlot[]): void {
  const [largest] = meals
    .flatMap(meal => meal.foodGroups)
    .filter(({ group, amount }) => group === 'grains' && amount > PORTION_STEP.cup)
    .sort((a, b) => b.amount - a.amount);
  if (largest) {
    largest.amount -= PORTION_STEP.cup;
    empty.foodGroups.push({ ...largest, amount: PORTION_STEP.cup });
  }
}

/** Deals the day's food groups to meals that already have their macros. */
export function fillPortions(meals: readonly MealSlot[], day: Nutrients): void {
  const amounts = dayPortions(day);
  for (const group of FOOD_GROUPS) {
    const unit = unitOf(group);
    const step = PORTION_STEP[unit];
    shareOut(
      roundHalfUp(amounts[group] / step),
      meals,
      meal => drawOn(group, meal),
      (meal, steps) => {
        if (steps > 0) {
          meal.foodGroups.push({ group, amount: steps * step, unit });
        }
      },
    );
  }
  meals.filter(meal => meal.foodGroups.length === 0).forEach(meal => lendGrainsTo(meal, meals));
}
