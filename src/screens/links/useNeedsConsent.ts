import { isUnderConsentAge } from '@topoff/core/schemas/profile';
import { useAthlete, useToday } from '../../state/useAthlete';

/** Whether this is an athlete too young to use Topoff without a parent. */
export function useNeedsConsent(athleteId: string | undefined): boolean {
  const athlete = useAthlete(athleteId).data;
  const today = useToday(athleteId);
  return athlete !== undefined && isUnderConsentAge(athlete.birthDate, today);
}
