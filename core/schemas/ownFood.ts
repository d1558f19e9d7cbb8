import { z } from 'zod';
import { FOOD_GROUPS } from '../nutrients';
import { contentsSchema } from './catalog';
import { optionalText } from './fields';
import { servingSchema, servingsSchema } from './logs';

const { name, servingDesc, kcal, carbG, proteinG, fatG } = servingSchema.shape;

const orNone = (grams: typeof carbG) => grams.nullable().transform(typed => typed ?? 0);

const figures = { kcal, carbG: orNone(carbG), proteinG: orNone(proteinG), fatG: orNone(fatG) };
const optionalName = optionalText('The name', 100);

export const quickAddSchema = z.object({ name: optionalName, ...figures });
export type QuickAdd = z.infer<typeof quickAddSchema>;

/** Quick add in plate view. `servings` is how much of the planned meal it came to. */
export const estimateSchema = z.object({
  name: optionalName,
  servings: servingsSchema,
  groups: z.array(z.enum(FOOD_GROUPS)),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const labelSchema = z.object({ name, servingDesc, ...figures, contains: contentsSchema });
