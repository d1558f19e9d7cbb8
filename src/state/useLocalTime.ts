import { epochMsOf, wallClockAt, type WallClock } from '@topoff/core/dates';
import { useMemo } from 'react';
import { useAdapters } from './DataProvider';

/** Converts between instants and this phone's wall clock, also across a clock change. */
export function useLocalTime() {
  const { clock } = useAdapters();
  return useMemo(
    () => ({
      toWallClock: (epochMs: number) => wallClockAt(epochMs, clock.utcOffsetMin(epochMs)),
      toEpochMs(time: WallClock) {
        const nearby = epochMsOf(time, clock.utcOffsetMin(epochMsOf(time, 0)));
        return epochMsOf(time, clock.utcOffsetMin(nearby));
      },
    }),
    [clock],
  );
}
