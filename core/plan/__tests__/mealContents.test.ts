import { FOOD_GROUPS, sumNutrients } from '../../nutrients';
import { plateOf } from '../../progress/plate';
import { dayPortions } from '../dayPortions';
import { isMain } from '../usualTimes';
import { forAnyDay } from './arbitraries';
import { dayWith, workoutsOf } from './builders';

const withPurpose = (plan, purpose) => plan.meals.filter(meal => meal.purpose === purpose);

/** The snack and the recovery meals, a fifth of the day, could need every carb of such a day. */
const lacksCarbs = plan => plan.carbG * 4 < plan.kcal * 0.16;

function expectSumsToHold({ plan }) {
  expect(plan).toMatchObject(sumNutrients(plan.meals));
  for (const { kcal, carbG, proteinG, fatG } of plan.meals) {
    expect([kcal, carbG, proteinG, fatG].every(n => Number.isInteger(n) && n >= 0)).toBe(true);
    const off = Math.abs(4 * carbG + 4 * proteinG + 9 * fatG - kcal);
    expect(off).toBeLessThanOrEqual(Math.max(15, kcal * 0.03));
  }
}

test("meals add up exactly to the day, and each meal's macros to its energy", () => {
  forAnyDay(expectSumsToHold);
});

test('the sums win on a day with too few carbs to shape its meals', () => {
  const workouts = workoutsOf(
    ...['01:00', '06:00', '11:00', '16:00', '21:00'].map(start => `${start} 300 high`),
  );
  const day = dayWith({ workouts }, { weightKg: 20, wakeTime: '00:00' });
  expect(lacksCarbs(day.plan)).toBe(true);
  expectSumsToHold(day);
});

test('main meals share 80% equally and the others 20%', () => {
  forAnyDay(({ plan: { meals, kcal } }) => {
    const mains = meals.filter(isMain).length;
    for (const meal of meals) {
      const share = isMain(meal) ? 0.8 / mains : 0.2 / (meals.length - mains);
      expect(Math.abs(meal.kcal - kcal * share)).toBeLessThan(1);
    }
  });
});

test('a pre-workout snack is at least 65% carbs and has no vegetables', () => {
  forAnyDay(({ plan }) => {
    for (const snack of withPurpose(plan, 'pre_workout_snack')) {
      expect(snack.carbG * 400 >= snack.kcal * 65 || lacksCarbs(plan)).toBe(true);
      expect(snack.foodGroups.map(({ group }) => group)).not.toContain('vegetables');
    }
  });
});

test('a recovery meal has 0.3 g/kg of protein, within its limits, and at most 25% fat', () => {
  forAnyDay(({ plan }, { weightKg }) => {
    const recoveries = withPurpose(plan, 'recovery');
    for (const { kcal, proteinG, fatG } of recoveries) {
      const most = Math.min(kcal / 10, plan.proteinG / 2 / recoveries.length);
      expect(proteinG).toBeLessThanOrEqual(most);
      expect(Math.abs(proteinG - Math.min(0.3 * weightKg, most))).toBeLessThan(1);
      expect(fatG * 36 <= kcal || lacksCarbs(plan)).toBe(true);
    }
  });
});

test('the first pre-workout main meal is leaner than the other main meals', () => {
  forAnyDay(({ plan }) => {
    const [lean] = withPurpose(plan, 'pre_workout_main');
    if (lean && !lacksCarbs(plan)) {
      const others = plan.meals.filter(meal => isMain(meal) && meal !== lean);
      expect(lean.fatG).toBeLessThan(Math.min(...others.map(meal => meal.fatG)));
    }
  });
});

test("portions are kitchen measures that add up to the day's", () => {
  forAnyDay(({ plan }) => {
    const step = { cup: 0.25, oz: 0.5 };
    const portions = plan.meals.flatMap(meal => meal.foodGroups);
    expect(portions.filter(({ amount, unit }) => amount <= 0 || amount % step[unit] !== 0)).toEqual(
      [],
    );
    for (const { group, unit, planned } of plateOf(plan.meals, [])) {
      expect(Math.abs(planned - dayPortions(plan)[group])).toBeLessThan(step[unit] * 0.501);
    }
  });
});

test('every meal names some food, on a day of up to three workouts', () => {
  forAnyDay(({ plan, workouts }) => {
    const empty = plan.meals.filter(meal => meal.foodGroups.length === 0);
    expect(workouts.length <= 3 ? empty : []).toEqual([]);
  });
});

test("a day's portions follow the USDA pattern, with grains and fruit scaled by carbs", () => {
  const at = (kcal, carbG) => dayPortions({ kcal, carbG, proteinG: 90, fatG: 70 });
  expect(at(2000, 250)).toMatchObject({ vegetables: 2.5, dairy: 3, protein: 5.5 });
  expect(at(2100, 250).vegetables).toBe(2.75);
  expect([at(500, 60).dairy, at(6400, 800).vegetables]).toEqual([1, 8]);
  const grown = FOOD_GROUPS.filter(group => at(2000, 300)[group] > at(2000, 250)[group]);
  expect(grown).toEqual(['grains', 'fruit']);
});
