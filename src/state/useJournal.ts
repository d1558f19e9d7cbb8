import { getDay, getHistory } from '@topoff/core/api/days';
import { listGoals } from '@topoff/core/api/goals';
import { listWorkouts } from '@topoff/core/api/workouts';
import { datesFromTo, shiftDate } from '@topoff/core/dates';
import { goalsRange } from '@topoff/core/goals/goalProgress';
import type { DateRange, Day } from '@topoff/core/schemas/day';
import { useCallback, useEffect, useMemo } from 'react';
import type { Account } from '../services/account';
import { useAccount } from './useAccount';
import { useApiQuery } from './useApi';
import { useToday } from './useAthlete';
import { useFiles, useHeld, useHolds, useJournals, type Loadable } from './useHeld';

function itemsOf<Item>({ data, error, refetch }: Loadable<{ items: Item[] }>): Loadable<Item[]> {
  return { data: data?.items, error, refetch };
}

/** A day's plan needs the next day too, since a game then shapes the dinner. */
const withNextDay = ({ from, to }: DateRange) => ({ from, to: shiftDate(to, 1) });

const loadDays = ({ journals }: Account, id: string, range: DateRange) =>
  journals.load(id, withNextDay(range));

const listDays = ({ views }: Account, id: string, { from, to }: DateRange) =>
  datesFromTo(from, to).map(date => views.day(id, date));

/** Null if this phone doesn't hold the journal. It renders again only when the part differs. */
export const useHeldDay = <Part>(id: string, date: string, pick: (day: Day) => Part) =>
  useHeld(id, withNextDay({ from: date, to: date }), ({ views }) => {
    const day = views.day(id, date);
    return day && pick(day);
  });

/** Asks nothing if this phone holds the journal. */
export const useFetchedDay = (id: string, date: string) =>
  useApiQuery(getDay, { params: { id, date } }, { enabled: !useHolds(id) });

function useDayPart<Part>(
  id: string,
  date: string,
  pick: (day: Day) => Part,
): Loadable<Part | Day> {
  const fetched = useFetchedDay(id, date);
  return useHeldDay(id, date, pick) ?? fetched;
}

export const useDay = (id: string, date: string) => useDayPart(id, date, day => day);

/** Unless it is `wanted`, this loads no other day and doesn't render on a log. */
export function useDayBefore(id: string, date: string, wanted: boolean) {
  const { data } = useDayPart(id, wanted ? shiftDate(date, -1) : date, day => wanted && day);
  return (wanted && data) || undefined;
}

export type ScheduledDay = Pick<Day, 'date' | 'wakeTime' | 'workouts' | 'plan'>;

/** A day without its logs, so that logging doesn't render it again. */
export const useScheduledDay = (id: string, date: string): Loadable<ScheduledDay> =>
  useDayPart(id, date, ({ wakeTime, workouts, plan }) => ({ date, wakeTime, workouts, plan }));

export function useHistory(id: string, range: DateRange) {
  const held = useHeld(id, range, ({ views }) => views.history(id, range));
  const remote = useApiQuery(getHistory, { params: { id }, query: range }, { enabled: !held });
  return held ?? itemsOf(remote);
}

export function useWorkouts(id: string, range: DateRange) {
  const held = useHeld(id, range, ({ journals }) =>
    journals.recordsIn(id, range)?.flatMap(day => day.workouts),
  );
  const remote = useApiQuery(listWorkouts, { params: { id }, query: range }, { enabled: !held });
  return held ?? itemsOf(remote);
}

export function useGoals(id: string) {
  const today = useToday(id);
  const range = useFiles(files => goalsRange(files.get(id)?.goals ?? [], today));
  const held = useHeld(id, range, ({ views }) => views.goals(id, today));
  const remote = useApiQuery(listGoals, { params: { id } }, { enabled: !held });
  return held ?? itemsOf(remote);
}

/** Every day of a range with its plan, athlete by athlete. Only for journals on this phone. */
export function useHeldDays(athleteIds: readonly string[], { from, to }: DateRange) {
  const account = useAccount();
  const ids = useFiles(files => athleteIds.filter(id => files.has(id)));

  useEffect(() => {
    ids.forEach(id => loadDays(account, id, { from, to }));
  }, [account, ids, from, to]);

  return useJournals(() => {
    const days = ids.flatMap(id => listDays(account, id, { from, to }));
    return days.every(day => day !== undefined) ? days : undefined;
  });
}

/** Reads a held journal's days when asked, for work that shouldn't render with every log. */
export function useDaysReader() {
  const account = useAccount();
  return useCallback(
    async (athleteId: string, range: DateRange) => {
      await loadDays(account, athleteId, range);
      return listDays(account, athleteId, range).filter(day => day !== undefined);
    },
    [account],
  );
}

/** By name. Empty for staff. */
export const useSavedFoods = (id: string) => useFiles(files => files.get(id)?.savedFoods ?? []);

export function useJournalActions(athleteId: string) {
  const { actionsFor } = useAccount();
  return useMemo(() => actionsFor(athleteId), [actionsFor, athleteId]);
}
