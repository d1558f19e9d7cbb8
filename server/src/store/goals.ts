import type { Goal } from '@topoff/core/schemas/goal';

export type GoalRecord = Omit<Goal, 'setByName'>;

/** Each write marks the athlete's file as changed, for sync. */
export interface GoalRepository {
  /** By start date. */
  list(...athleteIds: string[]): Promise<Goal[]>;
  add(goals: readonly GoalRecord[]): Promise<void>;
  remove(athleteId: string, id: string): Promise<void>;
}
