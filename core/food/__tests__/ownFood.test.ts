import { savedFoodSchema } from '../../schemas/logs';
import { helpingOf } from '../catalogItems';
import { checkedSaved, frequentFoods, recentFoods, sameAsYesterday } from '../recents';
import { servingOfSaved } from '../savedFoods';
import { catalogOf, eaterWith, itemWith } from './support';

const toast = itemWith('toast', {
  contains: ['wheat'],
  foodGroups: [{ group: 'grains', amount: 0.5, unit: 'cup' }],
});
const bar = itemWith('bar', { contains: ['milk'], kcal: 200 });
const pantry = { catalog: catalogOf(toast, bar), savedFoods: [] };
const relabeled = { catalog: catalogOf(toast, { ...bar, contains: ['peanut'] }), savedFoods: [] };
const allergic = eaterWith({ allergens: ['peanut'] });

const quickAdd = name => ({ ...helpingOf(itemWith(name, { contains: null }), 1), mealId: null });
const mealOf = (...parts) => ({ id: 'mine', kind: 'meal', name: 'My lunch', parts });
const logsOf = (...entries) =>
  entries.map(([helping, slotKey = 'lunch'], hour) => ({
    ...helping,
    date: '2027-03-01',
    loggedAt: `2027-03-01T1${hour}:00:00Z`,
    slot: slotKey.split(':')[0],
    slotKey,
  }));
const portions = checked =>
  checked.map(({ helping }) => `${helping.servings} ${helping.serving.name}`);

describe('a saved meal', () => {
  test('is the sum of its parts', () => {
    expect(servingOfSaved(mealOf(helpingOf(toast, 2), helpingOf(bar, 0.5)), pantry)).toMatchObject({
      name: 'My lunch',
      kcal: 1100,
      contains: ['milk', 'wheat'],
      foodGroups: [{ group: 'grains', amount: 1, unit: 'cup' }],
    });
  });

  test("with an unknown part still warns of the others' allergens", () => {
    const meal = mealOf(helpingOf(bar, 1), quickAdd('Cake'));
    expect(checkedSaved(meal, relabeled, allergic).conflicts).toEqual([
      { kind: 'allergen', allergen: 'peanut' },
      { kind: 'unknown' },
    ]);
  });

  test("takes today's labels", () => {
    expect(servingOfSaved(mealOf(helpingOf(bar, 1)), relabeled).contains).toEqual(['peanut']);
  });

  test('may hold an earlier version of itself', () => {
    const meal = mealOf({ ...helpingOf(bar, 1), mealId: 'mine' }, helpingOf(toast, 1));
    expect(servingOfSaved(meal, { ...pantry, savedFoods: [meal] })).toMatchObject({
      kcal: 700,
      contains: ['milk', 'wheat', 'unknown'],
    });
  });

  test('is refused when it would be too large to log', () => {
    const { error } = savedFoodSchema.safeParse(mealOf(...Array(4).fill(helpingOf(toast, 3))));
    expect(error.issues[0].message).toBe('That is too much food to save as one meal.');
  });
});

test("recents keep their last portion, with the slot's own first", () => {
  const logs = logsOf(
    [helpingOf(toast, 1)],
    [helpingOf(toast, 2)],
    [quickAdd('cake')],
    [quickAdd('Cake')],
    [helpingOf(bar, 1), 'snack'],
  );
  expect(portions(recentFoods(logs, pantry, eaterWith(), 'lunch'))).toEqual([
    '1 Cake',
    '2 toast',
    '1 bar',
  ]);
});

test('a recent food is checked against its new label, and is unknown once it is gone', () => {
  const conflictsIn = today =>
    recentFoods(logsOf([helpingOf(bar, 1)]), today, allergic, 'lunch')[0].conflicts;
  expect(conflictsIn(pantry)).toEqual([]);
  expect(conflictsIn(relabeled)).toEqual([{ kind: 'allergen', allergen: 'peanut' }]);
  expect(conflictsIn({ ...pantry, catalog: catalogOf() })).toEqual([{ kind: 'unknown' }]);
});

test('frequent foods are those logged more than once, most often first', () => {
  const logs = logsOf(...[bar, bar, bar, toast, toast].map(item => [helpingOf(item, 1)]), [
    quickAdd('Cake'),
  ]);
  expect(portions(frequentFoods(logs, pantry, eaterWith()))).toEqual(['1 bar', '1 toast']);
});

test('same as yesterday pairs recovery meals by their order', () => {
  const logs = logsOf([helpingOf(toast, 2), 'recovery:a'], [helpingOf(bar, 1), 'recovery:b']);
  const meals = ['recovery:c', 'lunch', 'recovery:d'].map(key => ({
    key,
    slot: key.split(':')[0],
  }));
  const again = meals.map(({ key }) =>
    portions(sameAsYesterday(logs, pantry, eaterWith(), { meals, slotKey: key })),
  );
  expect(again).toEqual([['2 toast'], [], ['1 bar']]);
});
