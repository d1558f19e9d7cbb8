import { menuFor } from '@topoff/core/food/menu';
import { conflictsOf, type Restrictions } from '@topoff/core/food/restrictions';
import { nutrientsOf, type Nutrients } from '@topoff/core/nutrients';
import type { Catalog } from '@topoff/core/schemas/catalog';
import fc from 'fast-check';
import { seededChildDay, seededDay, seededLongDay } from './seededDays';

export const MEASURED_EATERS = {
  'no restrictions': { allergens: [], diets: [] },
  vegan: { allergens: [], diets: ['vegan'] },
  'milk, egg and peanut allergy': { allergens: ['milk', 'egg', 'peanut'], diets: [] },
} satisfies Record<string, Restrictions>;

/** In the last two, protein by body weight is a smaller share of the energy than most meals have. */
export const MEASURED_DAYS = {
  'ages 13 to 30': seededDay,
  'ages 8 to 12': seededChildDay,
  'three hours of training': seededLongDay,
};

const DAYS = 1000;

/** Within 5% of the day's energy and 15% of its carbs, with at least 90% of its protein. */
const isHit = (eaten: Nutrients, target: Nutrients) =>
  Math.abs(eaten.kcal / target.kcal - 1) <= 0.05 &&
  Math.abs(eaten.carbG / target.carbG - 1) <= 0.15 &&
  eaten.proteinG >= 0.9 * target.proteinG;

/** Eats just the suggestions on 1,000 seeded days. */
export function measureSuggestions(
  catalog: Catalog,
  restrictions: Restrictions,
  seed: number,
  days = seededDay,
) {
  let hits = 0;
  let conflicts = 0;
  let proteinOver = 0;
  for (const { birthDate, day } of fc.sample(days, { seed, numRuns: DAYS })) {
    const menu = menuFor(catalog, { ...restrictions, birthDate }, day);
    const helpings = menu.flatMap(slot => slot.helpings);
    const eaten = nutrientsOf(helpings);
    hits += Number(isHit(eaten, day.plan));
    proteinOver += eaten.proteinG / day.plan.proteinG - 1;
    conflicts += helpings.flatMap(one => conflictsOf(one.serving.contains, restrictions)).length;
  }
  return { hitRate: hits / DAYS, conflicts, meanProteinOver: proteinOver / DAYS };
}
