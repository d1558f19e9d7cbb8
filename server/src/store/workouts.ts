import type { Workout } from '@topoff/core/schemas/workout';
import type { Span } from './days';

export interface WorkoutRepository {
  /** In time order. */
  inSpans(spans: readonly Span[]): Promise<Workout[]>;
  findMany(
    athleteId: string,
    ids: readonly string[],
  ): Promise<{ workout: Workout; deleted: boolean }[]>;
  /** Adds, replaces or brings back, but never takes an id from a live workout of another owner. */
  save(workouts: readonly Workout[]): Promise<void>;
  remove(workouts: readonly Pick<Workout, 'athleteId' | 'id'>[]): Promise<void>;
}
