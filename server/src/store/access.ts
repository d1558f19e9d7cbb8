import type { User } from '@topoff/core/schemas/user';

/** What permissions need to know of an athlete, as one actor sees them. */
export interface SubjectFacts {
  athleteId: string;
  linked: boolean;
  hasParent: boolean;
  managed: boolean;
  handedOverAt: string | null;
  /** Both are null until the athlete has a profile. */
  birthDate: string | null;
  timeZone: string | null;
}

export interface SessionFacts {
  user: User;
  accountRev: number;
  expiresAt: string;
  /** Null when no athlete was asked for, or there is no such athlete. */
  subject: SubjectFacts | null;
}

export interface AccessRepository {
  ofSession(tokenHash: string, athleteId: string | null): Promise<SessionFacts | undefined>;
  /** Leaves out ids that are not athletes'. */
  subjects(actorId: string, athleteIds: readonly string[]): Promise<SubjectFacts[]>;
}
