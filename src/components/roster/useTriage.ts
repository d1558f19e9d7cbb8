import type { Roster } from '@topoff/core/schemas/roster';
import { countByFocus, findAthletes, triage, type Focus } from '@topoff/core/staff/triage';
import { useState } from 'react';
import { useHeldValue } from './useHeldValue';

interface Filter {
  query: string;
  teamId: string | undefined;
  focus: Focus | null;
}

export const NO_FILTER: Filter = { query: '', teamId: undefined, focus: null };

/** The roster as filtered. While it is being touched, rows stay live but keep their places. */
export function useTriage({ items, teams }: Roster) {
  const [filter, setFilter] = useState(NO_FILTER);
  const places = useHeldValue(items);
  const team = teams.find(({ id }) => id === filter.teamId);
  const found = findAthletes(items, { query: filter.query, teamId: team?.id });
  // The counts decide which filters show, so they too keep still while someone types or taps.
  const counted = findAthletes(places.held ?? items, { query: '', teamId: team?.id });

  return {
    filter,
    team,
    counts: countByFocus(counted),
    sections: triage(found, filter.focus, places.held),
    touch: places.touch,
    release: places.release,
    changeFilter(change: Partial<Filter>) {
      places.renew();
      setFilter({ ...filter, ...change });
    },
  };
}
