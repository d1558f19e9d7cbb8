import { shiftDate } from '@topoff/core/dates';
import type { DayRecord } from '@topoff/core/schemas/day';
import { useMemo } from 'react';
import { useToday } from './useAthlete';
import { useHeld } from './useHeld';

/** Empty while loading, and for staff. */
function useRecentLogs<Log>(id: string, days: number, logsOf: (day: DayRecord) => Log[]) {
  const today = useToday(id);
  const range = { from: shiftDate(today, -days), to: today };
  const logs = useHeld(id, range, ({ journals }) =>
    journals.recordsIn(id, range)?.flatMap(logsOf),
  )?.data;
  return useMemo(() => logs ?? [], [logs]);
}

export const useRecentFoodLogs = (id: string) => useRecentLogs(id, 28, day => day.foodLogs);
export const useRecentDrinkLogs = (id: string) => useRecentLogs(id, 14, day => day.drinkLogs);
