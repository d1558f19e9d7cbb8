import type { Athlete, PlanBasis, Profile } from '@topoff/core/schemas/profile';

export interface AthleteRecord extends Pick<
  Athlete,
  'userId' | 'displayName' | 'sweatMlPerHour' | 'adjustments' | 'adjustedBy'
> {
  email: string | null;
  hasParent: boolean;
  profile: Profile;
}

/** Each write marks the athlete's file as changed, for sync. */
export interface AthleteRepository {
  /** Makes other writes to these athletes wait until this transaction ends. */
  lock(ids: readonly string[]): Promise<void>;
  /** Leaves out those who have no profile yet. Sweat rate and adjustments are the newest basis's. */
  findMany(ids: readonly string[]): Promise<AthleteRecord[]>;
  saveProfile(id: string, profile: Profile): Promise<void>;
  setAdjuster(id: string, adjuster: { userId: string; on: string } | null): Promise<void>;
  /** Oldest first. */
  bases(id: string): Promise<PlanBasis[]>;
  /** Each replaces the one with the same `from`. */
  saveBases(id: string, bases: readonly PlanBasis[]): Promise<void>;
}
