import type { AccessRepository } from './access';
import type { AccountRepository } from './accounts';
import type { AthleteRepository } from './athletes';
import type { AttemptRepository } from './attempts';
import type { CodeRepository } from './codes';
import type { ConsentRepository } from './consents';
import type { EntitlementRepository } from './entitlements';
import type { FollowRepository } from './follows';
import type { InboxRepository } from './inboxes';
import type { LinkRepository } from './links';
import type { MessageRepository } from './messages';
import type { ResetRepository } from './resets';
import type { CatalogRepository } from './catalog';
import type { DayRepository } from './days';
import type { GoalRepository } from './goals';
import type { JournalRepository } from './journals';
import type { LogRepository } from './logs';
import type { ReplayRepository } from './replays';
import type { SavedFoodRepository } from './savedFoods';
import type { WorkoutRepository } from './workouts';
import type { SessionRepository } from './sessions';
import type { TeamRepository } from './teams';
import type { TeamWorkoutRepository } from './teamWorkouts';
import type { TemplateRepository } from './templates';
import type { UserRepository } from './users';

/** Repositories hold no rules. Instants are ISO text and dates are `YYYY-MM-DD`. */
export interface Repositories {
  access: AccessRepository;
  accounts: AccountRepository;
  athletes: AthleteRepository;
  attempts: AttemptRepository;
  codes: CodeRepository;
  consents: ConsentRepository;
  entitlements: EntitlementRepository;
  follows: FollowRepository;
  inboxes: InboxRepository;
  links: LinkRepository;
  messages: MessageRepository;
  resets: ResetRepository;
  catalog: CatalogRepository;
  days: DayRepository;
  goals: GoalRepository;
  journals: JournalRepository;
  logs: LogRepository;
  replays: ReplayRepository;
  savedFoods: SavedFoodRepository;
  workouts: WorkoutRepository;
  sessions: SessionRepository;
  teams: TeamRepository;
  teamWorkouts: TeamWorkoutRepository;
  templates: TemplateRepository;
  users: UserRepository;
}

export interface Store extends Repositories {
  /** All or nothing. `work` runs again after a deadlock, so it must touch nothing but `tx`. */
  transaction<Result>(work: (tx: Repositories) => Promise<Result>): Promise<Result>;
  /** Throws `StoreUnavailable` during an outage, as every other call does. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

export class StoreUnavailable extends Error {
  constructor(cause: unknown) {
    super("The database can't be reached.", { cause });
    this.name = 'StoreUnavailable';
  }
}
