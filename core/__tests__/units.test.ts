import fc from 'fast-check';
import { cmToInches, flOzToMl, inchesToCm, kgToLb, lbToKg, mlToFlOz } from '../units';

test('16 fl oz is 473 ml', () => {
  expect(flOzToMl(16)).toBe(473);
});

test.each([
  ['pounds', lbToKg, kgToLb],
  ['inches', inchesToCm, cmToInches],
  ['fluid ounces', flOzToMl, mlToFlOz],
])('%s typed to a tenth read back the same', (_unit, store, show) => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 4500 }), tenths => {
      expect(Math.round(show(store(tenths / 10)) * 10)).toBe(tenths);
    }),
    { seed: 3 },
  );
});
