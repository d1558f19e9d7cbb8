import { conflictsOf } from '@topoff/core/food/restrictions';
import { KCAL_PER_G } from '@topoff/core/plan/macros';
import type { CatalogItem, Diet } from '@topoff/core/schemas/catalog';

type Facts = Pick<CatalogItem, 'kcal' | 'carbG' | 'proteinG' | 'contains'>;

const suits = (diet: Diet) => (facts: Facts) =>
  conflictsOf(facts.contains, { allergens: [], diets: [diet] }).length === 0;

const DERIVED_TAGS = new Map<string, (facts: Facts) => boolean>([
  ['vegetarian', suits('vegetarian')],
  ['vegan', suits('vegan')],
  ['high-carb', ({ carbG, kcal }) => carbG >= 20 && carbG * KCAL_PER_G.carb >= 0.6 * kcal],
  [
    'high-protein',
    ({ proteinG, kcal }) => proteinG >= 15 && proteinG * KCAL_PER_G.protein >= 0.2 * kcal,
  ],
]);

/** Tags that follow from an item's figures and labels are worked out, whatever its cell claims. */
export function tagsOf(written: readonly string[], facts: Facts): string[] {
  const tags = new Set(written);
  for (const [tag, applies] of DERIVED_TAGS) {
    if (applies(facts)) tags.add(tag);
    else tags.delete(tag);
  }
  return [...tags];
}
