// Keeps float noise from adding 1 to a whole number, or from turning a half down.
const NOISE = 1e-9;

export const roundUp = (value: number) => Math.max(0, Math.ceil(value - NOISE));

export const roundHalfUp = (value: number) => Math.round(value + NOISE);

export const roundTo = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

export const nearestStep = (value: number, step: number) => Math.round(value / step) * step;

/** Never down to nothing. */
export const wholeSteps = (value: number, step: number) => Math.max(step, nearestStep(value, step));

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** The first on a tie. There must be at least one item. */
export const leastBy = <Item>(items: readonly Item[], valueOf: (item: Item) => number) =>
  items.reduce((least, item) => (valueOf(item) < valueOf(least) ? item : least));

export function sumBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function countsOf(keys: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return counts;
}

/**
 * Shares a whole number out by weight. The parts are whole, add up exactly, and each is within 1
 * of its exact share, because it is the running total that is rounded.
 */
export function shareOut<Item>(
  total: number,
  items: readonly Item[],
  weightOf: (item: Item) => number,
  give: (item: Item, part: number) => void,
): void {
  const totalWeight = sumBy(items, weightOf);
  let weightSoFar = 0;
  let given = 0;
  for (const item of items) {
    weightSoFar += totalWeight > 0 ? weightOf(item) / totalWeight : 1 / items.length;
    const part = roundHalfUp(total * weightSoFar) - given;
    given += part;
    give(item, part);
  }
}
