import { getCatalog, listBeverages, searchMeals } from '@topoff/core/api/catalog';
import { getHistory } from '@topoff/core/api/days';
import {
  deleteDrinkLog,
  deleteFoodLog,
  deleteSavedFood,
  editDrinkLog,
  editFoodLog,
  saveFood,
} from '@topoff/core/api/logs';
import { intakeOf, progressOf } from '@topoff/core/progress/intake';
import { CAPS } from '../../services/caps';
import { journalOf, SERVING } from '../../test-utils/journal';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const newJournal = async (profile?) => journalOf(t, await t.athlete(profile));
const YESTERDAY = '2027-06-08';

test('500 ml of a 90% drink adds 450 ml and takes one glass off', async () => {
  const sam = await newJournal();
  expect(await sam.drink({ beverageId: 'milk-1', volumeMl: 500 })).toMatchObject({ waterMl: 450 });
  const day = await sam.day();
  expect(progressOf(day.plan, intakeOf(day)).glassesRemaining).toBe(7);
});

test('milk logged with a meal adds its water and its energy once', async () => {
  const sam = await newJournal();
  const summary = async () =>
    (await sam.call(getHistory, { query: { from: TODAY, to: TODAY } })).items[0];
  const banana = await sam.eat({ id: 'a', mealId: 'banana' });
  expect((await summary()).waterMl).toBeNull();

  const milk = await sam.eat({ id: 'b', mealId: 'milk', servings: 2 });
  const kcal = banana.kcal + milk.kcal;
  expect(await summary()).toMatchObject({ waterMl: 440, eaten: { kcal } });
  expect(intakeOf(await sam.day())).toMatchObject({ waterMl: 440, kcal });
});

test('an 11-year-old cannot log without a parent', async () => {
  const kid = await newJournal({ birthDate: '2016-01-20', guardianEmail: 'mom@example.com' });
  await expect(kid.eat()).rejects.toMatchObject({
    status: 403,
    message: 'Waiting for parent link',
  });
  expect((await kid.day()).foodLogs).toEqual([]);
});

test('two queued drinks arrive once, however often they are retried', async () => {
  const sam = await newJournal();
  await Promise.all(['a', 'a', 'b', 'a', 'b'].map(id => sam.drink({ id })));
  expect((await sam.day()).drinkLogs.map(log => log.id)).toEqual(['a', 'b']);
});

test('a replayed add or edit never undoes a later edit', async () => {
  const sam = await newJournal();
  const edit = (editId, servings) =>
    sam.call(editFoodLog, { itemId: 'log', body: { editId, servings } });
  await sam.eat({ id: 'log' });
  await edit('first', 2);
  const latest = await edit('second', 3);
  expect(await sam.eat({ id: 'log' })).toEqual(latest);
  expect(await edit('first', 2)).toEqual(latest);
  expect((await sam.day()).foodLogs).toEqual([latest]);
});

test('a delete wins whether it comes after, before or along with the add', async () => {
  const sam = await newJournal();
  await sam.eat({ id: 'after' });
  for (const id of ['after', 'after', 'before']) {
    await sam.call(deleteFoodLog, { itemId: id });
    await sam.eat({ id });
  }
  await Promise.all(
    [...'abcdefgh'].flatMap(id => [sam.call(deleteDrinkLog, { itemId: id }), sam.drink({ id })]),
  );
  await expect(
    sam.call(editFoodLog, { itemId: 'after', body: { servings: 2 } }),
  ).rejects.toMatchObject({ status: 404 });
  expect(await sam.day()).toMatchObject({ foodLogs: [], drinkLogs: [] });
});

test("two athletes can use the same id without reaching each other's log", async () => {
  const [sam, alex] = [await newJournal(), await newJournal()];
  const log = await sam.drink({ id: 'same' });
  await alex.call(deleteDrinkLog, { itemId: 'same' });
  expect((await sam.day()).drinkLogs).toEqual([log]);
});

test("the day is the athlete's own, and the next one is refused", async () => {
  t.clock.set('2027-06-11T22:30:00Z');
  const [berlin, chicago] = [
    await newJournal({ timeZone: 'Europe/Berlin' }),
    await newJournal({ timeZone: 'America/Chicago' }),
  ];
  await berlin.drink({ date: '2027-06-12' });
  expect((await berlin.day('2027-06-12')).drinkLogs).toMatchObject([{ date: '2027-06-12' }]);
  await expect(chicago.drink({ date: '2027-06-12' })).rejects.toMatchObject({
    code: 'log_in_future',
  });
});

test("changing yesterday's 90% drink to water gains 50 ml", async () => {
  const sam = await newJournal();
  const { id } = await sam.drink({ date: YESTERDAY, beverageId: 'milk-1', volumeMl: 500 });
  await sam.call(editDrinkLog, { itemId: id, body: { beverageId: 'water' } });
  expect(intakeOf(await sam.day(YESTERDAY)).waterMl).toBe(500);
});

test('a log outlives its catalog entry, through an edit and a replay', async () => {
  const sam = await newJournal();
  const log = await sam.eat();
  const catalog = await t.call(sam.athlete, getCatalog);
  await t.store.catalog.replace({ ...catalog, version: 'emptied', items: [] });
  await t.context.catalog.refresh();
  try {
    await expect(sam.eat()).rejects.toMatchObject({ code: 'not_in_catalog' });
    expect(await sam.eat({ id: log.id })).toEqual(log);
    const edited = await sam.call(editFoodLog, { itemId: log.id, body: { slot: 'dinner' } });
    expect(edited).toMatchObject({ name: log.name, kcal: log.kcal });
  } finally {
    await t.store.catalog.replace(catalog);
    await t.context.catalog.refresh();
  }
});

test('a full day takes no more logs, added or moved, but still answers a replay', async () => {
  const sam = await newJournal();
  const [first] = await Promise.all(
    Array.from({ length: CAPS['logs in a day'] }, () => sam.drink()),
  );
  await expect(sam.eat()).rejects.toMatchObject({ code: 'limit_reached' });
  const { id } = await sam.drink({ date: YESTERDAY });
  await expect(sam.call(editDrinkLog, { itemId: id, body: { date: TODAY } })).rejects.toMatchObject(
    { code: 'limit_reached' },
  );
  expect(await sam.drink({ id: first.id })).toEqual(first);
});

test('a replay neither reverts a saved food nor brings it back', async () => {
  const sam = await newJournal();
  const save = (editId, kcal) =>
    sam.call(saveFood, {
      body: { editId, food: { id: 'bar', kind: 'food', serving: { ...SERVING, kcal } } },
    });
  await save('first', 100);
  await save('second', 200);
  await save('first', 100);
  expect(await t.store.savedFoods.list(sam.athlete.id)).toMatchObject([{ serving: { kcal: 200 } }]);
  await sam.call(deleteSavedFood, { itemId: 'bar' });
  await save('late', 300);
  expect(await t.store.savedFoods.list(sam.athlete.id)).toEqual([]);
});

test.each([
  ['acai', 'Açaí bowl'],
  ['bananas', 'Banana'],
  ['rice chicken ', 'Chicken and rice'],
])('searching "%s" puts %s first', async (q, name) => {
  const { items } = await t.call(await t.signUp('coach'), searchMeals, { query: { q } });
  expect(items[0].name).toBe(name);
});

test('an empty search suggests tags, and beverages give their water', async () => {
  const coach = await t.signUp('coach');
  expect((await t.call(coach, searchMeals, { query: {} })).suggestedTags).not.toEqual([]);
  expect((await t.call(coach, listBeverages)).items).toContainEqual(
    expect.objectContaining({ id: 'water', waterPct: 100 }),
  );
});
