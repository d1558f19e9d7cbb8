import { getHistory, setSwap, setWakeTime } from '@topoff/core/api/days';
import { editProfile } from '@topoff/core/api/profile';
import { deleteWorkout } from '@topoff/core/api/workouts';
import { summaryOf } from '@topoff/core/progress/summary';
import { journalOf, SERVING } from '../../test-utils/journal';
import { NOW, TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const newJournal = async (profile?) => journalOf(t, await t.athlete(profile));
const timesOf = day => Object.fromEntries(day.plan.meals.map(meal => [meal.slot, meal.time]));

test('a rest day plans 1877 kcal, 220 g of carbs and 8 glasses', async () => {
  const sam = await newJournal();
  expect((await sam.day()).plan).toMatchObject({
    kind: 'rest',
    kcal: 1877,
    carbG: 220,
    waterGlasses: 8,
  });
});

test('a workout moves the meals, and deleting it moves them back with the logs kept', async () => {
  const sam = await newJournal();
  const rest = await sam.day();
  const workout = await sam.train();
  const log = await sam.eat();
  const training = await sam.day();
  expect(timesOf(training)).toMatchObject({ lunch: '13:00', snack: '15:00', recovery: '17:30' });
  expect(training.plan.waterGlasses).toBe(11);

  await sam.call(deleteWorkout, { itemId: workout.id });
  expect(await sam.day()).toEqual({ ...rest, foodLogs: [log] });
});

test('a stored plan is reused until its inputs change', async () => {
  const sam = await newJournal();
  await sam.day();
  t.clock.advance(60_000);
  await sam.drink();
  expect((await sam.day()).plan.computedAt).toBe(NOW);
  await sam.train();
  expect((await sam.day()).plan.computedAt).toBe(t.clock.now().toISOString());
});

test('a new weight changes today and later, and past days keep their targets, opened or not', async () => {
  const sam = await newJournal();
  await Promise.all(['2027-06-08', TODAY].map(sam.day));
  await sam.call(editProfile, { body: { weightKg: 60 } });
  const days = await Promise.all(['2027-06-07', '2027-06-08', TODAY, '2027-06-10'].map(sam.day));
  expect(days.map(day => day.plan.carbG)).toEqual([220, 220, 240, 240]);
});

test('a phone whose clock was reset rewrites no past day', async () => {
  const sam = await newJournal();
  const madeOn = '2020-01-01';
  await sam.call(editProfile, { body: { weightKg: 60, madeOn } });
  const days = await Promise.all(['2027-06-08', TODAY].map(sam.day));
  expect(days.map(day => day.plan.carbG)).toEqual([220, 240]);
  await expect(sam.train({ date: madeOn, madeOn })).rejects.toMatchObject({
    code: 'workout_in_past',
  });
});

test("a workout that syncs days late is planned with its own date's weight", async () => {
  const sam = await newJournal();
  t.clock.set('2027-06-12T13:00:00Z');
  await sam.call(editProfile, { body: { weightKg: 60 } });
  await sam.train({ madeOn: TODAY });
  expect((await sam.day()).plan.carbG).toBe(7 * 55);
});

test("the recovery meal after midnight is last in its workout's day", async () => {
  const sam = await newJournal();
  await sam.train({ startTime: '23:00', durationMin: 90 });
  expect((await sam.day()).plan.meals.at(-1)).toMatchObject({ slot: 'recovery', time: '01:00' });
});

test('a day knows of a game on the next', async () => {
  const sam = await newJournal();
  await sam.train({ date: '2027-06-10', game: true });
  expect(await sam.day()).toMatchObject({ gameTomorrow: true, plan: { kind: 'rest' } });
  expect(await sam.day('2027-06-10')).toMatchObject({
    gameTomorrow: false,
    plan: { kind: 'game' },
  });
});

test('wake times and swaps are kept side by side, and a replay undoes neither', async () => {
  const sam = await newJournal();
  const wake = body => sam.call(setWakeTime, { date: TODAY, body });
  const swap = body => sam.call(setSwap, { date: TODAY, body: { slotKey: 'lunch', ...body } });
  const firstEdits = () =>
    Promise.all([
      wake({ wakeTime: '05:00', editId: 'a' }),
      swap({ mealId: 'banana', editId: 'b' }),
    ]);
  await firstEdits();
  await Promise.all([wake({ wakeTime: '09:00' }), swap({ mealId: 'chicken-and-rice' })]);
  await firstEdits();
  const day = await sam.day();
  expect(timesOf(day).breakfast).toBe('09:00');
  expect(day.swaps).toEqual([{ slotKey: 'lunch', mealId: 'chicken-and-rice' }]);

  await Promise.all([wake({ wakeTime: null }), swap({ mealId: null })]);
  expect(await sam.day()).toMatchObject({ swaps: [], plan: { wakeTime: '07:00' } });
});

test("a past day's wake time changes only by an edit made on that day", async () => {
  const sam = await newJournal();
  const wake = madeOn =>
    sam.call(setWakeTime, { date: '2027-06-08', body: { wakeTime: '05:00', madeOn } });
  await expect(wake(TODAY)).rejects.toMatchObject({ code: 'day_over' });
  await wake('2027-06-08');
  expect((await sam.day('2027-06-08')).wakeTime).toBe('05:00');
});

test('history lists each date once across a clock change, and an unlogged day is not zero', async () => {
  t.clock.set('2027-03-15T04:30:00Z');
  const sam = await newJournal();
  await sam.eat({ date: '2027-03-14', serving: SERVING, servings: 1.5 });
  const { items } = await sam.call(getHistory, { query: { from: '2027-03-09', to: '2027-03-15' } });
  expect(items.map(day => Number(day.date.slice(8)))).toEqual([9, 10, 11, 12, 13, 14, 15]);
  expect(items.map(day => day.eaten && day.eaten.kcal)).toEqual([
    null,
    null,
    null,
    null,
    null,
    600,
    null,
  ]);
});

test('history agrees with what a phone sums from the same day', async () => {
  const sam = await newJournal();
  const { id } = await sam.train();
  await sam.call(setWakeTime, { date: TODAY, body: { wakeTime: '15:00' } });
  await sam.eat({ serving: SERVING });
  await sam.eat({ slot: 'recovery', slotKey: `recovery:${id}`, servings: 0.75 });
  await sam.drink({ beverageId: 'milk-1', volumeMl: 330 });
  const { items } = await sam.call(getHistory, { query: { from: TODAY, to: TODAY } });
  expect(items).toEqual([summaryOf(await t.store.athletes.bases(sam.athlete.id), await sam.day())]);
});
