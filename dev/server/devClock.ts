import type { Clock } from '../../server/src/clock';

/** Runs on from whatever instant it is set to. */
export function createDevClock(base: Clock) {
  let aheadMs = 0;
  return {
    now: () => new Date(base.now().getTime() + aheadMs),
    set(instant: string) {
      aheadMs = Date.parse(instant) - base.now().getTime();
    },
  };
}
