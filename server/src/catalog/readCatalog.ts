import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import { WATER_ID, type Catalog } from '@topoff/core/schemas/catalog';
import { CatalogError, type Problem } from './catalogError';
import { beverageOf, isDrink, toBeverage, toFood, toMeal } from './items';
import {
  beverageRowSchema,
  foodRowSchema,
  mealRowSchema,
  type BeverageRow,
  type FoodRow,
  type MealRow,
} from './rows';
import { readSheet, type Sheet } from './sheet';

export { CatalogError };

export const DEFAULT_CATALOG_FOLDER = resolve(
  require.resolve('@topoff/server/package.json'),
  '../catalog',
);

/** A file that could not be read has its own problem already, and says nothing about its ids. */
const lacks = (sheet: Sheet<unknown>, id: string) =>
  sheet.lineOfId.size > 0 && !sheet.lineOfId.has(id);

function* checkMeals(meals: Sheet<MealRow>, foods: Sheet<FoodRow>): Generator<Problem> {
  const { file } = meals;
  for (const { id, line, recipe } of meals.rows) {
    const foodLine = foods.lineOfId.get(id);
    if (foodLine) {
      yield {
        file,
        line,
        cause: `id: "${id}" is already used in ${foods.file} on line ${foodLine}`,
      };
    }
    for (const { foodId } of recipe) {
      if (lacks(foods, foodId)) {
        yield { file, line, cause: `recipe: there is no food "${foodId}" in ${foods.file}` };
      }
    }
  }
}

/** One line of a shopping list must not stand for both a safe food and an unsafe one. */
function* checkShopNames({ file, rows }: Sheet<FoodRow>): Generator<Problem> {
  const firstByName = new Map<string, FoodRow>();
  for (const food of rows) {
    const name = food.shop_name || food.name;
    const first = firstByName.get(name) ?? food;
    firstByName.set(name, first);
    if (String(first.contains) !== String(food.contains)) {
      const cause = `shop_name: "${first.id}" is bought as "${name}" too, but has other labels`;
      yield { file, line: food.line, cause };
    }
  }
}

function checkWater(beverages: Sheet<BeverageRow>): Problem[] {
  const cause = `no row has the id "${WATER_ID}", which the quick-add buttons log`;
  return lacks(beverages, WATER_ID) ? [{ file: beverages.file, cause }] : [];
}

function checkDrinks(foods: Sheet<FoodRow>, beverages: Sheet<BeverageRow>): Problem[] {
  if (beverages.problems.length > 0) return [];
  const cause = `usda_code: a drink gets its water from the row of ${beverages.file} with the same code, and there is none`;
  return foods.rows
    .filter(food => isDrink(food) && !beverageOf(food, beverages.rows))
    .map(({ line }) => ({ file: foods.file, line, cause }));
}

/** Reads a folder's three seed files, or throws a CatalogError that lists all that is wrong. */
export async function readCatalog(folder: string): Promise<Catalog> {
  const [foods, meals, beverages] = await Promise.all([
    readSheet(folder, 'foods.csv', foodRowSchema),
    readSheet(folder, 'meals.csv', mealRowSchema),
    readSheet(folder, 'beverages.csv', beverageRowSchema),
  ]);
  const problems = [
    ...foods.problems,
    ...meals.problems,
    ...beverages.problems,
    ...checkMeals(meals, foods),
    ...checkShopNames(foods),
    ...checkWater(beverages),
    ...checkDrinks(foods, beverages),
  ];
  if (problems.length > 0) throw new CatalogError(problems);

  const foodsById = new Map(foods.rows.map(food => [food.id, food]));
  const content = {
    items: [
      ...meals.rows.map(meal => toMeal(meal, foodsById, beverages.rows)),
      ...foods.rows.map(food => toFood(food, beverages.rows)),
    ],
    beverages: beverages.rows.map(toBeverage),
  };
  const version = createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 16);
  return { version, ...content };
}
