import { oncePer } from '../oncePer';
import { SLOTS, type Catalog, type CatalogItem, type Slot } from '../schemas/catalog';
import { headWordOf } from '../search/words';
import { itemsById } from './catalogItems';
import { isSavory, roleOf, rolesBeside, type Role } from './pairing';
import { placeOnWheel } from './rotation';

interface Choice {
  item: CatalogItem;
  place: number;
  packable: boolean;
}

export interface SideChoice extends Choice {
  role: Role;
  /** "yogurt" for every yogurt. */
  family: string | undefined;
}

export interface MealChoice extends Choice {
  takes: (side: SideChoice) => boolean;
  suitsMorning: boolean;
  kidFriendly: boolean;
  /** The foods that it is mostly made of. */
  leadFoodIds: string[];
}

const LEAD_FOOD_SHARE = 0.3;

const choiceOf = (item: CatalogItem): Choice => ({
  item,
  place: placeOnWheel(item.id),
  packable: item.tags.includes('packable'),
});

const asSide = oncePer((food: CatalogItem): SideChoice => ({
  ...choiceOf(food),
  role: roleOf(food),
  family: headWordOf(food.name),
}));

function asMeal(meal: CatalogItem, catalog: Catalog): MealChoice {
  const parts = meal.ingredients.flatMap(({ foodId, grams }) => {
    const food = itemsById(catalog).get(foodId);
    return food ? [{ food, servings: grams / food.servingGrams }] : [];
  });
  const foods = parts.map(part => part.food);
  const roles = rolesBeside(meal, foods);
  const families = new Set(foods.map(food => asSide(food).family));
  const leads = parts.filter(
    ({ food, servings }) =>
      servings * Math.max(food.kcal / meal.kcal, food.proteinG / meal.proteinG) >= LEAD_FOOD_SHARE,
  );
  return {
    ...choiceOf(meal),
    takes: side => roles[side.role] && !families.has(side.family),
    suitsMorning: meal.slots.includes('breakfast') || !isSavory(meal, foods),
    kidFriendly: meal.tags.includes('kid-friendly'),
    leadFoodIds: leads.map(part => part.food.id),
  };
}

const choicesBySlot = oncePer((catalog: Catalog) => {
  const offered = catalog.items.filter(item => item.slots.length > 0 && item.kcal > 0);
  const meals = offered.filter(item => item.kind === 'meal').map(meal => asMeal(meal, catalog));
  const sides = offered.filter(item => item.kind === 'food').map(asSide);
  return new Map(
    SLOTS.map(slot => {
      const suits = ({ item }: Choice) => item.slots.includes(slot);
      return [slot, { meals: meals.filter(suits), sides: sides.filter(suits) }];
    }),
  );
});

/** What the catalog offers in a slot, to anyone. */
export const choicesIn = (catalog: Catalog, slot: Slot) =>
  choicesBySlot(catalog).get(slot) ?? { meals: [], sides: [] };
