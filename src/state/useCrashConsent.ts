import { isUnderConsentAge } from '@topoff/core/schemas/profile';
import { useEffect } from 'react';
import { useAdapters } from './DataProvider';
import { useUser } from './useAccount';
import { useAthlete, useToday } from './useAthlete';

/** Crash reports are on only while the user is known to be 13 or older. */
export function useCrashConsent() {
  const { crashReporter } = useAdapters();
  const { id, role } = useUser();
  const athlete = useAthlete(role === 'athlete' ? id : undefined).data;
  const today = useToday();
  const oldEnough =
    role !== 'athlete' || (!!athlete && !isUnderConsentAge(athlete.birthDate, today));

  // Signing out turns them off. A cleanup here would do so after a crash too, and lose its report.
  useEffect(() => {
    crashReporter.setEnabled(oldEnough);
  }, [crashReporter, oldEnough]);
}
