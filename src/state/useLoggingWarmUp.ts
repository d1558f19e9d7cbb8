import { useEffect } from 'react';
import { warmUpLogging } from '../services/journal/warmUp';
import { useAccount } from './useAccount';
import { useHeldAthletes, useToday } from './useAthlete';
import { useQuietFailure } from './useQuietFailure';

/** After the first screen has been drawn, and before anyone has read it. */
const AFTER_OPENING_MS = 200;

export function useLoggingWarmUp() {
  const { check } = useAccount();
  const [athlete] = useHeldAthletes();
  const today = useToday(athlete?.userId);
  const onFailure = useQuietFailure();
  useEffect(() => {
    if (!athlete) return;
    // A refusal, as of a locked account, is shown when a real log meets it.
    const warmUp = () => warmUpLogging(check, athlete, today).catch(onFailure);
    const timer = setTimeout(warmUp, AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [check, athlete, today, onFailure]);
}
