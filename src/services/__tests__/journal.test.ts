import { getDay, getHistory } from '@topoff/core/api/days';
import { addGoal, listGoals } from '@topoff/core/api/goals';
import { link } from '../../../server/src/test-utils/people';
import { TODAY } from '../../../server/src/test-utils/stores';
import { drink, food, swim } from '../../test-utils/phone/drafts';
import { setUpPhones } from '../../test-utils/phone/setUpPhones';
import { warmUpLogging } from '../journal/warmUp';

const { server, phoneOf } = setUpPhones();
const YESTERDAY = '2027-06-08';
const TOMORROW = '2027-06-10';

async function offlinePhone(profile = {}) {
  const athlete = await server.athlete(profile);
  const phone = await phoneOf(athlete);
  phone.online = false;
  async function onServer(date: string) {
    phone.online = true;
    await phone.sync();
    return server.call(athlete, getDay, { params: { id: athlete.id, date } });
  }
  return { athlete, phone, actions: phone.actions(), onServer };
}

test('an under-13 waits for a parent link, offline too, until the 13th birthday', async () => {
  const child = { birthDate: '2014-06-10', guardianEmail: 'mom@example.com' };
  const { actions, onServer } = await offlinePhone(child);
  await expect(actions.logFood(food(TODAY))).rejects.toThrow('Waiting for parent link');

  server.clock.advance(24 * 3_600_000);
  await actions.logFood(food(TOMORROW));
  expect((await onServer(TOMORROW)).foodLogs).toHaveLength(1);
});

test('what the rules refuse is not saved, nor anything logged with it', async () => {
  const { phone, actions } = await offlinePhone();
  await actions.addWorkout(swim(TODAY));
  const refusals = await Promise.allSettled([
    actions.addWorkout(swim(YESTERDAY)),
    actions.addWorkout(swim(TODAY, '16:30')),
    actions.logDrink(drink(TODAY), drink(TODAY, 2001)),
    actions.logFood(food(TODAY), food(TOMORROW)),
    actions.editProfile({ birthDate: '2000-01-01' }),
    actions.setWakeTime(YESTERDAY, '09:00'),
  ]);
  expect(refusals.map(outcome => outcome.reason.code)).toEqual([
    'workout_in_past',
    'workout_clash',
    'invalid_input',
    'log_in_future',
    'parent_needed',
    'day_over',
  ]);
  expect(phone.outbox('waiting')).toHaveLength(1);
});

test("changing yesterday's 90% drink to water gives yesterday 50 ml", async () => {
  const { phone, actions, onServer } = await offlinePhone();
  await actions.logDrink(drink(YESTERDAY, 500, 'Milk', 90));
  const [log] = (await phone.day(YESTERDAY)).drinkLogs;
  expect(log.waterMl).toBe(450);

  await actions.editDrinkLog(log, drink(YESTERDAY, 500));
  expect((await phone.day(YESTERDAY)).drinkLogs).toMatchObject([{ waterMl: 500 }]);
  expect((await onServer(YESTERDAY)).drinkLogs).toMatchObject([{ waterMl: 500 }]);
});

test('an add and a delete can be undone after they have synced', async () => {
  const { phone, actions, onServer } = await offlinePhone();
  const undoAdd = await actions.logDrink(drink(TODAY));
  await actions.logFood(food(TODAY, 'Soup'), food(TODAY, 'Bread'), food(TODAY, 'Pear'));
  const { foodLogs } = await onServer(TODAY);
  const undoDelete = await actions.deleteFoodLog(foodLogs[0]);
  await onServer(TODAY);

  server.clock.advance(5000);
  await Promise.all([undoAdd(), undoDelete(), undoDelete()]);
  const expected = { drinkLogs: [], foodLogs: ['Soup', 'Bread', 'Pear'].map(name => ({ name })) };
  expect(await phone.day(TODAY)).toMatchObject(expected);
  expect(await onServer(TODAY)).toMatchObject(expected);
});

test('a series is made, edited and ended offline, and syncs days later', async () => {
  const { athlete, phone, onServer } = await offlinePhone();
  await phone
    .actions()
    .addWorkout({ ...swim(TODAY), repeat: { weekdays: [3], until: '2027-07-07' } });
  await phone.restart();
  const series = () =>
    phone
      .account()
      .journals.recordsIn(athlete.id, { from: TODAY, to: '2027-12-31' })
      .flatMap(day => day.workouts);
  await phone.actions().editWorkout(series()[1], { startTime: '18:00', scope: 'following' });
  await phone.actions().deleteWorkout(series()[3], 'following');
  const shown = series();
  expect(shown.map(workout => workout.startTime)).toEqual(['16:00', '18:00', '18:00']);

  server.clock.advance(3 * 24 * 3_600_000);
  expect((await onServer(TODAY)).plan.waterGlasses).toBe(11);
  expect(phone.account().outbox.entries()).toEqual([]);
  expect(series()).toEqual(shown);
});

test("a new weight changes today's targets at once, and not yesterday's", async () => {
  const { phone, actions } = await offlinePhone();
  await actions.editProfile({ weightKg: 60 });
  expect((await phone.day(TODAY)).plan.carbG).toBe(240);
  expect((await phone.day(YESTERDAY)).plan.carbG).toBe(220);
});

test('a log changes its day once, and leaves the plan and other days the same objects', async () => {
  const { athlete, phone, actions, onServer } = await offlinePhone();
  const { journals, views } = phone.account();
  const [today, tomorrow] = [await phone.day(TODAY), await phone.day(TOMORROW)];
  const seen = new Set();
  journals.revision.subscribe(() => seen.add(views.day(athlete.id, TODAY)));

  await actions.logDrink(drink(TODAY));
  await onServer(TODAY);
  expect([...seen]).toMatchObject([{ drinkLogs: [{ waterMl: 250 }] }]);
  expect((await phone.day(TODAY)).plan).toBe(today.plan);
  expect((await phone.day(TODAY)).foodLogs).toBe(today.foodLogs);
  expect(await phone.day(TOMORROW)).toBe(tomorrow);
});

test("history and goals worked out on the phone are the server's", async () => {
  const { athlete, phone, actions, onServer } = await offlinePhone();
  const coach = await server.signUp('coach');
  await link(server, coach, athlete);
  const params = { id: athlete.id };
  const body = { id: 'g', metric: 'water_glasses', target: 30, period: 'weekly', startDate: TODAY };
  await server.call(coach, addGoal, { params, body });
  await actions.logDrink(drink(TODAY, 750));
  await actions.logFood(food(YESTERDAY));
  await onServer(TODAY);

  const { views } = phone.account();
  const query = { from: '2027-06-03', to: TODAY };
  const goals = (await server.call(coach, listGoals, { params })).items;
  expect(goals).toMatchObject([{ current: { value: 3 } }]);
  expect(views.goals(athlete.id, TODAY)).toEqual(goals);
  expect(views.history(athlete.id, query)).toEqual(
    (await server.call(coach, getHistory, { params, query })).items,
  );
});

test('warming up passes the rules, and logs nothing on the phone or the server', async () => {
  const { athlete, phone, onServer } = await offlinePhone();
  const check = jest.fn(phone.account().check);
  await warmUpLogging(check, phone.account().journals.file(athlete.id).athlete, TODAY);
  const checked = await Promise.all(check.mock.results.map(({ value }) => value));
  expect(checked.flat().map(({ write }) => write.kind)).toEqual(['addFoodLog', 'addDrinkLog']);

  const empty = { foodLogs: [], drinkLogs: [] };
  expect(await phone.day(TODAY)).toMatchObject(empty);
  await phone.restart();
  expect(await onServer(TODAY)).toMatchObject(empty);
});

test("a profile's readers hear of its edit, and not of a log", async () => {
  const { athlete, phone, actions } = await offlinePhone();
  const heard = [];
  phone
    .account()
    .journals.files.subscribe(files => heard.push(files.get(athlete.id).athlete.units));
  await actions.logDrink(drink(TODAY));
  await actions.editProfile({ units: 'imperial' });
  await actions.logFood(food(TODAY));
  expect(heard).toEqual(['imperial']);
});
