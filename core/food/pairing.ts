import type { FoodGroup } from '../nutrients';
import type { CatalogItem } from '../schemas/catalog';

const STARCHY_CARB_G = 25;

const amountOf = (item: CatalogItem, group: FoodGroup) =>
  item.foodGroups.find(portion => portion.group === group)?.amount ?? 0;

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

/** The kinds of side that a cook would put beside this meal: no rice with pasta, no peas with oatmeal. */
export function rolesBeside(
  meal: CatalogItem,
  foods: readonly CatalogItem[],
): Record<Role, boolean> {
  const savory =
    amountOf(meal, 'vegetables') > 0 ||
    foods.some(food => food.aisle === 'meat_fish' || ['protein', 'dip'].includes(roleOf(food)));
  const bread = foods.some(food => food.aisle === 'bakery');
  const starch = foods.some(food => amountOf(food, 'grains') > 0 || roleOf(food) === 'starch');
  const poured = foods.some(food => roleOf(food) === 'drink');
  return {
    spread: !savory && starch && !foods.some(food => food.fatG > 10),
    dip: savory && bread,
    nuts: !foods.some(food => roleOf(food) === 'nuts'),
    drink: !poured,
    snack: !savory || bread,
    fruit: amountOf(meal, 'fruit') < 1,
    starch: savory && !starch,
    vegetable: savory,
    protein: savory && amountOf(meal, 'protein') < 1,
    dairy: amountOf(meal, 'dairy') < 0.5,
  };
}
