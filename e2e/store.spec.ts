import { expect } from '@playwright/test';
import { listEntitlements } from '@topoff/core/api/billing';
import { MINUTES_PER_DAY } from '@topoff/core/dates';
import { checkScreen } from './support/checkScreen';
import { signInAs } from './support/profile';
import { openTeam, teamOf } from './support/teams';
import { test } from './support/test';

test('the gate leads to the Store and back, and a purchase survives a reinstall', async ({
  api,
  openPhone,
}) => {
  const coach = await api.account('coach');
  const phone = await openPhone(coach);
  await phone.tap('Teams', 'tab');
  await expect(phone.text('Run your teams')).toBeVisible();
  await checkScreen(phone.page, 'teams-gate');
  await phone.goOffline();
  await phone.tap('Unlock in the Store');
  await expect(phone.text("That didn't load")).toBeVisible();
  await checkScreen(phone.page, 'store-offline');
  await phone.goOnline();
  await phone.tap(/^Yearly/, 'radio');
  await checkScreen(phone.page, 'store');

  await phone.tap('Restore purchases');
  await expect(phone.text('Nothing to restore')).toBeVisible();
  await phone.tap('Got it');
  await phone.tap('Unlock team features');
  await phone.tap('Decline the payment');
  await expect(phone.text("The payment didn't go through")).toBeVisible();
  await checkScreen(phone.page, 'store-refused');
  await phone.tap('Got it');
  await phone.tap('Unlock team features');
  await phone.tap('Cancel');
  await expect(phone.text("Canceled. You weren't charged.")).toBeVisible();
  await phone.page.route('**/store/products', route => route.fulfill({ json: { items: [] } }), {
    times: 1,
  });
  await phone.tap('Unlock team features');
  await expect(phone.text("Buying isn't available")).toBeVisible();
  await phone.tap('Got it');
  expect((await api.call(coach, listEntitlements)).items).toEqual([]);

  await phone.tap('Unlock team features');
  await phone.tap('Buy');
  await expect(phone.text('Start your first team')).toBeVisible();

  const reinstalled = await openPhone();
  await signInAs(reinstalled, coach.email);
  await reinstalled.tap('Settings', 'tab');
  await reinstalled.tap(/^Store/);
  await expect(reinstalled.text('Active until Jun 9, 2028')).toBeVisible();
  await checkScreen(reinstalled.page, 'store-active');
  await reinstalled.tap('Restore purchases');
  await expect(reinstalled.text('Team features are unlocked')).toBeVisible();
  await expect(reinstalled.control('button', 'Unlock team features')).toBeHidden();
});

test('after a lapse a team can be read but not changed, until the plan is renewed', async ({
  api,
  openPhone,
  clock,
}) => {
  const coach = await api.account('coach');
  const team = await api.team(coach, 'Sharks', [await api.athlete()]);
  await teamOf(api, coach, team).train({ date: '2027-07-14' });
  await clock.advance(32 * MINUTES_PER_DAY);
  const phone = await openPhone(coach);

  await openTeam(phone, 'Sharks');
  await expect(phone.text('Team features are locked')).toBeVisible();
  await expect(phone.control('button', /^(Add workout|Rename team)$/)).toHaveCount(0);
  await checkScreen(phone.page, 'team-lapsed');
  await phone.tap('Set goal');
  await expect(phone.control('button', 'Unlock in the Store')).toBeVisible();
  await expect(phone.control('button', 'Save goal')).toBeDisabled();
  await checkScreen(phone.page, 'team-goal-gate');
  await phone.tap('Back');
  await phone.tap("See who's going");
  await expect(phone.text('Maya Okafor')).toBeVisible();
  await expect(phone.control('button', /^(Edit workout|Excuse)/)).toHaveCount(0);

  await phone.tap('Unlock in the Store');
  await expect(phone.text('Your plan ended on Jul 9, 2027')).toBeVisible();
  await checkScreen(phone.page, 'store-lapsed');
  await phone.tap('Unlock team features');
  await phone.tap('Buy');
  await expect(phone.control('button', 'Excuse Maya Okafor')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Members', 'tab');
  await expect(phone.text('This code has expired')).toBeVisible();
  await phone.tap('New code');
  await expect(phone.control('button', 'Share code')).toBeVisible();
});

test('an athlete is told that everything is free, and is sold nothing', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.athlete());
  await phone.tap('Settings', 'tab');
  await phone.tap(/^Store/);
  await expect(phone.text('Everything you use is free')).toBeVisible();
  await expect(phone.control('button', 'Unlock team features')).toBeHidden();
  await checkScreen(phone.page, 'store-free');
});
