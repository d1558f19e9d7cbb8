import { expect } from '@playwright/test';
import { signIn } from '@topoff/core/api/auth';
import { getRoster } from '@topoff/core/api/roster';
import { PASSWORD } from './support/api';
import { checkScreen } from './support/checkScreen';
import {
  continueTo,
  crashReportsOn,
  describeChild,
  expectHeading,
  profileOf,
  typeBirthDate,
} from './support/profile';
import { test } from './support/test';
import { expectGlasses, GLASS } from './support/today';

const FIGURES = /kcal|\d g\b/;

test('check 1: a new athlete signs up, types as people do, and lands on her plan', async ({
  api,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone();
  await expectHeading(phone, 'Topoff');
  await checkScreen(phone.page, 'welcome');
  await phone.tap('Create account');
  await phone.type('Your name', ' Sam Rivera ');
  await phone.type('Email', 'Sam@Example.com ');
  await phone.type('Password', PASSWORD);
  await continueTo(phone, 'Who are you?');
  await phone.tap(/^Athlete/, 'radio');
  await phone.tap('Create account');

  await expect(phone.control('textbox', 'Year')).toHaveValue('');
  await phone.control('textbox', 'Month').focus();
  await phone.page.keyboard.type('02032011');
  await expect(phone.text('Feb 3, 2011 · 16 years old')).toBeVisible();
  await phone.tap('Female', 'radio');
  await checkScreen(phone.page, 'setup-about');
  await continueTo(phone, 'Your height and weight');

  await expect(phone.control('tab', 'Imperial')).toHaveAttribute('aria-selected', 'true');
  await phone.tap('Metric', 'tab');
  await phone.type('Height', ' 165 ');
  await phone.type('Weight', '55,5');
  await continueTo(phone, "What's your sport?");
  await phone.tap('Swimming', 'radio');
  await phone.tap('Competitive', 'radio');
  await checkScreen(phone.page, 'setup-sport');

  await phone.tap('Back');
  await expect(phone.control('textbox', 'Weight')).toHaveValue('55,5');
  await phone.type('Weight', '55,0');
  await continueTo(phone, "What's your sport?");
  await expect(phone.control('textbox', 'Sport')).toHaveValue('Swimming');

  await continueTo(phone, 'When does your day start?');
  await phone.pick('Usual wake time', '06:30');
  await expect(phone.control('switch', 'School lunch')).not.toBeChecked();
  await phone.tap('School lunch', 'switch');
  await phone.pick('Lunch time', '11:40');
  await checkScreen(phone.page, 'setup-day');
  await continueTo(phone, 'Any foods to avoid?');
  await phone.tap('Peanuts', 'checkbox');
  await expect(phone.text('Always check the label')).toBeVisible();
  await checkScreen(phone.page, 'setup-food');

  await continueTo(phone, 'Your plan is ready');
  for (const figure of ['1,877 kcal', '220 g', '8 glasses', '11:40']) {
    await expect(phone.text(figure)).toBeVisible();
  }
  await checkScreen(phone.page, 'setup-preview');
  expect(await crashReportsOn(phone)).toBe(false);

  await phone.tap('Go to Today');
  await expect(phone.text('Rest day plan')).toBeVisible();
  await expect(phone.text('1,877 kcal')).toBeVisible();
  await expect(phone.text('220 g')).toBeVisible();
  await expectGlasses(phone, 0, 8);
  await expect.poll(() => crashReportsOn(phone)).toBe(true);

  const body = { email: 'sam@example.com', password: PASSWORD };
  const { user, token } = await api.call(null, signIn, { body });
  expect(await profileOf(api, { ...user, token })).toMatchObject({
    displayName: 'Sam Rivera',
    weightKg: 55,
    units: 'metric',
    timeZone: 'America/Chicago',
    allergens: ['peanut'],
    routine: { pins: [{ slot: 'lunch', time: '11:40', weekdays: [1, 2, 3, 4, 5] }] },
  });
});

test('each step says what is wrong, and a rower born on 2 April 1965 gets through', async ({
  api,
  openPhone,
}) => {
  const jo = await api.account('athlete');
  const phone = await openPhone(jo, { timezoneId: 'Europe/Berlin' });
  await phone.tap('Continue');
  await expect(phone.text('Enter the month, the day and the year.')).toBeVisible();
  await expect(phone.text('Choose one.')).toBeVisible();
  await typeBirthDate(phone, '2', '30', '65');
  await expect(phone.text('Write the whole year, with four digits.')).toBeVisible();
  await phone.type('Year', '1965');
  await expect(phone.text(/^That date doesn't exist/)).toBeVisible();
  await typeBirthDate(phone, '4', '2', '2022');
  await phone.tap('Continue');
  await expect(phone.text('Topoff is for ages 8 to 80.')).toBeVisible();
  await typeBirthDate(phone, 'April', '2', '1965');
  await phone.tap('Male', 'radio');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await continueTo(phone, 'Your height and weight');

  await phone.type('Height', '99');
  await phone.type('Weight', '201');
  await phone.tap('Continue');
  await expect(phone.text('Height must be from 100 to 230 cm.')).toBeVisible();
  await phone.tap('Imperial', 'tab');
  await expect(phone.text('Weight must be from 44.1 to 440.9 lb.')).toBeVisible();
  await checkScreen(phone.page, 'setup-body-errors');
  await phone.tap('Metric', 'tab');
  await phone.type('Height', '170');
  await phone.type('Weight', '55,5');
  await continueTo(phone, "What's your sport?");

  await phone.tap('Continue');
  await expect(phone.text("The sport can't be empty.")).toBeVisible();
  await phone.type('Sport', 'Coastal rowing');
  await phone.tap('Elite', 'radio');
  await continueTo(phone, 'When does your day start?');
  await expect(phone.control('switch', 'School lunch')).toBeHidden();
  await continueTo(phone, 'Any foods to avoid?');
  await continueTo(phone, 'Your plan is ready');

  await phone.goOffline();
  await phone.tap('Go to Today');
  await expect(phone.text(/connection/)).toBeVisible();
  await phone.goOnline();
  await phone.tap('Go to Today');
  await expect(phone.text('Rest day plan')).toBeVisible();
  expect(await profileOf(api, jo)).toMatchObject({
    birthDate: '1965-04-02',
    weightKg: 55.5,
    sport: 'Coastal rowing',
    routine: { pins: [] },
  });
});

test("under 13 the setup asks for a parent's email and shows no figures", async ({
  api,
  openPhone,
}) => {
  const leo = await api.account('athlete', 'Leo Park');
  const phone = await openPhone(leo);
  await describeChild(phone, '2016');
  await continueTo(phone, "Let's bring in a parent");

  await phone.tap('Account');
  await expect(phone.control('button', 'Sign out')).toBeVisible();
  await expect(phone.control('button', 'Delete account')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Continue');
  await expect(phone.text("Under 13, we need a parent's email.")).toBeVisible();
  await phone.type("Parent's email", leo.email.toUpperCase());
  await expect(phone.text("Use your parent's email, not your own.")).toBeVisible();
  await phone.type("Parent's email", 'Leos.Mom@Example.com ');
  await checkScreen(phone.page, 'setup-guardian');
  await continueTo(phone, 'Your plan is ready');
  await expect(phone.text('Grains')).toBeVisible();
  await expect(phone.text(FIGURES)).toHaveCount(0);
  await checkScreen(phone.page, 'setup-preview-plate');

  await phone.tap('Go to Today');
  await expect(phone.text('Waiting for parent link')).toBeVisible();
  await api.mailTo('leos.mom@example.com');
  expect(await crashReportsOn(phone)).toBe(false);
});

test('a parent adds a child with no email, consents, and logs on their Today', async ({
  api,
  openPhone,
}) => {
  const dana = await api.account('parent', 'Dana Park');
  const phone = await openPhone(dana);
  await phone.tap('Settings', 'tab');
  await checkScreen(phone.page, 'settings-parent');
  await phone.tap(/^Add a child/);
  await phone.type("Child's name", 'Theo');
  await typeBirthDate(phone, '3', '14', '2008');
  await phone.tap('Continue');
  await expect(phone.text('From 18, athletes make their own account.')).toBeVisible();
  await checkScreen(phone.page, 'add-child');
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await describeChild(phone, '2018');
  await continueTo(phone, 'Your OK as their parent');
  await phone.tap('Continue');
  await expect(phone.text("Confirm that you're this child's parent or guardian.")).toBeVisible();
  await checkScreen(phone.page, 'add-child-consent');
  await phone.tap(/^I'm this child's parent/, 'checkbox');
  await continueTo(phone, 'Their plan is ready');
  await phone.doubleTap('Add child');

  await phone.tap(GLASS);
  await expectGlasses(phone, 1, 5);
  const { items } = await api.call(dana, getRoster);
  expect(items).toMatchObject([{ displayName: 'Theo' }]);
  await phone.tap('Back');
  await expectHeading(phone, 'Settings');
});

test('answers outlast the app being closed', async ({ api, openPhone }) => {
  const sam = await api.account('athlete');
  const phone = await openPhone(sam);
  await describeChild(phone, '2012');
  await phone.restart();

  await expect(phone.control('textbox', 'Year')).toHaveValue('2012');
  await continueTo(phone, /height and weight$/);
  await expect(phone.control('textbox', 'Height, inches')).toHaveValue('6');
  await expect(phone.control('textbox', 'Weight')).toHaveValue('68');
  for (const title of [/sport\?$/, /day start\?$/, /avoid\?$/, 'Your plan is ready']) {
    await continueTo(phone, title);
  }
});
