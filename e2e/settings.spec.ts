import { expect } from '@playwright/test';
import { acceptCode } from '@topoff/core/api/links';
import { editProfile } from '@topoff/core/api/profile';
import { inviteColleague } from '@topoff/core/api/teams';
import { shiftDate } from '@topoff/core/dates';
import { checkScreen } from './support/checkScreen';
import { profileOf, signInAs } from './support/profile';
import { test, TODAY } from './support/test';
import { journalOf } from './support/today';

test('an athlete changes her name, allergies and view, and sees who is waiting', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const coach = await api.account('coach');
  const team = await api.team(coach, 'Sharks', [maya]);
  const { code } = await api.call(coach, inviteColleague, { params: { id: team.id } });
  await api.call(await api.account('dietitian'), acceptCode, { body: { code } });
  const phone = await openPhone(maya);
  await phone.tap(/^Settings/, 'tab');
  await expect(phone.control('button', /^Invite \/ Link.*request is waiting.*1$/)).toBeVisible();

  await phone.tap('Change name');
  await phone.type('Name', 'Maya Okafor-Lindqvist');
  await checkScreen(phone.page, 'change-name');
  await phone.tap('Save');
  await expect(phone.text('Maya Okafor-Lindqvist')).toBeVisible();

  await phone.tap(/^Allergies and diet/);
  await phone.tap('Tree nuts', 'checkbox');
  await phone.tap('Vegetarian', 'checkbox');
  await checkScreen(phone.page, 'allergies');
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.text('Tree nuts · Vegetarian')).toBeVisible();
  await checkScreen(phone.page, 'settings');

  await phone.tap('Plate view', 'switch');
  await phone.text(/^Plans are general guidance/).scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'settings-end');
  await expect
    .poll(() => profileOf(api, maya))
    .toMatchObject({ allergens: ['tree_nut'], diets: ['vegetarian'], plateView: true });

  await phone.tap('Privacy');
  await expect(phone.text('Who sees it')).toBeVisible();
  await checkScreen(phone.page, 'privacy');
});

test('233 lb is still 233 lb after ten switches of units', async ({ api, openPhone }) => {
  const maya = await api.athlete('Maya Okafor', { units: 'imperial' });
  const phone = await openPhone(maya);
  await phone.tap('Settings', 'tab');
  await phone.tap('Edit profile');
  await phone.type('Weight', '233');
  await phone.tap('Save');
  await expect(phone.text('Profile saved')).toBeVisible();

  for (let round = 0; round < 5; round++) {
    for (const units of ['Metric', 'Imperial']) {
      await phone.tap(units, 'tab');
      await expect(phone.control('tab', units)).toHaveAttribute('aria-selected', 'true');
    }
  }
  await phone.tap('Edit profile');
  await expect(phone.control('textbox', 'Weight')).toHaveValue('233');
  await phone.tap('Metric', 'tab');
  await expect(phone.control('textbox', 'Weight')).toHaveValue('105.69');
  await phone.tap('Save');
  await expect
    .poll(() => profileOf(api, maya))
    .toMatchObject({ units: 'metric', weightKg: 105.687, heightCm: 165 });
});

test("a weight changed offline moves today's targets and leaves yesterday's", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await phone.tap('Settings', 'tab');
  await phone.goOffline();
  await api.call(maya, editProfile, { params: { id: maya.id }, body: { allergens: ['egg'] } });

  await phone.tap('Edit profile');
  await phone.type('Weight', '60');
  await checkScreen(phone.page, 'edit-profile');
  await phone.type('Year', '2001');
  await phone.tap('Save');
  await expect(phone.text(/^Only a linked parent/)).toBeVisible();
  await checkScreen(phone.page, 'edit-profile-end');
  await phone.type('Year', '2011');
  await phone.tap('Save');

  await phone.tap('Today', 'tab');
  await expect(phone.text('1,947 kcal')).toBeVisible();
  await phone.tap('Previous day');
  await expect(phone.text('1,877 kcal')).toBeVisible();

  await phone.goOnline();
  await expect.poll(() => profileOf(api, maya)).toMatchObject({ weightKg: 60, allergens: ['egg'] });
  const { day } = journalOf(api, maya);
  expect((await day()).plan.kcal).toBe(1947);
  expect((await day(shiftDate(TODAY, -1))).plan.kcal).toBe(1877);
});

test('a US dietitian starts in imperial, and her own choice outlasts signing out', async ({
  api,
  openPhone,
}) => {
  const { email } = await api.account('dietitian', 'Priya Nair');
  const phone = await openPhone();
  await signInAs(phone, email);
  await phone.tap('Settings', 'tab');
  await expect(phone.text('lb, ft, fl oz')).toBeVisible();
  await phone.tap('Metric', 'tab');
  await expect(phone.text('kg, cm, ml')).toBeVisible();
  await phone.tap('Sign out');
  await signInAs(phone, email);
  await phone.tap('Settings', 'tab');
  await expect(phone.text('kg, cm, ml')).toBeVisible();
});

test("a parent edits a minor's profile in pounds, and the athlete keeps her own units", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const dana = await api.account('parent');
  await api.link(dana, maya);
  const phone = await openPhone(dana);
  await phone.tap(/^Maya Okafor/);
  await phone.tap(/^Edit profile/);
  await phone.tap('Imperial', 'tab');
  await phone.type('Weight', '125');
  await phone.tap('Save');
  await expect
    .poll(() => profileOf(api, maya))
    .toMatchObject({ weightKg: 56.699, heightCm: 165, units: 'metric' });
});
