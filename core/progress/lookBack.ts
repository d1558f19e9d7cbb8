import { shiftDate } from '../dates';
import type { DaySummary } from '../schemas/day';
import { GLASS_ML } from '../units';
import { glassesIn } from './intake';

/** What the days before today mean for a roster. */
export interface LookBack {
  underTargetDays: number;
  loggedYesterday: boolean;
  /** Zero unless yesterday ended low on water. */
  glassesShortYesterday: number;
}

export const LOOK_BACK_DAYS = 7;

/** Below these shares of a target, or of what was expected so far, intake is plainly low. */
export const LOW_SHARE = { kcal: 0.75, water: 0.6 };

export const isFullyLogged = (day: DaySummary) => day.mealsLogged >= day.mealsPlanned;

/** A day counts only with food in every slot, since a gap in the log is not a missed meal. */
export const isLowOnEnergy = (day: DaySummary) =>
  day.eaten !== null && isFullyLogged(day) && day.eaten.kcal < day.target.kcal * LOW_SHARE.kcal;

export const isLowOnWater = ({ waterMl, target }: DaySummary) =>
  waterMl !== null && waterMl < target.waterGlasses * GLASS_ML * LOW_SHARE.water;

export function lookBack(pastDays: readonly DaySummary[], today: string): LookBack {
  const dayBefore = shiftDate(today, -1);
  const yesterday = pastDays.find(({ date }) => date === dayBefore);
  return {
    underTargetDays: pastDays.filter(isLowOnEnergy).length,
    loggedYesterday: Boolean(yesterday?.eaten ?? yesterday?.waterMl),
    glassesShortYesterday:
      yesterday && isLowOnWater(yesterday)
        ? yesterday.target.waterGlasses - glassesIn(yesterday.waterMl)
        : 0,
  };
}
