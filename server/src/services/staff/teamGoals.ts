import type { Actor } from '@topoff/core/permissions';
import type { GoalInput } from '@topoff/core/schemas/goal';
import type { TeamGoalReport } from '@topoff/core/schemas/teamGoal';
import type { Context } from '../../context';
import { lockAudience } from './audience';
import { commit } from '../commit';
import { setGoals } from '../journal/goals';

export function setTeamGoal(
  context: Context,
  actor: Actor,
  teamId: string,
  input: GoalInput,
): Promise<TeamGoalReport> {
  const now = context.clock.now().toISOString();
  return commit(context, async tx => {
    const members = await lockAudience(context, tx, actor, { teamId });
    const writes = members.flatMap(({ athleteId, today }) =>
      today ? { athleteId, today, actorId: actor.id, now } : [],
    );
    const refusals = new Map(
      (await setGoals(tx, input, writes)).map(({ athleteId, refusal }) => [athleteId, refusal]),
    );
    const refused = members.flatMap(({ athleteId, displayName }) => {
      const refusal = refusals.get(athleteId);
      return refusal
        ? { athleteId, displayName, code: refusal.code, message: refusal.message }
        : [];
    });
    return { setCount: members.length - refused.length, refused };
  });
}
