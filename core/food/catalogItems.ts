import { servingOf } from '../journal/logs';
import { oncePer } from '../oncePer';
import type { Catalog, CatalogItem } from '../schemas/catalog';
import type { Helping } from '../schemas/logs';

export interface CatalogHelping extends Helping {
  mealId: string;
}

export const itemsById = oncePer(
  (catalog: Catalog): ReadonlyMap<string, CatalogItem> =>
    new Map(catalog.items.map(item => [item.id, item])),
);

export interface FoodAmount {
  food: CatalogItem;
  grams: number;
}

/** What some servings of an item are made of: a meal's ingredients, or a food itself. */
export function foodsIn(catalog: Catalog, itemId: string, servings = 1): FoodAmount[] {
  const items = itemsById(catalog);
  const item = items.get(itemId);
  if (item?.kind === 'food') {
    return [{ food: item, grams: item.servingGrams * servings }];
  }
  return (item?.ingredients ?? []).flatMap(({ foodId, grams }) => {
    const food = items.get(foodId);
    return food ? [{ food, grams: grams * servings }] : [];
  });
}

export const foodsOn = (catalog: Catalog, slots: readonly { helpings: CatalogHelping[] }[]) =>
  slots
    .flatMap(slot => slot.helpings)
    .flatMap(({ mealId, servings }) => foodsIn(catalog, mealId, servings));

export const shopNameOf = (food: CatalogItem) => food.shopName ?? food.name;

export const helpingOf = (item: CatalogItem, servings: number): CatalogHelping => ({
  mealId: item.id,
  servings,
  serving: servingOf(item),
});
