import { sumBy } from '../numbers';
import type { FoodAmount } from './catalogItems';
import { partsOf } from './servingParts';

const PACKS = ['slice', 'can', 'container', 'packet'] as const;

/** Always rounded up. */
export type ShopAmount =
  | { unit: 'piece' | 'tbsp' | (typeof PACKS)[number]; count: number }
  /** `dry` marks rice, pasta and the like, weighed before cooking. */
  | { unit: 'g'; grams: number; dry: boolean }
  | { unit: 'ml'; ml: number };

const BOUGHT_BY_WEIGHT = ['cup', 'oz', 'fl', 'g', 'ml'];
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
  const { amount = 0, words = '' } = partsOf(servingDesc)?.[0] ?? {};
  return {
    quantity: amount,
    words: words.split(/[ ,]+/).map(word => word.toLowerCase().replace(/s$/, '')),
  };
}

/** A food before it is cooked: its weight, and its count if it is bought by one. */
function needOf({ food, grams: eaten }: FoodAmount) {
  const { quantity, words } = readServing(food.servingDesc);
  const [measure = ''] = words;
  const cooked = words.includes('cooked');
  const dry = cooked && food.foodGroups.some(portion => portion.group === 'grains');
  let grams = eaten;
  if (dry) {
    grams *= food.kcal / food.servingGrams / DRY_GRAIN_KCAL_PER_G;
  } else if (cooked && food.aisle === 'meat_fish') {
    grams /= MEAT_LEFT_AFTER_COOKING;
  }
  let unit: ShopAmount['unit'] = PACKS.find(pack => words.includes(pack)) ?? 'piece';
  if (food.tags.includes('drink')) {
    unit = 'ml';
  } else if (measure in TBSP_IN) {
    unit = 'tbsp';
  } else if (quantity === 0 || BOUGHT_BY_WEIGHT.includes(measure)) {
    unit = 'g';
  }
  const count = (eaten / food.servingGrams) * quantity * (TBSP_IN[measure] ?? 1);
  return { unit, count, grams, dry };
}

/** How much to buy in order to eat these amounts of one food, in any of its forms. */
export function shopAmountOf(eaten: readonly FoodAmount[]): ShopAmount {
  const needs = eaten.map(needOf);
  const [unit = 'g', ...otherUnits] = new Set(needs.map(need => need.unit));
  const count = sumBy(needs, need => need.count);
  const grams = sumBy(needs, need => need.grams);
  if (unit === 'g' || otherUnits.length > 0 || (unit === 'tbsp' && count > MAX_TBSP)) {
    const dry = needs.some(need => need.dry);
    return { unit: 'g', grams: upTo(grams > 500 ? 100 : 50, grams), dry };
  }
  return unit === 'ml' ? { unit, ml: upTo(ML_STEP, grams) } : { unit, count: upTo(1, count) };
}
