import type { Repositories, Store } from '../../server/src/store/store';
import { accessRepository } from './access';
import { accountRepository } from './accounts';
import { athleteRepository } from './athletes';
import { attemptRepository } from './attempts';
import { codeRepository } from './codes';
import { consentRepository } from './consents';
import { MemoryDatabase } from './database';
import { entitlementRepository } from './entitlements';
import { followRepository } from './follows';
import { inboxRepository } from './inboxes';
import { linkRepository } from './links';
import { messageRepository } from './messages';
import { resetRepository } from './resets';
import { catalogRepository } from './catalog';
import { dayRepository } from './days';
import { goalRepository } from './goals';
import { journalRepository } from './journals';
import { logRepository } from './logs';
import { replayRepository } from './replays';
import { savedFoodRepository } from './savedFoods';
import { workoutRepository } from './workouts';
import { sessionRepository } from './sessions';
import { teamRepository } from './teams';
import { teamWorkoutRepository } from './teamWorkouts';
import { templateRepository } from './templates';
import { userRepository } from './users';

export function createMemoryStore(): Store {
  const db = new MemoryDatabase();
  const repositories: Repositories = {
    access: accessRepository(db),
    accounts: accountRepository(db),
    athletes: athleteRepository(db),
    attempts: attemptRepository(db),
    codes: codeRepository(db),
    consents: consentRepository(db),
    entitlements: entitlementRepository(db),
    follows: followRepository(db),
    inboxes: inboxRepository(db),
    links: linkRepository(db),
    messages: messageRepository(db),
    resets: resetRepository(db),
    catalog: catalogRepository(db),
    days: dayRepository(db),
    goals: goalRepository(db),
    journals: journalRepository(db),
    logs: logRepository(db),
    replays: replayRepository(db),
    savedFoods: savedFoodRepository(db),
    workouts: workoutRepository(db),
    sessions: sessionRepository(db),
    teams: teamRepository(db),
    teamWorkouts: teamWorkoutRepository(db),
    templates: templateRepository(db),
    users: userRepository(db),
  };
  return {
    ...repositories,
    transaction: work => db.transaction(() => work(repositories)),
    async ping() {},
    async close() {},
  };
}
