import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { dayOnServer, logsOn, openMeal, search } from './support/meals';
import { test } from './support/test';

test('a quick add, a food from its label and a saved meal all work offline', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya Okafor', { allergens: ['peanut'] });
  const phone = await openPhone(maya);
  const saved = phone.page.getByTestId('saved-food');
  await openMeal(phone, 'Lunch');
  await phone.tap('My foods');
  await expect(phone.text('Keep your favorites here')).toBeVisible();
  await checkScreen(phone.page, 'my-foods-empty');
  await phone.goOffline();
  await phone.tap('Back');

  await phone.tap('Quick add');
  await phone.type('What was it?', 'Cafeteria special');
  await phone.type('Energy', '9000');
  await phone.tap('Log it');
  await expect(phone.text('Energy must be from 0 to 5000 kcal.')).toBeVisible();
  await checkScreen(phone.page, 'quick-add');
  await phone.type('Energy', '450');
  await phone.type('Protein', '18,5');
  await phone.tap('Log it');
  await expect(logsOn(phone)).toContainText([/450 kcal.*Ingredients unknown/]);

  await search(phone, 'zoom bar');
  await phone.tap('Add from a label');
  await phone.type('Serving size', '1 bar');
  await phone.type('Energy', '210');
  await phone.tap('Soy', 'checkbox');
  await checkScreen(phone.page, 'label');
  await phone.tap('None of these', 'checkbox');
  await phone.tap('Save');
  await expect(phone.text(/^No major allergens are listed/)).toBeVisible();
  await phone.tap('Log it');
  await phone.tap('Done · 2 items');

  await phone.tap('Save as a meal');
  await phone.type('Name', 'School lunch tray');
  await checkScreen(phone.page, 'save-meal');
  await phone.tap('Save');
  await phone.tap('Back');
  await openMeal(phone, 'Dinner');
  await search(phone, 'tray');
  await phone.tap('Add School lunch tray');
  await phone.tap('Log it anyway');
  await phone.tap('Done · 1 item');

  await phone.tap('My foods');
  await phone.tap(/^Zoom bar/);
  await phone.type('Energy', '200');
  await phone.tap('Peanuts', 'checkbox');
  await phone.tap('Save');
  await phone.tap(/^School lunch tray/);
  await phone.tap('Remove Cafeteria special');
  await phone.tap('Increase servings of Zoom bar');
  await expect(phone.text('250 kcal')).toBeVisible();
  await phone.tap('Save');
  await expect(saved).toHaveText([
    /^School lunch trayZoom barContains peanuts/,
    /^Zoom bar200 kcal · 1 barContains peanuts/,
  ]);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await checkScreen(phone.page, 'my-foods');
  await phone.tap('Delete School lunch tray');
  await phone.tap('Delete');

  await phone.goOnline();
  await expect(saved).toHaveText(['Zoom bar200 kcal · 1 barContains peanuts']);
  expect((await dayOnServer(api, maya)).foodLogs).toMatchObject([
    { name: 'Cafeteria special', kcal: 450, proteinG: 18.5, carbG: 0 },
    { name: 'Zoom bar', kcal: 210 },
    { name: 'School lunch tray', kcal: 660, slot: 'dinner' },
  ]);
});
