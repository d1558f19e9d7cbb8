import { isKnownTo, mayApprove, mayUnlink } from '@topoff/core/links/authority';
import { tiesBetween } from '@topoff/core/links/settle';
import type { Actor } from '@topoff/core/permissions';
import { linkSchema, type Access, type LinkView } from '@topoff/core/schemas/link';
import type { Context } from '../../context';
import { athletesLinkedTo, readStandings } from './standings';

const byNames = (a: LinkView, b: LinkView) =>
  a.athleteName.localeCompare(b.athleteName) || a.supervisorName.localeCompare(b.supervisorName);

/** All of these athletes' links that the actor may know of. */
export async function accessTo(
  context: Context,
  actor: Actor,
  athleteIds: readonly string[],
): Promise<Access> {
  const { store } = context;
  const [standings, teams] = await Promise.all([
    readStandings(context, store, athleteIds),
    store.teams.ofAthletes(athleteIds),
  ]);
  const known = [...standings.values()].flatMap(athlete =>
    athlete.links.filter(link => isKnownTo(actor, link, athlete)).map(link => ({ athlete, link })),
  );
  const adults = await store.accounts.people(known.map(({ link }) => link.supervisorId));

  const views = known.flatMap(({ athlete, link }): LinkView | [] => {
    const supervisor = adults.get(link.supervisorId);
    if (!supervisor) {
      return [];
    }
    const ties = tiesBetween(link.athleteId, link.supervisorId, teams);
    const open = link.status !== 'active' || ties.some(tie => tie.joining);
    return {
      ...linkSchema.parse(link),
      athleteName: athlete.displayName,
      supervisorName: supervisor.displayName,
      supervisorRole: supervisor.role,
      teams: ties.map(({ team, ...tie }) => ({ name: team.name, ...tie })),
      canApprove: open && mayApprove(actor, athlete),
      canUnlink: mayUnlink(actor, link, athlete),
    };
  });
  views.sort(byNames);
  return {
    items: views.filter(view => view.status === 'active'),
    requests: views.filter(view => view.status === 'invited' || view.teams.some(t => t.joining)),
    declined: views.filter(view => view.status === 'revoked'),
    teams: teams.flatMap(({ id, name, ownerId, memberIds }) => {
      const ownerName = adults.get(ownerId)?.displayName;
      const joined = memberIds.some(memberId => standings.has(memberId));
      return ownerName && joined ? { id, name, ownerName } : [];
    }),
  };
}

export async function ownAccess(context: Context, actor: Actor): Promise<Access> {
  if (actor.role === 'athlete') {
    return accessTo(context, actor, [actor.id]);
  }
  const athleteIds = await athletesLinkedTo(context.store, actor.id);
  const { items, requests } = await accessTo(context, actor, athleteIds);
  const own = items.filter(link => link.supervisorId === actor.id);
  return { items: own, requests, declined: [], teams: [] };
}
