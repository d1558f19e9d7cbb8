const FIRST_MS = 1000;
const LONGEST_MS = 60_000;

/** Doubles with each failure, and is spread so that phones don't all return at once. */
export const backoffMs = (failures: number) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
