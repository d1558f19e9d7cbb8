import { expect } from '@playwright/test';
import { getProfile } from '@topoff/core/api/profile';
import { checkScreen } from './support/checkScreen';
import { danaAndMaya } from './support/mealPlans';
import { openAthlete } from './support/roster';
import { test } from './support/test';
import { journalOf } from './support/today';

const POINTER = /^This plan leaves \d+% of its energy to fat/;
const BY_DANA = 'Adjusted by Dana Whitfield on Jun 9';

test('the fat pointer leads to adjustments, which apply from today and show who set them', async ({
  api,
  openPhone,
}) => {
  const { dana, maya } = await danaAndMaya(api);
  const coach = await api.account('coach');
  await api.link(coach, maya);
  const journal = journalOf(api, maya);
  await journal.train({ startTime: '14:00', durationMin: 240 });
  const [staff, athlete, other] = [
    await openPhone(dana),
    await openPhone(maya),
    await openPhone(coach),
  ];
  await openAthlete(other, 'Maya Okafor');
  await expect(other.text('Training day plan')).toBeVisible();
  await expect(other.text(POINTER)).toHaveCount(0);
  await openAthlete(staff, 'Maya Okafor');
  await expect(staff.text(POINTER)).toContainText('54%');
  await checkScreen(staff.page, 'fat-pointer');

  await staff.tap('Adjust carbs');
  await expect(staff.control('button', 'Decrease Extra energy')).toBeDisabled();
  await staff.tap('Increase Rest day carbs');
  await expect(staff.control('group', /^Carbs.*220.*248 g/)).toBeVisible();
  await staff.tap('Decrease Rest day carbs');
  for (let step = 0; step < 6; step++) await staff.tap('Increase Hard day carbs');
  await staff.tap('Increase Protein');
  await staff.tap('Increase Extra energy');
  await staff.tap('Increase Extra water');
  await expect(staff.control('group', /^Carbs.*385.*550 g/)).toBeVisible();
  await expect(staff.control('group', /^Energy.*4,077.*4,177 kcal/)).toBeVisible();
  await checkScreen(staff.page, 'adjustments');
  await staff.control('button', 'Back to defaults').scrollIntoViewIfNeeded();
  await checkScreen(staff.page, 'adjustments-end');
  await staff.tap('Apply from today');

  await expect(athlete.text(BY_DANA)).toBeVisible();
  await athlete.text(BY_DANA).scrollIntoViewIfNeeded();
  await checkScreen(athlete.page, 'today-adjusted');
  await expect(other.text(/^10\sg\/kg/)).toBeVisible();
  await expect(other.text(BY_DANA).first()).toBeVisible();
  expect((await journal.day()).plan).toMatchObject({
    kcal: 4177,
    carbG: 550,
    proteinG: 94,
    waterGlasses: 19,
  });
  expect((await journal.day('2027-06-10')).plan).toMatchObject({ kcal: 1977, carbG: 220 });
  expect((await journal.day('2027-06-08')).plan).toMatchObject({
    kcal: 1877,
    proteinG: 88,
    waterGlasses: 8,
  });
  await athlete.tap('Previous day');
  await expect(athlete.text('Rest day plan')).toBeVisible();
  await expect(athlete.text(BY_DANA)).toHaveCount(0);

  await staff.control('button', 'Adjust targets').scrollIntoViewIfNeeded();
  await expect(staff.text(POINTER)).toHaveCount(0);
  await checkScreen(staff.page, 'athlete-view-adjusted');
  await staff.tap('Adjust targets');
  await staff.tap('Back to defaults');
  await staff.tap('Apply from today');
  await expect(staff.text(POINTER)).toBeVisible();
  expect(await api.call(maya, getProfile, { params: { id: maya.id } })).toMatchObject({
    adjustments: null,
    adjustedBy: null,
  });
});

test("an adult's energy can be lowered, and a failed save keeps the change", async ({
  api,
  openPhone,
}) => {
  const { dana, maya } = await danaAndMaya(api, { birthDate: '2005-02-03' });
  const kcal = async () => (await journalOf(api, maya).day()).plan.kcal;
  const before = await kcal();
  const phone = await openPhone(dana);
  await openAthlete(phone, 'Maya Okafor');
  await phone.tap(/^Adjust targets/);
  await phone.tap('Decrease Extra energy');
  await phone.tap('Moderate', 'tab');
  await expect(phone.text(/^Example/)).toBeVisible();
  await phone.goOffline();
  await phone.tap('Apply from today');
  await expect(phone.page.getByRole('alert')).toContainText(/connection|reach|offline/i);
  await checkScreen(phone.page, 'adjustments-offline');
  await phone.goOnline();
  await phone.tap('Apply from today');
  await expect.poll(kcal).toBe(before - 100);
});
