import { shiftDate } from '@topoff/core/dates';
import { findClashes } from '@topoff/core/journal/clashes';
import { draftOccurrences, rangeAround } from '@topoff/core/journal/workoutDraft';
import { MAX_SERIES_DAYS, type Workout, type WorkoutDraft } from '@topoff/core/schemas/workout';
import { useMemo } from 'react';
import { useToday } from '../../state/useAthlete';
import { useWorkouts } from '../../state/useJournal';

/** What saving a draft would do: the workouts that fit, and those that clash with others. */
export function usePlannedWorkouts(athleteId: string, draft?: WorkoutDraft, editing?: Workout) {
  const today = useToday(athleteId);
  const from = editing?.date ?? today;
  const to = editing?.seriesId ? shiftDate(from, MAX_SERIES_DAYS) : from;
  const later = useWorkouts(athleteId, { from, to }).data;

  const planned = useMemo(
    () =>
      draft
        ? draftOccurrences(draft, today, editing && { target: editing, others: later ?? [] })
        : [],
    [draft, today, editing, later],
  );
  const nearby = useWorkouts(athleteId, rangeAround(planned, today)).data;

  return useMemo(() => {
    const clashes = findClashes(planned, nearby ?? []);
    const clashing = new Set(clashes.map(clash => clash.planned));
    const fitting = planned.filter(workout => !clashing.has(workout));
    const skippable = !editing && fitting.length > 0;
    return {
      fitting,
      clashes,
      skipDates: skippable ? clashes.map(clash => clash.planned.date) : [],
    };
  }, [planned, nearby, editing]);
}
