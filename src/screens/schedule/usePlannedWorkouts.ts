import { shiftDate } from '@topoff/core/dates';
import { findClashes } from '@topoff/core/journal/clashes';
import { without } from '@topoff/core/journal/occurrences';
import { draftOccurrences, rangeAround } from '@topoff/core/journal/workoutDraft';
import { MAX_SERIES_DAYS, type Workout, type WorkoutDraft } from '@topoff/core/schemas/workout';
import { useMemo, useState } from 'react';
import { newId } from '../../services/newId';
import { useToday } from '../../state/useAthlete';
import { useWorkouts } from '../../state/useJournal';

/** What saving a draft would do: the workouts that fit, those that clash, and those it deletes. */
export function usePlannedWorkouts(athleteId: string, draft?: WorkoutDraft, editing?: Workout) {
  // One id for the form's life, so that saving again adds nothing, and it never clashes with itself.
  const [id] = useState(newId);
  const today = useToday(athleteId);
  const range = editing?.seriesId
    ? { from: shiftDate(editing.date, -6), to: shiftDate(editing.date, MAX_SERIES_DAYS) }
    : { from: today, to: today };
  const others = useWorkouts(athleteId, range).data;

  const { saved, dropped } = useMemo(
    () => draftOccurrences(draft, today, { id, target: editing, others }),
    [draft, today, editing, others, id],
  );
  const nearby = useWorkouts(athleteId, rangeAround(saved, today)).data;

  return useMemo(() => {
    const clashes = findClashes(saved, without(nearby ?? [], dropped));
    const clashDates = new Set(clashes.map(clash => clash.planned.date));
    const fitting = saved.filter(({ date }) => !clashDates.has(date));
    const skipDates = fitting.length > 0 ? [...clashDates] : [];
    return { id, others, fitting, dropped, clashes, skipDates };
  }, [id, others, saved, dropped, nearby]);
}
