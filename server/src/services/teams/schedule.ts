import { shiftDate } from '@topoff/core/dates';
import { assertNoClash, findClashes } from '@topoff/core/journal/clashes';
import {
  editedOccurrences,
  newOccurrences,
  occurrencesInScope,
  without,
} from '@topoff/core/journal/occurrences';
import type { Actor } from '@topoff/core/permissions';
import { notFound } from '@topoff/core/refusal';
import type { TeamSchedule, TeamSchedulePreview } from '@topoff/core/schemas/team';
import type { WorkoutInput, WorkoutPatch, WorkoutScope } from '@topoff/core/schemas/workout';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import type { TeamWorkout } from '../../store/teamWorkouts';
import type { Tx } from '../commit';
import { asOccurrence, findCopies, planCopies, removeCopies, saveCopies } from './copies';
import { commitToTeam, openTeam, type OpenTeam } from './openTeam';

type ScheduleChange = { add: WorkoutInput } | { workoutId: string; patch: WorkoutPatch };

export async function requireWorkout({ teamWorkouts }: Repositories, teamId: string, id: string) {
  const workout = await teamWorkouts.find(teamId, id);
  if (!workout) {
    throw notFound('workout');
  }
  return workout;
}

async function changedWorkouts(
  repositories: Repositories,
  actor: Actor,
  { id: teamId, today }: OpenTeam,
  calendar: readonly TeamWorkout[],
  change: ScheduleChange,
): Promise<{ workouts: TeamWorkout[]; dropped?: TeamWorkout[]; replayed?: true }> {
  if ('patch' in change) {
    const target = await requireWorkout(repositories, teamId, change.workoutId);
    const { saved, dropped } = editedOccurrences(target, calendar, change.patch, today);
    // An added repeat takes after the target in all but its excuses.
    const excuses = new Map(calendar.map(({ id, excusedIds }) => [id, excusedIds]));
    const workouts = saved.map(one => ({ ...one, excusedIds: excuses.get(one.id) ?? [] }));
    return { workouts, dropped };
  }
  const { id } = change.add;
  if (await repositories.teamWorkouts.hasHad(teamId, id)) {
    return { workouts: calendar.filter(w => w.id === id || w.seriesId === id), replayed: true };
  }
  const origin = { teamId, createdBy: actor.id, excusedIds: [] };
  return { workouts: newOccurrences(change.add, today).map(added => ({ ...added, ...origin })) };
}

/** All that a change would do. The preview and the save share it, so they can't disagree. */
async function draft(
  repositories: Repositories,
  actor: Actor,
  team: OpenTeam,
  change: ScheduleChange,
) {
  const yesterday = shiftDate(team.today, -1);
  const calendar = await repositories.teamWorkouts.from([{ teamId: team.id, date: yesterday }]);
  const {
    workouts,
    dropped = [],
    replayed,
  } = await changedWorkouts(repositories, actor, team, calendar, change);
  const ids = new Set(workouts.map(({ id }) => id));
  const replaced = [...calendar.filter(({ id }) => ids.has(id)), ...dropped];
  const plan = await planCopies(repositories, team, team.memberIds, workouts, replaced);

  const names = new Map(team.visible.map(member => [member.athleteId, member.displayName]));
  const clashes = plan.clashes.flatMap(({ athleteId, planned, existing: { type, startTime } }) => {
    const displayName = names.get(athleteId);
    return displayName ? { athleteId, displayName, date: planned.date, type, startTime } : [];
  });
  clashes.sort(
    (a, b) => a.date.localeCompare(b.date) || a.displayName.localeCompare(b.displayName),
  );
  const reply = { workouts: workouts.map(asOccurrence), clashes };
  return { calendar: without(calendar, dropped), workouts, dropped, replayed, plan, reply };
}

export async function previewChange(
  context: Context,
  actor: Actor,
  teamId: string,
  change: ScheduleChange,
): Promise<TeamSchedulePreview> {
  const team = await openTeam(context, context.store, actor, teamId);
  const { calendar, workouts, reply } = await draft(context.store, actor, team, change);
  const teamClashDates = findClashes(workouts, calendar).map(({ planned }) => planned.date);
  return { ...reply, teamClashDates };
}

async function takeOff(tx: Tx, team: OpenTeam, workouts: readonly TeamWorkout[]): Promise<void> {
  const ids = workouts.map(({ id }) => id);
  await tx.teamWorkouts.remove(team.id, ids);
  await removeCopies(tx, await findCopies(tx, team.id, team.memberIds, workouts));
}

export function saveChange(
  context: Context,
  actor: Actor,
  teamId: string,
  change: ScheduleChange,
): Promise<TeamSchedule> {
  return commitToTeam(context, actor, teamId, async (tx, team) => {
    const { calendar, workouts, dropped, replayed, plan, reply } = await draft(
      tx,
      actor,
      team,
      change,
    );
    if (!replayed) {
      assertNoClash(workouts, calendar);
      await takeOff(tx, team, dropped);
      await tx.teamWorkouts.save(workouts);
      await saveCopies(tx, plan);
    }
    return reply;
  });
}

export function cancelWorkouts(
  context: Context,
  actor: Actor,
  { id: teamId, itemId }: { id: string; itemId: string },
  scope: WorkoutScope,
): Promise<void> {
  return commitToTeam(context, actor, teamId, async (tx, team) => {
    const target = await tx.teamWorkouts.find(teamId, itemId);
    if (target) {
      const later = await tx.teamWorkouts.from([{ teamId, date: target.date }]);
      await takeOff(tx, team, occurrencesInScope(target, later, scope));
    }
  });
}
