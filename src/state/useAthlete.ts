import { getProfile } from '@topoff/core/api/profile';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { wallClockOf } from '../services/deviceTime';
import { athleteOn } from '../services/journal/access';
import { useAccount } from './useAccount';
import { useApiQuery } from './useApi';
import { useFiles, type Loadable } from './useHeld';

export type AthleteClock = ReturnType<typeof wallClockOf>;

function useProfile(id = ''): Loadable<Athlete> {
  const { userId, sync } = useAccount();
  const held = useFiles(files => files.get(id)?.athlete);
  const enabled = !held && id !== '' && id !== userId;
  const remote = useApiQuery(getProfile, { params: { id } }, { enabled });
  return held ? { data: held, error: null, refetch: sync.run } : remote;
}

function useClockPart<Part>(athlete: Athlete | undefined, pick: (clock: AthleteClock) => Part) {
  const { foreground, userId } = useAccount();
  return useStore(
    foreground.time,
    useShallow(device => pick(wallClockOf(athlete, userId, device))),
  );
}

/** The athlete's date and time, or with no athlete this phone's. It renders again each minute. */
export const useWallClock = (athleteId?: string) =>
  useClockPart(useProfile(athleteId).data, clock => clock);

/** The same date alone. It renders again at midnight. */
export const useToday = (athleteId?: string) =>
  useClockPart(useProfile(athleteId).data, clock => clock.date);

/** Milliseconds since the epoch, as of this minute. */
export const useNow = () => useStore(useAccount().foreground.time, device => device.now);

export function useAthlete(athleteId: string | undefined): Loadable<Athlete> {
  const { data: athlete, error, refetch } = useProfile(athleteId);
  const today = useClockPart(athlete, clock => clock.date);
  const data = useMemo(() => athlete && athleteOn(athlete, today), [athlete, today]);
  return { data, error, refetch };
}

/** Those whose journals are on this phone: the athlete themself, or a parent's children, by name. */
export const useHeldAthletes = () =>
  useFiles(files =>
    [...files.values()]
      .map(file => file.athlete)
      .sort((a, b) => a.displayName.localeCompare(b.displayName)),
  );
