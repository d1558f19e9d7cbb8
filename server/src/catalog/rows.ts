import { AISLES, SLOTS } from '@topoff/core/schemas/catalog';
import { z } from 'zod';
import {
  choiceCell,
  contentsCell,
  idCell,
  listCell,
  numberCell,
  optionalTextCell,
  percentCell,
  recipeCell,
  textCell,
  usdaCodeCell,
} from './cells';

/** USDA rounds each macro by itself, so an oil or a sugar can add up to a little over 100 g. */
const MAX_MACRO_GRAMS = 100.5;
const MACROS_OVER = 'carbs, protein and fat add up to over 100 g';

const macrosFit = (row: { carb_g: number; protein_g: number; fat_g: number }) =>
  row.carb_g + row.protein_g + row.fat_g <= MAX_MACRO_GRAMS;

const grams = numberCell(0, 100);
const groupAmount = numberCell(0, 20);

const naming = { id: idCell, name: textCell(80), other_names: listCell(textCell(80)) };

const composition = {
  contains: contentsCell,
  usda_code: usdaCodeCell,
  kcal: numberCell(0, 900),
  carb_g: grams,
  protein_g: grams,
  fat_g: grams,
  caffeine_mg: numberCell(0, 1000),
};

const suggesting = {
  serving: textCell(200),
  slots: listCell(choiceCell(SLOTS)),
  tags: listCell(textCell(30).toLowerCase()),
};

/** Figures are per 100 g. */
export const foodRowSchema = z
  .object({
    ...naming,
    ...suggesting,
    serving_g: numberCell(0.1, 2000),
    aisle: choiceCell(AISLES),
    shop_name: optionalTextCell(80),
    ...composition,
    grains_oz: groupAmount,
    protein_foods_oz: groupAmount,
    vegetables_cups: groupAmount,
    fruit_cups: groupAmount,
    dairy_cups: groupAmount,
  })
  .refine(macrosFit, MACROS_OVER);
export type FoodRow = z.infer<typeof foodRowSchema>;

export const mealRowSchema = z.object({ ...naming, ...suggesting, recipe: recipeCell });
export type MealRow = z.infer<typeof mealRowSchema>;

/** Figures are per 100 ml. */
export const beverageRowSchema = z
  .object({
    ...naming,
    water_pct: percentCell,
    ...composition,
  })
  .refine(macrosFit, MACROS_OVER);
export type BeverageRow = z.infer<typeof beverageRowSchema>;
