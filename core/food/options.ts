import { poured, servingOf } from '../journal/logs';
import type { Beverage } from '../schemas/catalog';
import type { Helping } from '../schemas/logs';
import type { PantryItem } from '../search/searchCatalog';
import { GLASS_ML } from '../units';
import { problemsOf, type Eater, type Problem } from './restrictions';

/** Something that an athlete can log, and what to mark it with. */
export interface FoodOption {
  helping: Helping;
  conflicts: readonly Problem[];
  /** Set when it is logged as a drink, with a glass for each serving. */
  beverage?: Beverage;
}

/** One serving of a search result. `glassDesc` words a beverage's. */
export function optionOf(
  item: PantryItem,
  eater: Eater,
  date: string,
  glassDesc: string,
): FoodOption {
  const conflicts = problemsOf({ caffeinated: false, ...item }, eater, date);
  if ('kind' in item) {
    return { helping: { mealId: item.id, servings: 1, serving: servingOf(item) }, conflicts };
  }
  const glass = { ...item, ...poured(item, GLASS_ML), servingDesc: glassDesc, foodGroups: [] };
  return {
    helping: { mealId: null, servings: 1, serving: servingOf(glass) },
    conflicts,
    beverage: item,
  };
}
