import { toMinute, toTime, weekdayOf, WEEKDAYS } from '../dates';
import type { PlanFacts, Routine } from '../schemas/profile';
import type { Occurrence } from '../schemas/workout';
import { SHORT_GAP_MIN } from './mealTimes';
import { spansOf, wakeTimeOn } from './schedule';

export type Pin = Routine['pins'][number];

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
/** Enough for a snack and the trip, at the least cost in sleep. */
const WAKE_BEFORE_MIN = 45;
const BREAKFAST_AFTER_MIN = 30;
const LATEST_BREAKFAST = toMinute('10:30');

/** The pins that most athletes want, to start from. */
export const PIN_STARTS = {
  schoolLunch: { slot: 'lunch', time: '12:00', weekdays: SCHOOL_DAYS },
  familyDinner: { slot: 'dinner', time: '18:30', weekdays: [...SCHOOL_DAYS, 6, 7] },
  lateBreakfast: { slot: 'breakfast', time: '08:00', weekdays: SCHOOL_DAYS },
} satisfies Record<string, Pin>;

/** The earliest of the workouts on a weekday, which its wake time should come before. */
export const firstOn = (weekday: number, workouts: readonly Occurrence[]) =>
  spansOf(workouts.filter(({ date }) => weekdayOf(date) === weekday))[0];

/** What a routine lacks for weekly early training: waking up for it, and breakfast afterward. */
export function earlyTrainingNeeds(
  facts: Pick<PlanFacts, 'wakeTime' | 'routine'>,
  workouts: readonly Occurrence[],
): Routine {
  const weekly = workouts.filter(({ seriesId }) => seriesId);
  const needs: Routine = { wakeTimes: [], pins: [] };
  for (const weekday of WEEKDAYS) {
    const first = firstOn(weekday, weekly);
    if (!first) {
      continue;
    }
    const wake = toMinute(wakeTimeOn(facts, { date: first.workout.date }));
    if (first.start < wake) {
      needs.wakeTimes.push({ weekday, time: toTime(Math.max(0, first.start - WAKE_BEFORE_MIN)) });
    }
    const breakfast = first.end + BREAKFAST_AFTER_MIN;
    const pinned = facts.routine.pins.some(
      pin => pin.slot === 'breakfast' && pin.weekdays.includes(weekday),
    );
    if (first.start < wake + SHORT_GAP_MIN && breakfast <= LATEST_BREAKFAST && !pinned) {
      const time = toTime(breakfast);
      const same = needs.pins.find(pin => pin.time === time);
      if (same) {
        same.weekdays.push(weekday);
      } else {
        needs.pins.push({ slot: 'breakfast', time, weekdays: [weekday] });
      }
    }
  }
  return needs;
}

export const routineWith = (routine: Routine, needs: Routine): Routine => ({
  wakeTimes: [
    ...routine.wakeTimes.filter(old => !needs.wakeTimes.some(wake => wake.weekday === old.weekday)),
    ...needs.wakeTimes,
  ],
  pins: [...needs.pins, ...routine.pins],
});
