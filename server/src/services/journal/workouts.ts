import assert from 'node:assert';
import { END_OF_TIME, shiftDate } from '@topoff/core/dates';
import { groupBy } from '@topoff/core/groupBy';
import { assertNoClash } from '@topoff/core/journal/clashes';
import {
  assertOwnWorkout,
  editedOccurrences,
  newWorkouts,
  occurrencesInScope,
} from '@topoff/core/journal/occurrences';
import { notFound } from '@topoff/core/refusal';
import type {
  Occurrence,
  Workout,
  WorkoutInput,
  WorkoutPatch,
  WorkoutScope,
} from '@topoff/core/schemas/workout';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import type { Caller } from '../access';
import { capReached, CAPS } from '../caps';
import { commitToAthlete } from '../commit';
import { isRepeatedEdit } from './replays';

/** The id has been added or deleted. */
const usedMark = (id: string) => `workout:${id}`;
/** That repeat and the following ones have been deleted. */
const endedMark = (id: string) => `workouts-from:${id}`;

/** The athletes' workouts over these dates, and a day either side for those that cross midnight. */
export function schedulesAround(
  { workouts }: Repositories,
  athleteIds: readonly string[],
  occurrences: readonly Occurrence[],
): Promise<Workout[]> {
  const dates = occurrences.map(({ date }) => date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) {
    return Promise.resolve([]);
  }
  const range = { from: shiftDate(first, -1), to: shiftDate(last, 1) };
  return workouts.inSpans(athleteIds.map(athleteId => ({ athleteId, ...range })));
}

async function saveIfFree(
  tx: Repositories,
  athleteId: string,
  planned: readonly Workout[],
): Promise<void> {
  const nearby = await schedulesAround(tx, [athleteId], planned);
  assertNoClash(planned, nearby);
  const afterSaving = new Map([...nearby, ...planned].map(each => [each.id, each]));
  const byDate = groupBy(afterSaving.values(), each => each.date);
  if (planned.some(({ date }) => (byDate.get(date)?.length ?? 0) > CAPS['workouts in a day'])) {
    throw capReached('workouts in a day');
  }
  await tx.workouts.save(planned);
}

/** Drops the repeats whose id is in use, or whose deletion arrived before they did. */
async function stillWanted(
  tx: Repositories,
  athleteId: string,
  workouts: Workout[],
): Promise<Workout[]> {
  const ids = workouts.map(workout => workout.id);
  const found = await tx.replays.find([athleteId], [...ids.map(usedMark), ...ids.map(endedMark)]);
  const marks = new Set(found.map(({ mark }) => mark));
  const taken = new Set(
    (await tx.workouts.findMany(athleteId, ids)).map(({ workout }) => workout.id),
  );
  const end = workouts.find(({ id }) => marks.has(endedMark(id)))?.date ?? END_OF_TIME;
  return workouts.filter(
    ({ id, date }) => date < end && !taken.has(id) && !marks.has(usedMark(id)),
  );
}

/** Without team copies, whose series id could be the same as one of the athlete's own. */
async function laterWorkouts(tx: Repositories, { athleteId, date }: Workout, scope: WorkoutScope) {
  const later =
    scope === 'following'
      ? await tx.workouts.inSpans([{ athleteId, from: date, to: END_OF_TIME }])
      : [];
  return later.filter(workout => workout.teamId === null);
}

/** A replay answers with the first occurrence as it now stands. */
export const planWorkout = (context: Context, caller: Caller, input: WorkoutInput) =>
  commitToAthlete(context, caller, async (tx, write) => {
    const { athleteId } = write;
    const [replayed] = await tx.replays.find([athleteId], [usedMark(input.id)]);
    // A replay was judged when it first came, and its date may have passed since.
    const workouts = newWorkouts(input, replayed ? { ...write, today: input.date } : write);
    if (!replayed) {
      await saveIfFree(tx, athleteId, await stillWanted(tx, athleteId, workouts));
      await tx.replays.add([athleteId], [usedMark(input.id)]);
    }
    const [first] = workouts;
    assert(first);
    const [stored] = await tx.workouts.findMany(athleteId, [first.id]);
    return stored?.workout ?? first;
  });

export const changeWorkout = (context: Context, caller: Caller, id: string, patch: WorkoutPatch) =>
  commitToAthlete(context, caller, async (tx, { athleteId, today }) => {
    const [found] = await tx.workouts.findMany(athleteId, [id]);
    if (found && (await isRepeatedEdit(tx, athleteId, patch.editId))) {
      return found.workout;
    }
    if (!found || found.deleted) {
      throw notFound('workout');
    }
    const { workout } = found;
    assertOwnWorkout(workout);
    const { saved, dropped } = editedOccurrences(
      workout,
      await laterWorkouts(tx, workout, patch.scope),
      patch,
      today,
    );
    await tx.workouts.remove(dropped);
    await saveIfFree(tx, athleteId, saved);
    return saved[0] ?? workout;
  });

export const cancelWorkout = (context: Context, caller: Caller, id: string, scope: WorkoutScope) =>
  commitToAthlete(context, caller, async (tx, { athleteId }) => {
    const marks = scope === 'following' ? [usedMark(id), endedMark(id)] : [usedMark(id)];
    const newMarks = await tx.replays.add([athleteId], marks);
    const [found] = await tx.workouts.findMany(athleteId, [id]);
    // "This and the following" still counts when another phone has deleted just this one.
    if (found && (!found.deleted || newMarks > 0)) {
      const { workout } = found;
      assertOwnWorkout(workout);
      await tx.workouts.remove(
        occurrencesInScope(workout, await laterWorkouts(tx, workout, scope), scope),
      );
    }
  });
