import { randomUUID } from 'node:crypto';
import { createTeam } from '@topoff/core/api/teams';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { wallClockIn } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { commit } from '../../server/src/services/commit';
import type { RouteCaller } from '../server/routeCaller';
import { addAthlete, enlist } from './addPeople';
import { logHistory } from './logHistory';
import { athleteNumber, teamNumber } from './squadPeople';

const TEAM_SIZE = 30;
const PRACTICE = { durationMin: 90, type: 'Practice', intensity: 'high' } as const;

interface Squad {
  /** A coach or dietitian with an entitlement. */
  owner: { id: string; token: string };
  size: number;
  timeZone: string;
}

/**
 * Gives someone teams of 30, with today's training and logs up to now. Most athletes are on track,
 * and about one in 23 each skips lunch, drinks little, logs no drinks or logs nothing.
 */
export async function seedSquad(
  { call }: Pick<RouteCaller, 'call'>,
  context: Context,
  { owner, size, timeZone }: Squad,
) {
  const now = context.clock.now();
  const { date } = wallClockIn(timeZone, now);

  async function seedTeam(first: number) {
    const { name, sport, startTime } = teamNumber(first / TEAM_SIZE);
    const { id } = await call(owner, createTeam, { body: { name } });
    const members = Array.from({ length: Math.min(TEAM_SIZE, size - first) }, (_, index) => ({
      ...athleteNumber(first + index, now.getFullYear()),
      id: randomUUID(),
    }));
    await commit(context, async tx => {
      for (const member of members) {
        await addAthlete(context, tx, member, { ...member.body, sport, timeZone });
      }
      await enlist(
        context,
        tx,
        id,
        members.map(member => member.id),
      );
    });
    if (startTime) {
      const body = { ...PRACTICE, id: randomUUID(), date, startTime };
      await call(owner, addTeamWorkout, { params: { id }, body });
    }
    await commit(context, async tx => {
      for (const member of members) await logHistory(context, tx, member, date);
    });
    return { id, name, startTime, members };
  }

  const teams = [];
  for (let first = 0; first < size; first += TEAM_SIZE) teams.push(await seedTeam(first));
  return teams;
}
