import { acceptCode } from '@topoff/core/api/links';
import { inviteColleague } from '@topoff/core/api/teams';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import type { WorkoutInput } from '@topoff/core/schemas/workout';
import type { Api, Person } from './api';
import type { Phone } from './Phone';
import { workoutBody } from './schedule';

export async function openTeam(phone: Phone, name: string, segment?: 'Schedule' | 'Members') {
  await phone.tap('Teams', 'tab');
  await phone.tap(new RegExp(`^${name} `));
  if (segment) await phone.tap(segment, 'tab');
}

export const athletesNamed = (api: Api, names: readonly string[]) =>
  Promise.all(names.map(name => api.athlete(name)));

/** A team's routes, as its owner. */
export function teamOf(api: Api, owner: Person, { id }: { id: string }) {
  const params = { id };
  return {
    train: (details?: Partial<WorkoutInput>) =>
      api.call(owner, addTeamWorkout, { params, body: workoutBody(details) }),
    async addColleague(colleague: Person) {
      const { code } = await api.call(owner, inviteColleague, { params });
      await api.call(colleague, acceptCode, { body: { code } });
    },
  };
}
