import { listEntitlements } from '@topoff/core/api/billing';
import { denialOf, isStaff, type Action } from '@topoff/core/permissions';
import { covers, coversAnything } from '@topoff/core/staff/coverage';
import { subjectOf } from '../services/journal/access';
import { useUser } from './useAccount';
import { useApiQuery } from './useApi';
import { useAthlete, useToday } from './useAthlete';

interface Scope {
  athleteId?: string;
  /** The teams in question, whose owners' entitlements count. Left out, any entitlement does. */
  teamIds?: readonly string[];
}

/** Where the team features are unlocked for a member of staff. */
export function useCoverage() {
  const enabled = isStaff(useUser().role);
  return useApiQuery(listEntitlements, undefined, { enabled }).data?.coverage;
}

/** The server's own check, for showing and hiding buttons. */
export function usePermissions({ athleteId, teamIds }: Scope = {}) {
  const user = useUser();
  const athlete = useAthlete(athleteId).data;
  const today = useToday(athleteId);
  const coverage = useCoverage();

  const subject = athlete && subjectOf(athlete, today);
  // Until it is known, nobody who has paid is shown the gate. The server still decides.
  const entitled = !coverage || (teamIds ? covers(coverage, teamIds) : coversAnything(coverage));
  const denial = (action: Action) => denialOf(user, action, { subject, entitled });
  return { denial, can: (action: Action) => denial(action) === null };
}
