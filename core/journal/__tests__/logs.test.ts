import { editedDrinkLog, editedFoodLog, newDrinkLog, newFoodLog } from '../logs';

const context = {
  athleteId: 'a',
  actorId: 'a',
  today: '2027-06-12',
  now: '2027-06-12T10:00:00.000Z',
};
const bowl = {
  name: 'Rice bowl',
  servingDesc: '1 bowl',
  kcal: 400,
  carbG: 60,
  proteinG: 22,
  fatG: 8,
  foodGroups: [],
  contains: [],
};
const nothingIn = { kcalPer100ml: 0, carbGPer100ml: 0, proteinGPer100ml: 0, fatGPer100ml: 0 };
const beverages = {
  water: { name: 'Water', waterPct: 100, ...nothingIn },
  milk: { name: 'Milk', waterPct: 90, ...nothingIn, kcalPer100ml: 43, proteinGPer100ml: 3.4 },
};
const beverageById = id => beverages[id];
const lunch = { id: 'f', date: context.today, slot: 'lunch', mealId: 'bowl', servings: 1.5 };

describe('food logs', () => {
  test('scale the serving', () => {
    expect(newFoodLog(lunch, () => bowl, context)).toMatchObject({
      name: 'Rice bowl',
      kcal: 600,
      proteinG: 33,
      slotKey: 'lunch',
    });
  });

  test('keep their snapshot when the catalog changes or drops the meal', () => {
    const log = newFoodLog(lunch, () => bowl, context);
    for (const lookUp of [() => ({ ...bowl, kcal: 450 }), () => undefined]) {
      expect(editedFoodLog(log, { servings: 1 }, lookUp, context.today)).toMatchObject({
        name: 'Rice bowl',
        kcal: 400,
      });
    }
  });

  test('are refused for a future day, an unknown meal or a key of another slot', () => {
    expect(() => newFoodLog({ ...lunch, date: '2027-06-13' }, () => bowl, context)).toThrow(
      "hasn't come yet",
    );
    expect(() => newFoodLog(lunch, () => undefined, context)).toThrow("isn't in the catalog");
    expect(() => newFoodLog({ ...lunch, slotKey: 'recovery:w' }, () => bowl, context)).toThrow(
      'slot key',
    );
  });

  test('may come from a phone that is one day ahead, but not two', () => {
    const madeOn = date => () => newFoodLog({ ...lunch, date, madeOn: date }, () => bowl, context);
    expect(madeOn('2027-06-13')().date).toBe('2027-06-13');
    expect(madeOn('2027-06-14')).toThrow("hasn't come yet");
  });

  test('are never stamped with a future time', () => {
    expect(
      newFoodLog({ ...lunch, loggedAt: '2027-06-12T15:00:00+02:00' }, () => bowl, context).loggedAt,
    ).toBe(context.now);
  });
});

describe('drink logs', () => {
  const milk = newDrinkLog(
    { id: 'd', date: '2027-06-11', beverageId: 'milk', volumeMl: 500 },
    beverageById,
    context,
  );

  test('add their water and their energy', () => {
    expect(milk).toMatchObject({ waterMl: 450, kcal: 215, proteinG: 17 });
  });

  test("changing yesterday's milk to water gives yesterday 50 ml more", () => {
    expect(
      editedDrinkLog(milk, { beverageId: 'water' }, beverageById, context.today),
    ).toMatchObject({ date: '2027-06-11', name: 'Water', waterMl: 500, kcal: 0 });
  });
});
