import { z } from 'zod';
import { numberIn, wholeNumberIn } from './fields';
import { WEIGHT_KG } from './profile';
import { DURATION_MIN } from './workout';

export const SWEAT_TEST_DRUNK_ML = { min: 0, max: 10_000 };

export const sweatTestSchema = z.object({
  weightBeforeKg: numberIn('Weight', WEIGHT_KG, 'kg'),
  weightAfterKg: numberIn('Weight', WEIGHT_KG, 'kg'),
  drunkMl: numberIn('The amount drunk', SWEAT_TEST_DRUNK_ML, 'ml'),
  durationMin: wholeNumberIn('A workout', DURATION_MIN, 'minutes'),
});
export type SweatTest = z.infer<typeof sweatTestSchema>;
