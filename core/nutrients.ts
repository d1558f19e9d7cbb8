import { z } from 'zod';
import { roundTo } from './numbers';

export const nutrientsSchema = z.object({
  kcal: z.number(),
  carbG: z.number(),
  proteinG: z.number(),
  fatG: z.number(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

export const MACROS = ['carbG', 'proteinG', 'fatG'] as const;
export const NUTRIENTS = ['kcal', ...MACROS] as const;

export const FOOD_GROUPS = ['grains', 'protein', 'vegetables', 'fruit', 'dairy'] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

/** In kitchen measures: protein foods in ounces, the rest in cups (1 oz of grains is ½ cup). */
export const portionSchema = z.object({
  group: z.enum(FOOD_GROUPS),
  amount: z.number().min(0).max(1000),
  unit: z.enum(['cup', 'oz']),
});
export type Portion = z.infer<typeof portionSchema>;

export const amountOf = (item: { foodGroups: readonly Portion[] }, group: FoodGroup) =>
  item.foodGroups.find(portion => portion.group === group)?.amount ?? 0;

const toTenth = (grams: number) => roundTo(grams, 1);

/** Energy comes out whole and grams to a tenth, so that every total agrees with its parts. */
export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return {
    kcal: Math.round(nutrients.kcal * factor),
    carbG: toTenth(nutrients.carbG * factor),
    proteinG: toTenth(nutrients.proteinG * factor),
    fatG: toTenth(nutrients.fatG * factor),
  };
}

export function sumNutrients(parts: readonly Nutrients[]): Nutrients {
  const total = { kcal: 0, carbG: 0, proteinG: 0, fatG: 0 };
  for (const part of parts) {
    total.kcal += part.kcal;
    total.carbG += part.carbG;
    total.proteinG += part.proteinG;
    total.fatG += part.fatG;
  }
  return scaleNutrients(total, 1);
}

/** What logging these helpings would add to the day. */
export const nutrientsOf = (helpings: readonly { serving: Nutrients; servings: number }[]) =>
  sumNutrients(helpings.map(({ serving, servings }) => scaleNutrients(serving, servings)));

/** The water that a helping adds to the day. Null for food that holds no drink. */
export const waterIn = ({
  serving,
  servings,
}: {
  serving: { waterMl?: number };
  servings: number;
}) => (serving.waterMl ? Math.round(serving.waterMl * servings) : null);
