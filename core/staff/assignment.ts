import { problemsOf, type Eater, type Problem } from '../food/restrictions';
import type { Lookup } from '../journal/logs';
import { invalidField } from '../refusal';
import type { Allergen, CatalogItem } from '../schemas/catalog';
import type { AssignedMeal, DayPlan } from '../schemas/day';
import type { AssignmentInput } from '../schemas/mealPlan';

const DIET_BREACHES = {
  vegetarian: "it isn't vegetarian",
  vegan: "it isn't vegan",
  no_pork: 'it has pork',
};

const PLURALS: Partial<Record<Allergen, string>> = {
  egg: 'eggs',
  peanut: 'peanuts',
  tree_nut: 'tree nuts',
};

function inWords(problem: Problem): string {
  switch (problem.kind) {
    case 'allergen':
      return `it has ${PLURALS[problem.allergen] ?? problem.allergen}`;
    case 'diet':
      return DIET_BREACHES[problem.diet];
    case 'caffeine':
      return 'it has caffeine';
    default:
      return "we don't know what is in it";
  }
}

export function assertDayNotOver(date: string, today: string, field = 'date'): void {
  if (date < today) {
    throw invalidField(field, 'day_is_over', 'That day is over. Pick today or later.');
  }
}

/** The catalog's item for a meal, which is at `index` in its request. */
export function requireItem(lookUp: Lookup<CatalogItem>, mealId: string, index: number) {
  const item = lookUp(mealId);
  if (!item) {
    const message = "One of these meals isn't in the catalog. Remove it, then save again.";
    throw invalidField(`meals.${index}.mealId`, 'not_in_catalog', message);
  }
  return item;
}

/** The meals as they are saved, each safe for the athlete and in a slot that the day has. */
export function checkedMeals(
  { meals }: AssignmentInput,
  lookUp: Lookup<CatalogItem>,
  eater: Eater,
  plan: Pick<DayPlan, 'date' | 'meals'>,
): AssignedMeal[] {
  return meals.map(({ slot, slotKey, mealId, servings }, index) => {
    const place = plan.meals.find(meal => meal.slot === slot && (slotKey ?? meal.key) === meal.key);
    if (!place) {
      const message = `That day's plan has no such ${slot}. Its workouts may have changed.`;
      throw invalidField(`meals.${index}.slot`, 'no_such_slot', message);
    }
    const item = requireItem(lookUp, mealId, index);
    const problems = problemsOf(item, eater, plan.date);
    if (problems.length > 0) {
      const message = `This athlete can't have ${item.name}: ${problems.map(inWords).join(' and ')}.`;
      throw invalidField(`meals.${index}.mealId`, 'meal_conflict', message);
    }
    return { slot, slotKey: place.key, mealId, servings, targetKcal: place.kcal };
  });
}
