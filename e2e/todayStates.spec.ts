import { expect } from '@playwright/test';
import { getCatalog } from '@topoff/core/api/catalog';
import { checkScreen } from './support/checkScreen';
import { openMeal } from './support/meals';
import { test, TODAY } from './support/test';
import { expectDay, expectGlasses, GLASS, journalOf } from './support/today';
import { fillWorkout } from './support/workoutForm';

const CATALOG = '**/v1/catalog';

test('a first start that loses the network before the catalog arrives still plans and logs water', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  let stalled = true;
  const phone = await openPhone(maya, {
    prepare: page => page.route(CATALOG, route => stalled || route.continue()),
  });
  await expect(phone.control('progressbar', /^Loading/)).toBeVisible();
  await expect(phone.text('1,877 kcal')).toBeVisible();
  await checkScreen(phone.page, 'today-loading');

  await phone.goOffline();
  await expect(phone.text("Meal ideas haven't arrived yet")).toBeVisible();
  await phone.tap(GLASS);
  await expectGlasses(phone, 1);
  await checkScreen(phone.page, 'today-no-catalog');

  stalled = false;
  await phone.goOnline();
  await expect(phone.control('button', 'Log it')).toBeVisible();
  await expect.poll(journalOf(api, maya).waterMl).toEqual([250]);
});

test('with no safe meal on offer, the lead card says so and opens the search', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya', { allergens: ['peanut'] });
  const catalog = await api.call(maya, getCatalog);
  const items = catalog.items.filter(item => item.contains?.includes('peanut'));
  const phone = await openPhone(maya, {
    prepare: page => page.route(CATALOG, route => route.fulfill({ json: { ...catalog, items } })),
  });

  await expect(phone.text('Nothing to suggest')).toBeVisible();
  await expect(phone.control('button', /Log it|Swap/)).toHaveCount(0);
  await checkScreen(phone.page, 'today-nothing-safe');
  await phone.tap('Find a food');
  await expect(phone.control('searchbox', 'Search foods')).toBeVisible();
});

test('midnight turns the day while the app is open', async ({ api, openPhone, clock }) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  await journal.drink('water', 330);
  const phone = await openPhone(maya);
  await expectGlasses(phone, 1);
  await expect(phone.text('330 ml in all')).toBeVisible();

  await clock.set(`${TODAY}T22:50-05:00`);
  await expect(phone.text('Earlier')).toBeVisible();
  await clock.set(`${TODAY}T23:59:58-05:00`);
  await expectDay(phone, 'Today, Thu, Jun 10');
  await expectGlasses(phone, 0);
  await phone.tap(GLASS);
  await expect.poll(() => journal.waterMl('2027-06-10')).toEqual([250]);
});

test('a workout added from Today moves the plan, and a double tap saves anything once', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await phone.doubleTap('Log it');
  await expect(phone.page.getByTestId('lead-meal')).toContainText('Lunch · 11:00');

  await phone.tap(/^Training today\?/);
  await fillWorkout(phone, { type: 'Swim', start: '16:00', minutes: 60 });
  await phone.doubleTap('Save');
  await phone.tap('Today', 'tab');
  await expect(phone.page.getByTestId('lead-meal')).toContainText('Lunch · 13:00');

  await openMeal(phone, 'Lunch');
  await phone.tap('Quick add');
  await phone.type('Energy', '450');
  await phone.doubleTap('Log it');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.page.getByTestId('food-log')).toHaveCount(1);
  expect((await journalOf(api, maya).day()).workouts).toHaveLength(1);
});

test('an open sheet and its scrim follow a tablet that is turned', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.athlete(), { viewport: { width: 1024, height: 768 } });
  await phone.tap('Set up my bottle');
  await phone.type('Bottle 1', '500');

  const upright = { width: 768, height: 1024 };
  await phone.page.setViewportSize(upright);
  await expect
    .poll(() => phone.page.getByTestId('scrim').boundingBox())
    .toEqual({ x: 0, y: 0, ...upright });
  const save = await phone.control('button', 'Save').boundingBox();
  expect(save.x + save.width / 2).toBe(upright.width / 2);
  await expect(phone.control('textbox', 'Bottle 1')).toHaveValue('500');
});
