import type { Audience } from '../schemas/audience';
import type { RosterRow } from '../schemas/roster';

/** The roster's rows that an audience reaches. Nothing reaches a locked account. */
export function membersOf<Row extends Pick<RosterRow, 'athleteId' | 'teamIds' | 'locked'>>(
  rows: readonly Row[],
  { teamId, athleteIds }: Audience,
): Row[] {
  const picked = new Set(athleteIds);
  return rows.filter(
    row => !row.locked && (teamId ? row.teamIds.includes(teamId) : picked.has(row.athleteId)),
  );
}

/** Athletes who make up exactly one team, as that team. Any other audience stays as it is. */
export function asWholeTeam(rows: readonly RosterRow[], audience: Audience): Audience {
  const members = membersOf(rows, audience);
  const teamId = members[0]?.teamIds.find(
    id =>
      members.every(row => row.teamIds.includes(id)) &&
      membersOf(rows, { teamId: id }).length === members.length,
  );
  return teamId && !audience.teamId ? { teamId } : audience;
}
