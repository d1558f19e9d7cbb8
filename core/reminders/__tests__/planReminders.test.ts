import { datesFromTo, toMinute, toTime } from '../../dates';
import { forAnyDay } from '../../plan/__tests__/arbitraries';
import { dayWith, drink, food, MONDAY, workoutsOf } from '../../plan/__tests__/builders';
import { MAX_REMINDERS, planReminders } from '../planReminders';

const ALL = { meals: true, snack: true, recovery: true, water: true };
const NONE = { meals: false, snack: false, recovery: false, water: false };
const workouts = workoutsOf('16:00 60 high');

const remind = (days, time = '00:00', toggles = ALL) =>
  planReminders(days, { date: MONDAY, minute: toMinute(time) }, toggles);
const timesOf = reminders => reminders.map(({ at }) => toTime(at.minute)).join(' ');

test.each([
  ['meals', '07:00 13:00 18:30'],
  ['snack', '15:00'],
  ['recovery', '17:30'],
  ['water', '07:00 09:00 11:00 13:00 15:00 17:30 18:30 20:00'],
])('the %s toggle gives its own reminders', (kind, times) => {
  expect(timesOf(remind([dayWith({ workouts })], '00:00', { ...NONE, [kind]: true }))).toBe(times);
});

test('water due with a meal joins its reminder, which has the facts for its wording', () => {
  expect(remind([dayWith({ workouts })]).filter(({ at }) => at.minute === 900)).toEqual([
    {
      id: `${MONDAY}:snack`,
      kind: 'snack',
      at: { date: MONDAY, minute: 900 },
      date: MONDAY,
      meal: { key: 'snack', slot: 'snack', purpose: 'pre_workout_snack' },
      workout: { type: 'Swim', startTime: '16:00', game: false },
      waterMl: 250,
    },
  ]);
});

test('there is none for a time that has passed or a meal that is logged', () => {
  const day = dayWith({ workouts, foodLogs: [food('snack')] });
  expect(timesOf(remind([day], '13:00', { ...ALL, water: false }))).toBe('17:30 18:30');
});

test('six of eight glasses by noon silence water until the plan catches up', () => {
  const day = dayWith({ drinkLogs: [drink(1500)] });
  expect(timesOf(remind([day], '12:00').filter(({ waterMl }) => waterMl > 0))).toBe('18:00 20:00');
});

test('a meal keeps its id when its workout moves, even past midnight', () => {
  const recovery = line =>
    remind([dayWith({ workouts: workoutsOf(line) })], '00:00', { ...NONE, recovery: true })[0];
  expect(recovery('23:00 90 high')).toMatchObject({
    id: recovery('16:00 60 high').id,
    date: MONDAY,
    at: { date: '2027-03-02', minute: 60 },
  });
});

test.each([
  [['05:30 90 high', '15:30 120 moderate']],
  [['06:00 30 high', '09:00 30 high', '12:00 30 high', '15:00 30 high', '18:00 30 high']],
])("the next two days' meals fit under the limit with %j", lines => {
  const week = datesFromTo(MONDAY, '2027-03-07').map(date =>
    dayWith({ date, workouts: workoutsOf(...lines) }, { wakeTime: '04:30' }),
  );
  const ids = remind(week).map(({ id }) => id);
  const mealIds = week
    .slice(0, 3)
    .flatMap(({ date, plan }) => plan.meals.map(({ key }) => `${date}:${key}`));
  expect(ids).toHaveLength(MAX_REMINDERS);
  expect(ids).toEqual(expect.arrayContaining(mealIds));
});

test('ids are distinct, and none comes before waking or after both 21:00 and the last meal', () => {
  forAnyDay(day => {
    const reminders = remind([day]);
    const minutes = reminders.map(({ at }) => at.minute + (at.date === MONDAY ? 0 : 1440));
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
    expect(minutes[0]).toBeGreaterThanOrEqual(toMinute(day.plan.wakeTime));
    expect(minutes.at(-1)).toBeLessThanOrEqual(Math.max(21 * 60, day.plan.meals.at(-1).minute));
  });
});
