import { sumBy } from '../numbers';
import { keyForAssigned } from '../plan/slotKeys';
import type { Catalog } from '../schemas/catalog';
import type { AssignedMeal, DayPlan } from '../schemas/day';
import { itemsById } from './catalogItems';
import { nearestServings } from './servingSteps';

/** A target that moves by less than this share leaves the servings as they were set. */
const TOLERATED_CHANGE = 0.1;

/** Saved meals, resized by as much as their slots' targets have moved, as after a new workout. */
export function followTargets(
  catalog: Catalog,
  plan: Pick<DayPlan, 'meals'>,
  saved: readonly AssignedMeal[] = [],
): AssignedMeal[] {
  return plan.meals.flatMap(({ key, kcal }) => {
    const meals = saved.filter(meal => keyForAssigned(plan.meals, meal.slotKey) === key);
    // A slot can hold the meals of another, which is gone.
    const targetsThen = new Map(meals.map(meal => [meal.slotKey, meal.targetKcal ?? kcal]));
    const factor = kcal / sumBy([...targetsThen.values()], then => then);
    return meals.map(meal => {
      const item = itemsById(catalog).get(meal.mealId);
      if (!item || Math.abs(factor - 1) < TOLERATED_CHANGE) return meal;
      const servings = nearestServings(item.kind, meal.servings * factor);
      return servings === meal.servings ? meal : { ...meal, servings };
    });
  });
}
