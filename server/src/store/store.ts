import type { AccessRepository } from './access';
import type { AthleteRepository } from './athletes';
import type { AttemptRepository } from './attempts';
import type { SessionRepository } from './sessions';
import type { UserRepository } from './users';

/** Repositories hold no rules. Instants are ISO text and dates are `YYYY-MM-DD`. */
export interface Repositories {
  access: AccessRepository;
  athletes: AthleteRepository;
  attempts: AttemptRepository;
  sessions: SessionRepository;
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
