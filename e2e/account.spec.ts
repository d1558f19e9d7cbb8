import { expect } from '@playwright/test';
import { signIn } from '@topoff/core/api/auth';
import { readFile } from 'node:fs/promises';
import { PASSWORD, type Api, type Person } from './support/api';
import { checkScreen } from './support/checkScreen';
import { managedChild } from './support/links';
import type { Phone } from './support/Phone';
import { expectHeading, openAccount, signInAs } from './support/profile';
import { test, TODAY } from './support/test';
import { expectGlasses, GLASS, journalOf } from './support/today';

const expectGone = (api: Api, { email }: Person) =>
  expect(api.call(null, signIn, { body: { email, password: PASSWORD } })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });

async function confirmDeletion(phone: Phone, password = PASSWORD) {
  await phone.type('Your password', password);
  await phone.tap('Delete for good');
}

test('signing out with unsynced logs says so first, and loses none', async ({ api, openPhone }) => {
  const maya = await api.athlete();
  const phone = await openPhone(await api.anotherSession(maya));
  await expect(phone.control('button', 'Log it')).toBeVisible();
  await phone.goOffline();
  await phone.tap(GLASS);
  await phone.tap(GLASS);
  await expectGlasses(phone, 2);

  await phone.tap('Settings', 'tab');
  await phone.tap('Sign out');
  await expect(phone.text(/^2 entries haven't synced yet/)).toBeVisible();
  await checkScreen(phone.page, 'sign-out-unsynced');
  await phone.tap('Sign out anyway');
  await expectHeading(phone, 'Topoff');
  expect(await phone.control('button', 'Undo').count()).toBe(0);

  await phone.goOnline();
  await signInAs(phone, maya.email);
  await expectGlasses(phone, 2);
  await expect.poll(journalOf(api, maya).waterMl).toEqual([250, 250]);
});

test('an athlete exports her data, then deletes her account', async ({ api, openPhone }) => {
  const maya = await api.athlete();
  await journalOf(api, maya).train();
  const phone = await openPhone(maya);
  await openAccount(phone);
  await phone.tap('Delete account');
  await expectHeading(phone, 'Delete account');
  await checkScreen(phone.page, 'delete-account');

  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Export my data/),
  ]);
  expect(file.suggestedFilename()).toBe(`topoff-data-${TODAY}.json`);
  const exported = await readFile(await file.path(), 'utf8');
  expect(exported).toContain(maya.email);
  expect(exported).toContain('Swim practice');

  await phone.tap('Delete my account');
  await confirmDeletion(phone, 'not my password');
  await expect(phone.page.getByRole('alert')).toContainText('password');
  await checkScreen(phone.page, 'delete-password');
  await confirmDeletion(phone);
  await expect(phone.text('Your account and its data have been deleted.')).toBeVisible();
  await expectGone(api, maya);
});

test("a child's last parent is stopped, and led to the child", async ({ api, openPhone }) => {
  const dana = await api.account('parent', 'Dana Park');
  await managedChild(api, dana, 'Theo');
  const phone = await openPhone(dana);
  await openAccount(phone);
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
  await confirmDeletion(phone);
  await expect(phone.text(/^You're Theo's only parent here/)).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await checkScreen(phone.page, 'delete-last-parent');
  await phone.tap(/^Theo/);
  await expect(phone.control('button', /^Give them their own account/)).toBeVisible();
});

test('the web pages state the privacy terms and delete an account', async ({
  api,
  backend,
  openPhone,
}) => {
  const maya = await api.athlete();
  const browser = await openPhone(null, { path: '/privacy' });
  await expectHeading(browser, 'Who sees it');
  await checkScreen(browser.page, 'web-privacy');

  await browser.page.goto(`${backend.previewUrl}/delete-account`);
  await browser.type('Email', maya.email.toUpperCase());
  await browser.type('Password', 'not my password');
  await browser.tap('Delete my account for good');
  await expect(browser.page.getByRole('alert')).toHaveText("That email and password don't match.");
  await checkScreen(browser.page, 'web-delete');
  await browser.type('Password', PASSWORD);
  await browser.tap('Delete my account for good');
  await expectHeading(browser, 'Your account is deleted');
  await expectGone(api, maya);
});
