import { trainingLoadOf, type TrainingLoad } from './macros';
import type { Effort } from './schedule';

export interface SampleDay {
  /** Null when it is made up. */
  date: string | null;
  workouts: readonly Effort[];
}

const MADE_UP: Record<TrainingLoad, Effort[]> = {
  rest: [],
  moderate: [{ durationMin: 60, intensity: 'moderate' }],
  hard: [{ durationMin: 90, intensity: 'high' }],
};

/** A day to try adjustments on: the first of these dates with that load, or else a typical one. */
export function sampleDay(
  load: TrainingLoad,
  dates: readonly string[],
  scheduled: readonly (Effort & { date: string })[],
): SampleDay {
  const own = dates
    .map(date => ({ date, workouts: scheduled.filter(workout => workout.date === date) }))
    .find(({ workouts }) => trainingLoadOf(workouts) === load);
  return own ?? { date: null, workouts: MADE_UP[load] };
}
