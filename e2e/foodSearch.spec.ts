import { expect } from '@playwright/test';
import { saveFood } from '@topoff/core/api/logs';
import { assignMeals } from '@topoff/core/api/mealPlans';
import { editProfile } from '@topoff/core/api/profile';
import { intakeOf } from '@topoff/core/progress/intake';
import { checkScreen } from './support/checkScreen';
import {
  dayOnServer,
  eat,
  foodOnServer,
  logsOn,
  namesListed,
  openMeal,
  optionsOn,
  search,
} from './support/meals';
import { test, TODAY } from './support/test';

test('search forgives, and drinks count as water once, offline after a restart', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await openMeal(phone, 'Lunch');
  await expect(phone.page.getByTestId('meal-menu')).toBeVisible();
  await phone.goOffline();
  await phone.restart();
  await openMeal(phone, 'Lunch');

  async function expectFirst(query, name) {
    await search(phone, query);
    await expect.poll(async () => (await namesListed(phone))[0]).toBe(name);
  }
  await expectFirst('acai', 'Açaí bowl');
  await expectFirst('bananas', 'Banana');
  await expect.poll(() => namesListed(phone)).toContain('Banana bread');
  await expectFirst('rice chicken ', 'Chicken and rice');

  await search(phone, 'zzqx');
  await expect(phone.text('No match')).toBeVisible();
  await checkScreen(phone.page, 'search-nothing');
  await phone.tap('High protein');
  await expect(optionsOn(phone).first()).toBeVisible();

  for (const [query, name] of [
    ['pizza', 'Cheese pizza'],
    ['oj', 'Orange juice'],
    ['chocolate milk', 'Chocolate milk'],
    ['water', 'Water'],
  ]) {
    await expectFirst(query, name);
    await phone.tap(`Add ${name}`);
  }
  await phone.tap('Done · 3 items');
  await expect(logsOn(phone).getByText('Not synced yet')).toHaveCount(3);
  await expect(logsOn(phone).nth(1)).toContainText('+216 ml water');
  await checkScreen(phone.page, 'meal-offline');

  await phone.goOnline();
  await expect(logsOn(phone).getByText('Not synced yet')).toHaveCount(0);
  await expect
    .poll(async () => (await dayOnServer(api, maya)).drinkLogs)
    .toMatchObject([{ name: 'Water' }]);
  // A cup is 248 g of either drink, which are 87% and 85% water.
  expect(intakeOf(await dayOnServer(api, maya)).waterMl).toBe(216 + 211 + 250);
});

test('an allergy added later reaches assigned, recent and saved food', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const dana = await api.account('dietitian', 'Dana Reyes');
  await api.team(dana, 'Sharks', [maya]);
  const params = { id: maya.id, date: TODAY };
  const oatmeal = await eat(api, maya, 'peanut-butter-oatmeal', { slot: 'breakfast' });
  await eat(api, maya, 'banana', { slot: 'breakfast' });
  await api.call(maya, saveFood, {
    params,
    body: { food: { id: 'usual', kind: 'meal', name: 'My usual', parts: [oatmeal] } },
  });
  await api.call(dana, assignMeals, {
    params,
    body: {
      meals: [
        { slot: 'breakfast', mealId: oatmeal.mealId, servings: 1 },
        { slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 },
        { slot: 'lunch', mealId: 'milk', servings: 1 },
      ],
    },
  });
  const phone = await openPhone(maya);
  const menu = phone.page.getByTestId('meal-menu');
  await openMeal(phone, 'Breakfast');
  await expect(menu).toContainText(/Peanut butter oatmeal.*Assigned by Dana Reyes/);
  await expect(phone.control('button', 'Swap')).toBeHidden();

  await api.call(maya, editProfile, { params, body: { allergens: ['peanut'] } });
  await expect(phone.text('Peanut butter oatmeal: contains peanuts')).toBeVisible();
  await expect(menu).not.toContainText(/peanut/i);
  await expect(optionsOn(phone)).toHaveText([/^Banana/]);
  await expect(phone.text('Same as yesterday')).toBeHidden();
  await checkScreen(phone.page, 'meal-allergy');

  await phone.tap('See all');
  await expect(optionsOn(phone).filter({ hasText: oatmeal.name })).toContainText(
    'Contains peanuts',
  );
  await phone.tap('Add Peanut butter oatmeal');
  await expect(phone.page.getByRole('dialog')).toContainText(/Contains peanuts.*check the label/);
  await checkScreen(phone.page, 'ask-first');
  await phone.tap("Don't log it");

  await search(phone, 'my usual');
  await expect(optionsOn(phone).filter({ hasText: 'My usual' })).toContainText('Contains peanuts');
  await phone.tap(/^My usual/);
  await expect(phone.control('button', 'Log it anyway')).toBeVisible();
  await checkScreen(phone.page, 'portion-conflict');
  await phone.tap('Close');
  await phone.tap('Add My usual');
  await phone.tap('Log it anyway');
  await expect.poll(() => foodOnServer(api, maya)).toEqual(['breakfast: 1 My usual']);

  await phone.tap('Back');
  await eat(api, maya, 'milk', { date: TODAY });
  await openMeal(phone, 'Lunch');
  await phone.tap('Log the rest');
  await expect(logsOn(phone)).toHaveText([/^Low-fat milk/, /^Chicken and rice/]);
});

test('the results can shrink while their rows are still being measured', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.athlete());
  await openMeal(phone, 'Lunch');
  await search(phone, 'pomegranate');
  await expect(optionsOn(phone)).toHaveCount(1);
  await phone.control('searchbox', 'Search foods').evaluate(async (field: HTMLInputElement) => {
    function type(text: string) {
      field.select();
      document.execCommand('insertText', false, text);
    }
    type('banana');
    // By then the new rows have been seen, and their sizes are yet to be reported.
    await new Promise(seen => new ResizeObserver(seen).observe(field));
    type('banana pudding');
  });
  await expect(optionsOn(phone)).toContainText(['Banana pudding']);
});

test('juice logged with a meal counts toward the warning on drinking too fast', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const juice = () => eat(api, maya, 'orange-juice', { date: TODAY, servings: 3 });
  await Promise.all([juice(), juice()]);
  const phone = await openPhone(maya);
  const warning = phone.text(/^That's a lot in one hour/);
  await openMeal(phone, 'Lunch');
  await expect(logsOn(phone)).toHaveCount(2);
  await expect(warning).toBeHidden();
  await search(phone, 'oj');
  await phone.tap('Add Orange juice');
  await phone.tap('Done · 3 items');
  await expect(warning).toBeVisible();
});
