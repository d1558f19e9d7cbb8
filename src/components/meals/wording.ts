import type { Problem } from '@topoff/core/food/restrictions';
import { scaledServing } from '@topoff/core/food/scaledServing';
import type { Helping } from '@topoff/core/schemas/logs';
import { formatFraction, formatServings } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';

export function problemText(problem: Problem): string {
  if (problem.kind === 'allergen') {
    const allergen = t(`common.allergens.${problem.allergen}`).toLowerCase();
    return t('meals.problems.allergen', { allergen });
  }
  return t(`meals.problems.${problem.kind === 'diet' ? problem.diet : problem.kind}`);
}

/** What is on the plate, such as "3 eggs and 1½ cups rice". */
export function amountText({ servings, serving: { servingDesc } }: Helping): string {
  if (!servingDesc) return formatServings(servings);
  if (servings === 1) return servingDesc;
  return (
    scaledServing(servingDesc, servings) ??
    t('meals.amount', { servings: formatFraction(servings), serving: servingDesc })
  );
}

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export const namesOf = (helpings: readonly Helping[]) =>
  helpings.map(({ serving }) => serving.name).join(', ');
