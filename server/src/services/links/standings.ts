import type { WallClock } from '@topoff/core/dates';
import type { Standing } from '@topoff/core/links/records';
import type { Person } from '@topoff/core/schemas/link';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';

export interface NamedStanding extends Standing {
  displayName: string;
  guardianEmail: string | null;
  now: WallClock;
}

export type Standings = ReadonlyMap<string, NamedStanding>;

/** Leaves out those who have no profile. */
export async function readStandings(
  { clock }: Context,
  repositories: Repositories,
  athleteIds: readonly string[],
): Promise<Standings> {
  const standings = new Map<string, NamedStanding>();
  const records = await repositories.athletes.findMany(athleteIds);
  for (const { userId, displayName, email, profile } of records) {
    const now = wallClockIn(profile.timeZone, clock.now());
    standings.set(userId, {
      athleteId: userId,
      displayName,
      birthDate: profile.birthDate,
      guardianEmail: profile.guardianEmail,
      managed: email === null,
      now,
      today: now.date,
      links: [],
    });
  }
  for (const link of await repositories.links.ofAthletes(athleteIds)) {
    standings.get(link.athleteId)?.links.push(link);
  }
  return standings;
}

export const readStanding = async (context: Context, repositories: Repositories, id: string) =>
  (await readStandings(context, repositories, [id])).get(id);

/** Links change only under their athlete's lock. Any team's lock is taken before it. */
export async function lockStanding(context: Context, tx: Repositories, athleteId: string) {
  await tx.athletes.lock([athleteId]);
  return readStanding(context, tx, athleteId);
}

/** With a link of any status. */
export const athletesLinkedTo = async ({ links }: Repositories, supervisorId: string) =>
  (await links.ofSupervisor(supervisorId)).map(link => link.athleteId);

export const byName = (a: NamedStanding, b: NamedStanding) =>
  a.displayName.localeCompare(b.displayName);

export const personOf = ({ athleteId, displayName }: NamedStanding): Person => ({
  id: athleteId,
  displayName,
  role: 'athlete',
});
