import type { LinkRecord } from '@topoff/core/links/records';

/** Lists hold links of any status, oldest first. */
export interface LinkRepository {
  find(id: string): Promise<LinkRecord | undefined>;
  ofAthletes(athleteIds: readonly string[]): Promise<LinkRecord[]>;
  ofSupervisor(supervisorId: string): Promise<LinkRecord[]>;
  /** Adds each, or replaces the one with its id. */
  save(links: readonly LinkRecord[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}
