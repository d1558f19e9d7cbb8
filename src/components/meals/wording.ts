import type { Problem } from '@topoff/core/food/restrictions';
import { scaledServing } from '@topoff/core/food/scaledServing';
import { servingIn } from '@topoff/core/food/servingIn';
import type { Allergen } from '@topoff/core/schemas/catalog';
import type { Helping } from '@topoff/core/schemas/logs';
import type { Units } from '@topoff/core/units';
import { formatFraction, formatServings } from '../../i18n/formatAmounts';
import { formatContents } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';

const containsText = (allergens: readonly Allergen[]) =>
  t('meals.problems.allergen', { allergens: formatContents(allergens) });

export function problemText(problem: Problem): string {
  if (problem.kind === 'allergen') return containsText([problem.allergen]);
  return t(`meals.problems.${problem.kind === 'diet' ? problem.diet : problem.kind}`);
}

/** "contains milk and peanuts, not vegan", to follow a colon. */
export function problemsText(problems: readonly Problem[]): string {
  const allergens = problems.flatMap(one => (one.kind === 'allergen' ? one.allergen : []));
  const others = problems.filter(one => one.kind !== 'allergen').map(problemText);
  const texts = allergens.length > 0 ? [containsText(allergens), ...others] : others;
  return texts.join(', ').toLowerCase();
}

export interface Display {
  units: Units;
  /** Plate view shows no grams. */
  plate: boolean;
}

/** What is on the plate, such as "3 eggs and 1½ cups rice". */
export function amountText({ servings, serving }: Helping, { units, plate }: Display): string {
  const one = servingIn(serving, units, plate);
  if (!one) return formatServings(servings);
  const scaled = servings === 1 ? one : scaledServing(one, servings);
  const text = scaled ?? t('meals.amount', { servings: formatFraction(servings), serving: one });
  // A line never breaks between an amount and its measure.
  return text.replace(/([\d⅛¼⅓½⅔¾]) (?=(?:cups?|tb?sp|oz|g|ml)\b)/g, '$1\u00a0');
}

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export const namesOf = (helpings: readonly Helping[]) =>
  helpings.map(({ serving }) => serving.name).join(', ');

/** No line ends between a number and what it counts. */
export const keepingAmountsWhole = (text: string) => text.replace(/([\d¼½¾⅓⅔]) /g, '$1\u00a0');
