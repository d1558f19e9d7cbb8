import { expect } from '@playwright/test';
import { assignMeals, listTemplates } from '@topoff/core/api/mealPlans';
import { seedSquad } from '../dev/squad/seedSquad';
import { checkScreen } from './support/checkScreen';
import { energyBar, keepTemplate } from './support/mealPlans';
import { openTeam } from './support/teams';
import { test, TOMORROW } from './support/test';
import { journalOf } from './support/today';

async function openTemplates(phone) {
  await phone.tap('Settings', 'tab');
  await phone.tap(/Build a day once/);
}

test('templates are built in 3 taps, renamed, deleted, and stay readable after a lapse', async ({
  api,
  openPhone,
  clock,
}) => {
  const dana = await api.account('dietitian');
  const saved = async () => (await api.call(dana, listTemplates)).items;
  await api.entitle(dana);
  const phone = await openPhone(dana);
  await openTemplates(phone);
  await expect(phone.text('Build a day once')).toBeVisible();
  await checkScreen(phone.page, 'templates-empty');

  const taps = await phone.countTaps(async () => {
    await phone.tap('Build a template');
    await checkScreen(phone.page, 'template-new');
    await phone.tap('Fill from suggestions');
    await expect(energyBar(phone, 'Whole day')).toHaveAttribute('aria-valuenow', /^(9\d|100)/);
    await checkScreen(phone.page, 'template-filled');
    await phone.tap('Save template');
  });
  expect(taps).toBe(3);
  await phone.tap('New template');
  await expect(phone.control('radio', 'Rest')).toBeChecked();
  await phone.tap('Fill from suggestions');
  await phone.tap('Game', 'radio');
  await phone.tap('Save template');

  await phone.tap(/^Training day/);
  await phone.type('Name', ' ');
  await phone.tap('Save template');
  await expect(phone.text(/^The name/)).toBeVisible();
  await phone.type('Name', 'Two-a-day in the pool');
  await phone.tap('Save template');
  await expect(phone.control('button', /^Two-a-day/)).toBeVisible();
  await checkScreen(phone.page, 'templates');
  expect(
    (await saved()).map(({ name, kind, meals }) => [
      name,
      kind,
      new Set(meals.map(meal => meal.slot)).size,
    ]),
  ).toEqual([
    ['Game day', 'game', 5],
    ['Two-a-day in the pool', 'training', 5],
  ]);

  await clock.set('2027-07-12T08:00-05:00');
  await phone.restart();
  await openTemplates(phone);
  await expect(phone.text('Team features are locked')).toBeVisible();
  await phone.tap(/^Game day/);
  await expect(energyBar(phone, 'Dinner')).toBeVisible();
  await expect(phone.control('button', /^(Add to|Remove|Save|Clear)/)).toHaveCount(0);
  await checkScreen(phone.page, 'template-lapsed');
  await phone.tap('Back');
  await phone.tap('Delete Game day');
  await phone.tap('Delete');
  await expect(phone.text('Template deleted')).toBeVisible();
  expect(await saved()).toHaveLength(1);
});

test("of 300 athletes, a team of 30 gets a week's templates in 5 taps, scaled and made safe", async ({
  api,
  backend,
  openPhone,
}) => {
  const { context } = backend.server;
  const owner = await api.account('dietitian');
  await api.entitle(owner);
  const [swimming, soccer] = await seedSquad(api, context, {
    owner,
    size: 300,
    timeZone: 'America/Chicago',
  });
  const [light, allergic, ...others] = swimming.members;
  const vegetarians = others.slice(0, 3);
  const heavy = swimming.members[27];
  async function restrict({ id }, restrictions) {
    const [{ profile }] = await context.store.athletes.findMany([id]);
    await context.store.athletes.saveProfile(id, { ...profile, ...restrictions });
  }
  await restrict(allergic, { allergens: ['peanut'] });
  for (const member of vegetarians) await restrict(member, { diets: ['vegetarian'] });
  await journalOf(api, owner, heavy.id).train({ date: TOMORROW });
  await api.call(owner, assignMeals, {
    params: { id: light.id, date: TOMORROW },
    body: { meals: [{ slot: 'snack', mealId: 'banana', servings: 1 }] },
  });
  await keepTemplate(api, owner, 'rest', 'Easy day');
  await keepTemplate(api, owner, 'training', 'Pool day');
  await keepTemplate(api, owner, 'training', 'Travel day');
  const mealsOf = async ({ id }, date = TOMORROW) =>
    (await journalOf(api, owner, id).day(date)).assignment?.meals;

  const phone = await openPhone(owner);
  await expect(phone.text('300 athletes')).toBeVisible();
  const swaps = phone.page.getByTestId('swap');
  let promised = '';
  const taps = await phone.countTaps(async () => {
    await phone.tap('Team: All teams');
    await phone.tap(/^Swimming/, 'radio');
    await phone.tap('Assign meals');
    await expect(phone.control('radio', 'Next 7 days')).toBeChecked();
    await expect(phone.control('button', /^For: Swimming/)).toBeVisible();
    await checkScreen(phone.page, 'assign-templates');
    await phone.tap('Preview');
    await expect(swaps).toContainText([
      `${allergic.displayName}Breakfast: Peanut butter oatmealContains peanutsSwapped for`,
      /^[^,]+, [^,]+, [^,]+Dinner: Chicken and riceNot vegetarianSwapped for/,
    ]);
    promised = await swaps.first().innerText();
    await expect(phone.text('Replaces 1 day already assigned')).toBeVisible();
    await expect(phone.text(`For ${light.displayName}`)).toBeVisible();
    expect(await mealsOf(heavy)).toBeUndefined();
    await checkScreen(phone.page, 'preview');
    await phone.tap('Assign to 30 athletes');
  });
  expect(taps).toBe(5);
  await expect(phone.text('Meals assigned to 30 athletes')).toBeVisible();

  const breakfast = context.catalog.current().item((await mealsOf(allergic))[0].mealId);
  expect(breakfast.contains).not.toContain('peanut');
  expect(promised).toContain(`Swapped for ${breakfast.name}`);
  expect((await mealsOf(heavy))[1].servings).toBeGreaterThan((await mealsOf(light))[1].servings);
  for (const member of swimming.members)
    expect(await mealsOf(member, '2027-06-16')).toHaveLength(2);
  expect(await mealsOf(light, '2027-06-17')).toBeUndefined();
  expect(await mealsOf(soccer.members[0])).toBeUndefined();

  await phone.tap('Teams', 'tab');
  await phone.tap(/^Swimming/);
  await phone.tap('Assign meals');
  await phone.tap('Next week', 'radio');
  await expect(phone.text('Mon, Jun 14 to Sun, Jun 20')).toBeVisible();
  await phone.tap('Pick dates', 'radio');
  await phone.pick('From', TOMORROW);
  await phone.pick('To', '2027-08-01');
  await phone.tap('Preview');
  await expect(phone.text('Assign at most 31 days at a time.')).toBeVisible();
  await checkScreen(phone.page, 'assign-dates');
  await phone.pick('To', '2027-07-07');
  await phone.control('radiogroup', 'Rest days').getByText('None').click();
  await phone.tap('Add or edit');
  await phone.tap('Assign to athletes');
  await phone.tap('Preview');
  await expect(phone.text(/^839 days stay as they are/)).toBeVisible();
  await expect(phone.text('No allergy or diet conflicts.')).toBeVisible();
  await expect(phone.control('button', 'Assign to 1 athlete')).toBeVisible();
});

test('a meal that has left the catalog is pointed out until it is removed', async ({
  api,
  backend,
  openPhone,
}) => {
  const dana = await api.account('dietitian');
  await api.team(dana, 'Sharks', [await api.athlete()]);
  const template = await keepTemplate(api, dana, 'rest', 'Easy day');
  await backend.server.context.store.templates.save(dana.id, {
    ...template,
    meals: [...template.meals, { slot: 'lunch', mealId: 'dropped', servings: 1 }],
  });
  const phone = await openPhone(dana);
  await openTeam(phone, 'Sharks');
  await phone.tap('Assign meals');
  await phone.tap('Preview');
  await expect(phone.text(/^A template has a meal that is no longer listed/)).toBeVisible();
  await expect(phone.text('No allergy or diet conflicts.')).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Add or edit');
  await phone.tap(/^Easy day.*A meal is no longer listed/);
  await phone.tap('Save template');
  await expect(phone.text(/^One of these meals isn't in the catalog/)).toBeVisible();
  await phone.tap('Remove A meal that is no longer listed');
  await phone.tap('Save template');
  await expect(phone.control('button', /^Easy day.*Chicken and rice$/)).toBeVisible();
});
