import { dayPlanSchema } from '../../schemas/day';
import { dayWith, timesOf, workoutsOf } from './builders';
import { WORKED_PLANS } from './workedPlans';

test.each(WORKED_PLANS)('plans $name', ({ body, workouts, targets, meals }) => {
  const [age, sex, heightCm, weightKg, wakeTime] = body;
  const { plan } = dayWith(
    { workouts: workoutsOf(...workouts) },
    { birthDate: `${2027 - age}-01-01`, sex, heightCm, weightKg, wakeTime },
  );
  expect([plan.kcal, plan.carbG, plan.proteinG, plan.fatG, plan.waterGlasses]).toEqual(targets);
  expect(timesOf(plan)).toBe(meals);
  expect(dayPlanSchema.parse(plan)).toEqual(plan);
});

test.each([
  ['rest', []],
  ['training', ['16:00 60 high']],
  ['game', ['09:00 30 low', '16:00 60 high game']],
])('knows a %s day', (kind, lines) => {
  expect(dayWith({ workouts: workoutsOf(...lines) }).plan.kind).toBe(kind);
});
