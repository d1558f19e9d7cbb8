import { sumBy } from '../numbers';
import { keptDrinkPlan } from '../plan/drinkPlan';
import { FUEL_LASTS_MIN } from '../plan/mealTimes';
import { spansOf, type PlannedWorkout, type Span } from '../plan/schedule';
import { loggedKeys } from '../plan/slotKeys';
import type { Attention, AttentionReason } from '../schemas/attention';
import type { DayPlan, MealSlot } from '../schemas/day';
import { GLASS_ML } from '../units';
import { glassesIn, progressOf, type Intake } from './intake';
import { LOW_SHARE, type LookBack } from './lookBack';
import { waterPace, type WaterPace } from './waterPace';

export interface AthleteToday {
  plan: DayPlan;
  workouts: readonly PlannedWorkout[];
  intake: Intake;
  past: LookBack;
  /** On the athlete's clock. */
  minute: number;
}

/** What the food logs show so far. */
interface Eating {
  logged: readonly MealSlot[];
  due: readonly MealSlot[];
  shareOfExpected: number;
}

const MEAL_GRACE_MIN = 45;
const FUEL = { soonMin: 180, lowShare: 0.6, veryLowShare: 0.35 };
const RECOVERY = { mattersForMin: 240, enoughShare: 0.95 };
const LIGHT_MEALS = { lowShare: 0.65, toleratedShareOfDay: 0.15 };
const WATER = { leastGlasses: 2, toleratedShareOfDay: 0.25 };
const UNDER_TARGET_LEAST_DAYS = 3;

const isDemanding = ({ workout }: Span) =>
  workout.game || workout.intensity !== 'low' || workout.durationMin > 60;

const kcalOf = (meals: readonly MealSlot[]) => sumBy(meals, meal => meal.kcal);

function eatingOf({ plan, intake, minute }: AthleteToday): Eating {
  const keys = loggedKeys(plan.meals, intake.slotKeys);
  const due = plan.meals.filter(meal => meal.minute + MEAL_GRACE_MIN <= minute);
  return {
    logged: plan.meals.filter(meal => keys.has(meal.key)),
    due,
    shareOfExpected: due.length > 0 ? intake.kcal / kcalOf(due) : 1,
  };
}

function notFueled(soon: Span | undefined, eating: Eating): AttentionReason | null {
  if (!soon) {
    return null;
  }
  const fuelsIt = ({ minute }: MealSlot) =>
    minute <= soon.start && minute >= soon.start - FUEL_LASTS_MIN;
  // The snack doesn't make up for a larger meal that was due before it.
  const snackWillDo = !eating.due.some(meal => fuelsIt(meal) && meal.slot !== 'snack');
  const ateForIt = eating.logged.some(
    meal => fuelsIt(meal) && (meal.slot !== 'snack' || snackWillDo),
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

/** Set against the logged meals alone, so that one which wasn't logged never counts as not eaten. */
function lightMeals({ plan, intake }: AthleteToday, eating: Eating): AttentionReason | null {
  const plannedKcal = kcalOf(eating.due.filter(meal => eating.logged.includes(meal)));
  return intake.kcal < plannedKcal * LIGHT_MEALS.lowShare &&
    plannedKcal - intake.kcal > plan.kcal * LIGHT_MEALS.toleratedShareOfDay
    ? { kind: 'behind_on_energy' }
    : null;
}

function behindOnWater({ plan, intake }: AthleteToday, pace: WaterPace): AttentionReason | null {
  const glasses = pace.glassesBehind;
  const low = intake.waterMl !== null && intake.waterMl < pace.expectedMl * LOW_SHARE.water;
  const shortGlasses = (pace.expectedMl - (intake.waterMl ?? 0)) / GLASS_ML;
  // Two glasses would be half of a young child's day.
  const muchOfDay = shortGlasses > Math.max(1, plan.waterGlasses * WATER.toleratedShareOfDay);
  return low && (glasses >= WATER.leastGlasses || muchOfDay)
    ? { kind: 'behind_on_water', glasses }
    : null;
}

/** Stands while it is too early to judge today's water, until a glass is drunk. */
function behindSinceYesterday(
  { intake, past }: AthleteToday,
  pace: WaterPace,
): AttentionReason | null {
  const glasses = past.glassesShortYesterday;
  const early = glassesIn(pace.expectedMl) <= WATER.leastGlasses;
  return glasses >= WATER.leastGlasses && early && glassesIn(intake.waterMl) === 0
    ? { kind: 'behind_on_water', glasses, yesterday: true }
    : null;
}

const underTarget = (days: number): AttentionReason | null =>
  days >= UNDER_TARGET_LEAST_DAYS ? { kind: 'under_target', days } : null;

/** Judges only what was logged, against what the plan expected by this minute. */
export function attentionOf(today: AthleteToday): Attention {
  const { plan, workouts, intake, past, minute } = today;
  const spans = spansOf(workouts).filter(isDemanding);
  const soon = spans.find(({ start }) => start > minute && start <= minute + FUEL.soonMin);
  const pace = waterPace(keptDrinkPlan(plan, workouts), intake.waterMl ?? 0, minute);
  const eating = eatingOf(today);

  const hasLog = { food: eating.logged.length > 0, drinks: intake.waterMl !== null };
  const reasons = [
    hasLog.food
      ? (notFueled(soon, eating) ??
        missedRecovery(today, spans, eating) ??
        lightMeals(today, eating))
      : null,
    behindOnWater(today, pace) ?? behindSinceYesterday(today, pace),
    underTarget(past.underTargetDays),
  ].filter(reason => reason !== null);

  const notLogged = (['food', 'drinks'] as const).filter(kind => !hasLog[kind]);
  const unloggedMeals =
    hasLog.food && eating.shareOfExpected < LOW_SHARE.kcal
      ? eating.due.filter(meal => !eating.logged.includes(meal)).length
      : 0;
  // Someone who logged yesterday isn't late before there is anything to log.
  const isDue = {
    food: eating.due.length > 0 || soon !== undefined,
    drinks: pace.glassesBehind > 0,
  };
  const late = unloggedMeals > 0 || notLogged.some(kind => isDue[kind] || !past.loggedYesterday);
  const unflagged = late ? 'not_logged' : 'ok';
  const expected = progressOf(plan, { kcal: kcalOf(eating.due), waterMl: pace.expectedMl });
  return {
    state: reasons.length > 0 ? 'needs_attention' : unflagged,
    reasons,
    notLogged,
    unloggedMeals,
    trainsAt: soon?.workout.startTime ?? null,
    expectedKcalPct: expected.kcalPct,
    expectedWaterPct: expected.waterPct,
    behindWaterPace: pace.pace === 'behind',
  };
}
