import { helpingOf, itemsById } from '../food/catalogItems';
import { menuFor } from '../food/menu';
import type { PlannedDay } from '../food/occasions';
import type { Eater } from '../food/restrictions';
import { nearestServings } from '../food/servingSteps';
import { nutrientsOf } from '../nutrients';
import { keyForAssigned } from '../plan/slotKeys';
import type { Catalog, CatalogItem } from '../schemas/catalog';
import type { AssignedMeal, DayPlan, MealSlot } from '../schemas/day';
import type { AssignmentInput } from '../schemas/mealPlan';

/** A meal of a day that a dietitian is putting together. A template's has no `slotKey`. */
export type DraftMeal = AssignmentInput['meals'][number];

/** In the plan's order, each in the slot where the athlete would see it, even if its own is gone. */
export function placeMeals(plan: DayPlan, meals: readonly DraftMeal[]): AssignedMeal[] {
  return plan.meals.flatMap(({ slot, key }) =>
    meals
      .filter(meal => keyForAssigned(plan.meals, meal.slotKey ?? meal.slot) === key)
      .map(({ mealId, servings }) => ({ slot, slotKey: key, mealId, servings })),
  );
}

/** A meal that has left the catalog counts for nothing. */
export const totalsOf = (catalog: Catalog, meals: readonly DraftMeal[]) =>
  nutrientsOf(
    meals.flatMap(({ mealId, servings }) => {
      const item = itemsById(catalog).get(mealId);
      return item ? helpingOf(item, servings) : [];
    }),
  );

export function suggestedMeals(catalog: Catalog, eater: Eater, day: PlannedDay): AssignedMeal[] {
  return menuFor(catalog, eater, { swaps: [], ...day, assignment: null }).flatMap(
    ({ target: { slot, key }, helpings }) =>
      helpings.map(({ mealId, servings }) => ({ slot, slotKey: key, mealId, servings })),
  );
}

/** A meal starts at the servings that fill the rest of its slot, and a single food at one. */
export function mealToAdd(item: CatalogItem, target: MealSlot, filledKcal: number): AssignedMeal {
  const servings =
    item.kind === 'meal' ? nearestServings('meal', (target.kcal - filledKcal) / item.kcal) : 1;
  return { slot: target.slot, slotKey: target.key, mealId: item.id, servings };
}

/** A template has one of each slot, so of a day's recovery meals it takes the first. */
export function asTemplateMeals(meals: readonly AssignedMeal[]): DraftMeal[] {
  return meals
    .filter(({ slot, slotKey }) => meals.find(first => first.slot === slot)?.slotKey === slotKey)
    .map(({ slot, mealId, servings }) => ({ slot, mealId, servings }));
}
