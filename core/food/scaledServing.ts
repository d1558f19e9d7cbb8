import { leastBy, wholeSteps } from '../numbers';
import { FRACTIONS, partsOf, QUARTERS, type ServingPart } from './servingParts';

const SAME_IN_PLURAL = /^(fl oz|oz|tbsp|tsp|g|ml|lb|falafel|idli|injera|pierogi)\b/i;
const MEASURE = /^(cup|slice|piece|scoop|bowl|plate|glass|handful|bottle|can|bag|packet)(e?s)?\b/i;
const LAST_NOUN = /[^\s,]+(?=,| \(| of | with | in |$)/;
const MEASURED_OUT = /^(cups?|fl oz|oz|lb|g|ml|tb?sp|cans? of)\b|avocado/i;
/** Other things that a recipe counts, like eggs and slices, come whole. */
const HALVED =
  /apple|banana|orange|peach|tomato|potato|bagel|pita|muffin|flour tortilla|sub roll|French/;

const pluralOf = (noun: string) =>
  /(ch|sh|s|x|ato)$/.test(noun) ? `${noun}es` : `${noun.replace(/([^aeiou])y$/, '$1ie')}s`;

const singularOf = (noun: string) =>
  noun
    .replace(/lves$/, 'lf')
    .replace(/(r|tt)ies$/, '$1y')
    .replace(/(ch|sh|ss|x|ato)es$|s$/, '$1');

type Amount = Pick<ServingPart, 'amount' | 'words'>;

/** A measure gives way to the next once there is too much or too little of it. */
const NEXT_MEASURES: [from: RegExp, to: string, size: number, when: (n: number) => boolean][] = [
  [/^cups?\b/, 'tbsp', 1 / 16, cups => cups < 0.22],
  [/^tsp\b/, 'tbsp', 3, tsp => tsp > 2.7 && Math.round(tsp) !== 4],
  [/^tbsp\b/, 'tsp', 1 / 3, tbsp => tbsp < 0.9 || tbsp === 1.25],
  [/^tbsp\b/, 'cup', 16, tbsp => tbsp === 4 || tbsp > 7],
];

function inHandyMeasure(part: Amount): Amount {
  return NEXT_MEASURES.reduce(
    ({ amount, words }, [from, to, size, when]) =>
      from.test(words) && when(amount)
        ? { amount: amount / size, words: words.replace(from, to) }
        : { amount, words },
    part,
  );
}

/** The nearest amount that a kitchen measures: the larger it is, the rounder. */
function kitchenAmount({ amount, words }: Amount, inRecipe: boolean): number {
  if (/^(g|ml)\b/.test(words)) return wholeSteps(amount, amount < 20 ? 1 : 5);
  if (/^tb?sp\b/.test(words)) return wholeSteps(amount, amount < 2 || amount === 2.5 ? 0.5 : 1);
  if (inRecipe && !MEASURED_OUT.test(words)) {
    return wholeSteps(amount, amount < 2 && HALVED.test(words) ? 0.5 : 1);
  }
  if (amount < 7 / 8) {
    return leastBy(Object.values(FRACTIONS), value => Math.abs(Math.log(value / amount)));
  }
  return wholeSteps(amount, amount < 3 ? 0.25 : amount < 8 ? 0.5 : 1);
}

const numeralOf = (amount: number) =>
  Object.keys(FRACTIONS).find(sign => FRACTIONS[sign] === amount) ??
  `${Math.floor(amount)}${QUARTERS[(amount % 1) * 4]}`;

function scaledPart(part: Amount, servings: number, inRecipe: boolean): string {
  const exact = inHandyMeasure({ ...part, amount: part.amount * servings });
  const amount = kitchenAmount(exact, inRecipe);
  const { words } = exact;
  const wasPlural = part.amount > 1 && words === part.words;
  if (amount > 1 === wasPlural || SAME_IN_PLURAL.test(words))
    return `${numeralOf(amount)} ${words}`;
  const noun = MEASURE.test(words) ? MEASURE : LAST_NOUN;
  return `${numeralOf(amount)} ${words.replace(noun, wasPlural ? singularOf : pluralOf)}`;
}

/** Rounding "1¼ eggs" would hide the amount that was chosen for a food by itself. */
const isOddCount = ({ amount, words }: Amount, servings: number) =>
  !MEASURED_OUT.test(words) && amount * servings > 1 && (amount * servings) % 0.5 !== 0;

/**
 * What goes on the plate: 1¼ servings of "2 eggs and 1 cup rice" are "3 eggs and 1¼ cups rice".
 * Null where that can't be said, as for "1 bar (45 g)".
 */
export function scaledServing(servingDesc: string, servings: number): string | null {
  const parts = partsOf(servingDesc);
  if (!parts) return null;
  const inRecipe = parts.length > 1;
  if (!inRecipe && parts.some(part => isOddCount(part, servings))) return null;
  return parts.map(part => scaledPart(part, servings, inRecipe) + part.joiner).join('');
}
