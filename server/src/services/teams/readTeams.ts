import { shiftDate } from '@topoff/core/dates';
import { may } from '@topoff/core/links/authority';
import { isAhead } from '@topoff/core/links/teamCopies';
import type { Actor } from '@topoff/core/permissions';
import type { Coverage } from '@topoff/core/schemas/billing';
import { TEAM_HISTORY_DAYS, type Team, type TeamDetail } from '@topoff/core/schemas/team';
import { covers } from '@topoff/core/staff/coverage';
import type { Context } from '../../context';
import { coverageOf, type TeamsAndCoverage } from '../entitled';
import { isLive } from '../links/codes';
import { personOf, readStandings } from '../links/standings';
import { asOccurrence } from './copies';
import { openTeam, viewTeam, type OpenTeam } from './openTeam';

/** Counted from midnight, so some may already have started. */
const WORKOUTS_TO_FIND_NEXT = 8;

/** Loads what these teams' replies need, in as many queries for fifty as for one. */
async function loadFacts(
  context: Context,
  teams: OpenTeam[],
  coverage: Coverage,
  { daysBack = 0, limit }: { daysBack?: number; limit?: number },
) {
  const { store } = context;
  const teamIds = teams.map(team => team.id);
  const starts = teams.map(team => ({ teamId: team.id, date: shiftDate(team.today, -daysBack) }));
  const [people, codes, workouts] = await Promise.all([
    store.accounts.people(teams.flatMap(team => team.staffIds)),
    store.codes.of('team', 'teamId', teamIds),
    store.teamWorkouts.from(starts, limit),
  ]);

  function describe({ id, name, ownerId, ...team }: OpenTeam): Team {
    const invite = codes.find(record => record.teamId === id && isLive(context, record));
    const next = workouts.find(
      workout =>
        workout.teamId === id &&
        workout.date >= team.today &&
        team.members.every(member => isAhead(workout, member.now)),
    );
    const staff = [...new Set([ownerId, ...team.staffIds])].flatMap(
      userId => people.get(userId) ?? [],
    );
    return {
      id,
      name,
      ownerId,
      code: invite?.code ?? null,
      codeExpiresAt: invite?.expiresAt ?? null,
      members: team.visible.map(personOf),
      hiddenCount: team.members.length - team.visible.length,
      joiningCount: team.applicantIds.length,
      staff: staff.map(person => ({
        ...person,
        approvedCount: team.members.filter(member => may(person, 'viewAthlete', member)).length,
      })),
      entitled: covers(coverage, [id]),
      nextWorkout: next ? asOccurrence(next) : null,
    };
  }
  return { describe, workouts };
}

export async function describeTeams(
  context: Context,
  actor: Actor,
  { teams: records, coverage }: TeamsAndCoverage,
): Promise<Team[]> {
  const memberIds = records.flatMap(team => team.memberIds);
  const standings = await readStandings(context, context.store, memberIds);
  const teams = records.map(team => viewTeam(context, actor, team, standings));
  const { describe } = await loadFacts(context, teams, coverage, { limit: WORKOUTS_TO_FIND_NEXT });
  return teams.map(describe);
}

export const readTeams = async (context: Context, actor: Actor): Promise<Team[]> =>
  describeTeams(context, actor, await coverageOf(context, actor.id));

export async function readTeam(context: Context, actor: Actor, id: string): Promise<TeamDetail> {
  const [team, { coverage }] = await Promise.all([
    openTeam(context, context.store, actor, id),
    coverageOf(context, actor.id),
  ]);
  const { describe, workouts } = await loadFacts(context, [team], coverage, {
    daysBack: TEAM_HISTORY_DAYS,
  });
  return { ...describe(team), workouts: workouts.map(asOccurrence) };
}
