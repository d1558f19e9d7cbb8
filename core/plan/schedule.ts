import { toMinute, weekdayOf } from '../dates';
import type { DayKind } from '../schemas/day';
import type { PlanFacts } from '../schemas/profile';
import type { Occurrence } from '../schemas/workout';

/** What the daily targets need to know of a workout. */
export type Effort = Pick<Occurrence, 'durationMin' | 'intensity'>;

export type PlannedWorkout = Effort & Pick<Occurrence, 'id' | 'startTime' | 'game'>;

/** The part of a day's record that its plan depends on. */
export interface DaySchedule {
  date: string;
  /** For this date only. */
  wakeTime?: string | null;
  workouts: readonly PlannedWorkout[];
}

/** A workout in minutes after its day's midnight. */
export interface Span<W extends PlannedWorkout = PlannedWorkout> {
  workout: W;
  start: number;
  end: number;
}

/** Earliest first, whatever order the workouts come in. */
export function spansOf<W extends PlannedWorkout>(workouts: readonly W[]): Span<W>[] {
  return workouts
    .map(workout => {
      const start = toMinute(workout.startTime);
      return { workout, start, end: start + workout.durationMin };
    })
    .sort((a, b) => a.start - b.start || (a.workout.id < b.workout.id ? -1 : 1));
}

export const isDuring = (spans: readonly Span[], minute: number) =>
  spans.some(({ start, end }) => minute >= start && minute < end);

export function dayKindOf(workouts: readonly Pick<Occurrence, 'game'>[]): DayKind {
  if (workouts.length === 0) {
    return 'rest';
  }
  return workouts.some(workout => workout.game) ? 'game' : 'training';
}

/** The date's own wake time, else its weekday's, else the usual one. */
export function wakeTimeOn(
  facts: Pick<PlanFacts, 'wakeTime' | 'routine'>,
  { date, wakeTime }: Pick<DaySchedule, 'date' | 'wakeTime'>,
): string {
  return (
    wakeTime ??
    facts.routine.wakeTimes.find(({ weekday }) => weekday === weekdayOf(date))?.time ??
    facts.wakeTime
  );
}
