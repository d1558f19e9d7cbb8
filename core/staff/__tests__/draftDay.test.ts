import { DAY_KINDS } from '../../schemas/day';
import { SLOTS } from '../../schemas/catalog';
import { asTemplateMeals, placeMeals } from '../draftDay';
import { referenceDay } from '../referenceDay';

const DATE = '2027-06-09';
const meal = (slot, slotKey, mealId) => ({ slot, slotKey, mealId, servings: 1 });

test.each(DAY_KINDS)('the reference %s day has each slot once', kind => {
  const { meals } = referenceDay(kind, DATE).day.plan;
  expect(meals.map(({ slot }) => slot).sort()).toEqual([...SLOTS].sort());
});

test('a meal whose workout is gone moves to the recovery slot that is left', () => {
  const { plan } = referenceDay('rest', DATE).day;
  const draft = [
    meal('recovery', 'recovery:swim', 'shake'),
    meal('breakfast', 'breakfast', 'oats'),
  ];
  expect(placeMeals(plan, draft)).toEqual([draft[1], meal('recovery', 'recovery', 'shake')]);
});

test('a two-workout day becomes a template with one recovery meal', () => {
  const day = [
    meal('recovery', 'recovery:morning', 'shake'),
    meal('recovery', 'recovery:morning', 'banana'),
    meal('lunch', 'lunch', 'wrap'),
    meal('recovery', 'recovery:evening', 'yogurt'),
  ];
  expect(asTemplateMeals(day).map(({ mealId }) => mealId)).toEqual(['shake', 'banana', 'wrap']);
});
