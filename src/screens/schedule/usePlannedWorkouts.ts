import { shiftDate } from '@topoff/core/dates';
import { findClashes } from '@topoff/core/journal/clashes';
import { draftOccurrences, rangeAround } from '@topoff/core/journal/workoutDraft';
import { MAX_SERIES_DAYS, type Workout, type WorkoutDraft } from '@topoff/core/schemas/workout';
import { useMemo, useState } from 'react';
import { newId } from '../../services/newId';
import { useToday } from '../../state/useAthlete';
import { useWorkouts } from '../../state/useJournal';

/** What saving a draft would do: the workouts that fit, and those that clash with others. */
export function usePlannedWorkouts(athleteId: string, draft?: WorkoutDraft, editing?: Workout) {
  // One id for the form's life, so that saving again adds nothing, and it never clashes with itself.
  const [id] = useState(newId);
  const today = useToday(athleteId);
  const from = editing?.date ?? today;
  const to = editing?.seriesId ? shiftDate(from, MAX_SERIES_DAYS) : from;
  const later = useWorkouts(athleteId, { from, to }).data;

  const planned = useMemo(() => {
    const subject = editing ? { target: editing, others: later ?? [] } : { id };
    return draft ? draftOccurrences(draft, today, subject) : [];
  }, [draft, today, editing, later, id]);
  const nearby = useWorkouts(athleteId, rangeAround(planned, today)).data;

  return useMemo(() => {
    const clashes = findClashes(planned, nearby ?? []);
    const clashDates = new Set(clashes.map(clash => clash.planned.date));
    const fitting = planned.filter(({ date }) => !clashDates.has(date));
    return { id, fitting, clashes, skipDates: fitting.length > 0 ? [...clashDates] : [] };
  }, [id, planned, nearby]);
}
