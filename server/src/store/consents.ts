export interface ConsentWait {
  athleteId: string;
  erasesAt: string;
}

export interface ConsentRepository {
  /** Leaves a wait that has already begun as it is. */
  beginWait(wait: ConsentWait): Promise<void>;
  findWait(athleteId: string): Promise<ConsentWait | undefined>;
  endWait(athleteId: string): Promise<void>;
  /** The ids of the athletes whose wait is over. */
  overdue(now: string): Promise<string[]>;
  /** The ids of the athletes whose profile gives this as a parent's address. */
  namingGuardian(email: string): Promise<string[]>;
}
