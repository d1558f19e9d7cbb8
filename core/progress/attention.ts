import { drinkPlan } from '../plan/drinkPlan';
import { FUEL_LASTS_MIN } from '../plan/mealTimes';
import { sumBy } from '../plan/rounding';
import { spansOf, type PlannedWorkout, type Span } from '../plan/schedule';
import { loggedKeys } from '../plan/slotKeys';
import type { Attention, AttentionReason } from '../schemas/attention';
import type { DayPlan, DaySummary, MealSlot } from '../schemas/day';
import { progressOf, type Intake } from './intake';
import { waterPace, type WaterPace } from './waterPace';

export interface AthleteToday {
  plan: DayPlan;
  workouts: readonly PlannedWorkout[];
  intake: Intake;
  /** From `underTargetDays`. */
  underTargetDays: number;
  /** On the athlete's clock. */
  minute: number;
}

/** What the food logs show so far. */
interface Eating {
  logged: readonly MealSlot[];
  shareOfExpected: number;
}

/** How many days before today are looked at. */
export const ATTENTION_DAYS = 7;

const MEAL_GRACE_MIN = 45;
const FUEL = { soonMin: 180, lowShare: 0.6, veryLowShare: 0.35 };
const RECOVERY = { mattersForMin: 240, enoughShare: 0.95 };
const WATER = { lowShare: 0.5, toleratedShareOfDay: 0.25 };
const UNDER_TARGET = { share: 0.75, leastDays: 3 };

const isDemanding = ({ workout }: Span) =>
  workout.game || workout.intensity !== 'low' || workout.durationMin > 60;

/** A day counts only with food in every slot, since a gap in the log is not a missed meal. */
export function underTargetDays(pastDays: readonly DaySummary[]): number {
  return pastDays.filter(
    ({ eaten, target, mealsLogged, mealsPlanned }) =>
      eaten && mealsLogged >= mealsPlanned && eaten.kcal < target.kcal * UNDER_TARGET.share,
  ).length;
}

function notFueled(soon: Span | undefined, eating: Eating): AttentionReason | null {
  if (!soon) {
    return null;
  }
  const ateForIt = eating.logged.some(
    ({ minute }) => minute <= soon.start && minute >= soon.start - FUEL_LASTS_MIN,
  );
  const low = eating.shareOfExpected < (ateForIt ? FUEL.veryLowShare : FUEL.lowShare);
  return low ? { kind: 'not_fueled', startTime: soon.workout.startTime } : null;
}

function missedRecovery(
  { plan, minute }: AthleteToday,
  spans: readonly Span[],
  eating: Eating,
): AttentionReason | null {
  const missed = plan.meals.find(
    meal =>
      meal.purpose === 'recovery' &&
      spans.some(({ workout }) => workout.id === meal.workoutId) &&
      minute >= meal.minute + MEAL_GRACE_MIN &&
      minute < meal.minute + RECOVERY.mattersForMin &&
      !eating.logged.some(other => other.minute >= meal.minute),
  );
  return missed && eating.shareOfExpected < RECOVERY.enoughShare
    ? { kind: 'missed_recovery', dueTime: missed.time }
    : null;
}

function behindOnWater({ plan, intake }: AthleteToday, pace: WaterPace): AttentionReason | null {
  const toleratedGlasses = Math.max(1, plan.waterGlasses * WATER.toleratedShareOfDay);
  const low = intake.waterMl !== null && intake.waterMl < pace.expectedMl * WATER.lowShare;
  return low && pace.glassesBehind > toleratedGlasses
    ? { kind: 'behind_on_water', glasses: pace.glassesBehind }
    : null;
}

const underTarget = (days: number): AttentionReason | null =>
  days >= UNDER_TARGET.leastDays ? { kind: 'under_target', days } : null;

/** Judges only what was logged, against what the plan expected by this minute. */
export function attentionOf(today: AthleteToday): Attention {
  const { plan, workouts, intake, minute } = today;
  const spans = spansOf(workouts).filter(isDemanding);
  const soon = spans.find(({ start }) => start > minute && start <= minute + FUEL.soonMin);
  const pace = waterPace(drinkPlan(plan, workouts), intake.waterMl ?? 0, minute);
  const dueKcal = sumBy(plan.meals, meal =>
    meal.minute + MEAL_GRACE_MIN <= minute ? meal.kcal : 0,
  );
  const keys = loggedKeys(plan.meals, intake.slotKeys);
  const eating = {
    logged: plan.meals.filter(meal => keys.has(meal.key)),
    shareOfExpected: dueKcal > 0 ? intake.kcal / dueKcal : 1,
  };

  const hasLog = { food: keys.size > 0, drinks: intake.waterMl !== null };
  const notLogged = (['food', 'drinks'] as const).filter(kind => !hasLog[kind]);
  const reasons = [
    ...(hasLog.food ? [notFueled(soon, eating), missedRecovery(today, spans, eating)] : []),
    behindOnWater(today, pace),
    underTarget(today.underTargetDays),
  ].filter(reason => reason !== null);
  const unflagged = notLogged.length > 0 ? 'not_logged' : 'ok';
  const expected = progressOf(plan, { kcal: dueKcal, waterMl: pace.expectedMl });
  return {
    state: reasons.length > 0 ? 'needs_attention' : unflagged,
    reasons,
    notLogged,
    trainsAt: soon?.workout.startTime ?? null,
    expectedKcalPct: expected.kcalPct,
    expectedWaterPct: expected.waterPct,
  };
}
