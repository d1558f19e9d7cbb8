import { z } from 'zod';
import { FOOD_GROUPS, nutrientsOf, nutrientsSchema, portionSchema } from '../nutrients';
import { beverageSchema, contentsSchema, LABELS, SLOTS } from './catalog';
import {
  dateSchema,
  idSchema,
  instantSchema,
  numberIn,
  optionalText,
  queuedFields,
  text,
  wholeNumberIn,
} from './fields';

export const SERVINGS = { min: 0.25, max: 3 };
export const DRINK_ML = { min: 50, max: 2000 };
export const SERVING_KCAL = { min: 0, max: 5000 };
export const SERVING_GRAMS = { min: 0, max: 1000 };
const MAX_SAVED_MEAL_PARTS = 20;

export const servingsSchema = numberIn('Servings', SERVINGS);
export const volumeSchema = wholeNumberIn('A drink', DRINK_ML, 'ml');

/** The slot's name, or `recovery:<workout id>` for the meal after a workout. */
export const slotKeySchema = z.string().regex(/^[\w:-]{1,100}$/);

/** One serving of anything that can be eaten, as it was when it was logged or saved. */
export const servingSchema = z.object({
  name: text('The name', 100),
  servingDesc: optionalText('The serving', 200),
  metricDesc: optionalText('The serving', 300).optional(),
  kcal: numberIn('Energy', SERVING_KCAL, 'kcal'),
  carbG: numberIn('Carbs', SERVING_GRAMS, 'g'),
  proteinG: numberIn('Protein', SERVING_GRAMS, 'g'),
  fatG: numberIn('Fat', SERVING_GRAMS, 'g'),
  foodGroups: z.array(portionSchema).max(FOOD_GROUPS.length),
  /** The water in what is drunk of it, such as a cup of milk. It counts toward the day's. */
  waterMl: numberIn('Water', { min: 0, max: 10_000 }, 'ml').optional(),
  contains: z.array(z.enum(LABELS)).max(LABELS.length).nullable(),
});
export type Serving = z.infer<typeof servingSchema>;

/** As copied from a packet. */
const ownServingSchema = servingSchema.extend({ contains: contentsSchema });
export type OwnServing = z.infer<typeof ownServingSchema>;

/** An amount of something. `mealId` names a catalog item or a saved food; a quick add has none. */
export const helpingSchema = z.object({
  mealId: idSchema.nullable(),
  servings: servingsSchema,
  serving: servingSchema,
});
export type Helping = z.infer<typeof helpingSchema>;

const logFields = {
  id: z.string(),
  athleteId: z.string(),
  date: z.string(),
  name: z.string(),
  loggedAt: z.string(),
  /** Null once that account is gone. */
  loggedBy: z.string().nullable(),
};

const newLogFields = {
  id: idSchema,
  date: dateSchema,
  loggedAt: instantSchema.optional(),
  madeOn: queuedFields.madeOn,
};

export const foodLogSchema = nutrientsSchema.extend({
  ...logFields,
  ...helpingSchema.shape,
  slot: z.enum(SLOTS),
  slotKey: z.string(),
});
export type FoodLog = z.infer<typeof foodLogSchema>;

export const foodLogInputSchema = z.object({
  ...newLogFields,
  slot: z.enum(SLOTS),
  slotKey: slotKeySchema.optional(),
  mealId: idSchema.nullable(),
  servings: servingsSchema,
  /** What the phone showed. Without it the server looks `mealId` up in the catalog. */
  serving: servingSchema.optional(),
});
export type FoodLogInput = z.infer<typeof foodLogInputSchema>;

export const foodLogPatchSchema = foodLogInputSchema
  .omit({ id: true, loggedAt: true })
  .partial()
  .extend(queuedFields);
export type FoodLogPatch = z.infer<typeof foodLogPatchSchema>;

/** A beverage as it was when it was logged. */
const beverageFactsSchema = beverageSchema
  .pick({
    waterPct: true,
    kcalPer100ml: true,
    carbGPer100ml: true,
    proteinGPer100ml: true,
    fatGPer100ml: true,
  })
  .extend({ name: text('The name', 100) });
export type BeverageFacts = z.infer<typeof beverageFactsSchema>;

export const drinkLogSchema = nutrientsSchema.extend({
  ...logFields,
  beverageId: z.string(),
  beverage: beverageFactsSchema,
  volumeMl: z.number(),
  waterMl: z.number(),
});
export type DrinkLog = z.infer<typeof drinkLogSchema>;

export const drinkLogInputSchema = z.object({
  ...newLogFields,
  beverageId: idSchema,
  volumeMl: volumeSchema,
  /** What the phone showed. Without it the server looks `beverageId` up in the catalog. */
  beverage: beverageFactsSchema.optional(),
});
export type DrinkLogInput = z.infer<typeof drinkLogInputSchema>;

export const drinkLogPatchSchema = drinkLogInputSchema
  .omit({ id: true, loggedAt: true })
  .partial()
  .extend(queuedFields);
export type DrinkLogPatch = z.infer<typeof drinkLogPatchSchema>;

/** A saved meal is logged as one serving, so it has a serving's limits. */
function fitsOneServing(parts: readonly Helping[]): boolean {
  const { kcal, ...grams } = nutrientsOf(parts);
  return kcal <= SERVING_KCAL.max && Math.max(...Object.values(grams)) <= SERVING_GRAMS.max;
}

export const savedMealSchema = z.object({
  id: idSchema,
  kind: z.literal('meal'),
  name: text('The name', 100),
  parts: z
    .array(helpingSchema)
    .min(1)
    .max(MAX_SAVED_MEAL_PARTS, `A meal can have at most ${MAX_SAVED_MEAL_PARTS} items.`)
    .refine(fitsOneServing, 'That is too much food to save as one meal.'),
});

/** An athlete's own food from a label, or a combination kept as a meal. */
export const savedFoodSchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, kind: z.literal('food'), serving: ownServingSchema }),
  savedMealSchema,
]);
export type SavedFood = z.infer<typeof savedFoodSchema>;
export type SavedMeal = z.infer<typeof savedMealSchema>;
