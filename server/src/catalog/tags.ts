import type { CatalogItem, Content } from '@topoff/core/schemas/catalog';

const KCAL_PER_GRAM = 4;

type Facts = Pick<CatalogItem, 'kcal' | 'carbG' | 'proteinG' | 'contains'>;

const suits =
  (ruledOut: Content[]) =>
  ({ contains }: Facts) =>
    contains !== null && !contains.some(content => ruledOut.includes(content));

const DERIVED_TAGS = new Map<string, (facts: Facts) => boolean>([
  ['vegetarian', suits(['meat', 'fish', 'shellfish'])],
  ['vegan', suits(['meat', 'fish', 'shellfish', 'milk', 'egg', 'honey'])],
  ['high-carb', ({ carbG, kcal }) => carbG >= 20 && carbG * KCAL_PER_GRAM >= 0.6 * kcal],
  [
    'high-protein',
    ({ proteinG, kcal }) => proteinG >= 15 && proteinG * KCAL_PER_GRAM >= 0.2 * kcal,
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
