import type { SavedFood } from '@topoff/core/schemas/logs';

/** Each write marks the athlete's file as changed, for sync. */
export interface SavedFoodRepository {
  /** In the order in which they were first saved. */
  list(athleteId: string): Promise<SavedFood[]>;
  save(athleteId: string, food: SavedFood): Promise<void>;
  remove(athleteId: string, id: string): Promise<void>;
}
