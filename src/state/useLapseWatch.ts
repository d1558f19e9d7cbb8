import { listEntitlements } from '@topoff/core/api/billing';
import { isStaff } from '@topoff/core/permissions';
import { useEffect } from 'react';
import { useAccount, useUser } from './useAccount';
import { useApiQuery } from './useApi';
import { useNow } from './useAthlete';

/** No event says that a plan has run out, so this asks each minute until the server agrees. */
export function useLapseWatch() {
  const { queries } = useAccount();
  const enabled = isStaff(useUser().role);
  const now = useNow();
  const overdue = useApiQuery(listEntitlements, undefined, { enabled }).data?.items.some(
    ({ active, expiresAt }) => active && expiresAt !== null && Date.parse(expiresAt) <= now,
  );
  useEffect(() => {
    if (overdue) void queries.refreshAll();
  }, [overdue, now, queries]);
}
