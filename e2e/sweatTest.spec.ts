import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import type { Phone } from './support/Phone';
import { openAthlete } from './support/roster';
import { scheduleOf } from './support/schedule';
import { test, TODAY } from './support/test';

async function enter(phone: Phone, entries: Record<string, string>) {
  for (const [label, text] of Object.entries(entries)) await phone.type(label, text);
  await phone.tap('See the result');
}

test('an adult takes a sweat test in pounds and ounces, and goes back to the default', async ({
  api,
  openPhone,
}) => {
  const dana = await api.athlete('Dana Reyes', { birthDate: '2001-04-02', units: 'imperial' });
  const schedule = scheduleOf(api, dana);
  await schedule.add({ durationMin: 120 });
  const phone = await openPhone(dana);
  await phone.tap('Schedule', 'tab');
  await phone.tap(/^Sweat test/);
  await expect(phone.text('20.3 fl oz an hour')).toBeVisible();
  await checkScreen(phone.page, 'sweat-test');

  await enter(phone, {
    'Weight before': '150',
    'Workout length': '120',
    'Amount drunk': '16',
    'Weight after': '130',
  });
  await expect(phone.text(/^That comes to more than 101.4 fl oz of sweat an hour/)).toBeVisible();
  await enter(phone, { 'Weight after': '151' });
  await expect(phone.text(/^That comes to less than 6.8 fl oz of sweat an hour/)).toBeVisible();

  await enter(phone, { 'Weight after': '145,5' });
  await expect(phone.text('42.5 fl oz of sweat an hour')).toBeVisible();
  await expect(
    phone.control('group', 'A day with this workout: from 13 glasses to 16 glasses'),
  ).toBeVisible();
  await checkScreen(phone.page, 'sweat-result');
  expect(await schedule.plan(TODAY)).toMatchObject({ trainingWaterMl: 1200 });
  await phone.tap('Use this result');

  await expect(phone.text('33.8 fl oz an hour')).toBeVisible();
  await expect(phone.control('textbox', 'Weight before')).toHaveValue('');
  await expect(phone.control('textbox', 'Weight after')).toHaveValue('');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'weightAfterKg',
  );
  expect(await schedule.plan(TODAY)).toMatchObject({ trainingWaterMl: 2000 });

  await phone.tap('Back to the standard amount');
  await phone.tap('Use the standard amount');
  await expect(phone.text('20.3 fl oz an hour')).toBeVisible();
  expect(await schedule.plan(TODAY)).toMatchObject({ trainingWaterMl: 1200 });
});

test('a minor is told to ask an adult, and her parent enters the test', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const parent = await api.account('parent');
  await api.link(parent, maya);
  const schedule = scheduleOf(api, maya);
  await schedule.add();
  const mayas = await openPhone(maya);
  await mayas.tap('Schedule', 'tab');
  await mayas.tap(/^Sweat test/);
  await expect(mayas.text('Ask a linked adult')).toBeVisible();
  await expect(mayas.control('textbox', /Weight/)).toHaveCount(0);
  await checkScreen(mayas.page, 'sweat-minor');
  await mayas.tap("See who's linked");
  await expect(mayas.control('heading', 'Invite / Link')).toBeVisible();
  await mayas.tap('Back');

  const phone = await openPhone(parent);
  await openAthlete(phone, 'Maya Okafor');
  await phone.tap('Sweat test');
  await enter(phone, { 'Weight before': '56.2', 'Workout length': '60', 'Weight after': '55.9' });
  await expect(phone.text('Enter a number.')).toBeVisible();
  await enter(phone, { 'Amount drunk': '500' });
  await expect(phone.text('800 ml of sweat an hour')).toBeVisible();
  await phone.tap('Use this result');

  await expect(mayas.text('800 ml an hour')).toBeVisible();
  await expect(mayas.control('button', 'Back to the standard amount')).toHaveCount(0);
  // The energy is still that of her profile's 55 kg.
  expect(await schedule.plan(TODAY)).toMatchObject({ trainingWaterMl: 800, kcal: 2262 });
});
