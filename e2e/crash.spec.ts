import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { crashReportsOn, expectHeading, signInAs } from './support/profile';
import { test } from './support/test';
import { expectGlasses, GLASS, journalOf } from './support/today';

test('a screen that crashes offers a way on, and its report can still be sent', async ({
  api,
  openPhone,
  consoleErrors,
}) => {
  consoleErrors.allow(/TypeError/);
  const phone = await openPhone(await api.account('dietitian'));
  await phone.page.route('**/v1/links', route => route.fulfill({ json: { requests: [] } }));
  await phone.tap('Settings', 'tab');
  await phone.tap(/^Invite \/ Link/);
  await expect(phone.text('Topoff tripped up')).toBeVisible();
  await checkScreen(phone.page, 'crash');
  expect(await crashReportsOn(phone)).toBe(true);

  await phone.tap('Start again');
  await expect(phone.control('tab', 'Roster')).toHaveAttribute('aria-selected', 'true');
});

test('signing out from the crash screen tells of unsynced logs, and loses none', async ({
  api,
  openPhone,
  consoleErrors,
}) => {
  consoleErrors.allow(/TypeError/);
  const maya = await api.athlete();
  const phone = await openPhone(await api.anotherSession(maya), {
    async prepare(page) {
      await page.route('**/v1/links', route => route.fulfill({ json: { requests: [] } }));
      await page.route('**/drink-logs', route => route.fulfill({ status: 503 }));
    },
  });
  await phone.tap(GLASS);
  await phone.tap('Settings', 'tab');
  await phone.tap(/^Invite \/ Link/);
  await expect(phone.text(/^1 entry hasn't synced yet/)).toBeVisible();
  await checkScreen(phone.page, 'crash-unsynced');
  await phone.tap('Sign out');
  await expectHeading(phone, 'Topoff');
  expect(await crashReportsOn(phone)).toBe(false);

  await phone.page.unrouteAll();
  await signInAs(phone, maya.email);
  await expectGlasses(phone, 1);
  await expect.poll(journalOf(api, maya).waterMl).toEqual([250]);
});
