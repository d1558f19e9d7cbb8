import { menuFor, type MenuSlot } from '@topoff/core/food/menu';
import type { Eater } from '@topoff/core/food/restrictions';
import { oncePer } from '@topoff/core/oncePer';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { Day, DayPlan } from '@topoff/core/schemas/day';
import { useCatalog } from '../../state/useCatalog';

// A plan outlives its day's logs, so neither a log nor another screen works the menu out again.
const menusOf = oncePer<DayPlan, Map<string, MenuSlot[]>>(() => new Map());

export function menuOf(catalog: Catalog, eater: Eater, day: Day): MenuSlot[] {
  const menus = menusOf(day.plan);
  const key = JSON.stringify([
    catalog.version,
    eater.allergens,
    eater.diets,
    day.assignment,
    day.swaps,
    day.gameTomorrow,
  ]);
  const menu = menus.get(key) ?? menuFor(catalog, eater, day);
  menus.set(key, menu);
  return menu;
}

/** What to eat in each of a day's slots. Undefined until the catalog has loaded. */
export function useMenu(eater: Eater, day: Day): MenuSlot[] | undefined {
  const catalog = useCatalog().data;
  return catalog && menuOf(catalog, eater, day);
}
