import { toMinute, toTime } from '../../dates';
import { drinkPlan, waterDueBy } from '../drinkPlan';
import { isDuring, spansOf } from '../schedule';
import { forAnyDay, forAnyDefaultDay } from './arbitraries';
import { dayWith, workoutsOf } from './builders';

test('deals a training day out in whole glasses', () => {
  const { plan, workouts } = dayWith({ workouts: workoutsOf('16:00 60 high') });
  expect(
    drinkPlan(plan, workouts).map(
      stop => `${toTime(stop.minute)} ${stop.occasion} ${stop.waterMl}`,
    ),
  ).toEqual([
    '07:00 meal 250',
    '09:00 between 250',
    '11:00 between 250',
    '13:00 meal 250',
    '15:00 before_workout 250',
    '16:00 during_workout 500',
    '17:30 after_workout 500',
    '18:30 meal 250',
    '20:00 between 250',
  ]);
});

test("the stops are half glasses that add up to the day's if it has room, and none wakes the athlete", () => {
  forAnyDay(({ plan, workouts }) => {
    const stops = drinkPlan(plan, workouts);
    const leftOutMl = plan.waterGlasses * 250 - waterDueBy(stops, Infinity);
    const hasRoom = plan.waterMl <= 9000 && plan.wakeTime <= '10:00';
    expect(leftOutMl).toBeGreaterThanOrEqual(0);
    expect(hasRoom && leftOutMl > 0).toBe(false);
    expect(stops.filter(({ waterMl }) => waterMl <= 0 || waterMl % 125 !== 0)).toEqual([]);
    const misplaced = ({ minute }) =>
      minute < toMinute(plan.wakeTime) || isDuring(spansOf(workouts), minute);
    expect(stops.filter(stop => !stop.workoutId && misplaced(stop))).toEqual([]);
  });
});

test('each workout of an ordinary day has water before, during and after', () => {
  forAnyDefaultDay(({ plan, workouts }) => {
    if (workouts.length <= 3 && workouts.every(workout => workout.durationMin >= 20)) {
      expect(drinkPlan(plan, workouts).filter(stop => stop.workoutId)).toHaveLength(
        3 * workouts.length,
      );
    }
  });
});

test('following the plan never means more than 1.5 L in an hour', () => {
  forAnyDay(({ plan, workouts }) => {
    const stops = drinkPlan(plan, workouts);
    const ends = stops.flatMap(stop => [stop.untilMinute, stop.minute + 30, stop.minute + 59]);
    const hours = ends.map(end => waterDueBy(stops, end) - waterDueBy(stops, end - 60));
    expect(Math.round(Math.max(...hours))).toBeLessThanOrEqual(1500);
  });
});
