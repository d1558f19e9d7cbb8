import { revisedBases } from '../../journal/bases';
import {
  basesWith,
  dayWith,
  drink,
  food,
  MONDAY,
  recordWith,
  workoutsOf,
} from '../../plan/__tests__/builders';
import { forAnyDay } from '../../plan/__tests__/arbitraries';
import { dealMeals } from '../day';
import { intakeOf, progressOf } from '../intake';
import { plateOf } from '../plate';
import { averagesOf, summaryFromSums, summaryOf } from '../summary';

const summary = record => summaryOf(basesWith(), recordWith(record));

describe('food whose slot is gone', () => {
  test.each([
    ['the recovery of a deleted workout', 'recovery:gone', [], 'recovery'],
    ['a refuel on what became a training day', 'recovery', ['16:00 60 high'], 'recovery:w1'],
    ['breakfast on an early day', 'breakfast', ['07:30 60 high'], 'snack'],
  ])('still shows and counts: %s', (_name, slotKey, lines, shownAt) => {
    const record = { workouts: workoutsOf(...lines), foodLogs: [food(slotKey, 300)] };
    const [filled] = dealMeals(dayWith(record)).filter(({ logs }) => logs.length > 0);
    expect(filled).toMatchObject({ meal: { key: shownAt }, eaten: { kcal: 300 } });
    expect(summary(record)).toMatchObject({ mealsLogged: 1, eaten: { kcal: 300 } });
  });

  test('an assigned breakfast waits until after early training', () => {
    const meals = [{ slot: 'breakfast', slotKey: 'breakfast', mealId: 'omelet', servings: 1 }];
    const day = dayWith({ workouts: workoutsOf('07:30 60 high'), assignment: { meals } });
    expect(dealMeals(day).filter(({ assigned }) => assigned.length > 0)).toMatchObject([
      { meal: { key: 'recovery:w1', assignedMealIds: ['omelet'] }, assigned: meals },
    ]);
  });

  test('every log and assigned meal shows exactly once on any day', () => {
    const keys = ['breakfast', 'dinner', 'lunch', 'recovery', 'recovery:w1', 'recovery:x', 'snack'];
    const items = keys.map(key => food(key));
    forAnyDay(({ plan }) => {
      const dealt = dealMeals({ plan, foodLogs: items, assignment: { meals: items } });
      for (const list of ['logs', 'assigned']) {
        expect(dealt.flatMap(slot => slot[list].map(item => item.slotKey)).sort()).toEqual(keys);
      }
    });
  });
});

test('500 ml of a 90% drink adds 450 ml, one glass and its energy', () => {
  const day = dayWith({
    foodLogs: [food('lunch', 500)],
    drinkLogs: [drink(500, { waterPct: 90, kcalPer100ml: 42 })],
  });
  expect(intakeOf(day)).toMatchObject({ waterMl: 450, kcal: 710 });
  expect(progressOf(day.plan, intakeOf(day))).toEqual({
    kcalPct: 38,
    waterPct: 23,
    glassesDrunk: 1,
    glassesRemaining: 7,
  });
});

test('going past the target leaves no glasses and more than 100%', () => {
  expect(progressOf(dayWith().plan, { kcal: 0, waterMl: 2500 })).toMatchObject({
    waterPct: 125,
    glassesRemaining: 0,
  });
});

test("plain sums give a record's summary", () => {
  const workouts = workoutsOf('16:00 60 high game');
  const sums = {
    kcal: 1000,
    carbG: 120,
    proteinG: 40,
    fatG: 20,
    waterMl: 250,
    slotKeys: ['lunch'],
  };
  const fromSums = summaryFromSums(basesWith(), { date: MONDAY, workouts }, sums);
  expect(fromSums).toMatchObject({
    kind: 'game',
    target: { kcal: 2427 },
    mealsPlanned: 5,
    mealsLogged: 1,
  });
  expect(fromSums).toEqual(
    summary({ workouts, foodLogs: [food('lunch'), food('lunch')], drinkLogs: [drink(250)] }),
  );
});

test('past days keep their targets after a change of weight', () => {
  const bases = revisedBases(basesWith(), { weightKg: 60 }, '2027-03-02');
  const carbsOn = date => summaryOf(bases, recordWith({ date })).target.carbG;
  expect([carbsOn('2027-03-01'), carbsOn('2027-03-02')]).toEqual([220, 240]);
});

test('averages leave out the days that were not logged', () => {
  const unlogged = Array(4).fill(summary({}));
  const week = [
    summary({ foodLogs: [food('lunch', 2000)] }),
    summary({ foodLogs: [food('lunch', 2200)] }),
    summary({ drinkLogs: [drink(1500)] }),
    ...unlogged,
  ];
  expect(averagesOf(week)).toMatchObject({
    food: { days: 2, eaten: { kcal: 2100 }, target: { kcal: 1877 } },
    water: { days: 1, drunkMl: 1500, targetMl: 2000 },
  });
  expect(averagesOf(unlogged)).toEqual({ food: null, water: null });
});

test('the plate sets servings eaten against the plan, in kitchen measures', () => {
  const serving = { foodGroups: [{ group: 'dairy', amount: 0.7, unit: 'cup' }] };
  const plate = plateOf(dayWith().plan.meals, [{ servings: 1.5, serving }]);
  expect(plate).toContainEqual({ group: 'dairy', unit: 'cup', planned: 3, eaten: 1 });
  expect(plate).toContainEqual({ group: 'protein', unit: 'oz', planned: 5, eaten: 0 });
});
