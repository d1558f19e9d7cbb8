import { assertNotLastParent, mayApprove, mayUnlink } from '@topoff/core/links/authority';
import { isActive, linkTo } from '@topoff/core/links/records';
import { tiesBetween } from '@topoff/core/links/settle';
import { forbidden, type Actor } from '@topoff/core/permissions';
import { notFound, Refusal } from '@topoff/core/refusal';
import type { Context } from '../../context';
import { commit, type Tx } from '../commit';
import { addMember, dropMembers } from '../teams/membership';
import { settleLinks } from './settleLinks';
import { lockStanding } from './standings';

async function lockLink(context: Context, tx: Tx, actor: Actor, id: string) {
  const found = await tx.links.find(id);
  if (!found) {
    throw notFound('link');
  }
  const { athleteId, supervisorId } = found;
  const readTies = async () =>
    tiesBetween(athleteId, supervisorId, await tx.teams.ofAthletes([athleteId]));
  await tx.teams.lock((await readTies()).map(tie => tie.team.id));
  const athlete = await lockStanding(context, tx, athleteId);
  const link = athlete?.links.find(current => current.id === id);
  const isParty = [athleteId, supervisorId].includes(actor.id);
  if (!athlete || !link || !(isParty || linkTo(athlete, actor.id)?.kind === 'parent')) {
    throw notFound('link');
  }
  return { athlete, link, ties: await readTies() };
}

export function approveRequest(context: Context, actor: Actor, id: string): Promise<void> {
  return commit(context, async tx => {
    const { athlete, link, ties } = await lockLink(context, tx, actor, id);
    if (!mayApprove(actor, athlete)) {
      const message = "Only the athlete, or a young child's parent, can approve this.";
      throw new Refusal(403, 'not_allowed', message);
    }
    if (!isActive(link)) {
      await settleLinks(context, tx, [link.athleteId], [{ ...link, decision: 'approve' }]);
    }
    for (const { team } of ties.filter(tie => tie.joining)) {
      await addMember(context, tx, team, athlete);
    }
  });
}

/** Ends a link, or with `requestOnly` just what about it waits for approval. */
export function endLink(
  context: Context,
  actor: Actor,
  id: string,
  { requestOnly = false } = {},
): Promise<void> {
  return commit(context, async tx => {
    const { athlete, link, ties } = await lockLink(context, tx, actor, id);
    if (!mayUnlink(actor, link, athlete)) {
      throw forbidden('not_allowed');
    }
    const stays = requestOnly && isActive(link);
    if (!stays) {
      assertNotLastParent(link.supervisorId, athlete, athlete.displayName);
    }
    for (const { team } of ties.filter(tie => (stays ? tie.joining : tie.owned))) {
      await dropMembers(tx, team, [athlete]);
    }
    const decisions = stays ? [] : [{ ...link, decision: 'revoke' as const }];
    await settleLinks(context, tx, [link.athleteId], decisions);
  });
}
