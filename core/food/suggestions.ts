import { ageOn } from '../dates';
import type { Nutrients } from '../nutrients';
import type { Catalog } from '../schemas/catalog';
import { basketOn } from './basket';
import { choicesIn, type Choice, type MealChoice, type SideChoice } from './choices';
import { aimFor, makeUp, shareEaten, type Aim } from './fit';
import { occasionsOf, type Occasion, type PlannedDay } from './occasions';
import { bestPlate, type Costed, type Plate } from './plates';
import { safeFor, type Eater } from './restrictions';
import { rotationCost } from './rotation';
import { sideSuits, substituteCost, unsuitedCost } from './suitability';

/** All that an athlete may be offered in one slot of one day. */
export interface Offer {
  aim: Aim;
  /** Both cheapest first. */
  meals: Costed<MealChoice>[];
  sides: Costed<SideChoice>[];
}

export interface Suggestion extends Occasion {
  offer: Offer;
  /** Undefined when nothing in the catalog is safe in this slot. */
  plate: Plate | undefined;
}

const COST = { sameMeal: 10, sameFood: 0.12, sameSide: 0.5, sameRole: 0.04 };
const SIDE_ROTATION_WEIGHT = 0.1;
const MADE_UP = ['kcal', 'carbG', 'proteinG'] as const;

const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

/** The best plates of an offer, each with another meal, best first. */
export function rankPlates({ aim, meals, sides }: Offer, count: number): Plate[] {
  let best: Plate[] = [];
  for (const meal of meals) {
    const toBeat = best[count - 1]?.cost ?? Infinity;
    // No plate costs less than its meal, so none of the rest can do better.
    if (meal.cost >= toBeat) {
      break;
    }
    const plate = bestPlate(meal, sides, aim, toBeat);
    if (plate) {
      best = [...best, plate].sort(byCost).slice(0, count);
    }
  }
  return best;
}

/** Costs for repeating what the day already has. */
function repeatCosts(plates: readonly Plate[]) {
  const sides = plates.flatMap(plate => plate.sides);
  const foodIds = [
    ...plates.flatMap(plate => plate.meal.leadFoodIds),
    ...sides.map(side => side.item.id),
  ];
  return {
    meal: (meal: MealChoice) =>
      (plates.some(plate => plate.meal === meal) ? COST.sameMeal : 0) +
      COST.sameFood * foodIds.filter(id => meal.leadFoodIds.includes(id)).length,
    side: (side: SideChoice) =>
      (foodIds.includes(side.item.id) ? COST.sameSide : 0) +
      COST.sameRole * sides.filter(other => other.role === side.role).length,
  };
}

function aimMakingUp(occasion: Occasion, age: number, owed: Nutrients): Aim {
  const aim = aimFor(occasion, age);
  for (const key of MADE_UP) {
    aim[key] = aim[key] * shareEaten(occasion) + makeUp(owed[key], aim[key]);
  }
  return aim;
}

/**
 * A plate for each slot, in the plan's order. It follows from the plan, the athlete and the catalog
 * alone, so nothing that is logged, swapped or assigned in one slot moves another.
 */
export function suggestDay(catalog: Catalog, eater: Eater, day: PlannedDay): Suggestion[] {
  const safe = safeFor(eater, day.plan.date);
  const age = ageOn(eater.birthDate, day.plan.date);
  const basket = basketOn(day.plan.date);
  const needless = substituteCost(eater);
  const toBuy = (choice: Choice) => (choice.costByBasket[basket] ?? 0) + needless(choice);
  const owed = { kcal: 0, carbG: 0, proteinG: 0, fatG: 0 };
  const plates: Plate[] = [];

  function offerFor(occasion: Occasion): Offer {
    const { meals, sides } = choicesIn(catalog, occasion.target.slot);
    const outOfTurn = rotationCost(day.plan.date, occasion.target.slot);
    const repeat = repeatCosts(plates);
    return {
      aim: aimMakingUp(occasion, age, owed),
      meals: meals
        .filter(meal => safe(meal.item))
        .map(choice => ({
          choice,
          cost:
            outOfTurn(choice.place) +
            toBuy(choice) +
            repeat.meal(choice) +
            unsuitedCost(choice, occasion, age),
        }))
        .sort(byCost),
      sides: sides
        .filter(side => sideSuits(side, occasion, age) && safe(side.item))
        .map(choice => ({
          choice,
          cost:
            SIDE_ROTATION_WEIGHT * outOfTurn(choice.place) + toBuy(choice) + repeat.side(choice),
        }))
        .sort(byCost),
    };
  }

  function fill(occasion: Occasion): Suggestion {
    const offer = offerFor(occasion);
    const [plate] = rankPlates(offer, 1);
    if (plate) {
      const due = aimFor(occasion, age);
      MADE_UP.forEach(key => (owed[key] += due[key] - plate[key]));
      plates.push(plate);
    }
    return { ...occasion, offer, plate };
  }

  // Small slots are the hardest to fit, so they go first and the large ones make up the difference.
  const size = (occasion: Occasion) => occasion.target.kcal * shareEaten(occasion);
  const order = ({ target }: Occasion) => day.plan.meals.indexOf(target);
  return occasionsOf(day)
    .sort((a, b) => size(a) - size(b))
    .map(fill)
    .sort((a, b) => order(a) - order(b));
}
