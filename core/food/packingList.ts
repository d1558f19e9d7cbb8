import { sumBy } from '../numbers';
import { drinkPlan } from '../plan/drinkPlan';
import type { Catalog, CatalogItem } from '../schemas/catalog';
import { foodsOn } from './catalogItems';
import type { MenuSlot } from './menu';
import { timeAway, within, type PlannedDay } from './occasions';

interface Bottles {
  /** The ones to take, largest first. */
  bottlesMl: number[];
  /** How many times the largest has to be filled again. */
  refills: number;
}

export interface PackingList extends Bottles {
  /** The meals and snacks eaten away from home, in time order. */
  food: MenuSlot[];
  /** Some of it spoils in a warm bag. */
  icePack: boolean;
  /** What the drinking plan calls for while away. */
  waterMl: number;
}

const USUAL_BOTTLE_ML = 500;
const COLD_AISLES: readonly CatalogItem['aisle'][] = ['meat_fish', 'chilled', 'frozen', 'ready'];

const spoils = ({ aisle, servingDesc }: CatalogItem) =>
  COLD_AISLES.includes(aisle) || servingDesc.includes('cooked');

/** The fewest of the athlete's bottles that hold the water, and then refills. */
function bottlesFor(waterMl: number, ownMl: readonly number[]): Bottles {
  const spare = ownMl.length > 0 ? [...ownMl].sort((a, b) => a - b) : [USUAL_BOTTLE_ML];
  const largest = Math.max(...spare);
  const bottlesMl: number[] = [];
  const leftMl = () => waterMl - sumBy(bottlesMl, ml => ml);
  while (leftMl() > 0 && spare.length > 0) {
    // The smallest that holds the rest or, at index -1, the largest.
    const next = spare.findIndex(ml => ml >= leftMl());
    bottlesMl.push(...spare.splice(next, 1));
  }
  return { bottlesMl, refills: Math.max(0, Math.ceil(leftMl() / largest)) };
}

/** What to take along on a day with this menu. */
export function packingList(
  catalog: Catalog,
  day: PlannedDay,
  menu: readonly MenuSlot[],
  ownBottlesMl: readonly number[],
): PackingList {
  const away = timeAway(day);
  const stops = drinkPlan(day.plan, day.workouts).filter(stop => within(away, stop.minute));
  const waterMl = sumBy(stops, stop => stop.waterMl);
  const packed = menu.filter(slot => slot.away && slot.helpings.length > 0);
  return {
    food: packed,
    icePack: foodsOn(catalog, packed).some(({ food }) => spoils(food)),
    waterMl,
    ...bottlesFor(waterMl, ownBottlesMl),
  };
}
