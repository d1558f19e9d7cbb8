import { nearestStep, sumBy } from '@topoff/core/numbers';
import { FOOD_GROUPS, scaleNutrients, type FoodGroup, type Portion } from '@topoff/core/nutrients';
import { CUPS_PER_OZ_OF_GRAINS } from '@topoff/core/plan/dayPortions';
import { PORTION_STEP, unitOf } from '@topoff/core/plan/mealPortions';
import { CONTENTS, SLOTS, type Beverage, type CatalogItem } from '@topoff/core/schemas/catalog';
import { metricServing, type Part } from './metricServing';
import type { BeverageRow, FoodRow, MealRow } from './rows';
import { tagsOf } from './tags';

/** Above the traces in chocolate milk or a cookie, and below a cola or a tea. */
const CAFFEINATED_MG_PER_SERVING = 10;
const CAFFEINATED_MG_PER_100ML = 4;

const GROUP_PER_100G: Record<FoodGroup, (food: FoodRow) => number> = {
  grains: food => food.grains_oz * CUPS_PER_OZ_OF_GRAINS,
  protein: food => food.protein_foods_oz,
  vegetables: food => food.vegetables_cups,
  fruit: food => food.fruit_cups,
  dairy: food => food.dairy_cups,
};

const total = (parts: Part[], per100g: (food: FoodRow) => number) =>
  sumBy(parts, ({ food, grams }) => (per100g(food) * grams) / 100);

function foodGroupsOf(parts: Part[]): Portion[] {
  return FOOD_GROUPS.map((group): Portion => {
    const unit = unitOf(group);
    const amount = nearestStep(total(parts, GROUP_PER_100G[group]), PORTION_STEP[unit]);
    return { group, amount, unit };
  }).filter(portion => portion.amount > 0);
}

function contentsOf(parts: Part[]): CatalogItem['contains'] {
  if (parts.some(({ food }) => food.contains === null)) return null;
  return CONTENTS.filter(content => parts.some(({ food }) => food.contains?.includes(content)));
}

export const isDrink = (row: FoodRow | MealRow) => row.tags.includes('drink');

/** The beverage that says how much of a drinkable food is water. */
export const beverageOf = (food: FoodRow, beverages: readonly BeverageRow[]) =>
  beverages.find(beverage => food.usda_code && beverage.usda_code === food.usda_code);

function waterMlOf(parts: Part[], beverages: readonly BeverageRow[]): number {
  const drinks = parts.filter(part => isDrink(part.food));
  return Math.round(total(drinks, food => beverageOf(food, beverages)?.water_pct ?? 0));
}

function servingOf(row: FoodRow | MealRow, parts: Part[], beverages: readonly BeverageRow[]) {
  const exact = {
    kcal: total(parts, food => food.kcal),
    carbG: total(parts, food => food.carb_g),
    proteinG: total(parts, food => food.protein_g),
    fatG: total(parts, food => food.fat_g),
  };
  const facts = { ...scaleNutrients(exact, 1), contains: contentsOf(parts) };
  const metricDesc = metricServing(row.serving, parts);
  return {
    id: row.id,
    name: row.name,
    otherNames: row.other_names,
    tags: tagsOf(row.tags, facts),
    slots: SLOTS.filter(slot => row.slots.includes(slot)),
    servingDesc: row.serving,
    ...(metricDesc && { metricDesc }),
    servingGrams: Number(total(parts, () => 100).toFixed(1)),
    ...facts,
    foodGroups: foodGroupsOf(parts),
    ...(isDrink(row) && { waterMl: waterMlOf(parts, beverages) }),
    caffeinated: total(parts, food => food.caffeine_mg) >= CAFFEINATED_MG_PER_SERVING,
  };
}

export function toFood(row: FoodRow, beverages: readonly BeverageRow[]): CatalogItem {
  const serving = servingOf(row, [{ food: row, grams: row.serving_g }], beverages);
  return {
    ...serving,
    kind: 'food',
    ingredients: [],
    aisle: row.aisle,
    ...(row.shop_name && { shopName: row.shop_name }),
  };
}

export function toMeal(
  row: MealRow,
  foods: ReadonlyMap<string, FoodRow>,
  beverages: readonly BeverageRow[],
): CatalogItem {
  const parts = row.recipe.map(({ foodId, grams }) => {
    const food = foods.get(foodId);
    if (!food) throw new Error(`The recipe of ${row.id} was not checked: there is no ${foodId}`);
    return { food, grams };
  });
  return {
    ...servingOf(row, parts, beverages),
    kind: 'meal',
    ingredients: row.recipe,
    aisle: null,
  };
}

export function toBeverage(row: BeverageRow): Beverage {
  return {
    id: row.id,
    name: row.name,
    otherNames: row.other_names,
    waterPct: row.water_pct,
    kcalPer100ml: row.kcal,
    carbGPer100ml: row.carb_g,
    proteinGPer100ml: row.protein_g,
    fatGPer100ml: row.fat_g,
    contains: row.contains,
    caffeinated: row.caffeine_mg >= CAFFEINATED_MG_PER_100ML,
  };
}
