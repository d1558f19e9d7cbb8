import { AISLES, type Aisle, type Catalog } from '../schemas/catalog';
import { itemsById } from './catalogItems';
import type { MenuSlot } from './menu';
import { shopAmountOf, type ShopAmount } from './shopAmounts';

/** From today on. */
export const SHOPPING_DAYS = 7;

export interface ShoppingAisle {
  aisle: Aisle;
  /** By name. */
  items: { foodId: string; name: string; amount: ShopAmount }[];
}

/** Sums menu slots, of any days and athletes, by ingredient. Empty aisles are left out. */
export function shoppingList(
  catalog: Catalog,
  slots: readonly Pick<MenuSlot, 'helpings'>[],
): ShoppingAisle[] {
  const items = itemsById(catalog);
  const gramsByFood = new Map<string, number>();
  for (const { mealId, servings } of slots.flatMap(slot => slot.helpings)) {
    const item = items.get(mealId);
    const ingredients =
      item?.kind === 'food' ? [{ foodId: mealId, grams: item.servingGrams }] : item?.ingredients;
    ingredients?.forEach(({ foodId, grams }) =>
      gramsByFood.set(foodId, (gramsByFood.get(foodId) ?? 0) + grams * servings),
    );
  }
  const needs = [...gramsByFood].flatMap(([foodId, grams]) => {
    const food = items.get(foodId);
    return food ? [{ food, grams }] : [];
  });
  return AISLES.map(aisle => ({
    aisle,
    items: needs
      .filter(({ food }) => food.aisle === aisle)
      .map(({ food, grams }) => ({
        foodId: food.id,
        name: food.name,
        amount: shopAmountOf(food, grams),
      }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  })).filter(aisle => aisle.items.length > 0);
}
