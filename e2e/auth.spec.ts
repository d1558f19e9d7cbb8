import { expect } from '@playwright/test';
import { PASSWORD } from './support/api';
import { checkScreen } from './support/checkScreen';
import {
  continueTo,
  crashReportsOn,
  expectHeading,
  openAccount,
  signInAs,
} from './support/profile';
import { test } from './support/test';

const MISMATCH = "That email and password don't match.";
const SIGNED_OUT = /^You've been signed out/;

test('sign-up says what is wrong, and each adult role lands on the Roster', async ({
  api,
  openPhone,
}) => {
  const taken = await api.account('coach');
  const phone = await openPhone();
  await phone.tap('Create account');
  await phone.type('Email', 'dana@');
  await phone.type('Password', 'short');
  await phone.tap('Continue');
  await expect(phone.text("The name can't be empty.")).toBeVisible();
  await expect(phone.text(/^Enter an email address/)).toBeVisible();
  await expect(phone.text('A password needs at least 8 characters.')).toBeVisible();
  await checkScreen(phone.page, 'sign-up-errors');

  await phone.type('Your name', 'Dana Park');
  await phone.type('Email', taken.email);
  await phone.type('Password', PASSWORD);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await continueTo(phone, 'Who are you?');
  await phone.tap('Back');
  await expect(phone.control('textbox', 'Your name')).toHaveValue('Dana Park');
  await continueTo(phone, 'Who are you?');
  await phone.tap(/^Parent/, 'radio');
  await checkScreen(phone.page, 'sign-up-role');
  await phone.tap('Create account');
  await expect(phone.text(/already/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Discard');

  for (const role of ['Parent', 'Coach', 'Dietitian']) {
    await phone.tap('Create account');
    await phone.type('Your name', 'Dana Park');
    await phone.type('Email', `new.${role}@example.com`);
    await phone.type('Password', PASSWORD);
    await continueTo(phone, 'Who are you?');
    await phone.tap(new RegExp(`^${role}`), 'radio');
    await phone.tap('Create account');
    await expect(phone.control('tab', 'Roster')).toHaveAttribute('aria-selected', 'true');
    await expect.poll(() => crashReportsOn(phone)).toBe(true);

    await phone.tap('Settings', 'tab');
    await expect(phone.control('button', /^Add a child/)).toHaveCount(Number(role === 'Parent'));
    await expect(phone.control('button', /^Meal-plan templates/)).toHaveCount(
      Number(role === 'Dietitian'),
    );
    await phone.tap('Sign out');
    await expect.poll(() => crashReportsOn(phone)).toBe(false);
  }
});

test('a failed sign-in says why, and a mailed code resets the password', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone();
  await signInAs(phone, ` ${maya.email.toUpperCase()}`, 'not my password');
  await expect(phone.text(MISMATCH)).toBeVisible();
  await checkScreen(phone.page, 'sign-in-error');
  await phone.goOffline();
  await phone.tap('Sign in');
  await expect(phone.text(/connection/)).toBeVisible();
  await phone.goOnline();

  await phone.tap('Forgot password?');
  await expectHeading(phone, 'Reset your password');
  await checkScreen(phone.page, 'forgot-password');
  await phone.tap('Send code');
  const mailedCode = async () =>
    String((await api.mailTo(maya.email)).text.match(/^[A-Z0-9]{6}$/m));
  const first = await mailedCode();
  await phone.tap('Send a new code');
  await expect.poll(mailedCode).not.toBe(first);

  await phone.type('Code', first);
  await phone.type('New password', 'my new password');
  await phone.tap('Save and sign in');
  await expect(phone.text(/^That code doesn't work/)).toBeVisible();
  await checkScreen(phone.page, 'reset-password');
  await phone.type('Code', `${(await mailedCode()).toLowerCase()} `);
  await phone.tap('Save and sign in');
  await expect(phone.text('Rest day plan')).toBeVisible();
});

test('a new password, and signing out everywhere, each end the other phone', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  const other = await openPhone();
  await signInAs(other, maya.email);
  await expect(other.text('Rest day plan')).toBeVisible();

  await openAccount(phone);
  await checkScreen(phone.page, 'account');
  await phone.tap('Change password');
  await phone.type('Current password', 'not my password');
  await phone.type('New password', 'my new password');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText('password');
  await checkScreen(phone.page, 'change-password');
  await phone.type('Current password', PASSWORD);
  await phone.tap('Save');
  await expect(phone.text('Password changed')).toBeVisible();

  await expect(other.text(SIGNED_OUT)).toBeVisible();
  await signInAs(other, maya.email);
  await expect(other.text(MISMATCH)).toBeVisible();
  await other.type('Password', 'my new password');
  await other.tap('Sign in');
  await expect(other.text('Rest day plan')).toBeVisible();

  await phone.tap(/^Sign out everywhere/);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await checkScreen(phone.page, 'sign-out-everywhere');
  await phone.tap('Sign out everywhere');
  await expectHeading(phone, 'Topoff');
  await expect(phone.text(SIGNED_OUT)).toBeHidden();
  await expect(other.text(SIGNED_OUT)).toBeVisible();
});

test("a phone that can't get its first plan says so, and offers to sign out", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone();
  await phone.page.route('**/v1/sync', route => route.fulfill({ status: 503 }));
  await signInAs(phone, maya.email);
  await expect(phone.text("Can't reach Topoff")).toBeVisible();
  await checkScreen(phone.page, 'starting-offline');
  await phone.tap('Sign out');
  await expectHeading(phone, 'Topoff');
});
