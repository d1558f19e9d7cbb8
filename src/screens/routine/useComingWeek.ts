import { comingWeek } from '@topoff/core/plan/routine';
import { useToday } from '../../state/useAthlete';
import { useWorkouts } from '../../state/useJournal';

/** Its workouts: none until they have loaded. */
export const useComingWeek = (athleteId: string) =>
  useWorkouts(athleteId, comingWeek(useToday(athleteId))).data ?? [];
