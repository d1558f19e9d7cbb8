const FRACTIONS: Record<string, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const QUARTERS = ['', '¼', '½', '¾'];

/** An amount and its words, up to where the list goes on with another amount. */
const PART = /(?=[\d⅛¼⅓½⅔¾])(\d*)([⅛¼⅓½⅔¾]?) ([^\d⅛¼⅓½⅔¾]+?)((?:, | and )(?=[\d⅛¼⅓½⅔¾])|$)/g;

const SAME_IN_PLURAL = /^(fl oz|oz|tbsp|tsp|g|ml|lb|falafel|idli|injera|pierogi)\b/i;
const MEASURE = /^(cup|slice|piece|scoop|bowl|plate|glass|handful|bottle|can|bag|packet)(e?s)?\b/i;
const LAST_NOUN = /[^\s,]+(?=,| \(| of | with | in |$)/;

const pluralOf = (noun: string) =>
  /(ch|sh|s|x|ato)$/.test(noun) ? `${noun}es` : `${noun.replace(/([^aeiou])y$/, '$1ie')}s`;

const singularOf = (noun: string) =>
  noun
    .replace(/lves$/, 'lf')
    .replace(/(r|tt)ies$/, '$1y')
    .replace(/(ch|sh|ss|x|ato)es$|s$/, '$1');

/** The nearest amount that a kitchen measures: the larger it is, the rounder. */
function kitchenAmount(exact: number): { text: string; plural: boolean } {
  if (exact < 7 / 8) {
    const miss = (value: number) => Math.abs(Math.log(value / exact));
    const [text] = Object.entries(FRACTIONS).reduce((a, b) => (miss(b[1]) < miss(a[1]) ? b : a));
    return { text, plural: false };
  }
  const step = exact < 3 ? 0.25 : exact < 8 ? 0.5 : 1;
  const amount = Math.round(exact / step) * step;
  return { text: `${Math.floor(amount)}${QUARTERS[(amount % 1) * 4]}`, plural: amount > 1 };
}

function scaledPart(amount: number, words: string, servings: number): string {
  const { text, plural } = kitchenAmount(amount * servings);
  if (plural === amount > 1 || SAME_IN_PLURAL.test(words)) return `${text} ${words}`;
  const noun = MEASURE.test(words) ? MEASURE : LAST_NOUN;
  return `${text} ${words.replace(noun, plural ? pluralOf : singularOf)}`;
}

/**
 * What goes on the plate: 1½ servings of "2 eggs and 1 cup rice" are "3 eggs and 1½ cups rice".
 * Null for a description that is not such a list, like "1 bar (45 g)".
 */
export function scaledServing(servingDesc: string, servings: number): string | null {
  if (servingDesc === '' || servingDesc.replace(PART, '') !== '') return null;
  return servingDesc.replace(
    PART,
    (_, whole: string, fraction: string, words: string, joiner: string) =>
      scaledPart(Number(whole) + (FRACTIONS[fraction] ?? 0), words, servings) + joiner,
  );
}
