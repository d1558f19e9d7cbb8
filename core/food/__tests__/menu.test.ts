import { nutrientsOf } from '../../nutrients';
import { dayWith, workoutsOf } from '../../plan/__tests__/builders';
import { asTemplateMeals, suggestedMeals } from '../../staff/draftDay';
import { alternativesFor, menuFor } from '../menu';
import { conflictsOf } from '../restrictions';
import { scaleTemplate } from '../scaleTemplate';
import { eaterWith, forAnyone, idsOf, realCatalog } from './support';

let catalog;
beforeAll(async () => {
  catalog = await realCatalog();
});

const vegetarian = eaterWith({ diets: ['vegetarian'] });
const lunchOf = (day, eater = eaterWith()) =>
  menuFor(catalog, eater, day).find(slot => slot.target.key === 'lunch');
const swapping = (day, mealId) => ({ ...day, swaps: [{ slotKey: 'lunch', mealId }] });
const assigning = (slot, ...ids) => ({
  meals: ids.map(mealId => ({ slot, slotKey: slot, mealId, servings: 1 })),
});

test('a swap gives the safe plate that was offered and moves no other slot', () => {
  forAnyone(({ day, eater }) => {
    const before = menuFor(catalog, eater, day);
    const offered = alternativesFor(catalog, eater, day, 'lunch');
    const { mealId, helpings } = offered.at(-1);
    expect(menuFor(catalog, eater, swapping(day, mealId))).toEqual(
      before.map(slot =>
        slot.target.key === 'lunch' ? { ...slot, source: 'swapped', helpings } : slot,
      ),
    );
    for (const other of offered) {
      expect(before.flatMap(idsOf)).not.toContain(other.mealId);
      expect(other.helpings.flatMap(one => conflictsOf(one.serving.contains, eater))).toEqual([]);
    }
  }, 60);
});

test('swapping again and again walks through twelve meals and comes back', () => {
  let day = dayWith();
  const seen = new Set();
  for (let tap = 0; tap < 12; tap++) {
    seen.add(idsOf(lunchOf(day))[0]);
    day = swapping(day, alternativesFor(catalog, eaterWith(), day, 'lunch')[0].mealId);
  }
  expect(seen.size).toBe(12);
  expect(lunchOf(day)).toEqual(lunchOf(dayWith()));
});

test('a swap lapses when a new restriction rules it out', () => {
  const day = swapping(dayWith(), 'chicken-and-rice');
  expect(idsOf(lunchOf(day))[0]).toBe('chicken-and-rice');
  expect(lunchOf(day, vegetarian)).toEqual(lunchOf(dayWith(), vegetarian));
});

test('assigned meals replace their own slot only', () => {
  const before = menuFor(catalog, eaterWith(), dayWith());
  const day = dayWith({ assignment: assigning('lunch', 'chicken-and-rice', 'banana') });
  expect(lunchOf(day).source).toBe('assigned');
  expect(menuFor(catalog, eaterWith(), day).map(idsOf)).toEqual(
    before.map(slot =>
      slot.target.key === 'lunch' ? ['chicken-and-rice', 'banana'] : idsOf(slot),
    ),
  );
});

test('an assigned meal that now conflicts is withheld, and a suggestion takes the slot', () => {
  const lunch = lunchOf(
    dayWith({ assignment: assigning('lunch', 'chicken-and-rice', 'banana') }),
    vegetarian,
  );
  expect(lunch.helpings).toEqual(lunchOf(dayWith(), vegetarian).helpings);
  expect(lunch.withheld).toEqual([
    {
      mealId: 'chicken-and-rice',
      name: 'Chicken and rice',
      problems: [{ kind: 'diet', diet: 'vegetarian' }],
    },
  ]);
});

test('the assigned meal stays when only its side has left the catalog', () => {
  const lunch = lunchOf(dayWith({ assignment: assigning('lunch', 'chicken-and-rice', 'dropped') }));
  expect(idsOf(lunch)).toEqual(['chicken-and-rice']);
  expect(lunch.withheld).toEqual([{ mealId: 'dropped', name: null, problems: [{ kind: 'gone' }] }]);
});

test.each(['16:00 90 high', '07:30 90 high'])(
  "a rest day's assigned meals grow with a workout added at %s",
  workout => {
    const rest = dayWith();
    const template = asTemplateMeals(suggestedMeals(catalog, eaterWith(), rest));
    const assignment = scaleTemplate(catalog, template, eaterWith(), rest.plan);
    const helpingsOn = day => menuFor(catalog, eaterWith(), day).flatMap(slot => slot.helpings);
    const servingsOf = meals => meals.map(meal => meal.servings);
    expect(servingsOf(helpingsOn({ ...rest, assignment }))).toEqual(servingsOf(assignment.meals));

    const training = dayWith({ assignment, workouts: workoutsOf(workout) });
    expect(training.plan.kcal).toBeGreaterThan(rest.plan.kcal * 1.4);
    const share = nutrientsOf(helpingsOn(training)).kcal / training.plan.kcal;
    expect(Math.abs(share - 1)).toBeLessThan(0.12);
  },
);

test('an assigned breakfast follows an early workout that took its slot', () => {
  const day = dayWith({
    assignment: assigning('breakfast', 'banana'),
    workouts: workoutsOf('07:30 60 high'),
  });
  const assigned = menuFor(catalog, eaterWith(), day).filter(slot => slot.source === 'assigned');
  expect(assigned.map(slot => slot.target.key)).toEqual(['recovery:w1']);
});
