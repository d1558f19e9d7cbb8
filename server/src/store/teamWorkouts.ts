import type { Occurrence } from '@topoff/core/schemas/workout';

export interface TeamWorkoutRow extends Occurrence {
  teamId: string;
  createdBy: string | null;
}

export interface TeamWorkout extends TeamWorkoutRow {
  excusedIds: string[];
}

/** The team's own events. Members' copies are in the workout repository. */
export interface TeamWorkoutRepository {
  find(teamId: string, id: string): Promise<TeamWorkout | undefined>;
  /** Each team's workouts from its date on, or the first `limit` of them, in time order. */
  from(starts: readonly { teamId: string; date: string }[], limit?: number): Promise<TeamWorkout[]>;
  /** Whether a workout or a series has had this id, even one that is canceled now. */
  hasHad(teamId: string, id: string): Promise<boolean>;
  /** Adds each, or replaces the details of the one with its id. */
  save(workouts: readonly TeamWorkoutRow[]): Promise<void>;
  remove(teamId: string, ids: readonly string[]): Promise<void>;
  setExcused(teamId: string, workoutId: string, athleteId: string, excused: boolean): Promise<void>;
}
