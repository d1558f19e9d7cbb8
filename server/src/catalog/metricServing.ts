import { partsOf, type ServingPart } from '@topoff/core/food/servingParts';
import { wholeSteps } from '@topoff/core/numbers';
import type { FoodRow } from './rows';

export interface Part {
  food: FoodRow;
  grams: number;
}

const US_MEASURE = /^(cups?|oz)\b/;
const CUP_ML = 240;

const rounded = (exact: number) => wholeSteps(exact, exact < 100 ? 5 : 10);

const isPoured = ({ tags }: FoodRow) => tags.includes('drink') || tags.includes('soup');

function inMetric({ amount, words, text }: ServingPart, { food, grams }: Part, alone: boolean) {
  if (!US_MEASURE.test(words)) return text;
  const cups = words.startsWith('cup');
  const measure = cups && isPoured(food) ? `${rounded(amount * CUP_ML)} ml` : `${rounded(grams)} g`;
  // Nobody weighs a school lunch, so a food by itself keeps its cup too.
  return cups && alone ? `${text}, ${measure}` : words.replace(US_MEASURE, measure);
}

/** A serving with the recipe's weights for its cups and ounces, which it must list in the same order. */
export function metricServing(serving: string, parts: readonly Part[]): string | undefined {
  const written = partsOf(serving);
  if (written?.length !== parts.length) return undefined;
  const metric = written
    .map(
      (one, at) =>
        (parts[at] ? inMetric(one, parts[at], parts.length === 1) : one.text) + one.joiner,
    )
    .join('');
  return metric === serving ? undefined : metric;
}
