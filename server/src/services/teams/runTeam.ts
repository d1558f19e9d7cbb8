import { randomUUID } from 'node:crypto';
import type { Actor } from '@topoff/core/permissions';
import { invalidField, notFound, Refusal } from '@topoff/core/refusal';
import type { Invite } from '@topoff/core/schemas/link';
import type { NewTeam } from '@topoff/core/schemas/team';
import type { Context } from '../../context';
import { athleteIdsOf } from '../access';
import { commit, type Tx } from '../commit';
import { isLive, issueCode, limitInvites } from '../links/codes';
import { announceAround, settleLinks } from '../links/settleLinks';
import { dropMembers, staffDecision } from './membership';
import { assertOwner, athletesOn, commitToTeam, requireTeam, type OpenTeam } from './openTeam';

const commitAsOwner: typeof commitToTeam = (context, actor, id, work) =>
  commitToTeam(context, actor, id, (tx, team) => {
    assertOwner(actor, team);
    return work(tx, team);
  });

export function startTeam(
  context: Context,
  actor: Actor,
  { id = randomUUID(), name }: NewTeam,
): Promise<string> {
  const createdAt = context.clock.now().toISOString();
  return commit(context, async tx => {
    if (await tx.teams.add({ id, name, ownerId: actor.id, createdAt })) {
      await issueCode(context, tx, 'team', { teamId: id });
      tx.accountsChanged([actor.id]);
    } else if ((await tx.teams.find(id))?.ownerId !== actor.id) {
      throw new Refusal(409, 'id_taken', 'Another team already has that id.');
    }
    return id;
  });
}

export function rename(context: Context, actor: Actor, id: string, name: string): Promise<void> {
  return commitAsOwner(context, actor, id, async (tx, team) => {
    tx.athletesChanged(await tx.days.touchTeam(id));
    await tx.teams.update(id, { name });
    await announceAround(tx, athletesOn(team));
  });
}

/** Members keep the workouts that they have done, as their own. */
export async function dissolve(context: Context, tx: Tx, team: OpenTeam): Promise<void> {
  await dropMembers(tx, team, team.members);
  tx.athletesChanged(await tx.days.touchTeam(team.id));
  await tx.teams.remove(team.id);
  await settleLinks(context, tx, athletesOn(team));
}

export const endTeam = (context: Context, actor: Actor, id: string) =>
  commitAsOwner(context, actor, id, (tx, team) => dissolve(context, tx, team));

export function renewCode(context: Context, actor: Actor, id: string): Promise<Invite> {
  return commitAsOwner(context, actor, id, async tx => {
    await tx.codes.removeOf('team', 'teamId', id);
    return issueCode(context, tx, 'team', { teamId: id });
  });
}

export function dismissMember(context: Context, actor: Actor, id: string, athleteId: string) {
  return commitAsOwner(context, actor, id, async (tx, team) => {
    const member = team.members.find(standing => standing.athleteId === athleteId);
    if (!member) {
      throw notFound('member');
    }
    await dropMembers(tx, team, [member]);
    await settleLinks(context, tx, [athleteId]);
  });
}

export function dismissHiddenMembers(context: Context, actor: Actor, id: string) {
  return commitAsOwner(context, actor, id, async (tx, team) => {
    const hidden = team.members.filter(member => !team.visible.includes(member));
    await dropMembers(tx, team, hidden);
    await settleLinks(context, tx, athleteIdsOf(hidden));
  });
}

export async function inviteToStaff(context: Context, actor: Actor, id: string): Promise<Invite> {
  await limitInvites(context, actor);
  return commitAsOwner(context, actor, id, tx =>
    issueCode(context, tx, 'colleague', { teamId: id, issuerId: actor.id }),
  );
}

export async function staffCodes(context: Context, actor: Actor, id: string): Promise<Invite[]> {
  assertOwner(actor, await requireTeam(context.store, actor, id));
  return (await context.store.codes.of('colleague', 'teamId', [id]))
    .filter(record => isLive(context, record))
    .map(({ code, expiresAt }) => ({ code, expiresAt }))
    .sort((a, b) => a.expiresAt.localeCompare(b.expiresAt));
}

export const withdrawStaffCodes = (context: Context, actor: Actor, id: string) =>
  commitAsOwner(context, actor, id, tx => tx.codes.removeOf('colleague', 'teamId', id));

export function dismissColleague(context: Context, actor: Actor, id: string, userId: string) {
  const commitChange = userId === actor.id ? commitToTeam : commitAsOwner;
  return commitChange(context, actor, id, async (tx, team) => {
    if (userId === team.ownerId) {
      throw new Refusal(409, 'owner_stays', 'Hand the team on, or delete it, before you leave.');
    }
    await tx.teams.strike(id, 'staffIds', [userId]);
    await settleLinks(context, tx, team.memberIds);
  });
}

/** It gives no access: members who haven't approved the new owner are asked again. */
export function handOn(context: Context, actor: Actor, id: string, ownerId: string) {
  return commitAsOwner(context, actor, id, async (tx, team) => {
    if (!team.staffIds.includes(ownerId)) {
      throw invalidField('userId', 'not_a_colleague', "Pick someone from the team's staff.");
    }
    await tx.teams.update(id, { ownerId });
    await tx.codes.removeOf('colleague', 'teamId', id);
    const athleteIds = athletesOn(team);
    const requests = athleteIds.map(athleteId => staffDecision(athleteId, ownerId, 'ask_again'));
    await settleLinks(context, tx, athleteIds, requests);
  });
}
