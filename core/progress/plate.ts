import { roundHalfUp, sumBy } from '../numbers';
import { amountOf, FOOD_GROUPS, type Portion } from '../nutrients';
import { PORTION_STEP, unitOf } from '../plan/mealPortions';
import type { MealSlot } from '../schemas/day';
import type { Helping } from '../schemas/logs';

export interface GroupProgress extends Pick<Portion, 'group' | 'unit'> {
  planned: number;
  eaten: number;
}

/** Each food group as eaten against the plan, in kitchen measures, for one meal or a whole day. */
export function plateOf(
  meals: readonly Pick<MealSlot, 'foodGroups'>[],
  logs: readonly Helping[],
): GroupProgress[] {
  return FOOD_GROUPS.map(group => {
    const unit = unitOf(group);
    const eaten = sumBy(logs, log => amountOf(log.serving, group) * log.servings);
    return {
      group,
      unit,
      planned: sumBy(meals, meal => amountOf(meal, group)),
      eaten: roundHalfUp(eaten / PORTION_STEP[unit]) * PORTION_STEP[unit],
    };
  });
}
