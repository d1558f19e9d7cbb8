import { epochMsOf, MS_PER_MINUTE, type WallClock } from '../dates';
import { sumBy } from '../numbers';
import { SAFE_ML_PER_HOUR } from '../plan/drinkPlan';
import type { Day } from '../schemas/day';
import { GLASS_ML } from '../units';
import { intakeOf, waterOf } from './intake';

export type OverDrinking = 'too_fast' | 'too_much';

/** This many times the day's plan is over-drinking. */
export const TOO_MUCH_WATER_FACTOR = 2;

/** Only today can be warned about: filling in a past day says nothing of how fast it was drunk. */
export function overDrinking(
  day: Pick<Day, 'date' | 'plan' | 'foodLogs' | 'drinkLogs'>,
  now: WallClock,
  utcOffsetMin: number,
): OverDrinking | null {
  if (day.date !== now.date) {
    return null;
  }
  const limitMl = day.plan.waterGlasses * GLASS_ML * TOO_MUCH_WATER_FACTOR;
  if ((intakeOf(day).waterMl ?? 0) >= limitMl) {
    return 'too_much';
  }
  const anHourAgo = epochMsOf(now, utcOffsetMin) - 60 * MS_PER_MINUTE;
  const recent = [...day.foodLogs, ...day.drinkLogs].filter(
    log => Date.parse(log.loggedAt) > anHourAgo,
  );
  const recentMl = sumBy(recent, log => ('volumeMl' in log ? log.volumeMl : (waterOf(log) ?? 0)));
  return recentMl > SAFE_ML_PER_HOUR ? 'too_fast' : null;
}
