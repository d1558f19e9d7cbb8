import type { Nutrients } from '../nutrients';
import type { CatalogItem } from '../schemas/catalog';
import { SERVINGS } from '../schemas/logs';
import type { MealChoice, SideChoice } from './choices';
import { misfit, overshoot, type Aim } from './fit';
import { MEAL_STEPS, SIDE_STEPS } from './servingSteps';

/** A choice, with what counts against it today whatever its amount. */
export interface Costed<Choice> {
  choice: Choice;
  cost: number;
}

export interface Plate extends Nutrients {
  meal: MealChoice;
  sides: SideChoice[];
  /** The meal, then its sides. */
  parts: { item: CatalogItem; servings: number }[];
  /** Of the choices and their amounts. */
  partsCost: number;
  /** With the misfit. */
  cost: number;
}

/** The meal leads the plate: it gives at least this share of the energy. */
const MIN_MEAL_SHARE = 0.55;
const SECOND_SIDE_FROM_KCAL = 900;

function add(plate: Plate, item: CatalogItem, servings: number, cost: number, aim: Aim): Plate {
  const kcal = plate.kcal + item.kcal * servings;
  const carbG = plate.carbG + item.carbG * servings;
  const proteinG = plate.proteinG + item.proteinG * servings;
  const fatG = plate.fatG + item.fatG * servings;
  const partsCost = plate.partsCost + cost;
  return {
    kcal,
    carbG,
    proteinG,
    fatG,
    meal: plate.meal,
    sides: plate.sides,
    parts: [...plate.parts, { item, servings }],
    partsCost,
    cost: partsCost + misfit(aim, kcal, carbG, proteinG, fatG),
  };
}

/** The plate with the side that helps most, or as it is if none helps. */
function withBestSide(plate: Plate, sides: readonly Costed<SideChoice>[], aim: Aim): Plate {
  const leastMiss = overshoot(aim, plate, 1);
  let best = plate;
  for (const { servings, cost: stepCost } of SIDE_STEPS) {
    for (const { choice, cost } of sides) {
      const partsCost = plate.partsCost + cost + stepCost;
      if (partsCost + leastMiss >= best.cost) {
        break;
      }
      const { item } = choice;
      const miss = misfit(
        aim,
        plate.kcal + item.kcal * servings,
        plate.carbG + item.carbG * servings,
        plate.proteinG + item.proteinG * servings,
        plate.fatG + item.fatG * servings,
      );
      if (partsCost + miss < best.cost) {
        best = add(plate, item, servings, cost + stepCost, aim);
        best.sides = [...plate.sides, choice];
      }
    }
  }
  return best;
}

function withSides(alone: Plate, sides: readonly Costed<SideChoice>[], aim: Aim): Plate {
  const plate = withBestSide(alone, sides, aim);
  const [first] = plate.sides;
  if (!first || aim.kcal < SECOND_SIDE_FROM_KCAL) {
    return plate;
  }
  const ofAnotherKind = sides.filter(side => side.choice.role !== first.role);
  return withBestSide(plate, ofAnotherKind, aim);
}

/** The servings of a meal, and the sides, that come closest to the aim, if that beats `toBeat`. */
export function bestPlate(
  { choice: meal, cost }: Costed<MealChoice>,
  allSides: readonly Costed<SideChoice>[],
  aim: Aim,
  toBeat = Infinity,
): Plate | undefined {
  const empty: Plate = {
    kcal: 0,
    carbG: 0,
    proteinG: 0,
    fatG: 0,
    meal,
    sides: [],
    parts: [],
    partsCost: cost,
    cost,
  };
  // Most meals are ruled out before any side is tried.
  let taken: Costed<SideChoice>[] | undefined;
  const sides = () => (taken ??= allSides.filter(side => meal.takes(side.choice)));
  const exact = aim.kcal / meal.item.kcal;
  const fewest = Math.min(MIN_MEAL_SHARE * exact, SERVINGS.max);
  let best: Plate | undefined;
  for (const step of MEAL_STEPS) {
    const limit = best?.cost ?? toBeat;
    const leastCost = cost + step.cost + overshoot(aim, meal.item, step.servings);
    if (step.servings >= fewest && leastCost < limit) {
      const alone = add(empty, meal.item, step.servings, step.cost, aim);
      const plate = step.servings < exact ? withSides(alone, sides(), aim) : alone;
      best = plate.cost < limit ? plate : best;
    }
  }
  return best;
}
