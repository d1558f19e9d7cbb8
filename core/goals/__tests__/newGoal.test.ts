import { basesWith, MONDAY } from '../../plan/__tests__/builders';
import { assertGoalAllowed } from '../newGoal';

const trainsToday = { workouts: [{ date: MONDAY, durationMin: 60, intensity: 'high' }] };
const adult = { bases: basesWith({ birthDate: '2000-01-01' }) };

const setting = (goal, context) => () =>
  assertGoalAllowed(
    { metric: 'water_glasses', period: 'daily', target: 8, startDate: MONDAY, ...goal },
    { today: MONDAY, bases: basesWith(), workouts: [], ...context },
  );

const refusal = (code, field = 'target') =>
  expect.objectContaining({ code, fields: { [field]: expect.any(String) } });

test.each([
  ['kcal', 'daily', 1877, 1876, 'weight_change_goal', {}],
  ['kcal', 'daily', 2427, 2426, 'weight_change_goal', trainsToday],
  ['kcal', 'weekly', 13_689, 13_688, 'weight_change_goal', trainsToday],
  ['kcal', 'daily', 3754, 3755, 'goal_out_of_range', {}],
  ['kcal', 'daily', 1200, 1199, 'goal_out_of_range', adult],
  ['water_glasses', 'daily', 15, 16, 'over_drinking_goal', trainsToday],
  ['water_glasses', 'weekly', 117, 118, 'over_drinking_goal', trainsToday],
  ['protein_g', 'daily', 165, 166, 'goal_out_of_range', {}],
  ['logged_meals', 'daily', 5, 6, 'goal_out_of_range', {}],
  ['logged_meals', 'weekly', 35, 36, 'goal_out_of_range', {}],
])('%s %s allows %i and refuses %i as %s', (metric, period, allowed, refused, code, context) => {
  expect(setting({ metric, period, target: allowed }, context)).not.toThrow();
  expect(setting({ metric, period, target: refused }, context)).toThrow(refusal(code));
});

test.each([
  ['endDate', '2027-02-28', 'goal_ends_before_start'],
  ['endDate', '2028-03-02', 'goal_too_long'],
  ['startDate', '2028-03-02', 'goal_start_too_far'],
  ['startDate', '2020-01-01', 'goal_start_too_far'],
])('refuses the %s %s', (field, date, code) => {
  expect(setting({ [field]: date })).toThrow(refusal(code, field));
});
