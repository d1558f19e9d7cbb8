import { toMinute, weekdayOf } from '../dates';
import { spansOf, type PlannedWorkout } from '../plan/schedule';
import type { Day, MealSlot } from '../schemas/day';

/** Why a slot gets the kind of food that it does. */
export type MenuReason =
  | 'balanced'
  | 'steady_snack'
  | 'refuel'
  | 'fuel_up'
  | 'quick_energy'
  | 'rebuild'
  | 'packed_meal'
  | 'game_tomorrow'
  | 'between_games';

export interface Occasion {
  target: MealSlot;
  reason: MenuReason;
  /** Eaten away from home, so it has to travel. */
  away: boolean;
}

export interface PlannedDay extends Pick<Day, 'plan' | 'gameTomorrow'> {
  workouts: readonly PlannedWorkout[];
}

/** In minutes after midnight, both ends included. */
export interface Stretch {
  from: number;
  to: number;
}

const SCHOOL: Stretch = { from: 8 * 60, to: 15 * 60 + 30 };
const FRIDAY = 5;
const CLOSE_GAMES_MIN = 240;
const AT_VENUE_MIN = { before: 60, after: 30 };
const HOME_AFTER_WAKE_MIN = 90;

const REASONS: Record<MealSlot['purpose'], MenuReason> = {
  main: 'balanced',
  snack: 'steady_snack',
  refuel: 'refuel',
  pre_workout_main: 'fuel_up',
  pre_workout_snack: 'quick_energy',
  recovery: 'rebuild',
};

export const within = (spans: readonly Stretch[], minute: number) =>
  spans.some(({ from, to }) => from <= minute && minute <= to);

function shortGapsBetweenGames({ workouts }: PlannedDay): Stretch[] {
  const games = spansOf(workouts.filter(workout => workout.game));
  return games.flatMap((game, at) => {
    const next = games[at + 1];
    return next && next.start - game.end <= CLOSE_GAMES_MIN
      ? [{ from: game.end, to: next.start }]
      : [];
  });
}

/** A weekday with a pinned lunch. */
export const isSchoolDay = ({ plan }: PlannedDay) =>
  plan.meals.some(meal => meal.slot === 'lunch' && meal.placement === 'pinned') &&
  weekdayOf(plan.date) <= FRIDAY;

/** Around each workout, between close games, and at school. */
export function timeAway(day: PlannedDay): Stretch[] {
  const leaves = toMinute(day.plan.wakeTime) + HOME_AFTER_WAKE_MIN;
  const outings = spansOf(day.workouts).map(({ start, end }) => ({
    from: Math.min(start, Math.max(start - AT_VENUE_MIN.before, leaves)),
    to: end + AT_VENUE_MIN.after,
  }));
  // Morning practice leads straight on to school.
  const school = { ...SCHOOL, from: Math.min(SCHOOL.from, ...outings.map(span => span.from)) };
  return [...outings, ...shortGapsBetweenGames(day), ...(isSchoolDay(day) ? [school] : [])];
}

/** One for each slot of the plan, in its order. */
export function occasionsOf(day: PlannedDay): Occasion[] {
  const gaps = shortGapsBetweenGames(day);
  const spansAway = timeAway(day);
  const reasonFor = ({ slot, purpose, minute }: MealSlot, away: boolean): MenuReason => {
    if (within(gaps, minute)) {
      return 'between_games';
    }
    if (slot === 'dinner' && day.gameTomorrow) {
      return 'game_tomorrow';
    }
    return purpose === 'main' && away ? 'packed_meal' : REASONS[purpose];
  };
  return day.plan.meals.map(target => {
    const away = target.time !== day.plan.wakeTime && within(spansAway, target.minute);
    return { target, away, reason: reasonFor(target, away) };
  });
}
