import type { TeamRecord } from '@topoff/core/links/records';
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

/** Returns the way to look up which of these teams an athlete is on. */
export function membershipsIn(teams: readonly TeamRecord[]): (athleteId: string) => string[] {
  const teamIds = new Map<string, string[]>();
  const of = (athleteId: string) => teamIds.get(athleteId) ?? [];
  for (const team of teams) {
    team.memberIds.forEach(athleteId => teamIds.set(athleteId, [...of(athleteId), team.id]));
  }
  return of;
}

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
  return covers(coverage, action === 'runTeams' ? [id] : membershipsIn(teams)(id));
}
