import { ageOn } from '../../dates';
import { assertAdjustmentsAllowed, isFatHeavy } from '../adjustments';
import { dayTargets } from '../dayTargets';
import { sweatRateOf } from '../sweatRate';
import { forAnyDay, forAnyDefaultDay } from './arbitraries';
import { factsWith, MONDAY, workoutsOf } from './builders';

const targets = (facts, ...lines) => dayTargets(factsWith(facts), MONDAY, workoutsOf(...lines));
const adjusted = changes => ({
  extraKcal: 0,
  carbGPerKg: { rest: null, moderate: null, hard: null },
  proteinGPerKg: null,
  extraWaterMl: 0,
  ...changes,
});

test('energy agrees with the formula worked in whole numbers, which have no float noise', () => {
  forAnyDefaultDay(({ plan, workouts }, { weightKg, heightCm, sex, birthDate }) => {
    const [kg10, cm10] = [Math.round(weightKg * 10), Math.round(heightCm * 10)];
    const resting8 =
      8 * (kg10 - 5 * ageOn(birthDate, MONDAY) + (sex === 'm' ? 5 : -161)) + 5 * cm10;
    const met = { low: 4, moderate: 7, high: 10 };
    const training600 = workouts.reduce(
      (sum, w) => sum + met[w.intensity] * w.durationMin * kg10,
      0,
    );
    const energy = Math.ceil((resting8 * 105 + training600) / 600);
    expect(plan.kcal).toBe(Math.max(energy, 5 * (plan.carbG + plan.proteinG)));
  });
});

test('fat is never under a fifth of the energy, and the macros add up to it', () => {
  forAnyDay(({ plan: { kcal, carbG, proteinG, fatG } }) => {
    expect(fatG * 45).toBeGreaterThanOrEqual(kcal);
    expect(Math.abs(4 * carbG + 4 * proteinG + 9 * fatG - kcal)).toBeLessThan(9);
  });
});

test("age is taken on the plan's date", () => {
  const facts = factsWith({ birthDate: '2010-03-02' });
  expect(dayTargets(facts, '2027-03-01', []).kcal).toBe(1877);
  expect(dayTargets(facts, '2027-03-02', []).kcal).toBe(1870);
});

test('workout minutes are summed before they are rounded for water', () => {
  expect(targets({}, '08:00 14 low').waterMl).toBe(1925);
  expect(targets({}, '08:00 14 low', '12:00 14 low').waterMl).toBe(2225);
});

describe('adjustments', () => {
  test('replace the defaults that they name', () => {
    const carbGPerKg = { rest: null, moderate: 6, hard: 8 };
    const adjustments = adjusted({
      extraKcal: 400,
      carbGPerKg,
      proteinGPerKg: 2,
      extraWaterMl: 500,
    });
    expect(targets({ adjustments }, '16:00 60 high')).toEqual({
      kcal: 2827,
      carbG: 440,
      proteinG: 110,
      fatG: 70,
      waterMl: 3025,
      waterGlasses: 13,
    });
    expect(targets({ adjustments }, '16:00 60 low').carbG).toBe(330);
    expect(targets({ adjustments }).carbG).toBe(220);
  });

  test('never take a minor below the default energy', () => {
    forAnyDay(({ workouts }, facts) => {
      const kcal = adjustments =>
        dayTargets({ ...facts, birthDate: '2009-03-02', adjustments }, MONDAY, workouts).kcal;
      expect(kcal(facts.adjustments)).toBeGreaterThanOrEqual(kcal(null));
    });
  });

  test('can lower the energy only of an adult', () => {
    const adjustments = adjusted({ extraKcal: -200 });
    expect(() => assertAdjustmentsAllowed(adjustments, '2009-03-02', MONDAY)).toThrow('Under 18');
    expect(() => assertAdjustmentsAllowed(adjustments, '2009-03-01', MONDAY)).not.toThrow();
    expect(targets({ adjustments, birthDate: '2009-03-01' }).kcal).toBe(1663);
  });

  test('are pointed to on a long day, until its carbs are raised', () => {
    const adjustments = adjusted({ carbGPerKg: { rest: null, moderate: null, hard: 10 } });
    expect(isFatHeavy(targets({}, '09:00 180 high'))).toBe(true);
    expect(isFatHeavy(targets({ adjustments }, '09:00 180 high'))).toBe(false);
  });
});

describe('a sweat test', () => {
  const rate = (weightAfterKg, drunkMl, durationMin = 60) =>
    sweatRateOf({ weightBeforeKg: 55.3, weightAfterKg, drunkMl, durationMin });

  test('counts the weight lost and what was drunk', () => {
    expect([rate(54.6, 500, 90), rate(55.1, 0), rate(52.3, 0)]).toEqual([800, 200, 3000]);
  });

  test('is refused outside 0.2 to 3 L an hour', () => {
    expect(() => rate(55.3, 199)).toThrow('less than 0.2 L');
    expect(() => rate(56, 0)).toThrow('less than 0.2 L');
    expect(() => rate(52.3, 1)).toThrow('more than 3 L');
  });

  test('replaces the 600 ml an hour, up to 1 L', () => {
    const added = sweatMlPerHour => targets({ sweatMlPerHour }, '16:00 120 high').waterMl - 1925;
    expect([null, 400, 900, 2500].map(added)).toEqual([1200, 800, 1800, 2000]);
  });
});
