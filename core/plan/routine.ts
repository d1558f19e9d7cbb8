import { weekdayOf } from '../dates';
import type { Routine } from '../schemas/profile';
import type { Occurrence } from '../schemas/workout';

export type Pin = Routine['pins'][number];

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** The pins that most athletes want, to start from. */
export const PIN_STARTS = {
  schoolLunch: { slot: 'lunch', time: '12:00', weekdays: SCHOOL_DAYS },
  familyDinner: { slot: 'dinner', time: '18:30', weekdays: [...SCHOOL_DAYS, 6, 7] },
  lateBreakfast: { slot: 'breakfast', time: '08:00', weekdays: SCHOOL_DAYS },
} satisfies Record<string, Pin>;

/** The earliest start among the workouts on a weekday, which its wake time should come before. */
export function firstStartOn(weekday: number, workouts: readonly Occurrence[]): string | undefined {
  return workouts
    .filter(({ date }) => weekdayOf(date) === weekday)
    .map(({ startTime }) => startTime)
    .sort()[0];
}
