import { goalProgress, goalsRange } from '@topoff/core/goals/goalProgress';
import { assertGoalAllowed, firstWeekOf } from '@topoff/core/goals/newGoal';
import { groupBy } from '@topoff/core/groupBy';
import type { WriteContext } from '@topoff/core/journal/writeContext';
import { Refusal } from '@topoff/core/refusal';
import type { Goal, GoalInput, GoalProgress } from '@topoff/core/schemas/goal';
import type { Context } from '../../context';
import type { GoalRecord } from '../../store/goals';
import type { Repositories } from '../../store/store';
import { athleteIdsOf, noProfile, writeContextOf, type Caller } from '../access';
import { requireAthlete } from '../athletes';
import { capReached, CAPS } from '../caps';
import { commitToAthlete, type Tx } from '../commit';
import { summarize } from './history';

/** The id has been added or deleted. */
const usedMark = (id: string) => `goal:${id}`;

const recordOf = (input: GoalInput, { athleteId, actorId }: WriteContext): GoalRecord => ({
  ...input,
  endDate: input.endDate ?? null,
  athleteId,
  setBy: actorId,
});

/** Sets one goal for each of some locked athletes, and returns those for whom it was refused. */
export async function setGoals(tx: Tx, input: GoalInput, writes: readonly WriteContext[]) {
  const athleteIds = athleteIdsOf(writes);
  const marks = await tx.replays.find(athleteIds, [usedMark(input.id)]);
  const replayed = new Set(athleteIdsOf(marks));
  const weeks = await tx.journals.totals(
    athleteIds.map(athleteId => ({ athleteId, ...firstWeekOf(input) })),
  );
  const weekOf = new Map(weeks.map(week => [week.athleteId, week]));
  const goalsOf = groupBy(await tx.goals.list(...athleteIds), goal => goal.athleteId);

  function assertSettable({ athleteId, today }: WriteContext): void {
    const week = weekOf.get(athleteId);
    if (!week) {
      throw noProfile();
    }
    if ((goalsOf.get(athleteId)?.length ?? 0) >= CAPS.goals) {
      throw capReached('goals');
    }
    const workouts = week.days.flatMap(day =>
      day.workouts.map(workout => ({ ...workout, date: day.date })),
    );
    assertGoalAllowed(input, { today, bases: week.bases, workouts });
  }

  const accepted: GoalRecord[] = [];
  const refused: { athleteId: string; refusal: Refusal }[] = [];
  for (const write of writes.filter(({ athleteId }) => !replayed.has(athleteId))) {
    try {
      assertSettable(write);
      accepted.push(recordOf(input, write));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      refused.push({ athleteId: write.athleteId, refusal: error });
    }
  }
  const acceptedIds = athleteIdsOf(accepted);
  await tx.goals.add(accepted);
  await tx.replays.add(acceptedIds, [usedMark(input.id)]);
  tx.athletesChanged(acceptedIds);
  return refused;
}

/** Reads the days that the goals cover once, and returns what measures a goal against them. */
async function progressMeter(
  store: Repositories,
  { athleteId, today }: WriteContext,
  goals: Goal[],
) {
  const { profile } = await requireAthlete(store, athleteId);
  const range = goalsRange(goals, today);
  const summaries = range && (await summarize(store, [{ athleteId, ...range }])).get(athleteId);
  return (goal: Goal) =>
    goalProgress(goal, summaries ?? [], { today, birthDate: profile.birthDate });
}

export async function readGoals(context: Context, caller: Caller): Promise<GoalProgress[]> {
  const athlete = writeContextOf(context, caller);
  const goals = await context.store.goals.list(athlete.athleteId);
  return goals.map(await progressMeter(context.store, athlete, goals));
}

/** A replay answers with the goal as it now stands, or as it was sent if it has been removed. */
export const setGoal = (context: Context, caller: Caller, input: GoalInput) =>
  commitToAthlete(context, caller, async (tx, write) => {
    const [refused] = await setGoals(tx, input, [write]);
    if (refused) {
      throw refused.refusal;
    }
    const stored = (await tx.goals.list(write.athleteId)).find(({ id }) => id === input.id);
    const goal = stored ?? { ...recordOf(input, write), setByName: caller.actor.displayName };
    const measure = await progressMeter(tx, write, [goal]);
    return measure(goal);
  });

export const removeGoal = (context: Context, caller: Caller, id: string) =>
  commitToAthlete(context, caller, async (tx, { athleteId }) => {
    await tx.replays.add([athleteId], [usedMark(id)]);
    await tx.goals.remove(athleteId, id);
  });
