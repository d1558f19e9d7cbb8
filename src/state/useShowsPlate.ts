import { showsPlate } from '@topoff/core/journal/profile';
import { useUser } from './useAccount';
import { useAthlete, useToday } from './useAthlete';

/**
 * Whether the screens on which this athlete logs hide kcal and grams: their own, or a managed
 * child's on a parent's phone. Athlete view never asks.
 */
export function useShowsPlate(athleteId: string): boolean {
  const user = useUser();
  const athlete = useAthlete(athleteId).data;
  const today = useToday(athleteId);
  if (!athlete) return false;
  const logsHere = user.id === athleteId || (athlete.managed && user.role === 'parent');
  return logsHere && showsPlate(athlete, today);
}
