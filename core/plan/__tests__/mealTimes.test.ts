import { datesFromTo, shiftDate, toMinute, weekdayOf } from '../../dates';
import { slotsOn } from '../mealTimes';
import { isDuring, spansOf } from '../schedule';
import { keyForLog } from '../slotKeys';
import { isMain } from '../usualTimes';
import { forAnyDay, forAnyDefaultDay } from './arbitraries';
import { dayWith, MONDAY, timesOf, workoutsOf } from './builders';

const slotOf = (plan, key) => plan.meals.find(meal => meal.key === key);

test("a day's slots are its plan's, and take a stray log as its plan does", () => {
  forAnyDay((day, facts) => {
    const [quick, planned] = [slotsOn(facts, day), day.plan.meals].map(slots => ({
      keys: slots.map(({ key }) => key).sort(),
      stray: keyForLog(slots, 'recovery:gone'),
    }));
    expect(quick).toEqual(planned);
  });
});

test('meals are in time order, never before waking, and the same in any order of workouts', () => {
  forAnyDay(({ plan, workouts }, facts) => {
    const minutes = [toMinute(plan.wakeTime), ...plan.meals.map(meal => meal.minute)];
    expect(minutes).toEqual(minutes.filter(Number.isInteger).sort((a, b) => a - b));
    expect(dayWith({ workouts: [...workouts].reverse() }, facts).plan).toEqual(plan);
  });
});

test('each slot is there once, but for an unpinned breakfast on an early day', () => {
  forAnyDay(({ plan, workouts }, { routine }) => {
    const afterWake = spansOf(workouts)[0]?.start - toMinute(plan.wakeTime);
    const skips =
      afterWake >= 0 && afterWake < 90 && !routine.pins.some(pin => pin.slot === 'breakfast');
    const recoveries = workouts.length ? workouts.map(({ id }) => `recovery:${id}`) : ['recovery'];
    const keys = [...(skips ? [] : ['breakfast']), 'lunch', 'snack', 'dinner', ...recoveries];
    expect(plan.meals.map(meal => meal.key).sort()).toEqual(keys.sort());
  });
});

test('recovery follows each workout within 30 minutes, and no other meal falls in one', () => {
  forAnyDay(({ plan, workouts }) => {
    const spans = spansOf(workouts);
    for (const { workout, end } of spans) {
      const allowed = [end, end + 30].map(minute => Math.max(minute, toMinute(plan.wakeTime)));
      expect(allowed).toContain(slotOf(plan, `recovery:${workout.id}`).minute);
    }
    // Recovery itself is in a workout when two overlap, or when one covers the wake time.
    const withRecovery = meal =>
      plan.meals.some(other => other.purpose === 'recovery' && other.minute === meal.minute);
    // And the snack is at the start of a workout that begins right at wake time.
    const later = plan.meals.filter(meal => meal.slot !== 'snack' || meal.time !== plan.wakeTime);
    expect(later.filter(meal => isDuring(spans, meal.minute) && !withRecovery(meal))).toEqual([]);
  });
});

test('the first workout sets the snack an hour, and a main meal three hours, before it', () => {
  forAnyDefaultDay(({ plan, workouts }) => {
    const wake = toMinute(plan.wakeTime);
    const start = spansOf(workouts)[0]?.start ?? -1;
    const leads = [...(start >= wake + 90 ? [180] : []), ...(start >= wake ? [60] : [])];
    const moved = plan.meals.filter(meal => meal.placement === 'before_workout');
    expect(moved.map(meal => meal.minute)).toEqual(leads.map(lead => Math.max(wake, start - lead)));
  });
});

test('the remaining meals keep clear of workouts and meals, and never move past 23:00', () => {
  forAnyDefaultDay(({ plan: { meals }, workouts }) => {
    const remaining = meals.filter(meal => /^(usual|clear_of)/.test(meal.placement));
    for (const { minute, placement } of remaining) {
      expect(spansOf(workouts).some(({ start, end }) => minute > start - 60 && minute < end)).toBe(
        false,
      );
      expect(
        meals.filter(
          other => other.placement !== 'with_last_meal' && Math.abs(other.minute - minute) < 60,
        ),
      ).toHaveLength(1);
      expect(placement === 'usual' || minute <= 23 * 60).toBe(true);
    }
    const mains = remaining.filter(isMain);
    expect(mains.slice(1).every((meal, index) => meal.minute - mains[index].minute >= 120)).toBe(
      true,
    );
  });
});

test('a pin holds unless a workout covers it or it is before waking', () => {
  forAnyDay(({ plan, workouts }, { routine }) => {
    for (const { slot, time } of routine.pins) {
      const holds = time >= plan.wakeTime && !isDuring(spansOf(workouts), toMinute(time));
      const meal = slotOf(plan, slot);
      expect(meal.placement === 'pinned' && meal.time === time).toBe(holds);
    }
  });
});

test('breakfast, lunch and dinner stay in order around pins that are in order', () => {
  forAnyDay(({ plan }, { routine: { pins } }) => {
    if (pins.slice(1).every((pin, index) => pin.time > pins[index].time)) {
      const minutes = ['breakfast', 'lunch', 'dinner'].flatMap(
        key => slotOf(plan, key)?.minute ?? [],
      );
      expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
    }
  });
});

test.each([
  [
    'breakfast after early practice',
    '04:50',
    'breakfast 07:30',
    ['05:30 90 high'],
    'pinned',
    '04:50 snack, 07:00 recovery, 07:30 breakfast, 11:50 lunch, 15:50 dinner',
  ],
  [
    'a late lunch on a rest day',
    '07:00',
    'lunch 13:30',
    [],
    'pinned',
    '07:00 breakfast, 11:00 recovery, 13:30 lunch, 16:00 snack, 18:00 dinner',
  ],
  [
    'lunch just before a workout',
    '07:00',
    'lunch 11:40',
    ['12:30 45 moderate'],
    'pinned',
    '07:00 breakfast, 11:40 lunch, 13:45 recovery, 16:00 snack, 18:00 dinner',
  ],
  [
    'lunch soon after a late start',
    '11:00',
    'lunch 11:40',
    [],
    'pinned',
    '11:00 breakfast, 11:40 lunch, 18:00 recovery, 20:00 snack, 22:00 dinner',
  ],
  [
    'dinner during practice',
    '07:00',
    'dinner 18:30',
    ['17:30 90 moderate'],
    'pin_in_workout',
    '07:00 breakfast, 14:30 lunch, 16:30 snack, 19:30 recovery, 20:30 dinner',
  ],
  [
    'breakfast while asleep',
    '08:00',
    'breakfast 07:00',
    [],
    'pin_before_wake',
    '08:00 breakfast, 12:00 lunch, 15:00 recovery, 17:00 snack, 19:00 dinner',
  ],
])('arranges the day around a pin for %s', (_name, wakeTime, pin, lines, placement, times) => {
  const [slot, time] = pin.split(' ');
  const routine = { wakeTimes: [], pins: [{ slot, time, weekdays: [1] }] };
  const { plan } = dayWith({ workouts: workoutsOf(...lines) }, { wakeTime, routine });
  expect(timesOf(plan)).toBe(times);
  expect(slotOf(plan, slot).placement).toBe(placement);
});

describe("a swimmer's routine", () => {
  const swimmer = {
    wakeTime: '04:50',
    routine: {
      wakeTimes: [{ weekday: 7, time: '09:00' }],
      pins: [{ slot: 'lunch', time: '11:40', weekdays: [1, 2, 3, 4, 5] }],
    },
  };

  test('keeps school lunch at 11:40 and every meal out of the pool, all term', () => {
    for (const date of datesFromTo(MONDAY, shiftDate(MONDAY, 14 * 7))) {
      const weekday = weekdayOf(date);
      const workouts = workoutsOf(
        ...(weekday < 7 ? ['05:30 90 high'] : []),
        ...([1, 3, 5].includes(weekday) ? ['15:30 120 moderate'] : []),
      );
      const { plan } = dayWith({ date, workouts }, swimmer);
      expect(slotOf(plan, 'lunch').time).toBe({ 6: '11:50', 7: '13:00' }[weekday] ?? '11:40');
      expect(plan.meals.filter(meal => isDuring(spansOf(workouts), meal.minute))).toEqual([]);
    }
  });

  test('makes school lunch the fuel for afternoon practice without moving it', () => {
    const { plan } = dayWith(
      { workouts: workoutsOf('05:30 90 high', '15:30 120 moderate') },
      swimmer,
    );
    expect(slotOf(plan, 'lunch')).toMatchObject({
      placement: 'pinned',
      purpose: 'pre_workout_main',
      workoutId: 'w2',
    });
  });

  test("lets a date's own wake time win over its weekday's", () => {
    const { plan } = dayWith({ date: shiftDate(MONDAY, 6), wakeTime: '06:15' }, swimmer);
    expect([plan.wakeTime, plan.meals[0].time]).toEqual(['06:15', '06:15']);
  });
});
