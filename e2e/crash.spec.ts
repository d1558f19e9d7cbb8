import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { crashReportsOn } from './support/profile';
import { test } from './support/test';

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
