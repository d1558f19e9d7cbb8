import { shiftDate } from '@topoff/core/dates';
import { ATTENTION_DAYS, underTargetDays } from '@topoff/core/progress/attention';
import { intakeOf } from '@topoff/core/progress/intake';
import { daysUpTo } from '@topoff/core/progress/trend';
import type { Day } from '@topoff/core/schemas/day';
import { comingOf, standingAt } from '@topoff/core/staff/dayDigest';
import { useWallClock } from './useAthlete';
import { useDay, useHistory } from './useJournal';

/** How one athlete's day stands this minute, by the roster's own rules. */
export function useStanding(athleteId: string, tomorrow?: Day) {
  const { date, minute } = useWallClock(athleteId);
  const day = useDay(athleteId, date).data;
  const pastDays = useHistory(athleteId, daysUpTo(shiftDate(date, -1), ATTENTION_DAYS)).data;
  if (!day) return undefined;
  const digest = {
    ...day,
    intake: intakeOf(day),
    underTargetDays: underTargetDays(pastDays ?? []),
    coming: comingOf(tomorrow ? [day, tomorrow] : [day]),
  };
  return { day, ...standingAt(digest, minute) };
}
