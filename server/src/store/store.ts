import type { AccessRepository } from './access';
import type { AthleteRepository } from './athletes';
import type { AttemptRepository } from './attempts';
import type { CodeRepository } from './codes';
import type { ConsentRepository } from './consents';
import type { LinkRepository } from './links';
import type { ResetRepository } from './resets';
import type { SessionRepository } from './sessions';
import type { TeamRepository } from './teams';
import type { TeamWorkoutRepository } from './teamWorkouts';
import type { UserRepository } from './users';

/** Repositories hold no rules. Instants are ISO text and dates are `YYYY-MM-DD`. */
export interface Repositories {
  access: AccessRepository;
  athletes: AthleteRepository;
  attempts: AttemptRepository;
  codes: CodeRepository;
  consents: ConsentRepository;
  links: LinkRepository;
  resets: ResetRepository;
  sessions: SessionRepository;
  teams: TeamRepository;
  teamWorkouts: TeamWorkoutRepository;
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
