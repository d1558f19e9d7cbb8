import { amountOf } from '../nutrients';
import type { CatalogItem } from '../schemas/catalog';

const STARCHY_CARB_G = 25;

const TAGGED_ROLES = ['spread', 'dip', 'nuts', 'drink', 'snack', 'fruit'] as const;

export type Role = (typeof TAGGED_ROLES)[number] | 'starch' | 'vegetable' | 'protein' | 'dairy';

/** The part that a food plays on a plate. */
export function roleOf(food: CatalogItem): Role {
  const tagged = TAGGED_ROLES.find(role => food.tags.includes(role));
  if (tagged) {
    return tagged;
  }
  if (food.tags.includes('vegetable')) {
    return food.carbG >= STARCHY_CARB_G ? 'starch' : 'vegetable';
  }
  if (amountOf(food, 'grains') > 0) {
    return 'starch';
  }
  return amountOf(food, 'protein') >= 1 && food.carbG < STARCHY_CARB_G ? 'protein' : 'dairy';
}

export const isSavory = (meal: CatalogItem, foods: readonly CatalogItem[]) =>
  amountOf(meal, 'vegetables') > 0 ||
  foods.some(food => food.aisle === 'meat_fish' || ['protein', 'dip'].includes(roleOf(food)));

/** The kinds of side that a cook would put beside this meal: no rice with pasta, no peas with oatmeal. */
export function rolesBeside(
  meal: CatalogItem,
  foods: readonly CatalogItem[],
): Record<Role, boolean> {
  const savory = isSavory(meal, foods);
  const bread = foods.some(food => food.aisle === 'bakery');
  const roles = foods.map(roleOf);
  const has = (role: Role) => roles.includes(role);
  const starch = amountOf(meal, 'grains') > 0 || has('starch');
  return {
    spread: !savory && starch && !has('spread'),
    dip: savory && bread && !has('dip'),
    nuts: !has('nuts') && !has('spread'),
    drink: !has('drink'),
    snack: (!savory || bread) && !has('snack'),
    fruit: amountOf(meal, 'fruit') < 1,
    starch: savory && !starch,
    vegetable: savory,
    protein: savory && amountOf(meal, 'protein') < 1,
    dairy: amountOf(meal, 'dairy') < 0.5,
  };
}
