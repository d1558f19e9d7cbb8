import { daysBetween, shiftDate } from '../dates';
import { invalidField, Refusal } from '../refusal';
import {
  MAX_SERIES_DAYS,
  type Occurrence,
  type Workout,
  type WorkoutInput,
  type WorkoutPatch,
  type WorkoutScope,
} from '../schemas/workout';
import { datesOfRepeat, repeatId, reshaped } from './series';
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
  return datesOfRepeat(date, repeat, repeat.skipDates).map(day => ({
    id: repeatId(id, day),
    seriesId: id,
    date: day,
    ...details,
  }));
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

export interface CalendarEdit<O> {
  saved: O[];
  /** The repeats, as they were, that new weekdays or an earlier end leave out. */
  dropped: O[];
}

/** What a patch does to the occurrences in its scope. A new date moves all by the same number of days. */
export function editedOccurrences<O extends Occurrence>(
  target: O,
  others: readonly O[],
  patch: WorkoutPatch,
  today: string,
): CalendarEdit<O> {
  const madeOn = judgedOn(today, patch.madeOn);
  assertNotOver(target, madeOn);
  const { date = target.date } = patch;
  assertPlannable(date, madeOn);
  const movedDays = daysBetween(target.date, date);
  const changes = definedOf(patch, ['startTime', 'durationMin', 'type', 'intensity', 'game']);
  const edit = (one: O): O => ({ ...one, ...changes, date: shiftDate(one.date, movedDays) });
  const before = occurrencesInScope(target, others, patch.scope);
  if (patch.repeat && (patch.scope !== 'following' || target.seriesId === null)) {
    const message = 'Days and an end date can be changed only for a repeat and the following ones.';
    throw invalidField('repeat', 'not_a_series', message);
  }
  const after = patch.repeat
    ? reshaped(edit(target), before.slice(1).map(edit), patch.repeat)
    : before.map(edit);
  return {
    saved: after.filter(one => !patch.skipDates?.includes(one.date)),
    dropped: without(before, after),
  };
}

export function without<O extends Occurrence>(all: readonly O[], gone: readonly Occurrence[]): O[] {
  const ids = new Set(gone.map(({ id }) => id));
  return all.filter(({ id }) => !ids.has(id));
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
