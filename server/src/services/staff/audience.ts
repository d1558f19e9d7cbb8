import { assertAllowed, denialOf, type Action, type Actor } from '@topoff/core/permissions';
import { Refusal } from '@topoff/core/refusal';
import type { Audience, NamedAthlete } from '@topoff/core/schemas/audience';
import type { Coverage } from '@topoff/core/schemas/billing';
import { covers } from '@topoff/core/staff/coverage';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import { subjectOf, type DatedSubject } from '../access';
import { requireTeam } from '../teams/openTeam';

export interface AudienceMember extends DatedSubject, NamedAthlete {
  /** Among the actor's teams. */
  teamIds: string[];
}

/** Those of the athletes to whom the actor is linked, by name. */
async function linkedAmong(
  { clock }: Context,
  store: Repositories,
  actor: Actor,
  athleteIds: readonly string[],
): Promise<AudienceMember[]> {
  const found = await store.access.subjects(actor.id, athleteIds);
  const factsById = new Map(found.map(facts => [facts.athleteId, facts]));
  const entries = await store.follows.rosterEntries([actor.id], athleteIds);
  return entries.flatMap(({ athleteId, displayName, teamIds }) => {
    const facts = factsById.get(athleteId);
    return facts ? { ...subjectOf(facts, clock.now()), displayName, teamIds } : [];
  });
}

const visibleTo = (actor: Actor) => (subject: AudienceMember) =>
  denialOf(actor, 'viewAthlete', { subject }) === null;

/** A team's name, and the members whom the actor may see. */
export async function visibleMembersOf(context: Context, actor: Actor, teamId: string) {
  const { name, memberIds } = await requireTeam(context.store, actor, teamId);
  const linked = await linkedAmong(context, context.store, actor, memberIds);
  const athletes = linked
    .filter(visibleTo(actor))
    .flatMap(({ athleteId, displayName, today }) =>
      today ? { athleteId, displayName, today } : [],
    );
  return { name, athletes };
}

/**
 * The athletes whom a write is for, locked against an unlink. A team's members whom the actor may
 * not see are left out, while an athlete who was picked and may not be seen is a refusal.
 */
export async function lockAudience(
  context: Context,
  tx: Repositories,
  actor: Actor,
  { teamId, athleteIds: picked = [] }: Audience,
): Promise<AudienceMember[]> {
  const ids = teamId ? (await requireTeam(tx, actor, teamId)).memberIds : picked;
  await tx.athletes.lock(ids);
  const linked = await linkedAmong(context, tx, actor, ids);
  const byId = new Map(linked.map(member => [member.athleteId, member]));
  picked.forEach(id => assertAllowed(actor, 'viewAthlete', { subject: byId.get(id) }));
  const members = linked.filter(visibleTo(actor));
  if (members.length === 0) {
    throw new Refusal(409, 'nobody_to_reach', "You aren't linked to anyone on this team yet.");
  }
  return members;
}

export function assertAllowedForEach(
  actor: Actor,
  action: Action,
  members: readonly AudienceMember[],
  coverage: Coverage,
): void {
  for (const subject of members) {
    assertAllowed(actor, action, { subject, entitled: covers(coverage, subject.teamIds) });
  }
}
