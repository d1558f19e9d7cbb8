import { shiftDate } from '@topoff/core/dates';
import { intakeOf } from '@topoff/core/progress/intake';
import { LOOK_BACK_DAYS, lookBack } from '@topoff/core/progress/lookBack';
import { daysUpTo } from '@topoff/core/progress/trend';
import type { Day } from '@topoff/core/schemas/day';
import { comingOf, standingAt } from '@topoff/core/staff/dayDigest';
import { useWallClock } from './useAthlete';
import { useDay, useHistory } from './useJournal';

/** How one athlete's day stands this minute, by the roster's own rules. */
export function useStanding(athleteId: string, tomorrow?: Day) {
  const { date, minute } = useWallClock(athleteId);
  const day = useDay(athleteId, date).data;
  const pastDays = useHistory(athleteId, daysUpTo(shiftDate(date, -1), LOOK_BACK_DAYS)).data;
  if (!day) return undefined;
  const digest = {
    ...day,
    intake: intakeOf(day),
    past: lookBack(pastDays ?? [], date),
    coming: comingOf(tomorrow ? [day, tomorrow] : [day]),
  };
  return { day, ...standingAt(digest, minute) };
}
