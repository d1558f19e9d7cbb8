import type { JournalHead } from './journals';

/** Enough to tell whether what was worked out from a journal still holds. */
export type JournalState = Pick<JournalHead, 'athleteId' | 'rev' | 'timeZone'>;

/** A user follows their own journal and those of the athletes to whom they have an active link. */
export interface Follow extends JournalState {
  userId: string;
}

export interface SessionRevs {
  tokenHash: string;
  accountRev: number;
  /** The revs of all the journals that the user follows, added up. */
  journalRevs: number;
}

export interface RosterEntry {
  linkId: string;
  supervisorId: string;
  athleteId: string;
  displayName: string;
  managed: boolean;
  hasParent: boolean;
  /** The teams with the supervisor on the staff and the athlete as a member, in order of id. */
  teamIds: string[];
  hasJournal: boolean;
}

export type FollowedJournal = JournalState & Pick<JournalHead, 'epoch'>;

export interface FollowRepository {
  ofUsers(userIds: readonly string[]): Promise<Follow[]>;
  ofAthletes(athleteIds: readonly string[]): Promise<Follow[]>;
  /** Leaves out the sessions that have ended by `now`. */
  sessionRevs(tokenHashes: readonly string[], now: string): Promise<SessionRevs[]>;
  /** Those of a supervisor's active links, in order of id. */
  journals(supervisorId: string): Promise<FollowedJournal[]>;
  /** A supervisor's active links, by the athlete's name. */
  roster(supervisorId: string): Promise<RosterEntry[]>;
  /** The active links between any of these supervisors and athletes. */
  rosterEntries(
    supervisorIds: readonly string[],
    athleteIds: readonly string[],
  ): Promise<RosterEntry[]>;
}
