import { progressOf } from '../progress/intake';
import { isFullyLogged, isLowOnEnergy, isLowOnWater } from '../progress/lookBack';
import type { DaySummary } from '../schemas/day';
import { WEEK_MEASURES, type WeekDay } from '../schemas/report';

const IS_LOW = { kcal: isLowOnEnergy, water: isLowOnWater };

/** Null for what wasn't logged. */
export function loggedPercentsOf({ target, eaten, waterMl }: DaySummary) {
  const { kcalPct, waterPct } = progressOf(target, { kcal: eaten?.kcal ?? 0, waterMl });
  return { kcalPct: eaten && kcalPct, waterPct: waterMl === null ? null : waterPct };
}

export function weekDayOf(summary: DaySummary, today: string): WeekDay {
  const past = summary.date < today;
  const otherDay = past ? 'past' : 'future';
  return {
    kind: summary.kind,
    when: summary.date === today ? 'today' : otherDay,
    ...loggedPercentsOf(summary),
    hasGap: past && !isFullyLogged(summary),
    low: WEEK_MEASURES.filter(measure => past && IS_LOW[measure](summary)),
  };
}
