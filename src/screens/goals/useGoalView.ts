import { isMinor } from '@topoff/core/schemas/profile';
import { useAthlete, useToday } from '../../state/useAthlete';

export function useGoalView(athleteId: string) {
  const today = useToday(athleteId);
  const athlete = useAthlete(athleteId).data;
  return { today, minor: !athlete || isMinor(athlete.birthDate, today) };
}
