import { roundHalfUp, sumBy } from '../numbers';
import { FOOD_GROUPS, type FoodGroup, type Portion } from '../nutrients';
import { PORTION_STEP, unitOf } from '../plan/mealPortions';
import type { MealSlot } from '../schemas/day';
import type { Helping } from '../schemas/logs';

export interface GroupProgress extends Pick<Portion, 'group' | 'unit'> {
  planned: number;
  eaten: number;
}

const amountOf = (group: FoodGroup, portions: readonly Portion[]) =>
  portions.find(portion => portion.group === group)?.amount ?? 0;

/** Each food group as eaten against the plan, in kitchen measures, for one meal or a whole day. */
export function plateOf(
  meals: readonly Pick<MealSlot, 'foodGroups'>[],
  logs: readonly Helping[],
): GroupProgress[] {
  return FOOD_GROUPS.map(group => {
    const unit = unitOf(group);
    const eaten = sumBy(logs, log => amountOf(group, log.serving.foodGroups) * log.servings);
    return {
      group,
      unit,
      planned: sumBy(meals, meal => amountOf(group, meal.foodGroups)),
      eaten: roundHalfUp(eaten / PORTION_STEP[unit]) * PORTION_STEP[unit],
    };
  });
}
