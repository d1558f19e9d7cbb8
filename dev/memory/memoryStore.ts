import type { Repositories, Store } from '../../server/src/store/store';
import { accessRepository } from './access';
import { athleteRepository } from './athletes';
import { attemptRepository } from './attempts';
import { codeRepository } from './codes';
import { consentRepository } from './consents';
import { MemoryDatabase } from './database';
import { linkRepository } from './links';
import { resetRepository } from './resets';
import { sessionRepository } from './sessions';
import { teamRepository } from './teams';
import { teamWorkoutRepository } from './teamWorkouts';
import { userRepository } from './users';

export function createMemoryStore(): Store {
  const db = new MemoryDatabase();
  const repositories: Repositories = {
    access: accessRepository(db),
    athletes: athleteRepository(db),
    attempts: attemptRepository(db),
    codes: codeRepository(db),
    consents: consentRepository(db),
    links: linkRepository(db),
    resets: resetRepository(db),
    sessions: sessionRepository(db),
    teams: teamRepository(db),
    teamWorkouts: teamWorkoutRepository(db),
    users: userRepository(db),
  };
  return {
    ...repositories,
    transaction: work => db.transaction(() => work(repositories)),
    async ping() {},
    async close() {},
  };
}
