import { datesFromTo, daysBetween, shiftDate } from '../../dates';
import {
  basesWith,
  drink,
  food,
  MONDAY,
  recordWith,
  workoutsOf,
} from '../../plan/__tests__/builders';
import { summaryOf } from '../../progress/summary';
import { goalProgress, goalsRange } from '../goalProgress';

const day = offset => shiftDate(MONDAY, offset);
const goalWith = changes => ({
  metric: 'water_glasses',
  target: 4,
  period: 'daily',
  startDate: MONDAY,
  endDate: null,
  ...changes,
});
const drank = (...mlByDay) => mlByDay.map(ml => ({ drinkLogs: [drink(ml)] }));

/** `records` begin on `MONDAY`, and `today` counts from it. */
function progress(changes, records, today, birthDate = '2011-01-01') {
  const goal = goalWith(changes);
  const { from, to } = goalsRange([goal], day(today));
  const summaries = datesFromTo(from, to).map(date =>
    summaryOf(
      basesWith({ birthDate }),
      recordWith({ date, ...records[daysBetween(MONDAY, date)] }),
    ),
  );
  return goalProgress(goal, summaries, { today: day(today), birthDate });
}

test.each([
  ['water_glasses', 2],
  ['protein_g', 60],
  ['kcal', 1500],
  ['logged_meals', 2],
])('measures %s by the day and by the week', (metric, value) => {
  const records = Array(9).fill({
    foodLogs: [food('lunch'), food('lunch'), food('dinner')],
    drinkLogs: [drink(700)],
  });
  expect(progress({ metric }, records, 8).current).toMatchObject({
    from: day(8),
    to: day(8),
    value,
  });
  expect(progress({ metric, period: 'weekly' }, records, 8).current).toMatchObject({
    from: day(7),
    to: day(13),
    value: 2 * value,
  });
});

test('a goal is active through its end date, then met only if every period was', () => {
  const goal = { endDate: day(2) };
  expect(progress(goal, drank(1000, 1000, 1000), 2)).toMatchObject({
    status: 'active',
    periodsMet: 3,
  });
  expect(progress(goal, drank(1000, 1000, 1000), 30)).toMatchObject({
    status: 'met',
    current: { to: day(2) },
  });
  expect(progress(goal, drank(1000, 999, 1000), 3)).toMatchObject({
    status: 'expired',
    periodsMet: 2,
    periodsSoFar: 3,
  });
});

test('a goal that has not started shows its first period', () => {
  expect(progress({ startDate: day(3) }, [], 0)).toMatchObject({
    status: 'active',
    periodsSoFar: 0,
    current: { from: day(3), value: 0 },
  });
});

test('a first week counts from its Monday, and a last week cut short asks for its share', () => {
  const goal = { period: 'weekly', target: 28, startDate: day(4), endDate: day(8) };
  expect(progress(goal, drank(...Array(12).fill(1000)), 11)).toMatchObject({
    status: 'met',
    periodsMet: 2,
    current: { from: day(7), to: day(8), value: 8, target: 8 },
  });
});

test("a minor's energy goal rises to the plan, and an adult's doesn't", () => {
  const records = [{}, { workouts: workoutsOf('16:00 60 high') }];
  const daily = { metric: 'kcal', target: 2000 };
  expect(progress(daily, records, 0).current.target).toBe(2000);
  expect(progress(daily, records, 1).current.target).toBe(2427);
  expect(progress(daily, records, 1, '2000-01-01').current.target).toBe(2000);
  expect(
    progress({ metric: 'kcal', period: 'weekly', target: 7 * 1877 }, records, 0).current.target,
  ).toBe(6 * 1877 + 2427);
});

test('the range covers every goal, and stops growing after a year', () => {
  expect(goalsRange([], MONDAY)).toBeNull();
  const goals = [goalWith({ startDate: day(-3) }), goalWith({ period: 'weekly' })];
  expect(goalsRange(goals, day(1))).toEqual({ from: day(-3), to: day(6) });
  expect(goalsRange([goalWith({})], day(1000))).toEqual({ from: day(634), to: day(1000) });
});
