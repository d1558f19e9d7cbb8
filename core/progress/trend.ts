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

interface Average extends Reading {
  loggedDays: number;
  /** A today that is under way is left out, unless no other day was logged. */
  over: 'loggedDays' | 'earlierDays' | 'todaySoFar';
}

export interface Trend {
  measure: Measure;
  days: (Reading & { date: string })[];
  average: Average | null;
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

function meanOf(summaries: readonly DaySummary[], measure: Measure) {
  const { food, water } = averagesOf(summaries);
  return measure === 'water'
    ? water && { loggedDays: water.days, amount: water.drunkMl, target: water.targetMl }
    : food && { loggedDays: food.days, amount: food.eaten[measure], target: food.target[measure] };
}

/** Begun, but short of its target, and for food with meals still to log. */
function isUnderWay(day: DaySummary, measure: Measure): boolean {
  const isWater = measure === 'water';
  const { amount, target } = readingOf(day, isWater ? 'water' : 'kcal');
  return amount !== null && amount < target && (isWater || day.mealsLogged < day.mealsPlanned);
}

function averageOf(days: readonly DaySummary[], measure: Measure, today: string): Average | null {
  const finished = days.filter(day => day.date !== today || !isUnderWay(day, measure));
  const mean = meanOf(finished, measure);
  if (mean) return { ...mean, over: finished.length < days.length ? 'earlierDays' : 'loggedDays' };
  const soFar = meanOf(days, measure);
  return soFar && { ...soFar, over: 'todaySoFar' };
}

export const trendsOf = (summaries: readonly DaySummary[], today: string): Trend[] =>
  MEASURES.map(measure => ({
    measure,
    days: summaries.map(day => ({ date: day.date, ...readingOf(day, measure) })),
    average: averageOf(summaries, measure, today),
  }));
