import type { CatalogItem } from '../schemas/catalog';

const PACKS = ['slice', 'can', 'container', 'packet'] as const;

/** Always rounded up. */
export type ShopAmount =
  | { unit: 'piece' | 'tbsp' | (typeof PACKS)[number]; count: number }
  /** `dry` marks rice, pasta and the like, weighed before cooking. */
  | { unit: 'g'; grams: number; dry: boolean }
  | { unit: 'ml'; ml: number };

const FRACTIONS: Record<string, number> = {
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const TBSP_IN: Record<string, number> = { tsp: 1 / 3, tbsp: 1 };
const MAX_TBSP = 16;
const ML_STEP = 250;
/** Cooking adds only water to a grain, so its energy gives its dry weight. */
const DRY_GRAIN_KCAL_PER_G = 3.6;
const MEAT_LEFT_AFTER_COOKING = 0.75;
/** Recipes are in whole grams, so 3.02 bananas means three. */
const SLACK = 0.05;

const upTo = (step: number, amount: number) => Math.max(1, Math.ceil(amount / step - SLACK)) * step;

/** "1½ cups cooked" is 1.5 and the words "cup" and "cooked". */
function readServing(servingDesc: string): { quantity: number; words: string[] } {
  const [, whole = '', fraction = '', rest = ''] =
    /^([\d.]*) ?([¼⅓½⅔¾]?) (.*)/.exec(servingDesc) ?? [];
  return {
    quantity: Number(whole) + (FRACTIONS[fraction] ?? 0),
    words: rest.split(/[ ,]+/).map(word => word.toLowerCase().replace(/s$/, '')),
  };
}

function byWeight(food: CatalogItem, eatenGrams: number, cooked: boolean): ShopAmount {
  const dry = cooked && food.foodGroups.some(portion => portion.group === 'grains');
  let grams = eatenGrams;
  if (dry) {
    grams *= food.kcal / food.servingGrams / DRY_GRAIN_KCAL_PER_G;
  } else if (cooked && food.aisle === 'meat_fish') {
    grams /= MEAT_LEFT_AFTER_COOKING;
  }
  return { unit: 'g', grams: upTo(grams > 500 ? 100 : 50, grams), dry };
}

/** How much of a food to buy in order to eat this many grams of it. */
export function shopAmountOf(food: CatalogItem, eatenGrams: number): ShopAmount {
  if (food.tags.includes('drink')) {
    return { unit: 'ml', ml: upTo(ML_STEP, eatenGrams) };
  }
  const { quantity, words } = readServing(food.servingDesc);
  const [measure = ''] = words;
  const needed = (eatenGrams / food.servingGrams) * quantity;
  const tbsp = needed * (TBSP_IN[measure] ?? Infinity);
  if (tbsp <= MAX_TBSP) {
    return { unit: 'tbsp', count: upTo(1, tbsp) };
  }
  if (needed > 0 && !['cup', 'oz', 'fl', 'g', 'ml', 'tbsp', 'tsp'].includes(measure)) {
    return { unit: PACKS.find(pack => words.includes(pack)) ?? 'piece', count: upTo(1, needed) };
  }
  return byWeight(food, eatenGrams, words.includes('cooked'));
}
