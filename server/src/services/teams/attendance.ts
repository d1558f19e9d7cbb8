import type { Actor } from '@topoff/core/permissions';
import { notFound, Refusal } from '@topoff/core/refusal';
import type { Attendance } from '@topoff/core/schemas/team';
import type { Context } from '../../context';
import { personOf } from '../links/standings';
import { asOccurrence, findCopies, planCopies, removeCopies, saveCopies } from './copies';
import { commitToTeam, openTeam } from './openTeam';
import { requireWorkout } from './schedule';

interface WorkoutPath {
  id: string;
  itemId: string;
}

export async function readAttendance(
  context: Context,
  actor: Actor,
  { id, itemId }: WorkoutPath,
): Promise<Attendance> {
  const { store } = context;
  const team = await openTeam(context, store, actor, id);
  const workout = await requireWorkout(store, id, itemId);
  const copies = await findCopies(store, id, team.memberIds, [workout]);
  const statuses = new Map<string, 'going' | 'excused'>([
    ...copies.map(copy => [copy.athleteId, 'going'] as const),
    ...workout.excusedIds.map(athleteId => [athleteId, 'excused'] as const),
  ]);
  return {
    workout: asOccurrence(workout),
    members: team.visible.map(member => ({
      ...personOf(member),
      status: statuses.get(member.athleteId) ?? 'left_out',
    })),
  };
}

export function excuse(
  context: Context,
  actor: Actor,
  { id, itemId, athleteId }: WorkoutPath & { athleteId: string },
  excused: boolean,
): Promise<void> {
  return commitToTeam(context, actor, id, async (tx, team) => {
    const workout = await requireWorkout(tx, id, itemId);
    const member = team.visible.find(standing => standing.athleteId === athleteId);
    if (!member) {
      throw notFound('member');
    }
    await tx.teamWorkouts.setExcused(id, itemId, athleteId, excused);
    if (excused) {
      return removeCopies(tx, await findCopies(tx, id, [athleteId], [workout]));
    }
    const plan = await planCopies(tx, team, [athleteId], [{ ...workout, excusedIds: [] }]);
    const other = plan.clashes[0]?.existing;
    if (other) {
      const message = `${member.displayName} already has ${other.type} at that time.`;
      throw new Refusal(409, 'workout_clash', message);
    }
    return saveCopies(tx, plan);
  });
}
