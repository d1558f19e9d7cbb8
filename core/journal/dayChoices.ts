import { invalidField } from '../refusal';
import type { DayRecord } from '../schemas/day';
import { judgedOn } from './writeContext';

/** More than a day has slots, so only swaps whose slot has gone are ever dropped. */
const MAX_SWAPS = 20;

export function withWakeTime(
  record: DayRecord,
  { wakeTime, madeOn }: { wakeTime: string | null; madeOn?: string },
  today: string,
): DayRecord {
  if (record.date < judgedOn(today, madeOn)) {
    throw invalidField('wakeTime', 'day_over', "A past day's wake time can't be changed.");
  }
  return { ...record, wakeTime };
}

/** A null `mealId` returns the slot to its first suggestion. */
export function withSwap(
  record: DayRecord,
  { slotKey, mealId }: { slotKey: string; mealId: string | null },
): DayRecord {
  const others = record.swaps.filter(swap => swap.slotKey !== slotKey);
  return { ...record, swaps: mealId ? [...others, { slotKey, mealId }].slice(-MAX_SWAPS) : others };
}
