import { expect } from '@playwright/test';
import { listEntitlements } from '@topoff/core/api/billing';
import { assignMeals, listTemplates } from '@topoff/core/api/mealPlans';
import { editProfile } from '@topoff/core/api/profile';
import { checkScreen } from './support/checkScreen';
import { danaAndMaya, energyBar, keepTemplate } from './support/mealPlans';
import { openAthlete } from './support/roster';
import { test } from './support/test';
import { journalOf } from './support/today';

async function openMealPlan(phone) {
  await openAthlete(phone, 'Maya Okafor');
  await phone.tap('Assign meal plan');
}

test('a dietitian assigns a day, and the athlete logs its breakfast in 1 tap', async ({
  api,
  openPhone,
}) => {
  const { dana, maya } = await danaAndMaya(api, { allergens: ['peanut'] });
  const journal = journalOf(api, maya);
  await api.entitle(dana);
  await journal.train();
  await keepTemplate(api, dana, 'training', 'Pool day');
  const before = await journal.day();
  const [staff, athlete] = [await openPhone(dana), await openPhone(maya)];
  await openMealPlan(staff);
  await expect(staff.text('Allergy: peanuts')).toBeVisible();
  await expect(staff.control('button', 'Use “Pool day”')).toBeVisible();
  await checkScreen(staff.page, 'assign-empty');

  await staff.tap('Add to Breakfast');
  await staff.type(/^Search/, 'peanut butter oatmeal');
  await expect(staff.text('Peanut butter oatmeal')).toBeVisible();
  await expect(staff.control('button', /^Peanut butter oatmeal/)).toHaveCount(0);
  await checkScreen(staff.page, 'assign-picker');
  await staff.tap('Close');

  await staff.tap('Fill from suggestions');
  await checkScreen(staff.page, 'assign-filled');
  const bins = staff.control('group', 'Breakfast').getByRole('button', { name: /^Remove/ });
  for (let left = await bins.count(); left > 0; left--) await bins.first().click();
  await staff.tap('Add to Breakfast');
  await staff.type(/^Search/, 'chicken and rice');
  await staff.tap(/^Chicken and rice \d/);
  await staff
    .control('group', 'Breakfast')
    .getByRole('button', { name: /^Chicken/ })
    .click();
  await staff.tap('Increase Servings');
  await staff.tap('Done');
  const shown = await energyBar(staff, 'Breakfast').getAttribute('aria-valuetext');
  await staff.tap('Assign meals');
  await expect(staff.text('Meal plan saved for Maya Okafor')).toBeVisible();
  await expect(staff.control('button', 'Assign meal plan')).toBeVisible();

  await expect(athlete.page.getByTestId('lead-meal')).toContainText('Chicken and rice');
  expect(await athlete.countTaps(() => athlete.tap('Log it'))).toBe(1);
  await expect.poll(async () => (await journal.day()).foodLogs).toHaveLength(1);
  const { plan, foodLogs } = await journal.day();
  expect(foodLogs[0]).toMatchObject({ mealId: 'chicken-and-rice', slot: 'breakfast' });
  expect(shown).toBe(`${foodLogs[0].kcal} of ${plan.meals[0].kcal} kcal`);
  expect(foodLogs[0].kcal).toBeGreaterThan(plan.meals[0].kcal);
  expect(plan.meals.every(meal => meal.assignedMealIds.length > 0)).toBe(true);
  expect(plan.meals.map(meal => meal.kcal)).toEqual(before.plan.meals.map(meal => meal.kcal));
});

test('edits to two days outlast no network and a new allergy, and a day can be cleared', async ({
  api,
  openPhone,
}) => {
  const { dana, maya } = await danaAndMaya(api);
  const mealIdsOn = async date =>
    (await journalOf(api, maya).day(date)).assignment?.meals.map(meal => meal.mealId);
  await api.entitle(dana);
  await keepTemplate(api, dana, 'rest', 'Easy day');
  const phone = await openPhone(dana);
  await openMealPlan(phone);
  await phone.tap('Use “Easy day”');
  await phone.tap('Previous day');
  await expect(phone.text('That day is over')).toBeVisible();
  await phone.pick('Day', '2027-06-10');
  await phone.tap('Use “Easy day”');
  await phone.tap('Remove Peanut butter oatmeal');
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await phone.goOffline();
  await phone.tap('Save 2 days');
  await expect(phone.page.getByRole('alert')).toContainText(/connection|reach|offline/i);
  await checkScreen(phone.page, 'assign-offline');
  await api.call(maya, editProfile, { params: { id: maya.id }, body: { allergens: ['peanut'] } });
  await phone.goOnline();
  await phone.tap('Save 2 days');
  await expect(phone.text(/can't have Peanut butter oatmeal: it has peanuts/)).toBeVisible();
  await expect(phone.control('group', 'Breakfast')).toContainText('Contains peanuts');
  expect(await mealIdsOn('2027-06-09')).toBeUndefined();

  await phone.tap('Clear all');
  await phone.tap('Use “Easy day”');
  await expect(phone.text("Replaced 1 item that Maya Okafor can't have")).toBeVisible();
  await phone.tap('Save 2 days');
  await phone.tap('Assign meal plan');
  expect(await mealIdsOn('2027-06-09')).toEqual([
    expect.not.stringContaining('peanut'),
    'chicken-and-rice',
  ]);
  expect(await mealIdsOn('2027-06-10')).toEqual(['chicken-and-rice']);

  await phone.tap('Clear all');
  await phone.tap('Undo');
  await phone.tap('Save as a template');
  await phone.tap('Save template');
  await expect(phone.control('button', 'Assign meals')).toBeDisabled();
  expect((await api.call(dana, listTemplates)).items[1]).toMatchObject({
    name: 'Rest day',
    meals: { length: 2 },
  });
  await phone.tap('Clear all');
  await phone.tap('Go back to suggestions');
  await expect(phone.text('Maya Okafor is back on suggestions')).toBeVisible();
  expect(await mealIdsOn('2027-06-09')).toBeUndefined();
});

test('servings follow a later workout, and edits outlast a plan that lapses', async ({
  api,
  backend,
  clock,
  openPhone,
}) => {
  const { dana, maya } = await danaAndMaya(api);
  await api.entitle(dana);
  const [{ expiresAt }] = (await api.call(dana, listEntitlements)).items;
  const date = expiresAt.slice(0, 10);
  await clock.set(`${date}T07:25-05:00`);
  await api.call(dana, assignMeals, {
    params: { id: maya.id, date },
    body: { meals: [{ slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 }] },
  });
  await journalOf(api, maya).train({ date, durationMin: 90 });
  const phone = await openPhone(dana);
  await openMealPlan(phone);
  await expect(phone.text('Servings were resized')).toBeVisible();
  await checkScreen(phone.page, 'assign-resized');
  await phone.tap(/^Chicken and rice/);
  await phone.tap('Increase Servings');
  await phone.tap('Done');

  // Setting the phone's clock would be a return to the foreground, which syncs by itself.
  await backend.dev('PUT', 'clock', { now: `${date}T12:35:00.000Z` });
  await phone.page.clock.fastForward('10:00');
  await expect(phone.control('button', 'Assign meals')).toBeDisabled();
  await checkScreen(phone.page, 'assign-lapsed');
  await phone.tap('Unlock in the Store');
  await phone.tap('Unlock team features');
  await phone.tap('Buy');
  await phone.tap('Assign meals');
  await expect(phone.text('Meal plan saved for Maya Okafor')).toBeVisible();
  expect((await journalOf(api, maya).day(date)).assignment.meals).toMatchObject([
    { servings: 1.75 },
  ]);
});

test('meal plans wait behind the gate for a dietitian, and a coach has none', async ({
  api,
  openPhone,
}) => {
  const { dana, maya } = await danaAndMaya(api);
  const phone = await openPhone(dana);
  await openMealPlan(phone);
  await expect(phone.control('button', 'Unlock in the Store')).toBeVisible();
  await checkScreen(phone.page, 'assign-gate');
  await api.entitle(dana);
  await phone.tap('Plan a whole week');
  await phone.tap('Build a template');
  await phone.tap('Fill from suggestions');
  await phone.tap('Save template');
  await expect(phone.control('button', 'For: Maya Okafor')).toBeVisible();
  await expect(phone.control('radio', 'Training day')).toBeChecked();
  await phone.tap('Preview');
  await expect(phone.text('Nothing to assign')).toBeVisible();
  await checkScreen(phone.page, 'preview-nothing');

  const coach = await api.account('coach');
  await api.team(coach, 'Harbor Sharks', [maya]);
  const coachPhone = await openPhone(coach);
  await openAthlete(coachPhone, 'Maya Okafor');
  await expect(coachPhone.control('button', 'Set goal')).toBeVisible();
  await expect(coachPhone.control('button', /^(Assign meal plan|Adjust)/)).toHaveCount(0);
});
