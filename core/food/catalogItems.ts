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

export const helpingOf = (item: CatalogItem, servings: number): CatalogHelping => ({
  mealId: item.id,
  servings,
  serving: servingOf(item),
});
