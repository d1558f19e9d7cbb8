import { shiftDate } from '../dates';
import type { DateRange, DaySummary } from '../schemas/day';
import { GLASS_ML } from '../units';
import { averagesOf } from './summary';

const MEASURES = ['kcal', 'carbG', 'proteinG', 'fatG', 'water'] as const;
export type Measure = (typeof MEASURES)[number];

/** In kcal, grams or ml. */
export interface Reading {
  /** Null when it wasn't logged. */
  amount: number | null;
  target: number;
}

export interface Trend {
  measure: Measure;
  days: (Reading & { date: string })[];
  average: (Reading & { loggedDays: number }) | null;
}

/** `count` days, of which the last is `date`. */
export const daysUpTo = (date: string, count: number): DateRange => ({
  from: shiftDate(date, 1 - count),
  to: date,
});

function readingOf({ eaten, waterMl, target }: DaySummary, measure: Measure): Reading {
  return measure === 'water'
    ? { amount: waterMl, target: target.waterGlasses * GLASS_ML }
    : { amount: eaten && eaten[measure], target: target[measure] };
}

export function trendsOf(summaries: readonly DaySummary[]): Trend[] {
  const { food, water } = averagesOf(summaries);
  const averageOf = (measure: Measure) =>
    measure === 'water'
      ? water && { loggedDays: water.days, amount: water.drunkMl, target: water.targetMl }
      : food && {
          loggedDays: food.days,
          amount: food.eaten[measure],
          target: food.target[measure],
        };
  return MEASURES.map(measure => ({
    measure,
    days: summaries.map(day => ({ date: day.date, ...readingOf(day, measure) })),
    average: averageOf(measure),
  }));
}
