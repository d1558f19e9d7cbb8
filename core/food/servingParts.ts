export const FRACTIONS: Record<string, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
export const QUARTERS = ['', '¼', '½', '¾'];

/** An amount and its words, up to where the list goes on with another amount. */
const PART = /(?=[\d⅛¼⅓½⅔¾])(\d*)([⅛¼⅓½⅔¾]?) ([^\d⅛¼⅓½⅔¾]+?)((?:, | and )(?=[\d⅛¼⅓½⅔¾])|$)/g;

export interface ServingPart {
  amount: number;
  words: string;
  /** The amount and words as they were written. */
  text: string;
  /** What leads on to the next part. */
  joiner: string;
}

/** Reads a list like "2 eggs and 1½ cups rice". Null for anything else, like "1 bar (45 g)". */
export function partsOf(servingDesc: string): ServingPart[] | null {
  if (servingDesc === '' || servingDesc.replace(PART, '') !== '') return null;
  return [...servingDesc.matchAll(PART)].map(
    ([all, whole, fraction = '', words = '', joiner = '']) => ({
      amount: Number(whole) + (FRACTIONS[fraction] ?? 0),
      words,
      text: all.slice(0, all.length - joiner.length),
      joiner,
    }),
  );
}
