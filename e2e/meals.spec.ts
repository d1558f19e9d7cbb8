import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { managedChild } from './support/links';
import {
  dayOnServer,
  eat,
  foodOnServer,
  logsOn,
  openMeal,
  optionsOn,
  search,
} from './support/meals';
import { openAthlete } from './support/roster';
import { test, TODAY, YESTERDAY } from './support/test';
import { journalOf } from './support/today';

const NOTCH_AND_HOME_BAR = 59 + 34;

test('a recent meal is 2 taps from Today, and a searched food 3', async ({ api, openPhone }) => {
  const maya = await api.athlete('Maya Okafor', { allergens: ['peanut'] });
  await journalOf(api, maya).train();
  await eat(api, maya, 'milk');
  await eat(api, maya, 'chicken-and-rice', { servings: 1.5 });
  await eat(api, maya, 'banana', { slot: 'snack' });
  await eat(api, maya, 'orange-juice', { slot: 'breakfast' });
  const phone = await openPhone(maya);

  const recent = await phone.countTaps(async () => {
    await openMeal(phone, 'Lunch');
    const { y, height } = await phone.control('button', 'Add Chicken and rice').boundingBox();
    expect(y + height).toBeLessThan(phone.page.viewportSize().height - NOTCH_AND_HOME_BAR);
    await checkScreen(phone.page, 'meal');
    await phone.tap('Add Chicken and rice');
  });
  expect(recent).toBe(2);
  await phone.tap('Back');

  const searched = await phone.countTaps(async () => {
    await openMeal(phone, 'Dinner');
    await phone.tap('Search foods', 'searchbox');
    await checkScreen(phone.page, 'search-blank');
    await phone.page.keyboard.type('banana');
    await phone.tap('Add Banana');
  });
  expect(searched).toBe(3);
  await checkScreen(phone.page, 'search-results');
  await expect
    .poll(() => foodOnServer(api, maya))
    .toEqual(['lunch: 1.5 Chicken and rice', 'dinner: 1 Banana']);
});

test('the suggestion can be swapped and logged, and yesterday repeated', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  await eat(api, maya, 'chicken-and-rice', { slot: 'dinner', servings: 2 });
  await eat(api, maya, 'banana', { slot: 'dinner' });
  const phone = await openPhone(maya);
  await openMeal(phone, 'Dinner');
  await expect(phone.page.getByTestId('meal-targets')).toContainText(/Grains [\d¼½¾]+ cup/);

  await phone.doubleTap('Add Same as yesterday');
  await expect
    .poll(() => foodOnServer(api, maya))
    .toEqual(['dinner: 2 Chicken and rice', 'dinner: 1 Banana']);
  await phone.tap('Undo');
  await expect(logsOn(phone)).toHaveCount(0);

  const suggested = phone.page.getByTestId('meal-menu').getByRole('heading');
  const first = await suggested.innerText();
  const next = phone.page.getByTestId('alternative').first();
  await phone.tap('Swap');
  const [other] = (await next.innerText()).split('\n');
  await checkScreen(phone.page, 'swap');
  await next.click();
  await expect(suggested).toHaveText(other);
  await phone.tap('Swap');
  await phone.tap('Back to the first pick');
  await expect(suggested).toHaveText(first);

  await phone.tap('Log it');
  await expect(phone.control('button', 'Logged')).toBeDisabled();
  await expect.poll(async () => (await foodOnServer(api, maya))[0]).toContain(first);
});

test('a past day takes logs, which can be changed, moved, deleted and brought back', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const logged = () => foodOnServer(api, maya, YESTERDAY);
  const phone = await openPhone(maya);
  await phone.tap('Previous day');
  await openMeal(phone, 'Lunch');
  await search(phone, 'chicken and rice');
  await phone.tap(/^Chicken and rice \d/);
  for (let step = 0; step < 3; step++) await phone.tap('Decrease Servings');
  await expect(phone.control('button', 'Decrease Servings')).toBeDisabled();
  await phone.tap('Log it');
  await expect.poll(logged).toEqual(['lunch: 0.25 Chicken and rice']);
  await phone.tap('Done · 1 item');

  await phone.tap('Delete Chicken and rice');
  await expect(phone.text('Nothing logged yet.')).toBeVisible();
  await phone.tap('Undo');

  await phone.tap(/^Chicken and rice \d/);
  for (let step = 0; step < 11; step++) await phone.tap('Increase Servings');
  await expect(phone.control('button', 'Increase Servings')).toBeDisabled();
  await phone.tap('Dinner', 'radio');
  await checkScreen(phone.page, 'edit-log');
  await phone.tap('Save');
  await expect(logsOn(phone)).toHaveCount(0);
  await expect.poll(logged).toEqual(['dinner: 3 Chicken and rice']);

  await phone.tap('Back');
  await phone.tap('Next day');
  await phone.tap('Next day');
  await openMeal(phone, 'Lunch');
  await expect(phone.text('You can log this when the day comes.')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Log it|Quick add/ })).toHaveCount(0);
  await checkScreen(phone.page, 'meal-future');
});

test('a log keeps its name and figures when the catalog changes or drops the food', async ({
  api,
  backend,
  openPhone,
}) => {
  const maya = await api.athlete();
  const rice = await eat(api, maya, 'chicken-and-rice', { date: TODAY });
  const bowl = await eat(api, maya, 'acai-bowl', { date: TODAY });
  const { store, catalog: live } = backend.server.context;
  const { catalog } = live.current();
  const publish = next => store.catalog.replace(next).then(live.refresh);
  const items = catalog.items
    .filter(item => item.id !== bowl.mealId)
    .map(item => (item.id === rice.mealId ? { ...item, kcal: rice.kcal + 50 } : item));

  await publish({ ...catalog, version: 'changed', items });
  try {
    const phone = await openPhone(maya);
    await openMeal(phone, 'Lunch');
    await search(phone, 'chicken and rice');
    await expect(optionsOn(phone).filter({ hasText: 'Logged' })).toContainText(
      `${rice.kcal + 50} kcal`,
    );
    await phone.tap('Done · 2 items');
    await expect(logsOn(phone)).toContainText([
      `Chicken and rice${rice.kcal} kcal`,
      `Açaí bowl${bowl.kcal} kcal`,
    ]);

    await phone.tap(/^Açaí bowl \d/);
    await phone.tap('Decrease Servings');
    await phone.tap('Save');
    await expect
      .poll(async () => (await dayOnServer(api, maya)).foodLogs.map(log => log.kcal))
      .toEqual([rice.kcal, Math.round(bowl.kcal * 0.75)]);
  } finally {
    await publish(catalog);
  }
});

test('plate view logs food with no kcal or gram figure anywhere', async ({ api, openPhone }) => {
  const maya = await api.athlete('Maya Okafor', { plateView: true });
  await eat(api, maya, 'chicken-and-rice');
  const phone = await openPhone(maya);
  async function expectNoFigures(shown) {
    await expect(shown).toBeVisible();
    expect(await phone.page.locator('body').ariaSnapshot()).not.toMatch(/kcal|\d\s?g\b/);
  }

  await openMeal(phone, 'Lunch');
  await expectNoFigures(phone.page.getByTestId('meal-menu'));
  await phone.tap('Swap');
  await expectNoFigures(phone.page.getByTestId('alternative').first());
  await phone.tap('Close');
  await search(phone, 'oj');
  await expectNoFigures(optionsOn(phone).filter({ hasText: 'Orange juice' }));
  await phone.tap(/^Orange juice/);
  await expectNoFigures(phone.text('Fruit 1 cup'));
  await phone.tap('Log it');

  await search(phone, "grandma's stew");
  await phone.tap('Quick add');
  await phone.tap('Half a meal', 'radio');
  await phone.tap('Vegetables', 'checkbox');
  await expectNoFigures(phone.text('What was on the plate?'));
  await checkScreen(phone.page, 'plate-quick-add');
  await phone.tap('Log it');
  await phone.tap('Done · 2 items');
  await expectNoFigures(logsOn(phone).last());
  await checkScreen(phone.page, 'plate-meal');

  await phone.tap('Save as a meal');
  await phone.type('Name', 'Sunday lunch');
  await expectNoFigures(phone.control('button', 'Save'));
  await phone.tap('Save');
  await phone.tap('My foods');
  await expectNoFigures(phone.page.getByTestId('saved-food'));

  await expect.poll(() => foodOnServer(api, maya)).toContain("lunch: 0.5 Grandma's stew");
  const { plan, foodLogs } = await dayOnServer(api, maya);
  expect(foodLogs[1]).toMatchObject({
    kcal: Math.round(plan.meals.find(meal => meal.slot === 'lunch').kcal / 2),
    serving: { foodGroups: [{ group: 'vegetables' }] },
  });
});

test('a parent logs for a child without a phone, and Athlete view only reads', async ({
  api,
  openPhone,
}) => {
  const parent = await api.account('parent');
  await managedChild(api, parent, 'Sam', { heightCm: 134, weightKg: 30 });
  const phone = await openPhone(parent, { twelveHour: true });
  await phone.tap('Log for Sam');
  await openMeal(phone, 'Breakfast');
  await search(phone, 'banana');
  await phone.tap('Add Banana');
  await phone.tap('Back');
  await expect(phone.text("Sam's day")).toBeVisible();
  await phone.tap('Back');

  await openAthlete(phone, 'Sam');
  await openMeal(phone, 'Breakfast');
  await expect(logsOn(phone)).toHaveText([/^Banana\d+ kcal.*Logged by a parent$/]);
  await expect(phone.page.getByRole('button', { name: /Log it|Quick add|Delete/ })).toHaveCount(0);
  await checkScreen(phone.page, 'meal-read-only');
});

test('a locked child sees the meal, and is told why it takes no logs', async ({
  api,
  openPhone,
}) => {
  const leo = await api.athlete('Leo', {
    birthDate: '2016-01-20',
    guardianEmail: 'mom@example.com',
  });
  const phone = await openPhone(leo);
  await openMeal(phone, 'Lunch');
  await expect(phone.page.getByTestId('meal-menu')).toBeVisible();
  await expect(phone.text('Waiting for parent link')).toBeVisible();
  await expect(phone.control('searchbox', 'Search foods')).toBeHidden();
  await checkScreen(phone.page, 'meal-locked');
});
