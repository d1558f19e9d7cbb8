import { shiftDate } from '@topoff/core/dates';
import { useMemo } from 'react';
import { useToday } from './useAthlete';
import { useHeld } from './useHeld';

const RECENT_DAYS = 14;

/** The last two weeks'. Empty while loading. */
export function useRecentDrinkLogs(id: string) {
  const today = useToday(id);
  const range = { from: shiftDate(today, -RECENT_DAYS), to: today };
  const logs = useHeld(id, range, ({ journals }) =>
    journals.recordsIn(id, range)?.flatMap(day => day.drinkLogs),
  )?.data;
  return useMemo(() => logs ?? [], [logs]);
}
