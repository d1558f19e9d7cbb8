import { datesFromTo, daysBetween, shiftDate, weekdayOf } from '../dates';
import { invalidField, Refusal } from '../refusal';
import {
  MAX_SERIES_DAYS,
  type Occurrence,
  type Workout,
  type WorkoutInput,
  type WorkoutPatch,
  type WorkoutScope,
} from '../schemas/workout';
import { definedOf, judgedOn, type WriteContext } from './writeContext';

const MAX_DAYS_AHEAD = 2 * MAX_SERIES_DAYS;

function assertPlannable(date: string, madeOn: string): void {
  if (date < madeOn) {
    throw invalidField(
      'date',
      'workout_in_past',
      "A workout can't be in the past. Pick today or later.",
    );
  }
  if (daysBetween(madeOn, date) > MAX_DAYS_AHEAD) {
    throw invalidField('date', 'workout_too_far', 'A workout can be at most two years ahead.');
  }
}

/** One occurrence, or one for each date of a repeat. The ids follow from the input's. */
export function newOccurrences(input: WorkoutInput, today: string): Occurrence[] {
  const { id, date, repeat, startTime, durationMin, type, intensity, game = false } = input;
  const details = { startTime, durationMin, type, intensity, game };
  assertPlannable(date, judgedOn(today, input.madeOn));
  if (!repeat) {
    return [{ id, seriesId: null, date, ...details }];
  }
  if (daysBetween(date, repeat.until) > MAX_SERIES_DAYS) {
    throw invalidField('repeat.until', 'repeat_too_long', 'A workout can repeat for up to a year.');
  }
  const dates = datesFromTo(date, repeat.until).filter(
    day => repeat.weekdays.includes(weekdayOf(day)) && !repeat.skipDates?.includes(day),
  );
  if (dates.length === 0) {
    throw invalidField(
      'repeat.until',
      'repeat_empty',
      'None of those weekdays comes before the end date.',
    );
  }
  return dates.map(day => ({ id: `${id}_${day}`, seriesId: id, date: day, ...details }));
}

export function newWorkouts(input: WorkoutInput, context: WriteContext): Workout[] {
  const owner = {
    athleteId: context.athleteId,
    teamId: null,
    teamName: null,
    createdBy: context.actorId,
  };
  return newOccurrences(input, context.today).map(occurrence => ({ ...occurrence, ...owner }));
}

/** The target, then with `following` the later repeats of it among `others`. */
export function occurrencesInScope<O extends Occurrence>(
  target: O,
  others: readonly O[],
  scope: WorkoutScope,
): O[] {
  if (scope !== 'following' || target.seriesId === null) {
    return [target];
  }
  const follows = (other: O) =>
    other.seriesId === target.seriesId && other.id !== target.id && other.date >= target.date;
  return [target, ...others.filter(follows)];
}

/** Each occurrence in scope as the patch leaves it. A new date moves all by the same number of days. */
export function editedOccurrences<O extends Occurrence>(
  target: O,
  others: readonly O[],
  patch: WorkoutPatch,
  today: string,
): O[] {
  const madeOn = judgedOn(today, patch.madeOn);
  assertNotOver(target, madeOn);
  const { date = target.date } = patch;
  assertPlannable(date, madeOn);
  const movedDays = daysBetween(target.date, date);
  const changes = definedOf(patch, ['startTime', 'durationMin', 'type', 'intensity', 'game']);
  return occurrencesInScope(target, others, patch.scope)
    .map(occurrence => ({
      ...occurrence,
      ...changes,
      date: shiftDate(occurrence.date, movedDays),
    }))
    .filter(edited => !patch.skipDates?.includes(edited.date));
}

function assertNotOver(occurrence: Occurrence, madeOn: string): void {
  if (occurrence.date < madeOn) {
    throw invalidField('date', 'workout_over', "A past workout can't be changed, only deleted.");
  }
}

/** A member's copy changes only through its team. */
export function assertOwnWorkout(workout: Workout): void {
  if (workout.teamId !== null) {
    throw new Refusal(403, 'team_workout', "Only the team's staff can change a team workout.");
  }
}
