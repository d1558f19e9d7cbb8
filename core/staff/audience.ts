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
