import { shiftDate, toMinute } from '../dates';
import { basisOn } from '../journal/bases';
import { planWithoutPortions, type PlanStamp } from '../plan/planDay';
import { spansOf, type DaySchedule, type PlannedWorkout } from '../plan/schedule';
import { attentionOf } from '../progress/attention';
import { NO_INTAKE, progressOf, type Intake } from '../progress/intake';
import { LOOK_BACK_DAYS, lookBack } from '../progress/lookBack';
import { summaryFromSums } from '../progress/summary';
import type { DateRange } from '../schemas/day';
import type { PlanBasis } from '../schemas/profile';

interface SummedDay extends DaySchedule {
  workouts: readonly (PlannedWorkout & { type: string })[];
  intake: Intake;
}

/** The dates that a digest is made from. */
export const digestRange = (today: string): DateRange => ({
  from: shiftDate(today, -LOOK_BACK_DAYS),
  to: shiftDate(today, 1),
});

/** The workouts of these days, in the order in which they start. */
export const comingOf = (days: readonly Pick<SummedDay, 'date' | 'workouts'>[]) =>
  days.flatMap(({ date, workouts }) =>
    spansOf(workouts).map(({ workout: { startTime, type, game } }) => ({
      date,
      startTime,
      type,
      game,
    })),
  );

/** What a roster needs of a journal. It holds until the next write or midnight. */
export function digestOf(
  { bases, days }: { bases: readonly PlanBasis[]; days: readonly SummedDay[] },
  today: string,
  stamp: PlanStamp,
) {
  const day = days.find(({ date }) => date === today) ?? {
    date: today,
    workouts: [],
    intake: NO_INTAKE,
  };
  const pastDays = days.filter(({ date }) => date < today);
  return {
    plan: planWithoutPortions(basisOn(bases, today), day, stamp),
    workouts: day.workouts,
    intake: day.intake,
    past: lookBack(
      pastDays.map(past => summaryFromSums(bases, past, past.intake)),
      today,
    ),
    coming: comingOf(days.filter(({ date }) => date >= today)),
  };
}
export type DayDigest = ReturnType<typeof digestOf>;

/** How the day stands at a minute of the athlete's own clock. */
export function standingAt(digest: DayDigest, minute: number) {
  const { plan, workouts, intake, past, coming } = digest;
  const { date } = plan;
  const { kcalPct, waterPct } = progressOf(plan, intake);
  return {
    date,
    kcalPct,
    waterPct,
    nextWorkout:
      coming.find(next => next.date > date || toMinute(next.startTime) >= minute) ?? null,
    attention: attentionOf({ plan, workouts, intake, past, minute }),
  };
}
