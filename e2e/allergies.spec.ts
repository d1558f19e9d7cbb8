import { expect } from '@playwright/test';
import { assignMeals } from '@topoff/core/api/mealPlans';
import { editProfile } from '@topoff/core/api/profile';
import { PIN_STARTS } from '@topoff/core/plan/routine';
import { checkScreen } from './support/checkScreen';
import { managedChild, sharedText } from './support/links';
import { eat, openMeal, search } from './support/meals';
import { signInAs } from './support/profile';
import { openAthlete } from './support/roster';
import { test, TODAY, TOMORROW } from './support/test';

const PB_AND_J = 'PB&J lunch box';

async function withPeanutLunches(api, profile = {}) {
  const maya = await api.athlete('Maya', profile);
  const dietitian = await api.account('dietitian', 'Dana Reyes');
  await api.link(dietitian, maya);
  await api.entitle(dietitian);
  const body = { meals: [{ slot: 'lunch', mealId: 'pb-and-j-lunch-box', servings: 1 }] };
  for (const date of [TODAY, TOMORROW, '2027-06-11']) {
    await api.call(dietitian, assignMeals, { params: { id: maya.id, date }, body });
  }
  const addAllergy = () =>
    api.call(maya, editProfile, { params: { id: maya.id }, body: { allergens: ['peanut'] } });
  return { maya, dietitian, addAllergy };
}

test('no reminder names a food whose allergy the phone has yet to hear of', async ({
  api,
  openPhone,
}) => {
  const { maya, addAllergy } = await withPeanutLunches(api);
  const phone = await openPhone(maya, { notifications: 'granted' });
  const pending = async () => JSON.stringify(await phone.scheduled());
  await expect(phone.text(new RegExp(PB_AND_J)).first()).toBeVisible();
  await expect.poll(pending).toContain('Lunch time');
  await phone.goOffline();
  await addAllergy();
  expect(await pending()).not.toContain(PB_AND_J);
});

test('a new allergy takes its food off both lists and the recents', async ({ api, openPhone }) => {
  const routine = { wakeTimes: [], pins: [PIN_STARTS.schoolLunch] };
  const { maya, addAllergy } = await withPeanutLunches(api, { routine, units: 'imperial' });
  await eat(api, maya, 'pb-and-j-lunch-box');
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await phone.tap(/^Pack for tomorrow/);
  await expect(phone.text(/2\stbsp peanut butter.* 1\scup milk/)).toBeVisible();

  await addAllergy();
  await expect(phone.text(PB_AND_J)).toBeHidden();
  await phone.tap('Back');
  await phone.tap(/^Shopping list/);
  expect(await sharedText(phone, 'Share list')).not.toMatch(/^- Peanut/m);
  await phone.tap('Back');
  await phone.tap('Today', 'tab');
  await openMeal(phone, 'Lunch');
  await expect(phone.text(`${PB_AND_J}: contains peanuts`)).toBeVisible();
  await expect(phone.control('button', /^Add (PB&J|Same as)/)).toHaveCount(0);
  await checkScreen(phone.page, 'meal-withheld');
});

test("a family's list says who can't have what is bought for another", async ({
  api,
  openPhone,
}) => {
  const { maya } = await withPeanutLunches(api);
  const rosa = await api.account('parent', 'Rosa Marsh');
  await api.link(rosa, maya);
  await managedChild(api, rosa, 'Sam', { allergens: ['peanut'] });
  const phone = await openPhone(rosa);
  await phone.tap(/^Shopping list/);
  expect(await sharedText(phone, 'Share list')).toMatch(
    /^- Peanut butter: .+\. Not for Sam: contains peanuts$/m,
  );
  await phone.control('checkbox', /^Peanut butter/).scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'shopping-not-for');
});

test('a dietitian reads a meal in her own units, and sees what an allergy took out', async ({
  api,
  openPhone,
}) => {
  const { dietitian, addAllergy } = await withPeanutLunches(api, {
    units: 'imperial',
    plateView: true,
  });
  const phone = await openPhone(dietitian);
  await openAthlete(phone, 'Maya');
  await openMeal(phone, 'Lunch');
  const menu = phone.page.getByTestId('meal-menu');
  await expect(menu).toContainText(/PB&J.*240\sml milk.*\d kcal/);
  await expect(phone.control('button', /Log it|Swap|Quick add/)).toHaveCount(0);
  await addAllergy();
  await expect(phone.text(`${PB_AND_J}: contains peanuts`)).toBeVisible();
  await expect(menu).not.toContainText(PB_AND_J);
  await checkScreen(phone.page, 'meal-staff');
});

test('with no catalog, or nothing in it known to be safe, a meal still says what to aim for', async ({
  api,
  backend,
  openPhone,
}) => {
  const maya = await api.athlete('Maya', { allergens: ['peanut'] });
  const phone = await openPhone();
  await phone.page.route('**/v1/catalog', route => route.fulfill({ status: 503 }));
  await signInAs(phone, maya.email);
  await openMeal(phone, 'Lunch');
  await expect(phone.control('button', 'Try again')).toBeVisible();
  await expect(phone.page.getByTestId('meal-targets')).toContainText('Grains');
  await checkScreen(phone.page, 'meal-error');

  const { store, catalog: live } = backend.server.context;
  const { catalog } = live.current();
  const publish = next => store.catalog.replace(next).then(live.refresh);
  await publish({
    ...catalog,
    version: 'unlabeled',
    items: catalog.items.map(item => ({ ...item, contains: null })),
  });
  try {
    await phone.page.unrouteAll();
    await phone.restart();
    await openMeal(phone, 'Lunch');
    await expect(phone.text('No suggestion for this meal')).toBeVisible();
    await expect(phone.page.getByTestId('meal-targets')).toContainText('Grains');
    await checkScreen(phone.page, 'meal-no-suggestion');
    await search(phone, 'banana');
    await phone.tap('Add Banana');
    await expect(phone.control('button', 'Log it anyway')).toBeVisible();
  } finally {
    await publish(catalog);
  }
});
