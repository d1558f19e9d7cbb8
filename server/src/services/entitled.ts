import type { Action, Actor } from '@topoff/core/permissions';
import type { Coverage } from '@topoff/core/schemas/billing';
import { covers, coversAnything } from '@topoff/core/staff/coverage';
import type { Context } from '../context';

/** The teams that a user helps to run, and where the team features are unlocked for them. */
export async function coverageOf({ store, clock }: Context, userId: string) {
  const teams = await store.teams.ofStaff(userId);
  const entitled = await store.entitlements.entitledAmong(
    [userId, ...teams.map(team => team.ownerId)],
    clock.now().toISOString(),
  );
  const coverage: Coverage = {
    own: entitled.includes(userId),
    teamIds: teams.filter(team => entitled.includes(team.ownerId)).map(team => team.id),
  };
  return { teams, coverage };
}
export type TeamsAndCoverage = Awaited<ReturnType<typeof coverageOf>>;

/** Whether an entitlement covers a paid action. `id` is the route's athlete or team, if any. */
export async function isEntitled(
  context: Context,
  actor: Actor,
  action: Action,
  id = '',
): Promise<boolean> {
  const { teams, coverage } = await coverageOf(context, actor.id);
  if (action === 'editTemplates') {
    return coversAnything(coverage);
  }
  const athletesTeams = teams.filter(team => team.memberIds.includes(id)).map(team => team.id);
  return covers(coverage, action === 'runTeams' ? [id] : athletesTeams);
}
