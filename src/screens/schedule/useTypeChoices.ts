import { shiftDate } from '@topoff/core/dates';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useMemo } from 'react';
import { typeChoices } from '../../components/schedule/workoutForm';
import { useToday } from '../../state/useAthlete';
import { useWorkouts } from '../../state/useJournal';

const NEARBY_DAYS = 14;

/** The athlete's sport, then what they did lately or will soon. */
export function useTypeChoices({ userId, sport }: Athlete) {
  const today = useToday(userId);
  const range = { from: shiftDate(today, -NEARBY_DAYS), to: shiftDate(today, NEARBY_DAYS) };
  const nearby = useWorkouts(userId, range).data;
  return useMemo(
    () => typeChoices([{ type: sport, game: false }, ...(nearby ?? [])]),
    [sport, nearby],
  );
}
