import { groupBy } from '../groupBy';
import { AISLES, type Aisle, type Catalog, type CatalogItem } from '../schemas/catalog';
import { foodsOn, shopNameOf } from './catalogItems';
import type { MenuSlot } from './menu';
import { shopAmountOf, type ShopAmount } from './shopAmounts';

/** From today on. */
export const SHOPPING_DAYS = 7;

export interface ShoppingAisle {
  aisle: Aisle;
  /** By name. */
  items: { name: string; contains: CatalogItem['contains']; amount: ShopAmount }[];
}

/** Sums menu slots, of any days and athletes, by what is bought. Empty aisles are left out. */
export function shoppingList(
  catalog: Catalog,
  slots: readonly Pick<MenuSlot, 'helpings'>[],
): ShoppingAisle[] {
  const byName = groupBy(foodsOn(catalog, slots), ({ food }) => shopNameOf(food));
  const lines = [...byName].sort(([a], [b]) => a.localeCompare(b));
  return AISLES.map(aisle => ({
    aisle,
    items: lines
      .filter(([, [{ food }]]) => food.aisle === aisle)
      .map(([name, eaten]) => ({
        name,
        contains: eaten[0].food.contains,
        amount: shopAmountOf(eaten),
      })),
  })).filter(aisle => aisle.items.length > 0);
}
