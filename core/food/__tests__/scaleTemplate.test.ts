import { sumBy } from '../../numbers';
import { dayWith, workoutsOf } from '../../plan/__tests__/builders';
import { assignedMealSchema } from '../../schemas/day';
import { itemsById } from '../catalogItems';
import { menuFor } from '../menu';
import { conflictsOf } from '../restrictions';
import { scaleTemplate } from '../scaleTemplate';
import { eaterWith, forAnyone, realCatalog } from './support';

let catalog;
let template;
const training = { workouts: workoutsOf('16:00 60 high') };
const itemOf = ({ mealId }) => itemsById(catalog).get(mealId);

beforeAll(async () => {
  catalog = await realCatalog();
  template = menuFor(catalog, eaterWith(), dayWith(training)).flatMap(({ target, helpings }) =>
    helpings.map(({ mealId, servings }) => ({ slot: target.slot, mealId, servings })),
  );
});

test('what is assigned is valid and safe, and every conflict is named', () => {
  forAnyone(({ day: { plan }, eater }) => {
    const { meals, swaps } = scaleTemplate(catalog, template, eater, plan);
    const conflicts = meal => conflictsOf(itemOf(meal).contains, eater);
    for (const meal of meals) {
      expect(assignedMealSchema.parse(meal)).toEqual(meal);
      expect(plan.meals.map(slot => slot.key)).toContain(meal.slotKey);
      expect(conflicts(meal)).toEqual([]);
    }
    const unsafe = template.filter(
      meal => plan.meals.some(({ slot }) => slot === meal.slot) && conflicts(meal).length > 0,
    );
    expect(swaps.map(swap => swap.mealId).sort()).toEqual(unsafe.map(meal => meal.mealId).sort());
  });
});

test.each([35, 55, 80, 110])('the day comes within 8%% of the energy of %i kg', weightKg => {
  const { plan } = dayWith(training, { weightKg });
  const { meals } = scaleTemplate(catalog, template, eaterWith(), plan);
  const kcal = sumBy(meals, meal => itemOf(meal).kcal * meal.servings);
  expect(Math.abs(kcal / plan.kcal - 1)).toBeLessThan(0.08);
});

test('a conflict gets one stand-in, used after each workout', () => {
  const { plan } = dayWith({ workouts: workoutsOf('09:00 60 high', '16:00 60 high') });
  const chicken = { slot: 'recovery', mealId: 'chicken-and-rice', servings: 1 };
  const { meals, swaps } = scaleTemplate(catalog, [chicken], eaterWith({ diets: ['vegan'] }), plan);
  expect(swaps).toEqual([
    {
      slot: 'recovery',
      mealId: 'chicken-and-rice',
      problems: [{ kind: 'diet', diet: 'vegan' }],
      swapId: expect.any(String),
    },
  ]);
  expect(meals).toMatchObject([
    { slotKey: 'recovery:w1', mealId: swaps[0].swapId },
    { slotKey: 'recovery:w2', mealId: swaps[0].swapId },
  ]);
});

test('a slot whose meal is gone is left to the suggestions', () => {
  const lunch = ['dropped', 'banana'].map(mealId => ({ slot: 'lunch', mealId, servings: 1 }));
  expect(scaleTemplate(catalog, lunch, eaterWith(), dayWith().plan)).toEqual({
    meals: [],
    swaps: [{ slot: 'lunch', mealId: 'dropped', problems: [{ kind: 'gone' }], swapId: null }],
  });
});
