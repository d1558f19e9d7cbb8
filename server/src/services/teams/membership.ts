import { END_OF_TIME } from '@topoff/core/dates';
import { codeRefusal } from '@topoff/core/links/codes';
import type { LinkRecord, TeamRecord } from '@topoff/core/links/records';
import type { Decision } from '@topoff/core/links/settle';
import { isAhead } from '@topoff/core/links/teamCopies';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { commitToAthlete, type Tx } from '../commit';
import { settleLinks, type LinkDecision } from '../links/settleLinks';
import { readStandings, type NamedStanding } from '../links/standings';
import { planCopies, removeCopies, saveCopies } from './copies';

export const staffDecision = (
  athleteId: string,
  supervisorId: string,
  decision: Decision,
): LinkDecision => ({ athleteId, supervisorId, kind: 'staff', decision });

export async function addMember(
  context: Context,
  tx: Tx,
  team: TeamRecord,
  { athleteId, today }: NamedStanding,
): Promise<LinkRecord[]> {
  await tx.teams.strike(team.id, 'applicantIds', [athleteId]);
  await tx.teams.enlist(team.id, 'memberIds', athleteId);
  const coming = await tx.teamWorkouts.from([{ teamId: team.id, date: today }]);
  await saveCopies(tx, await planCopies(tx, team, [athleteId], coming));
  const joined = staffDecision(athleteId, team.ownerId, { joinedTeamId: team.id });
  return settleLinks(context, tx, [athleteId], [joined]);
}

export async function applyToJoin(
  context: Context,
  tx: Tx,
  team: TeamRecord,
  { athleteId }: NamedStanding,
): Promise<LinkRecord[]> {
  if (!team.memberIds.includes(athleteId)) {
    await tx.teams.enlist(team.id, 'applicantIds', athleteId);
  }
  const asked = staffDecision(athleteId, team.ownerId, 'ask_again');
  return settleLinks(context, tx, [athleteId], [asked]);
}

/** Takes members or applicants off a team, with its coming workouts. Settle their links next. */
export async function dropMembers(
  tx: Tx,
  team: TeamRecord,
  athletes: readonly NamedStanding[],
): Promise<void> {
  const clocks = new Map(athletes.map(({ athleteId, now }) => [athleteId, now]));
  await tx.teams.strike(team.id, 'memberIds', [...clocks.keys()]);
  await tx.teams.strike(team.id, 'applicantIds', [...clocks.keys()]);
  const scheduled = await tx.workouts.inSpans(
    athletes.map(({ athleteId, today }) => ({ athleteId, from: today, to: END_OF_TIME })),
  );
  const lost = scheduled.filter(workout => {
    const now = clocks.get(workout.athleteId);
    return workout.teamId === team.id && now && isAhead(workout, now);
  });
  await removeCopies(tx, lost);
  tx.accountsChanged(team.staffIds);
}

export function leave(context: Context, caller: Caller, teamId: string): Promise<void> {
  return commitToAthlete(context, caller, async (tx, { athleteId }) => {
    const team = (await tx.teams.ofAthletes([athleteId])).find(({ id }) => id === teamId);
    if (team) {
      await dropMembers(tx, team, [...(await readStandings(context, tx, [athleteId])).values()]);
      await settleLinks(context, tx, [athleteId]);
    }
  });
}

/** Each member then gets a request for a link. */
export async function addColleague(
  context: Context,
  tx: Tx,
  team: TeamRecord,
  userId: string,
): Promise<void> {
  if (team.staffIds.includes(userId)) {
    throw codeRefusal(409, 'already_linked', "You're already on this team's staff.");
  }
  await tx.athletes.lock(team.memberIds);
  await tx.teams.enlist(team.id, 'staffIds', userId);
  await settleLinks(context, tx, team.memberIds);
  tx.accountsChanged([...team.staffIds, userId]);
}
