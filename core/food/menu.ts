import { nutrientsOf } from '../nutrients';
import { keyForAssigned } from '../plan/slotKeys';
import type { Catalog } from '../schemas/catalog';
import type { DayRecord } from '../schemas/day';
import type { Helping } from '../schemas/logs';
import { helpingOf, itemsById, type CatalogHelping } from './catalogItems';
import { followTargets } from './followTargets';
import type { Occasion, PlannedDay } from './occasions';
import { bestPlate, type Plate } from './plates';
import { problemsOf, type Eater, type Problem } from './restrictions';
import { rankPlates, suggestDay, type Suggestion } from './suggestions';

export type MenuDay = PlannedDay & Pick<DayRecord, 'assignment' | 'swaps'>;

/** An assigned meal that can't be shown as one to eat. */
export interface WithheldMeal {
  mealId: string;
  /** Null once it has left the catalog. */
  name: string | null;
  problems: Problem[];
}

export interface MenuSlot extends Occasion {
  source: 'assigned' | 'suggested' | 'swapped';
  /** Ready to log, the meal first. Empty when nothing in the catalog is safe. */
  helpings: CatalogHelping[];
  withheld: WithheldMeal[];
}

export interface Alternative {
  /** What a swap to it stores. */
  mealId: string;
  helpings: CatalogHelping[];
}

const MAX_ALTERNATIVES = 12;
/** With less of its energy left than this, what remains of an assigned slot is no meal. */
const MIN_SHARE_LEFT = 0.7;

const helpingsOn = (plate: Plate | undefined) =>
  plate?.parts.map(({ item, servings }) => helpingOf(item, servings)) ?? [];

function assignedIn(slotKey: string, catalog: Catalog, eater: Eater, day: MenuDay) {
  const helpings: CatalogHelping[] = [];
  const withheld: WithheldMeal[] = [];
  const assigned = followTargets(catalog, day.plan, day.assignment?.meals).filter(
    meal => keyForAssigned(day.plan.meals, meal.slotKey) === slotKey,
  );
  for (const { mealId, servings } of assigned) {
    const item = itemsById(catalog).get(mealId);
    const problems = problemsOf(item, eater, day.plan.date);
    if (item && problems.length === 0) {
      helpings.push(helpingOf(item, servings));
    } else {
      withheld.push({ mealId, name: item?.name ?? null, problems });
    }
  }
  return { helpings, withheld };
}

/** A swap to a meal that is no longer on offer, as after a new allergy, lapses. */
function swappedPlate({ target, offer, plate }: Suggestion, day: MenuDay): Plate | undefined {
  const mealId = day.swaps.find(swap => swap.slotKey === target.key)?.mealId;
  const meal = offer.meals.find(({ choice }) => choice.item.id === mealId);
  return meal && meal.choice !== plate?.meal ? bestPlate(meal, offer.sides, offer.aim) : undefined;
}

function menuSlotOf(
  suggestion: Suggestion,
  catalog: Catalog,
  eater: Eater,
  day: MenuDay,
): MenuSlot {
  const { target, reason, away } = suggestion;
  const { helpings, withheld } = assignedIn(target.key, catalog, eater, day);
  const slot = { target, reason, away, withheld };
  const whole = withheld.length === 0 || nutrientsOf(helpings).kcal >= MIN_SHARE_LEFT * target.kcal;
  if (helpings.length > 0 && whole) {
    return { ...slot, source: 'assigned', helpings };
  }
  const swapped = swappedPlate(suggestion, day);
  return {
    ...slot,
    source: swapped ? 'swapped' : 'suggested',
    helpings: helpingsOn(swapped ?? suggestion.plate),
  };
}

/** What to eat in each slot of a day, in the plan's order: assigned, swapped or else suggested. */
export const menuFor = (catalog: Catalog, eater: Eater, day: MenuDay): MenuSlot[] =>
  suggestDay(catalog, eater, day).map(suggestion => menuSlotOf(suggestion, catalog, eater, day));

/**
 * Other meals for a slot, none of them on the day's menu. The list starts just after the meal that
 * is showing and wraps around, so that taking the first again and again walks through them all.
 */
export function alternativesFor(
  catalog: Catalog,
  eater: Eater,
  day: MenuDay,
  slotKey: string,
): Alternative[] {
  const slots = suggestDay(catalog, eater, day).map(suggestion => ({
    ...suggestion,
    mealIds: menuSlotOf(suggestion, catalog, eater, day).helpings.map(helping => helping.mealId),
  }));
  const slot = slots.find(({ target }) => target.key === slotKey);
  if (!slot) {
    return [];
  }
  const elsewhere = slots.flatMap(other => (other === slot ? [] : other.mealIds));
  const meals = slot.offer.meals.filter(({ choice }) => !elsewhere.includes(choice.item.id));
  const ranked = rankPlates({ ...slot.offer, meals }, MAX_ALTERNATIVES).map(plate => ({
    mealId: plate.meal.item.id,
    helpings: helpingsOn(plate),
  }));
  const showing = ({ mealId }: Alternative) => slot.mealIds.includes(mealId);
  const next = swappedPlate(slot, day) ? ranked.findIndex(showing) + 1 : 0;
  return [...ranked.slice(next), ...ranked.slice(0, next)].filter(other => !showing(other));
}

/** The helpings that no log stands for yet. Over 3 servings of a meal come as two, and need two logs. */
export function leftToLog(
  helpings: readonly CatalogHelping[],
  logs: readonly Helping[],
): CatalogHelping[] {
  return helpings.filter(({ mealId }, index) => {
    const countIn = (some: readonly Helping[]) => some.filter(one => one.mealId === mealId).length;
    return countIn(helpings.slice(0, index)) >= countIn(logs);
  });
}
