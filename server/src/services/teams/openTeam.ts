import { earliestDateAt } from '@topoff/core/dates';
import { may } from '@topoff/core/links/authority';
import type { TeamRecord } from '@topoff/core/links/records';
import type { Actor } from '@topoff/core/permissions';
import { notFound, Refusal } from '@topoff/core/refusal';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import { commit, type Tx } from '../commit';
import { byName, readStandings, type NamedStanding, type Standings } from '../links/standings';

/** A team as one of its staff finds it. */
export interface OpenTeam extends TeamRecord {
  members: NamedStanding[];
  /** The members whom this person may see, by name. Nothing about the rest may reach a reply. */
  visible: NamedStanding[];
  /** The earliest of the members' dates. */
  today: string;
}

export function viewTeam(
  { clock }: Context,
  actor: Actor,
  team: TeamRecord,
  standings: Standings,
): OpenTeam {
  const members = team.memberIds.flatMap(id => standings.get(id) ?? []);
  const visible = members.filter(member => may(actor, 'viewAthlete', member)).sort(byName);
  const [earliest] = members.map(member => member.today).sort();
  // An empty team has no zone, so a date counts as past only once it is past everywhere.
  const today = earliest ?? earliestDateAt(clock.now().getTime());
  return { ...team, members, visible, today };
}

export async function requireTeam({ teams }: Repositories, actor: Actor, id: string) {
  const team = await teams.find(id);
  if (!team?.staffIds.includes(actor.id)) {
    throw notFound('team');
  }
  return team;
}

export async function openTeam(
  context: Context,
  repositories: Repositories,
  actor: Actor,
  id: string,
): Promise<OpenTeam> {
  const team = await requireTeam(repositories, actor, id);
  return viewTeam(context, actor, team, await readStandings(context, repositories, team.memberIds));
}

export const athletesOn = (team: TeamRecord) => [...team.memberIds, ...team.applicantIds];

/** A change to a team, under its lock and its athletes'. */
export function commitToTeam<Result>(
  context: Context,
  actor: Actor,
  id: string,
  work: (tx: Tx, team: OpenTeam) => Promise<Result>,
): Promise<Result> {
  return commit(context, async tx => {
    await tx.teams.lock([id]);
    await tx.athletes.lock(athletesOn(await requireTeam(tx, actor, id)));
    // Read again, since a member may have left while we waited for their lock.
    const team = await openTeam(context, tx, actor, id);
    tx.accountsChanged(team.staffIds);
    return work(tx, team);
  });
}

export function assertOwner(actor: Actor, team: TeamRecord): void {
  if (team.ownerId !== actor.id) {
    throw new Refusal(403, 'not_team_owner', "Only the team's owner can do this.");
  }
}
