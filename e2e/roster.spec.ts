import { expect } from '@playwright/test';
import type { Api } from './support/api';
import { checkScreen } from './support/checkScreen';
import { eat, openAthlete, rosterRow } from './support/roster';
import { test, TODAY } from './support/test';
import { GLASS, journalOf } from './support/today';

async function coachAndMaya(api: Api) {
  const [coach, maya] = await Promise.all([api.account('coach', 'Coach Reyes'), api.athlete()]);
  await api.link(coach, maya);
  return { coach, maya };
}

test('check 6: a meal that the athlete logs reaches the open roster', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndMaya(api);
  const [staff, athlete] = [await openPhone(coach), await openPhone(maya)];
  const row = rosterRow(staff, 'Maya Okafor');
  await expect(row).toContainText('Has not logged today');
  await expect(row).not.toContainText('%');

  await athlete.tap('Log it');
  await expect(row).toContainText(/Energy\d+%/, { timeout: 10_000 });
  const { foodLogs } = await journalOf(api, maya).day();
  const kcal = foodLogs.reduce((sum, log) => sum + log.kcal, 0);
  await expect(row).toContainText(`Energy${Math.round((100 * kcal) / 1877)}%`);
  await expect(row).toContainText('just now');

  await athlete.tap(GLASS);
  await expect(staff.control('checkbox', 'On track · 1')).toBeVisible();
  await openAthlete(staff, 'Maya Okafor');
  await expect(staff.text('Rest day plan')).toBeVisible();
  await expect(staff.control('button', /^(Add workout|Set goal|Send notification)$/)).toHaveCount(
    3,
  );
  await expect(staff.control('button', /^(Assign meal plan|Log it|Edit profile)$/)).toHaveCount(0);
  await staff.tap('Back');
  await expect(row).toBeVisible();
});
