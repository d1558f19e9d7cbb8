import type { Problem } from '@topoff/core/food/restrictions';
import type { Helping } from '@topoff/core/schemas/logs';
import { formatServings } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';

export function problemText(problem: Problem): string {
  if (problem.kind === 'allergen') {
    const allergen = t(`common.allergens.${problem.allergen}`).toLowerCase();
    return t('meals.problems.allergen', { allergen });
  }
  return t(`meals.problems.${problem.kind === 'diet' ? problem.diet : problem.kind}`);
}

/** "1 cup", or "1½ servings, each 1 cup". */
export function amountText({ servings, serving: { servingDesc } }: Helping): string {
  if (!servingDesc) return formatServings(servings);
  return servings === 1
    ? servingDesc
    : t('meals.amount', { servings: formatServings(servings), serving: servingDesc });
}

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export const namesOf = (helpings: readonly Helping[]) =>
  helpings.map(({ serving }) => serving.name).join(', ');
