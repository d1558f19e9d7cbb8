import { oncePer } from '../oncePer';
import { SLOTS, type Catalog, type CatalogItem, type Content, type Slot } from '../schemas/catalog';
import { headWordOf } from '../search/words';
import { costByBasket } from './basket';
import { foodsIn } from './catalogItems';
import { isSavory, roleOf, rolesBeside, type Role } from './pairing';
import { placeOnWheel } from './rotation';

export interface Choice {
  item: CatalogItem;
  place: number;
  packable: boolean;
  costByBasket: number[];
  /** What its substitutes stand in for, as soy milk does for milk. */
  replaces: Content[];
}

export interface SideChoice extends Choice {
  role: Role;
  /** "yogurt" for every yogurt. */
  family: string;
}

export interface MealChoice extends Choice {
  takes: (side: SideChoice) => boolean;
  suitsMorning: boolean;
  kidFriendly: boolean;
  /** The foods that it is mostly made of. */
  leadFoodIds: string[];
}

const LEAD_FOOD_SHARE = 0.3;

const SUBSTITUTES: readonly [tag: string, replaced: Content][] = [
  ['dairy-substitute', 'milk'],
  ['meat-substitute', 'meat'],
  ['wheat-substitute', 'wheat'],
];

function choiceOf(item: CatalogItem, catalog: Catalog): Choice {
  const tags = foodsIn(catalog, item.id).flatMap(({ food }) => food.tags);
  return {
    item,
    place: placeOnWheel(item.id),
    packable: item.tags.includes('packable'),
    costByBasket: costByBasket(catalog, item.id),
    replaces: SUBSTITUTES.flatMap(([tag, replaced]) => (tags.includes(tag) ? replaced : [])),
  };
}

const familyOf = oncePer((food: CatalogItem) => headWordOf(food.name) ?? food.id);

const asSide = (food: CatalogItem, catalog: Catalog): SideChoice => ({
  ...choiceOf(food, catalog),
  role: roleOf(food),
  family: familyOf(food),
});

function asMeal(meal: CatalogItem, catalog: Catalog): MealChoice {
  const parts = foodsIn(catalog, meal.id);
  const foods = parts.map(part => part.food);
  const roles = rolesBeside(meal, foods);
  const families = new Set(foods.map(familyOf));
  const leads = parts.filter(({ food, grams }) => {
    const shareOfServing = Math.max(food.kcal / meal.kcal, food.proteinG / meal.proteinG);
    return (grams / food.servingGrams) * shareOfServing >= LEAD_FOOD_SHARE;
  });
  return {
    ...choiceOf(meal, catalog),
    takes: side => roles[side.role] && !families.has(side.family),
    suitsMorning: meal.slots.includes('breakfast') || !isSavory(meal, foods),
    kidFriendly: meal.tags.includes('kid-friendly'),
    leadFoodIds: leads.map(part => part.food.id),
  };
}

const choicesBySlot = oncePer((catalog: Catalog) => {
  const offered = catalog.items.filter(item => item.slots.length > 0 && item.kcal > 0);
  const meals = offered.filter(item => item.kind === 'meal').map(meal => asMeal(meal, catalog));
  const sides = offered.filter(item => item.kind === 'food').map(food => asSide(food, catalog));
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
