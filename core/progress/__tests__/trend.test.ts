import { basesWith, drink, food, recordWith } from '../../plan/__tests__/builders';
import { summaryOf } from '../summary';
import { trendsOf } from '../trend';

const [YESTERDAY, TODAY] = ['2027-03-01', '2027-03-02'];
const FULL_DAY = { foodLogs: [food('dinner', 2000)], drinkLogs: [drink(1500)] };

function averages(yesterday, today) {
  const records = [
    { ...yesterday, date: YESTERDAY },
    { ...today, date: TODAY },
  ];
  const days = records.map(record => summaryOf(basesWith(), recordWith(record)));
  return Object.fromEntries(trendsOf(days, TODAY).map(trend => [trend.measure, trend.average]));
}

test("a morning's logs don't drag the average down", () => {
  const morning = { foodLogs: [food('breakfast', 400)], drinkLogs: [drink(250)] };
  expect(averages(FULL_DAY, morning)).toMatchObject({
    kcal: { amount: 2000, loggedDays: 1, over: 'earlierDays' },
    water: { amount: 1500, loggedDays: 1, over: 'earlierDays' },
  });
  expect(averages({}, morning).kcal).toMatchObject({ amount: 400, over: 'todaySoFar' });
});

test('today counts once its target is reached or every meal is logged', () => {
  expect(
    averages(FULL_DAY, { foodLogs: [food('lunch', 2200)], drinkLogs: [drink(250)] }),
  ).toMatchObject({
    kcal: { amount: 2100, loggedDays: 2, over: 'loggedDays' },
    water: { amount: 1500 },
  });
  const meals = ['breakfast', 'lunch', 'recovery', 'snack', 'dinner'].map(key => food(key, 300));
  expect(averages(FULL_DAY, { foodLogs: meals }).kcal).toMatchObject({ amount: 1750 });
});
