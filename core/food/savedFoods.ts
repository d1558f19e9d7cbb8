import { servingOf } from '../journal/logs';
import { roundTo, sumBy } from '../numbers';
import { FOOD_GROUPS, nutrientsOf, waterIn, type Portion } from '../nutrients';
import { LABELS, type Catalog } from '../schemas/catalog';
import type { Helping, SavedFood, Serving } from '../schemas/logs';
import { itemsById } from './catalogItems';
import { labelsOf } from './restrictions';

/** Everything that a `mealId` can name for one athlete. */
export interface Pantry {
  catalog: Catalog;
  savedFoods: readonly SavedFood[];
}

export const nameOfSaved = (food: SavedFood) =>
  food.kind === 'meal' ? food.name : food.serving.name;

function foodGroupsOf(parts: readonly Helping[]): Portion[] {
  const portions = parts.flatMap(({ serving, servings }) =>
    serving.foodGroups.map(portion => ({ ...portion, amount: portion.amount * servings })),
  );
  return FOOD_GROUPS.flatMap(group => {
    const ofGroup = portions.filter(portion => portion.group === group);
    const amount = sumBy(ofGroup, portion => portion.amount);
    return ofGroup[0] ? [{ ...ofGroup[0], amount: roundTo(amount, 2) }] : [];
  });
}

const allOf = (lists: readonly Serving['contains'][]) =>
  LABELS.filter(label => lists.some(contains => labelsOf(contains).includes(label)));

/** Several helpings as one serving. An unknown part doesn't hide what the others contain. */
function combinedServing(name: string, parts: readonly Helping[]): Serving {
  return {
    name,
    servingDesc: '',
    ...nutrientsOf(parts),
    foodGroups: foodGroupsOf(parts),
    waterMl: sumBy(parts, part => waterIn(part) ?? 0) || undefined,
    contains: allOf(parts.map(part => part.serving.contains)),
  };
}

/** One serving of a saved food. A meal's parts are read as they are today. */
export function servingOfSaved(saved: SavedFood, pantry: Pantry): Serving {
  if (saved.kind === 'food') {
    return saved.serving;
  }
  return combinedServing(saved.name, partsToday(saved, pantry, new Map()));
}

/** Servings of the saved meals met so far. Null while one is being read, should it hold itself. */
type Seen = Map<string, Serving | null>;

function partsToday(meal: SavedFood & { kind: 'meal' }, pantry: Pantry, seen: Seen): Helping[] {
  seen.set(meal.id, null);
  return meal.parts.map(part => ({ ...part, serving: servingToday(part, pantry, seen) }));
}

function servingToday({ mealId, serving }: Helping, pantry: Pantry, seen: Seen): Serving {
  if (mealId === null) {
    return serving;
  }
  const item = itemsById(pantry.catalog).get(mealId);
  if (item) {
    return servingOf(item);
  }
  const saved = pantry.savedFoods.find(food => food.id === mealId);
  if (saved?.kind === 'food') {
    return saved.serving;
  }
  if (saved && !seen.has(mealId)) {
    seen.set(mealId, combinedServing(saved.name, partsToday(saved, pantry, seen)));
  }
  // Nobody corrects the labels of a food that is gone, so they no longer count as complete.
  return seen.get(mealId) ?? { ...serving, contains: allOf([serving.contains, null]) };
}

/** An earlier helping with today's figures and labels, ready to be logged again. */
export const helpingToday = (helping: Helping, pantry: Pantry): Helping => ({
  mealId: helping.mealId,
  servings: helping.servings,
  serving: servingToday(helping, pantry, new Map()),
});
