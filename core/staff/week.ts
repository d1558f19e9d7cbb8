import { progressOf } from '../progress/intake';
import type { DaySummary } from '../schemas/day';
import type { WeekDay } from '../schemas/report';

/** Null for what wasn't logged. */
export function loggedPercentsOf({ target, eaten, waterMl }: DaySummary) {
  const { kcalPct, waterPct } = progressOf(target, { kcal: eaten?.kcal ?? 0, waterMl });
  return { kcalPct: eaten && kcalPct, waterPct: waterMl === null ? null : waterPct };
}

export function weekDayOf(summary: DaySummary, today: string): WeekDay {
  const otherDay = summary.date < today ? 'past' : 'future';
  return {
    kind: summary.kind,
    when: summary.date === today ? 'today' : otherDay,
    ...loggedPercentsOf(summary),
  };
}
