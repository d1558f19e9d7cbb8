import { shiftDate } from '@topoff/core/dates';
import { useToday } from '../../state/useAthlete';
import { useWorkouts } from '../../state/useJournal';

/** The workouts that a routine has to fit. None until they have loaded. */
export function useComingWeek(athleteId: string) {
  const today = useToday(athleteId);
  return useWorkouts(athleteId, { from: today, to: shiftDate(today, 7) }).data ?? [];
}
