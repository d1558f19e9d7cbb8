import type { Repositories, Store } from '../../server/src/store/store';
import { accessRepository } from './access';
import { athleteRepository } from './athletes';
import { attemptRepository } from './attempts';
import { MemoryDatabase } from './database';
import { sessionRepository } from './sessions';
import { userRepository } from './users';

export function createMemoryStore(): Store {
  const db = new MemoryDatabase();
  const repositories: Repositories = {
    access: accessRepository(db),
    athletes: athleteRepository(db),
    attempts: attemptRepository(db),
    sessions: sessionRepository(db),
    users: userRepository(db),
  };
  return {
    ...repositories,
    transaction: work => db.transaction(() => work(repositories)),
    async ping() {},
    async close() {},
  };
}
