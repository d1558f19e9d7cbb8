import { kgToLb, mlToFlOz, type Units } from '../units';

const OZ_PER_LB = 16;

/** Smallest first, each with its size in the first, and the step to round up to. */
const LADDERS = {
  g: {
    metric: [
      ['g', 1, 1],
      ['kg', 1000, 0.1],
    ],
    imperial: [
      ['oz', 1, 1],
      ['lb', OZ_PER_LB, 0.25],
    ],
  },
  ml: {
    metric: [
      ['ml', 1, 1],
      ['l', 1000, 0.25],
    ],
    imperial: [
      ['flOz', 1, 1],
      ['qt', 32, 0.25],
      ['gal', 128, 0.25],
    ],
  },
} as const;

const TO_IMPERIAL = { g: (grams: number) => kgToLb(grams / 1000) * OZ_PER_LB, ml: mlToFlOz };

/** A weight or volume in the unit that a shop sells that much in, rounded up. */
export function shopMeasureOf(metric: number, kind: keyof typeof LADDERS, units: Units) {
  const ladder = LADDERS[kind][units];
  const base = Math.ceil(units === 'metric' ? metric : TO_IMPERIAL[kind](metric));
  const [unit, size, step] = [...ladder].reverse().find(rung => base >= rung[1]) ?? ladder[0];
  return { unit, amount: Math.ceil(base / (size * step)) / (1 / step) };
}
