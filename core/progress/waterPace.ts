import { waterDueBy } from '../plan/drinkPlan';
import type { DrinkStop } from '../plan/drinkStops';
import { GLASS_ML } from '../units';
import { glassesIn } from './intake';

export interface WaterPace {
  pace: 'behind' | 'on_pace' | 'ahead' | 'done';
  /** What was due long enough ago to have been drunk and logged. */
  expectedMl: number;
  glassesBehind: number;
}

const GRACE_MIN = 45;

/** The stops that are left once the water drunk has covered the earliest ones. */
export function openStops(stops: readonly DrinkStop[], drunkMl: number): DrinkStop[] {
  let plannedMl = 0;
  return stops.filter(stop => {
    plannedMl += stop.waterMl;
    return plannedMl > drunkMl;
  });
}

export function waterPace(stops: readonly DrinkStop[], drunkMl: number, minute: number): WaterPace {
  const expectedMl = Math.round(waterDueBy(stops, minute - GRACE_MIN));
  const glassesBehind = glassesIn(Math.max(0, expectedMl - drunkMl));
  const open = openStops(stops, drunkMl);
  let pace: WaterPace['pace'] = 'on_pace';
  if (open.length === 0) {
    pace = 'done';
  } else if (glassesBehind > 0) {
    pace = 'behind';
  } else if (drunkMl >= waterDueBy(stops, minute) + GLASS_ML) {
    pace = 'ahead';
  }
  return { pace, expectedMl, glassesBehind };
}
