import { ageOn } from '@topoff/core/dates';
import { ADULT_AGE } from '@topoff/core/schemas/profile';
import { useAthlete, useToday } from '../../state/useAthlete';

export function useGoalView(athleteId: string) {
  const today = useToday(athleteId);
  const athlete = useAthlete(athleteId).data;
  return { today, minor: !athlete || ageOn(athlete.birthDate, today) < ADULT_AGE };
}
