import { scaleNutrients } from '../nutrients';
import type { MealSlot } from '../schemas/day';
import type { Helping } from '../schemas/logs';
import type { Estimate, QuickAdd } from '../schemas/ownFood';

export const quickHelping = (figures: QuickAdd): Helping => ({
  mealId: null,
  servings: 1,
  serving: { ...figures, servingDesc: '', foodGroups: [], contains: null },
});

/** With no figures to go on, a serving is taken to be the meal as it was planned. */
export const estimatedHelping = (
  { name, servings, groups }: Estimate,
  meal: MealSlot,
  servingDesc: string,
): Helping => ({
  mealId: null,
  servings,
  serving: {
    name,
    servingDesc,
    ...scaleNutrients(meal, 1),
    foodGroups: meal.foodGroups.filter(({ group }) => groups.includes(group)),
    contains: null,
  },
});
