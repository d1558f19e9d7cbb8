import { shiftDate, toMinute } from '../../dates';
import { forAnyDay } from '../../plan/__tests__/arbitraries';
import {
  basesWith,
  dayWith,
  drink,
  food,
  recordWith,
  workoutsOf,
} from '../../plan/__tests__/builders';
import { drinkPlan, waterDueBy } from '../../plan/drinkPlan';
import { attentionSchema } from '../../schemas/attention';
import { attentionOf } from '../attention';
import { intakeOf, NO_INTAKE, progressOf } from '../intake';
import { lookBack } from '../lookBack';
import { summaryOf } from '../summary';

const logsOf = kcalBySlot => Object.entries(kcalBySlot).map(([key, kcal]) => food(key, kcal));
const NO_PAST = lookBack([], '2027-06-09');

// With the default workout: breakfast 07:00, lunch 13:00, snack 15:00, recovery 17:30, dinner 18:30.
function judge(time, ate, { drankMl = 1500, workout = '16:00 60 high', past = {} } = {}) {
  const day = dayWith({
    workouts: workoutsOf(workout),
    foodLogs: logsOf(ate),
    drinkLogs: drankMl ? [drink(drankMl)] : [],
  });
  return attentionOf({
    ...day,
    intake: intakeOf(day),
    past: { ...NO_PAST, ...past },
    minute: toMinute(time),
  });
}

test('intake is judged against what was expected by now', () => {
  expect(judge('10:00', { breakfast: 600 }, { drankMl: 500 })).toEqual({
    state: 'ok',
    reasons: [],
    notLogged: [],
    unloggedMeals: 0,
    trainsAt: null,
    expectedKcalPct: 27,
    expectedWaterPct: 18,
    behindWaterPace: false,
  });
});

test('training soon without fuel is flagged', () => {
  const reasons = [{ kind: 'not_fueled', startTime: '16:00' }];
  expect(judge('14:30', { breakfast: 600 })).toMatchObject({ state: 'needs_attention', reasons });
  expect(judge('14:30', { breakfast: 200, lunch: 150 }).reasons).toEqual(reasons);
  expect(judge('15:10', { breakfast: 400, snack: 200 }).reasons).toEqual(reasons);
  expect(judge('14:30', { lunch: 650 }).reasons).toEqual([]);
  expect(judge('14:30', { breakfast: 300 }, { workout: '16:00 30 low' }).reasons).toEqual([]);
});

test('missed recovery is flagged until something is eaten', () => {
  const ate = { breakfast: 650, lunch: 650, snack: 240 };
  expect(judge('18:00', ate).reasons).toEqual([]);
  expect(judge('18:20', ate).reasons).toEqual([{ kind: 'missed_recovery', dueTime: '17:30' }]);
  expect(judge('18:20', { ...ate, 'recovery:w1': 100 }).reasons).toEqual([]);
  expect(judge('19:30', { ...ate, dinner: 500 }).reasons).toEqual([]);
});

test('water is flagged only when far behind', () => {
  const ate = { breakfast: 650, lunch: 650 };
  expect(judge('15:50', ate, { drankMl: 250 }).reasons).toEqual([
    { kind: 'behind_on_water', glasses: 4 },
  ]);
  expect(judge('14:00', ate, { drankMl: 250 }).reasons).toEqual([
    { kind: 'behind_on_water', glasses: 3 },
  ]);
  expect(judge('12:00', ate, { drankMl: 150 }).reasons).toEqual([
    { kind: 'behind_on_water', glasses: 2 },
  ]);
  expect(judge('10:00', ate, { drankMl: 150 }).reasons).toEqual([]);
  expect(judge('15:50', ate, { drankMl: 750 }).reasons).toEqual([]);
});

test('a glass behind is off the pace before it is a reason', () => {
  const after = drankMl => judge('14:00', { breakfast: 650, lunch: 650 }, { drankMl });
  expect(after(750)).toMatchObject({ state: 'ok', behindWaterPace: true });
  expect(after(1000)).toMatchObject({ state: 'ok', behindWaterPace: false });
});

test('a row that 1.0.0 stored, with no pace, still reads', () => {
  const stored = judge('10:00', { breakfast: 600 });
  delete stored.behindWaterPace;
  expect(attentionSchema.parse(stored)).toEqual(stored);
});

test('only fully logged days can be under target, and it takes three', () => {
  const past = kcalBySlot => summaryOf(basesWith(), recordWith({ foodLogs: logsOf(kcalBySlot) }));
  const partly = { breakfast: 250, lunch: 250, recovery: 100, snack: 100 };
  const week = [{}, partly, { ...partly, dinner: 300 }, { ...partly, dinner: 900 }].map(past);
  expect(lookBack(week, '2027-06-09').underTargetDays).toBe(1);
  expect(judge('06:00', {}, { past: { underTargetDays: 2 } }).reasons).toEqual([]);
  expect(judge('06:00', {}, { past: { underTargetDays: 3 } }).reasons).toEqual([
    { kind: 'under_target', days: 3 },
  ]);
});

test('food and drinks are each judged only once they are logged', () => {
  expect(judge('15:50', {})).toMatchObject({
    state: 'not_logged',
    notLogged: ['food'],
    trainsAt: '16:00',
  });
  expect(judge('15:50', { lunch: 1300 }, { drankMl: 0 })).toMatchObject({
    state: 'not_logged',
    notLogged: ['drinks'],
  });
});

test('small meals are a reason with no training near, and a gap in the log is not', () => {
  const easy = { workout: '16:00 30 low' };
  expect(judge('14:30', { breakfast: 250, lunch: 250 }, easy).reasons).toEqual([
    { kind: 'behind_on_energy' },
  ]);
  expect(judge('14:30', { breakfast: 500 }, easy)).toMatchObject({
    state: 'not_logged',
    unloggedMeals: 1,
  });
  expect(judge('14:30', { lunch: 1000 }, easy)).toMatchObject({ state: 'ok', unloggedMeals: 0 });
});

test('before anything is due, yesterday tells who needs a word', () => {
  const afterDrinking = ml => {
    const yesterday = summaryOf(basesWith(), recordWith({ drinkLogs: ml ? [drink(ml)] : [] }));
    return { drankMl: 0, past: lookBack([yesterday], shiftDate(yesterday.date, 1)) };
  };
  expect(judge('07:00', {}, afterDrinking(1750)).state).toBe('ok');
  expect(judge('08:00', {}, afterDrinking(1750)).state).toBe('not_logged');
  expect(judge('07:00', {}, afterDrinking(0)).state).toBe('not_logged');
  expect(judge('07:00', {}, { ...afterDrinking(1750), workout: '09:00 60 high' })).toMatchObject({
    state: 'not_logged',
    trainsAt: '09:00',
  });
  expect(judge('07:00', {}, afterDrinking(500)).reasons).toEqual([
    { kind: 'behind_on_water', glasses: 6, yesterday: true },
  ]);
  expect(judge('07:00', {}, { ...afterDrinking(500), drankMl: 250 }).reasons).toEqual([]);
  expect(judge('12:00', {}, afterDrinking(500)).state).toBe('not_logged');
});

const THROUGH_THE_DAY = [400, 650, 900, 1150, 1400];

test('not logging never reads as under-eating', () => {
  forAnyDay(day => {
    for (const minute of THROUGH_THE_DAY) {
      expect(attentionOf({ ...day, intake: NO_INTAKE, past: NO_PAST, minute }).state).toBe(
        'not_logged',
      );
    }
  });
});

test('nobody is on track with under half of what was expected and 30% of the day missing', () => {
  forAnyDay(day => {
    const stops = drinkPlan(day.plan, day.workouts);
    for (const minute of THROUGH_THE_DAY) {
      const due = day.plan.meals.filter(meal => meal.minute <= minute);
      for (const [meals, eats, drinks] of [
        [due, 0.3, 1],
        [due.slice(0, 1), 1, 1],
        [due, 1, 0.1],
      ]) {
        const intake = intakeOf({
          foodLogs: meals.map(meal => food(meal.key, meal.kcal * eats)),
          drinkLogs: [drink(waterDueBy(stops, minute) * drinks)],
        });
        const attention = attentionOf({ ...day, intake, past: NO_PAST, minute });
        const { kcalPct, waterPct } = progressOf(day.plan, intake);
        const isBehind = (pct, expected, least = 30) =>
          pct < expected / 2 && expected - pct > least;
        const glassPct = Math.ceil(100 / day.plan.waterGlasses);
        const behind =
          isBehind(kcalPct, attention.expectedKcalPct) ||
          isBehind(waterPct, attention.expectedWaterPct, Math.max(30, glassPct));
        expect({ behind, state: attention.state }).not.toEqual({ behind: true, state: 'ok' });
      }
    }
  });
});

test('nobody is flagged who takes 70% of the plan and logs it half an hour late', () => {
  forAnyDay(day => {
    const stops = drinkPlan(day.plan, day.workouts);
    for (const minute of THROUGH_THE_DAY) {
      const due = day.plan.meals.filter(meal => meal.minute <= minute - 30);
      const intake = intakeOf({
        foodLogs: due.map(meal => food(meal.key, meal.kcal * 0.7)),
        drinkLogs: [drink(waterDueBy(stops, minute - 30) * 0.7)],
      });
      expect(attentionOf({ ...day, intake, past: NO_PAST, minute }).reasons).toEqual([]);
    }
  });
});
