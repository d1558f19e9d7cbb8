import type { TeamRecord } from '@topoff/core/links/records';

export interface TeamRow {
  id: string;
  name: string;
  ownerId: string;
  createdAt: string;
}

export type TeamList = 'staffIds' | 'memberIds' | 'applicantIds';

/** Lists of teams are oldest first. */
export interface TeamRepository {
  /** Makes other changes to these teams wait until this transaction ends. */
  lock(ids: readonly string[]): Promise<void>;
  find(id: string): Promise<TeamRecord | undefined>;
  ofStaff(userId: string): Promise<TeamRecord[]>;
  /** Those of which any of these athletes is a member or an applicant. */
  ofAthletes(athleteIds: readonly string[]): Promise<TeamRecord[]>;
  /** Adds it with its owner on the staff. False when the id is taken. */
  add(team: TeamRow): Promise<boolean>;
  update(id: string, patch: { name: string } | { ownerId: string }): Promise<void>;
  remove(id: string): Promise<void>;
  enlist(id: string, list: TeamList, userId: string): Promise<void>;
  strike(id: string, list: TeamList, userIds: readonly string[]): Promise<void>;
}
