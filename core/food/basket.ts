import { countsOf, sumBy } from '../numbers';
import { oncePer } from '../oncePer';
import type { Catalog } from '../schemas/catalog';
import { foodsIn, shopNameOf } from './catalogItems';
import { dayNumberOf, placeOnWheel } from './rotation';

// A week's meals share ingredients without knowing of each other: foods take turns in a basket,
// and one that is out of it costs more the fewer recipes could use up the rest of it.

const BASKET_DAYS = 14;
const BASKETS = 4;
const COST_OF_RAREST = 0.35;

const boughtFor = (catalog: Catalog, itemId: string) =>
  foodsIn(catalog, itemId).flatMap(({ food }) =>
    food.aisle === 'staples' ? [] : shopNameOf(food),
  );

const recipeCounts = oncePer((catalog: Catalog) => {
  const meals = catalog.items.filter(item => item.kind === 'meal');
  return countsOf(meals.flatMap(({ id }) => boughtFor(catalog, id)));
});

/** The cost of having to buy an item's foods, under each of the baskets. */
export function costByBasket(catalog: Catalog, itemId: string): number[] {
  const foods = boughtFor(catalog, itemId).map(name => ({
    place: placeOnWheel(name),
    cost: COST_OF_RAREST / Math.sqrt(recipeCounts(catalog).get(name) ?? 1),
  }));
  return Array.from({ length: BASKETS }, (_, basket) =>
    sumBy(foods, ({ place, cost }) => ((basket + place) % BASKETS === 0 ? 0 : cost)),
  );
}

export const basketOn = (date: string) => Math.floor(dayNumberOf(date) / BASKET_DAYS) % BASKETS;
