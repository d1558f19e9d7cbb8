import { shopMeasureOf } from '../shopMeasures';

test.each([
  [450, 'g', 'metric', 450, 'g'],
  [1200, 'g', 'metric', 1.2, 'kg'],
  [50, 'g', 'imperial', 2, 'oz'],
  [450, 'g', 'imperial', 1, 'lb'],
  [1200, 'g', 'imperial', 2.75, 'lb'],
  [750, 'ml', 'metric', 750, 'ml'],
  [2250, 'ml', 'metric', 2.25, 'l'],
  [500, 'ml', 'imperial', 17, 'flOz'],
  [1750, 'ml', 'imperial', 2, 'qt'],
  [4500, 'ml', 'imperial', 1.25, 'gal'],
] as const)('%d %s is bought in %s as %d %s', (metric, kind, units, amount, unit) => {
  expect(shopMeasureOf(metric, kind, units)).toEqual({ amount, unit });
});
