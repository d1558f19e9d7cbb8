import { helpingOf, itemsById } from '@topoff/core/food/catalogItems';
import { menuFor } from '@topoff/core/food/menu';
import { safeFor } from '@topoff/core/food/restrictions';
import { nearestServings } from '@topoff/core/food/servingSteps';
import { nearestStep, sumBy } from '@topoff/core/numbers';
import { drinkPlan, waterDueBy } from '@topoff/core/plan/drinkPlan';
import { dealMeals } from '@topoff/core/progress/day';
import {
  SLOTS,
  WATER_ID,
  type Catalog,
  type CatalogItem,
  type Slot,
} from '@topoff/core/schemas/catalog';
import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';
import { GLASS_ML } from '@topoff/core/units';
import { EVERYDAY_DRINKS, EVERYDAY_PLATES } from './everydayFood';
import { luckOf } from './luck';
import type { Habit } from './squadPeople';

const LOGS_WITHIN_MIN = 20;
const BOTTLE_ML = 750;
const ODDS_OF_ANOTHER_DRINK = 0.2;

/** The minutes of a day that are still to be logged. */
interface Stretch {
  after: number;
  until: number;
}

const luckOn = (day: Day, eater: Athlete) => luckOf(`${eater.displayName} ${day.date}`);
const isIn = ({ after, until }: Stretch, minute: number) => minute > after && minute <= until;

type Diarist = ReturnType<typeof diaristOf>;

/** An athlete with a habit, and all that they may eat and drink from a date on. */
export function diaristOf(catalog: Catalog, eater: Athlete, habit: Habit, from: string) {
  const safe = safeFor(eater, from);
  const bySlot = (platesFor: (slot: Slot) => CatalogItem[][]) =>
    new Map(SLOTS.map(slot => [slot, platesFor(slot).filter(plate => plate.every(safe))]));
  const meals = catalog.items.filter(({ kind }) => kind === 'meal');
  return {
    catalog,
    eater,
    habit,
    beverages: catalog.beverages.filter(safe),
    dishes: bySlot(slot => meals.filter(({ slots }) => slots.includes(slot)).map(dish => [dish])),
    everydayPlates: bySlot(slot =>
      EVERYDAY_PLATES[slot].map(ids => ids.flatMap(id => itemsById(catalog).get(id) ?? [])),
    ),
  };
}

function servedUp(plate: readonly CatalogItem[], kcal: number) {
  let kcalLeft = kcal;
  return plate.map((item, index) => {
    const exact = kcalLeft / sumBy(plate.slice(index), other => other.kcal);
    const servings = nearestServings(item.kind, exact);
    kcalLeft -= servings * item.kcal;
    return helpingOf(item, servings);
  });
}

/** What someone with a habit eats in the slots that have no log yet. */
export function mealsEaten(diarist: Diarist, day: Day, stretch: Stretch) {
  const { catalog, eater, habit, dishes, everydayPlates } = diarist;
  const luck = luckOn(day, eater);
  const { eats, lapses, strays } = habit;
  // Working out a menu is too slow to do for every day of every athlete.
  const readsMenu = habit.followsMenu || (day.assignment && eats === 1);
  const menu = readsMenu ? menuFor(catalog, eater, day) : [];

  return dealMeals(day).flatMap(({ meal, logs }, index) => {
    const { slot, key, time } = meal;
    const minute = meal.minute + Math.round(luck.between(`${time} time`, 0, LOGS_WITHIN_MIN));
    const skipped =
      (habit.skipsLunch && slot === 'lunch') ||
      (habit.skipsRecovery && slot === 'recovery') ||
      luck.happens(`${time} forgotten`, lapses);
    if (!eats || skipped || logs.length > 0 || !isIn(stretch, minute)) return [];

    const strayed = luck.happens(`${time} strays`, strays);
    const plates = (strayed ? everydayPlates : dishes).get(slot) ?? [];
    const kcal = meal.kcal * eats * luck.between(`${time} appetite`, 0.88, 1.08);
    const offered = strayed ? undefined : menu[index]?.helpings;
    const helpings = offered ?? servedUp(luck.pick(`${time} plate`, plates) ?? [], kcal);
    return { minute, slot, slotKey: key, helpings };
  });
}

/** What they drink to keep up their share of the drinking plan. */
export function drinksDrunk({ eater, habit, beverages }: Diarist, day: Day, stretch: Stretch) {
  const luck = luckOn(day, eater);
  const share = (habit.drinks ?? 0) * luck.between('thirst', 0.85, 1.1);
  const { pourMl = BOTTLE_ML } = habit;
  const stops = drinkPlan(day.plan, day.workouts);
  let drunkMl = sumBy(day.drinkLogs, log => log.volumeMl);

  return stops.flatMap(({ untilMinute: minute, occasion }) => {
    const owedMl = waterDueBy(stops, minute) * share - drunkMl;
    const leastMl = drunkMl === 0 && owedMl > 0 ? GLASS_ML : 0;
    const volumeMl = Math.max(leastMl, Math.min(BOTTLE_ML, nearestStep(owedMl, pourMl)));
    if (volumeMl === 0 || !isIn(stretch, minute)) return [];

    const others =
      volumeMl < BOTTLE_ML && luck.happens(`${minute} not water`, ODDS_OF_ANOTHER_DRINK)
        ? beverages.filter(({ id }) => EVERYDAY_DRINKS[occasion].includes(id))
        : [];
    drunkMl += volumeMl;
    return { minute, volumeMl, beverageId: luck.pick(`${minute} drink`, others)?.id ?? WATER_ID };
  });
}
