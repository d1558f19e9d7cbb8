import { conflictsOf } from '@topoff/core/food/restrictions';
import { ALLERGENS, catalogSchema, DIETS, SLOTS } from '@topoff/core/schemas/catalog';
import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../readCatalog';
import { beverageRowSchema, foodRowSchema } from '../rows';
import { readSheet } from '../sheet';

let catalog;
let meals;
let foods;

beforeAll(async () => {
  catalog = await readCatalog(DEFAULT_CATALOG_FOLDER);
  meals = catalog.items.filter(item => item.kind === 'meal');
  foods = catalog.items.filter(item => item.kind === 'food');
});

const namesWhere = (items, isWrong) => items.filter(isWrong).map(item => item.name);
const mealsFor = slot => meals.filter(meal => meal.slots.includes(slot));
const fatShare = meal => (9 * meal.fatG) / meal.kcal;

test('the catalog is complete and fits its schema', () => {
  expect(catalogSchema.parse(catalog)).toEqual(catalog);
  expect(meals.length).toBeGreaterThanOrEqual(260);
  expect(foods.length).toBeGreaterThanOrEqual(560);
  expect(catalog.beverages.length).toBeGreaterThanOrEqual(24);
  expect(new Set(catalog.items.map(item => item.name)).size).toBe(catalog.items.length);
});

test('every food and beverage cites a USDA code and is labeled', async () => {
  const sheets = [
    await readSheet(DEFAULT_CATALOG_FOLDER, 'foods.csv', foodRowSchema),
    await readSheet(DEFAULT_CATALOG_FOLDER, 'beverages.csv', beverageRowSchema),
  ];
  for (const { rows } of sheets) {
    expect(namesWhere(rows, row => !row.usda_code || row.contains === null)).toEqual([]);
  }
});

test('water is 100% water, 1% milk is 90%, and cola has caffeine', () => {
  expect(Object.fromEntries(catalog.beverages.map(drink => [drink.id, drink]))).toMatchObject({
    water: { waterPct: 100, kcalPer100ml: 0 },
    'milk-1': { waterPct: 90, contains: ['milk'], caffeinated: false },
    cola: { caffeinated: true },
  });
});

test('energy agrees with 4/4/9, give or take the fiber', () => {
  const isOff = ({ kcal, carbG, proteinG, fatG }) =>
    Math.abs(4 * carbG + 4 * proteinG + 9 * fatG - kcal) > Math.max(20, 0.15 * kcal);
  expect(namesWhere(catalog.items, isOff)).toEqual([]);
});

test('servings hold no gram or kcal figure, since the plate view shows them', () => {
  const hasFigure = item => /\d ?(g|grams?|kcal|calories)\b/i.test(item.servingDesc);
  expect(namesWhere(catalog.items, hasFigure)).toEqual([]);
});

test('every recipe has a metric form, with its own weights', () => {
  expect(
    namesWhere(meals, meal => / (cups?|oz) /.test(meal.metricDesc ?? meal.servingDesc)),
  ).toEqual([]);
  expect(meals.find(meal => meal.id === 'chicken-and-rice').metricDesc).toBe(
    '85 g chicken breast, 240 g cooked rice, 160 g broccoli and 2 tsp olive oil',
  );
});

test('meals and sides have slots, and other foods have none', () => {
  const isSuggested = item => item.kind === 'meal' || item.tags.includes('side');
  expect(namesWhere(catalog.items, item => isSuggested(item) !== item.slots.length > 0)).toEqual(
    [],
  );
});

test('snacks are mostly carbs, and recovery meals have protein', () => {
  expect(namesWhere(mealsFor('snack'), meal => 4 * meal.carbG < 0.65 * meal.kcal)).toEqual([]);
  const isLow = meal => meal.proteinG < 10 && 4 * meal.proteinG < 0.17 * meal.kcal;
  expect(namesWhere(mealsFor('recovery'), isLow)).toEqual([]);
});

test('fresh food is not shopped for by a cooked name', () => {
  const fresh = foods.filter(food => ['produce', 'meat_fish'].includes(food.aisle));
  const isCooked = food => /cooked|baked|steamed/i.test(food.shopName ?? food.name);
  expect(namesWhere(fresh, isCooked)).toEqual([]);
});

describe.each([
  ...DIETS.map(diet => [diet, { allergens: [], diets: [diet] }]),
  ...ALLERGENS.map(allergen => [`no ${allergen}`, { allergens: [allergen], diets: [] }]),
  ['no milk, egg or peanut', { allergens: ['milk', 'egg', 'peanut'], diets: [] }],
])('%s', (_, restrictions) => {
  const choices = slot =>
    mealsFor(slot).filter(meal => conflictsOf(meal.contains, restrictions).length === 0);

  test('has 8 or more choices in every slot', () => {
    expect(SLOTS.filter(slot => choices(slot).length < 8)).toEqual([]);
  });

  test('has lean main meals for hard days and rich ones for rest days', () => {
    for (const slot of ['breakfast', 'lunch', 'dinner']) {
      const shares = choices(slot).map(fatShare);
      expect(Math.min(...shares)).toBeLessThan(0.22);
      expect(Math.max(...shares)).toBeGreaterThan(0.35);
    }
  });
});

test.each([
  ['milk', /cheese|cheddar|mozzarella|parmesan|ice cream|alfredo|whey|greek yogurt/i],
  ['egg', /\beggs?\b|omelet|mayonnaise|quiche/i],
  ['peanut', /peanut|pb&j|pad thai|kung pao|^chili$|dumpling|chocolate chip|cereal bar/i],
  ['tree_nut', /almond|cashew|walnut|pecan|pistachio|hazelnut|pesto/i],
  ['wheat', /wheat|bagel|sandwich|cookie|pretzel|couscous|soy sauce|teriyaki/i],
  ['gluten', /\boat|barley|\brye\b|granola/i],
  ['soy', /\bsoy|tofu|edamame|miso/i],
  ['fish', /salmon|tuna|\bcod\b|tilapia|sardine|caesar/i],
  ['shellfish', /shrimp|crab|clam|calamari/i],
  ['sesame', /sesame|tahini|hummus/i],
  ['meat', /chicken|beef|turkey|steak|lamb/i],
  ['pork', /pork|\bham\b|pepperoni|salami|gelatin|marshmallow|gummy/i],
  ['honey', /honey\b/i],
])('whatever is named for %s is labeled with it', (content, pattern) => {
  const named = catalog.items.filter(item => pattern.test(item.name));
  expect(named).not.toEqual([]);
  expect(namesWhere(named, item => !item.contains.includes(content))).toEqual([]);
});
