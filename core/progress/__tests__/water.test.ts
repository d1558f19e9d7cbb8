import { toMinute } from '../../dates';
import { dayWith, drink, MONDAY } from '../../plan/__tests__/builders';
import { drinkPlan } from '../../plan/drinkPlan';
import { overDrinking } from '../overDrinking';
import { waterPace } from '../waterPace';

const stops = drinkPlan(dayWith().plan, []);

test.each([
  ['06:00', 0, 'on_pace'],
  ['07:44', 0, 'on_pace'],
  ['07:45', 0, 'behind'],
  ['12:00', 750, 'on_pace'],
  ['12:00', 1500, 'ahead'],
  ['12:00', 2000, 'done'],
  ['23:00', 1750, 'behind'],
])('at %s, %i ml is %s', (time, drunkMl, pace) => {
  expect(waterPace(stops, drunkMl, toMinute(time)).pace).toBe(pace);
});

test('the pace says how far behind', () => {
  expect(waterPace(stops, 250, 720)).toMatchObject({
    expectedMl: 750,
    glassesBehind: 2,
  });
});

describe('over-drinking', () => {
  const at = (time, ml) => drink(ml, { loggedAt: `${MONDAY}T${time}:00-05:00` });
  const warning = (drinkLogs, time, date = MONDAY) =>
    overDrinking(dayWith({ drinkLogs }), { date, minute: toMinute(time) }, -300);

  test('is more than 1.5 L in the last hour', () => {
    expect(warning([at('10:00', 1000), at('10:40', 500)], '10:40')).toBeNull();
    expect(warning([at('10:00', 1000), at('10:40', 550)], '10:40')).toBe('too_fast');
    expect(warning([at('10:00', 1000), at('10:40', 550)], '11:00')).toBeNull();
  });

  test("is twice the day's plan, and is not raised about a past day", () => {
    expect(warning([at('08:00', 2000), at('12:00', 1950)], '18:00')).toBeNull();
    expect(warning([at('08:00', 2000), at('12:00', 2000)], '18:00')).toBe('too_much');
    expect(warning([at('08:00', 2000), at('12:00', 2000)], '09:00', '2027-03-02')).toBeNull();
  });
});
