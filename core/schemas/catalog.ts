import { z } from 'zod';
import { nutrientsSchema, portionSchema } from '../nutrients';

export const SLOTS = ['breakfast', 'lunch', 'snack', 'dinner', 'recovery'] as const;
export type Slot = (typeof SLOTS)[number];

/** The nine major US allergens, and gluten. */
export const ALLERGENS = [
  'milk',
  'egg',
  'peanut',
  'tree_nut',
  'wheat',
  'gluten',
  'soy',
  'fish',
  'shellfish',
  'sesame',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const DIETS = ['vegetarian', 'vegan', 'no_pork'] as const;
export type Diet = (typeof DIETS)[number];

/** What a food can contain that an allergy or a diet rules out. `meat` includes poultry and gelatin. */
export const CONTENTS = [...ALLERGENS, 'meat', 'pork', 'honey'] as const;
export type Content = (typeof CONTENTS)[number];

/** Null means that nobody has said, which never counts as safe. */
export const contentsSchema = z.array(z.enum(CONTENTS)).max(CONTENTS.length).nullable();

/** A serving can be partly known: `unknown` then stands beside what it is known to contain. */
export const LABELS = [...CONTENTS, 'unknown'] as const;
export type Label = (typeof LABELS)[number];

const ingredientSchema = z.object({ foodId: z.string(), grams: z.number() });

export const AISLES = [
  'produce',
  'bakery',
  'meat_fish',
  'chilled',
  'pantry',
  'frozen',
  'ready',
  // What keeps, and most kitchens have.
  'staples',
] as const;
export type Aisle = (typeof AISLES)[number];

/** A performance meal (a recipe over foods) or an everyday food. Figures are for one serving. */
export const catalogItemSchema = nutrientsSchema.extend({
  id: z.string(),
  kind: z.enum(['meal', 'food']),
  name: z.string(),
  otherNames: z.array(z.string()),
  tags: z.array(z.string()),
  /** Where it may be suggested. Empty for a food that is only ever searched for. */
  slots: z.array(z.enum(SLOTS)),
  servingDesc: z.string(),
  /** The same in grams and ml, where it has cups or ounces. */
  metricDesc: z.string().optional(),
  servingGrams: z.number(),
  foodGroups: z.array(portionSchema),
  /** Only for an item that is, or comes with, something to drink. */
  waterMl: z.number().optional(),
  contains: contentsSchema,
  caffeinated: z.boolean(),
  /** Empty for a food. */
  ingredients: z.array(ingredientSchema),
  /** Where a shop keeps a food. Null for a meal. */
  aisle: z.enum(AISLES).nullable(),
  /** What a food is bought as, where that isn't its name. Forms of one food share it. */
  shopName: z.string().optional(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const beverageSchema = z.object({
  id: z.string(),
  name: z.string(),
  otherNames: z.array(z.string()),
  waterPct: z.number().min(0).max(100),
  kcalPer100ml: z.number().min(0).max(900),
  carbGPer100ml: z.number().min(0).max(100),
  proteinGPer100ml: z.number().min(0).max(100),
  fatGPer100ml: z.number().min(0).max(100),
  contains: contentsSchema,
  caffeinated: z.boolean(),
});
export type Beverage = z.infer<typeof beverageSchema>;

/** Every catalog has this beverage, which the quick-add buttons log. */
export const WATER_ID = 'water';

/** What they log on a phone that has no catalog yet. */
export const PLAIN_WATER: Beverage = {
  id: WATER_ID,
  name: 'Water',
  otherNames: [],
  waterPct: 100,
  kcalPer100ml: 0,
  carbGPer100ml: 0,
  proteinGPer100ml: 0,
  fatGPer100ml: 0,
  contains: [],
  caffeinated: false,
};

export const catalogSchema = z.object({
  /** Changes whenever the content does. */
  version: z.string(),
  items: z.array(catalogItemSchema),
  beverages: z.array(beverageSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
