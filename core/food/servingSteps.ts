import { leastBy } from '../numbers';
import type { CatalogItem } from '../schemas/catalog';

export interface Step {
  servings: number;
  /** For being awkward to cook or to measure. */
  cost: number;
}

export const MEAL_STEPS: readonly Step[] = [
  { servings: 0.5, cost: 0.45 },
  { servings: 0.75, cost: 0.45 },
  { servings: 1, cost: 0 },
  { servings: 1.25, cost: 0.35 },
  { servings: 1.5, cost: 0.04 },
  { servings: 2, cost: 0.04 },
  { servings: 2.5, cost: 0.17 },
  { servings: 3, cost: 0.2 },
];

export const SIDE_STEPS: readonly Step[] = [
  { servings: 1, cost: 0.04 },
  { servings: 2, cost: 0.2 },
];

const KITCHEN_SERVINGS = {
  meal: MEAL_STEPS.map(step => step.servings),
  food: [0.5, 1, 1.5, 2, 2.5, 3],
};

export const nearestServings = (kind: CatalogItem['kind'], exact: number) =>
  leastBy(KITCHEN_SERVINGS[kind], servings => Math.abs(servings - exact));
