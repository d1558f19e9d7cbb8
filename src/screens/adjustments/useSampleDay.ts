import { datesFromTo, shiftDate } from '@topoff/core/dates';
import { trainingLoadOf, type TrainingLoad } from '@topoff/core/plan/macros';
import { sampleDay } from '@topoff/core/plan/sampleDay';
import { useState } from 'react';
import { useWorkouts } from '../../state/useJournal';

const DAYS_AHEAD = 13;

/** The day on which a change is shown: `from`, and then the next with the chosen load. */
export function useSampleDay(athleteId: string, from: string) {
  const to = shiftDate(from, DAYS_AHEAD);
  const workouts = useWorkouts(athleteId, { from, to }).data;
  const [chosen, showLoad] = useState<TrainingLoad>();
  const load = chosen ?? trainingLoadOf(workouts?.filter(({ date }) => date === from) ?? []);
  // Without the schedule, no date is known to be a rest day.
  const dates = workouts ? datesFromTo(from, to) : [];
  return { load, showLoad, sample: sampleDay(load, dates, workouts ?? []) };
}
