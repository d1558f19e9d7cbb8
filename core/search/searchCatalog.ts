import { servingOfSaved, type Pantry } from '../food/savedFoods';
import { countsOf } from '../numbers';
import { oncePer } from '../oncePer';
import type { Beverage, Catalog, CatalogItem } from '../schemas/catalog';
import type { SavedFood, Serving } from '../schemas/logs';
import { bestHits, finderOf, MAX_RESULTS, type Hit } from './rank';

const MAX_SUGGESTED_TAGS = 8;
const LIFT = { food: 0.03, staple: 0.12, saved: 0.3, frequent: 3 };

export interface SearchResult<Item> {
  /** Best first. */
  items: Item[];
  /** Tags to try, when the query is blank or finds nothing. */
  suggestedTags: string[];
}

interface SavedItem extends Serving {
  id: string;
  kind: 'saved';
}

const catalogFinder = oncePer(({ items }: Catalog) => {
  // A food that many recipes call for is the one that most people mean.
  const uses = countsOf(items.flatMap(item => item.ingredients.map(part => part.foodId)));
  return finderOf(items, ({ id, kind }) =>
    kind === 'food' ? LIFT.food + LIFT.staple * (1 - 3 / (3 + (uses.get(id) ?? 0))) : 0,
  );
});

const savedFinder = oncePer((catalog: Catalog) =>
  oncePer((savedFoods: readonly SavedFood[]) =>
    finderOf(
      savedFoods.map((saved): SavedItem => ({
        id: saved.id,
        kind: 'saved',
        ...servingOfSaved(saved, { catalog, savedFoods }),
      })),
      () => LIFT.saved,
    ),
  ),
);

const beverageFinder = oncePer((catalog: Catalog) => finderOf(catalog.beverages));

const browse = oncePer(({ items }: Catalog): SearchResult<CatalogItem> => {
  const meals = items.filter(item => item.kind === 'meal');
  const tags = [...countsOf(meals.flatMap(meal => meal.tags))].sort((a, b) => b[1] - a[1]);
  return {
    items: meals.slice(0, MAX_RESULTS),
    suggestedTags: tags.slice(0, MAX_SUGGESTED_TAGS).map(([tag]) => tag),
  };
});

const resultOf = <Item>(catalog: Catalog, hits: Hit<Item>[]): SearchResult<Item> => ({
  items: hits.map(hit => hit.entry),
  suggestedTags: hits.length > 0 ? [] : browse(catalog).suggestedTags,
});

/** Meals and everyday foods. A blank query lists the first meals. */
export function searchCatalog(catalog: Catalog, query: string): SearchResult<CatalogItem> {
  return query.trim() === '' ? browse(catalog) : resultOf(catalog, catalogFinder(catalog)(query));
}

export type PantryItem = CatalogItem | SavedItem | Beverage;

/** The same search with beverages and an athlete's saved foods, and the matches among `frequentIds` first. */
export function searchPantry(
  { catalog, savedFoods }: Pantry,
  query: string,
  frequentIds: readonly (string | null)[],
): SearchResult<PantryItem> {
  const frequent = new Set(frequentIds);
  const lift = ({ id }: { id: string }) => (frequent.has(id) ? LIFT.frequent : 0);
  const foods = catalogFinder(catalog)(query, lift);
  // Orange juice is both. As a food it counts toward the meal as well as the water.
  const drinks = beverageFinder(catalog)(query).filter(
    drink =>
      !foods.some(food => food.entry.name === drink.entry.name && food.coverage >= drink.coverage),
  );
  const hits = bestHits<PantryItem>([
    ...savedFinder(catalog)(savedFoods)(query, lift),
    ...foods,
    ...drinks,
  ]);
  return resultOf(catalog, hits);
}

/** A blank query lists them all. */
export function searchBeverages(catalog: Catalog, query: string): Beverage[] {
  return query.trim() === ''
    ? catalog.beverages
    : beverageFinder(catalog)(query).map(hit => hit.entry);
}
