import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Repositories, Store } from '../store/store';
import { accessRepository } from './access';
import { accountRepository } from './accounts';
import { athleteRepository } from './athletes';
import { attemptRepository } from './attempts';
import { codeRepository } from './codes';
import { connect, type DatabaseOptions, type Db } from './connection';
import { consentRepository } from './consents';
import { entitlementRepository } from './entitlements';
import { followRepository } from './follows';
import { inboxRepository } from './inboxes';
import { linkRepository } from './links';
import { messageRepository } from './messages';
import { migrate } from './migrate';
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

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 2;

const repositoriesOn = (db: Db): Repositories => ({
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
});

/** Connects and migrates. */
export async function openPostgresStore(options: DatabaseOptions): Promise<Store> {
  await migrate(options);
  const db = connect(options);
  return {
    ...repositoriesOn(db),
    async transaction(work) {
      for (let retries = DEADLOCK_RETRIES; ; retries--) {
        try {
          return await db.transaction().execute(tx => work(repositoriesOn(tx)));
        } catch (error) {
          if (retries === 0 || !(error instanceof DatabaseError && error.code === DEADLOCK)) {
            throw error;
          }
        }
      }
    },
    async ping() {
      await sql`select 1`.execute(db);
    },
    close: () => db.destroy(),
  };
}
