import { useQuery } from '@tanstack/react-query';
import { getRoster } from '@topoff/core/api/roster';
import { useAccount } from './useAccount';

/** An athlete's row of the roster at hand. It fetches nothing, and others' logs don't render it. */
export function useRosterRow(athleteId: string) {
  const { queries } = useAccount();
  return useQuery(
    {
      ...queries.optionsFor(getRoster),
      enabled: false,
      select: roster => roster.items.find(row => row.athleteId === athleteId),
    },
    queries.client,
  ).data;
}
