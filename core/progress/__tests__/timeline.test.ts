import { toMinute } from '../../dates';
import { dayWith, drink, food, MONDAY, workoutsOf } from '../../plan/__tests__/builders';
import { nextMeal } from '../nextMeal';
import { minuteLogged, timelineOf } from '../timeline';

describe('the next meal', () => {
  const workouts = workoutsOf('16:00 60 high');

  test.each([
    ['05:00', [], 'breakfast'],
    ['08:29', [], 'breakfast'],
    ['08:30', [], 'lunch'],
    ['07:10', ['breakfast'], 'lunch'],
    ['15:59', [], 'snack'],
    ['16:00', [], 'recovery:w1'],
    ['18:30', [], 'dinner'],
    ['23:59', [], 'dinner'],
    ['19:00', ['dinner'], undefined],
  ])('at %s with %j logged is %s', (time, logged, key) => {
    const day = dayWith({ workouts, foodLogs: logged.map(slotKey => food(slotKey)) });
    expect(nextMeal(day, toMinute(time))?.meal.key).toBe(key);
  });

  test("just after midnight is a late workout's recovery, but never yesterday's dinner", () => {
    const today = dayWith({ date: '2027-03-02' });
    const late = dayWith({ workouts: workoutsOf('23:00 90 moderate') });
    expect(nextMeal(today, 40, late)).toMatchObject({
      date: MONDAY,
      meal: { time: '01:00' },
      minutesUntil: 20,
    });
    expect(nextMeal(today, 180, late).date).toBe('2027-03-02');
    expect(nextMeal(today, 0, dayWith()).date).toBe('2027-03-02');
  });
});

test("the timeline sets meals, workouts and water in order, and drinks are timed on the athlete's clock", () => {
  const drinkLogs = ['2027-03-02T09:00:00Z', '2027-02-28T23:30:00Z'].map(loggedAt =>
    drink(250, { loggedAt }),
  );
  const day = dayWith({
    workouts: workoutsOf('16:00 60 high'),
    drinkLogs,
    foodLogs: [food('lunch')],
  });
  expect(timelineOf(day)).toMatchObject([
    { key: 'meal:breakfast', waterMl: 250, logs: [] },
    { kind: 'water', covered: true },
    { kind: 'water', covered: false },
    { key: 'meal:lunch', eaten: { kcal: 500 } },
    { key: 'meal:snack', waterMl: 0 },
    { kind: 'workout', waterMl: { before: 250, during: 500, after: 500 }, carbsDuring: false },
    { key: 'meal:recovery:w1' },
    { key: 'meal:dinner' },
    { kind: 'water' },
  ]);
  expect(drinkLogs.map(log => minuteLogged({ ...log, date: MONDAY }, 60))).toEqual([null, 30]);
});

test('a long workout past midnight has the carbs note, and its recovery ends the day', () => {
  const entries = timelineOf(dayWith({ workouts: workoutsOf('23:00 90 moderate') }));
  expect(entries.slice(-2)).toMatchObject([{ carbsDuring: true }, { meal: { time: '01:00' } }]);
});
