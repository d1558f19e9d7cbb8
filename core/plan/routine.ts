import { shiftDate, toMinute, toTime, weekdayOf, WEEKDAYS } from '../dates';
import type { PlanFacts, Routine } from '../schemas/profile';
import type { Occurrence } from '../schemas/workout';
import { SHORT_GAP_MIN } from './mealTimes';
import { spansOf, wakeTimeOn } from './schedule';
import { AFTER_WAKE_MIN } from './usualTimes';

export type Pin = Routine['pins'][number];

export const SCHOOL_DAYS = [1, 2, 3, 4, 5];
/** Enough for a snack and the trip, at the least cost in sleep. */
const WAKE_BEFORE_MIN = 45;
const BREAKFAST_AFTER_MIN = 30;
const LATEST_BREAKFAST = toMinute('10:30');
const EARLIEST_DINNER = toMinute('17:00');

/** The pins that most athletes want, to start from. */
export const PIN_STARTS = {
  schoolLunch: { slot: 'lunch', time: '12:00', weekdays: SCHOOL_DAYS },
  familyDinner: { slot: 'dinner', time: '18:30', weekdays: [...SCHOOL_DAYS, 6, 7] },
  lateBreakfast: { slot: 'breakfast', time: '08:00', weekdays: SCHOOL_DAYS },
} satisfies Record<string, Pin>;

/** The dates whose workouts a routine has to fit. */
export const comingWeek = (today: string) => ({ from: today, to: shiftDate(today, 7) });

/** The earliest of the workouts on a weekday, which its wake time should come before. */
export const firstOn = (weekday: number, workouts: readonly Occurrence[]) =>
  spansOf(workouts.filter(({ date }) => weekdayOf(date) === weekday))[0];

/**
 * What a routine lacks for weekly early training: waking up for it, breakfast afterward, and a
 * dinner that the early start doesn't pull into the afternoon.
 */
export function earlyTrainingNeeds(
  facts: Pick<PlanFacts, 'wakeTime' | 'routine'>,
  workouts: readonly Occurrence[],
): Routine {
  const weekly = workouts.filter(({ seriesId }) => seriesId);
  const needs: Routine = { wakeTimes: [], pins: [] };

  function offerPin(slot: Pin['slot'], time: string, weekday: number) {
    if (facts.routine.pins.some(pin => pin.slot === slot && pin.weekdays.includes(weekday))) {
      return;
    }
    const same = needs.pins.find(pin => pin.slot === slot && pin.time === time);
    if (same) {
      same.weekdays.push(weekday);
    } else {
      needs.pins.push({ slot, time, weekdays: [weekday] });
    }
  }

  for (const weekday of WEEKDAYS) {
    const first = firstOn(weekday, weekly);
    if (!first) {
      continue;
    }
    let wake = toMinute(wakeTimeOn(facts, { date: first.workout.date }));
    if (first.start >= wake + SHORT_GAP_MIN) {
      continue;
    }
    if (first.start < wake) {
      wake = Math.max(0, first.start - WAKE_BEFORE_MIN);
      needs.wakeTimes.push({ weekday, time: toTime(wake) });
    }
    if (first.end + BREAKFAST_AFTER_MIN <= LATEST_BREAKFAST) {
      offerPin('breakfast', toTime(first.end + BREAKFAST_AFTER_MIN), weekday);
    }
    if (wake + AFTER_WAKE_MIN.dinner < EARLIEST_DINNER) {
      offerPin('dinner', PIN_STARTS.familyDinner.time, weekday);
    }
  }
  return needs;
}

export const routineWith = (routine: Routine, needs: Routine): Routine => ({
  wakeTimes: [
    ...routine.wakeTimes.filter(old => !needs.wakeTimes.some(wake => wake.weekday === old.weekday)),
    ...needs.wakeTimes,
  ],
  pins: [...needs.pins, ...routine.pins].sort((a, b) => a.time.localeCompare(b.time)),
});
