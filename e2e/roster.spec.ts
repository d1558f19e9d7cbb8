import { expect } from '@playwright/test';
import { getDay } from '@topoff/core/api/days';
import type { Api } from './support/api';
import { checkScreen } from './support/checkScreen';
import { managedChild } from './support/links';
import { message } from './support/messages';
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
  await expect(staff.control('checkbox', 'No concerns · 1')).toBeVisible();
  await openAthlete(staff, 'Maya Okafor');
  await expect(staff.text('Rest day plan')).toBeVisible();
  await expect(staff.control('button', /^(Add workout|Set goal|Send notification)$/)).toHaveCount(
    3,
  );
  await expect(staff.control('button', /^(Assign meal plan|Log it|Edit profile)$/)).toHaveCount(0);
  await staff.tap('Back');
  await expect(row).toBeVisible();
});

test('a row is no longer dimmed on coming back from its athlete', async ({ api, openPhone }) => {
  const { coach } = await coachAndMaya(api);
  const staff = await openPhone(coach);
  const row = rosterRow(staff, 'Maya Okafor');
  // A second visit opens fast enough to cover the roster before the press has ended.
  for (let visit = 0; visit < 2; visit++) {
    await row.focus();
    await staff.page.keyboard.down('Space');
    await expect(row).toHaveCSS('opacity', '0.65');
    await staff.page.keyboard.up('Space');
    await staff.tap('Back');
    await expect(row).toHaveCSS('opacity', '1');
  }
});

test('a parent sees each child at a glance, and logs for the one without a phone', async ({
  api,
  openPhone,
  clock,
}) => {
  const parent = await api.account('parent', 'Ada Okafor');
  const phone = await openPhone(parent, { twelveHour: true });
  await expect(phone.text('No children yet')).toBeVisible();
  await checkScreen(phone.page, 'roster-family-empty');

  const maya = await api.athlete('Maya Okafor', { allergens: ['peanut'] });
  await api.link(parent, maya);
  await managedChild(api, parent, 'Sam', { heightCm: 133, weightKg: 29 });
  await journalOf(api, maya).train();
  await journalOf(api, maya).drink('water', 1000);
  await eat(api, maya, 'breakfast', 400);
  await clock.set(`${TODAY}T14:40-05:00`);

  const [mayas, sams] = [0, 1].map(index => phone.page.getByTestId('child-card').nth(index));
  await expect(mayas).toContainText(/Trains at 4:00.pm, 1 meal not logged/);
  await expect(mayas).toContainText(/Energy snack3:00.pmSwim practice4:00.pm/);
  await expect(sams).toContainText('Has not logged today');
  await expect(phone.control('button', /^(Select|Log for Maya Okafor)$/)).toHaveCount(0);
  await checkScreen(phone.page, 'roster-family');

  await openAthlete(phone, 'Maya Okafor');
  await expect(phone.control('button', /^(Add workout|Send note|Edit profile)$/)).toHaveCount(3);
  await expect(
    phone.control('button', /^(Assign meal plan|Set goal|Send notification|Log it)$/),
  ).toHaveCount(0);
  await checkScreen(phone.page, 'athlete-view-parent');
  await phone.tap('Back');
  await eat(api, maya, 'lunch', 800);
  await expect(mayas).toContainText('On track');

  await phone.goOffline();
  await phone.tap('Log for Sam');
  await phone.tap(GLASS);
  await phone.tap('Back');
  await expect(sams).toContainText('Water20%');
  await expect(sams).toContainText('Last log just now');
  await openAthlete(phone, 'Sam');
  await expect(phone.control('button', 'Access and account')).toBeVisible();
  await expect(phone.control('button', 'Send note')).toHaveCount(0);
});

test('no roster says "On track" while the water card says "Behind pace"', async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya } = await coachAndMaya(api);
  const parent = await api.account('parent', 'Ada Okafor');
  await api.link(parent, maya);
  await clock.set(`${TODAY}T14:40-05:00`);
  await eat(api, maya, 'breakfast', 500);
  await eat(api, maya, 'lunch', 500);
  await journalOf(api, maya).drink('water', 625);

  const staff = await openPhone(coach);
  await expect(staff.control('checkbox', 'No concerns · 1')).toBeVisible();
  await expect(staff.text(/On track/)).toHaveCount(0);
  await checkScreen(staff.page, 'roster-no-concerns');

  const phone = await openPhone(parent);
  const card = phone.page.getByTestId('child-card');
  const water = phone.page.getByTestId('water-card');
  await expect(card).toContainText('A little behind pace on water');
  await expect(card).not.toContainText('On track');
  await checkScreen(phone.page, 'roster-family-behind-pace');
  await openAthlete(phone, 'Maya Okafor');
  await expect(water).toContainText('Behind pace');

  await journalOf(api, maya).drink('water', 250);
  await expect(water).toContainText('On pace');
  await phone.tap('Back');
  await expect(card).toContainText('On track');
});

test('check 11: when the athlete unlinks, the open view, the row and every stored copy go', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndMaya(api);
  await message(api, coach, maya);
  const staff = await openPhone(coach);
  const stored = async () =>
    JSON.stringify(await staff.page.context().storageState({ indexedDB: true }));
  await staff.tap('Messages', 'tab');
  await expect.poll(stored).toContain('See you at the pool.');
  await staff.restart();
  await openAthlete(staff, 'Maya Okafor');
  await expect(staff.text('Rest day plan')).toBeVisible();

  const athlete = await openPhone(maya);
  await athlete.tap('Settings', 'tab');
  await athlete.tap(/^Invite \/ Link/);
  await athlete.tap(/Coach Reyes/);
  await athlete.tap('Unlink');
  await athlete.tap('Yes, unlink');

  await expect(staff.text("You're no longer linked to this athlete.")).toBeVisible();
  await expect(staff.page.getByTestId('invite-code')).toHaveText(/^[A-Z\d]{6}$/);
  await expect(staff.text(/Maya/)).toHaveCount(0);
  const response = await api.send(coach, getDay, { params: { id: maya.id, date: TODAY } });
  expect(response.statusCode).toBe(403);
  await expect.poll(stored).not.toMatch(new RegExp(`Maya|${maya.id}`));
  await checkScreen(staff.page, 'roster-empty');
});

test('without its stream the roster polls, and offline it survives a restart', async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya } = await coachAndMaya(api);
  const phone = await openPhone(coach);
  const row = rosterRow(phone, 'Maya Okafor');
  await expect(row).toBeVisible();
  await phone.page.route('**/v1/stream', route => route.fulfill({ status: 503 }));
  await phone.restart();
  await eat(api, maya, 'breakfast', 469);
  await expect(row).toContainText('Energy25%', { timeout: 15_000 });
  // Opening the app may have fetched the first. Only a poll can bring this one.
  await journalOf(api, maya).drink('water', 1000);
  await expect(row).toContainText('Water50%', { timeout: 15_000 });

  await phone.goOffline();
  await clock.advance(20);
  await phone.restart();
  await expect(phone.text('Offline · Last synced 20 min ago')).toBeVisible();
  await expect(row).toContainText('Energy25%Water50%');
  await checkScreen(phone.page, 'roster-offline');
  await row.click();
  await expect(phone.control('heading', 'Maya Okafor')).toBeVisible();
  await expect(phone.text('At the last sync')).toBeVisible();
  await expect(phone.text('50%')).toBeVisible();
  await checkScreen(phone.page, 'athlete-view-offline');
  await phone.goOnline();
  await expect(phone.text('Rest day plan')).toBeVisible();
});

test('a 403 removes the athlete from view', async ({ api, openPhone }) => {
  const { coach } = await coachAndMaya(api);
  await api.link(coach, await api.athlete('Leo Brandt'));
  const phone = await openPhone(coach);
  await expect(phone.text('2 athletes')).toBeVisible();

  await api.setFaults({ forbid: true });
  await openAthlete(phone, 'Maya Okafor');
  await expect(phone.text("You're no longer linked to this athlete.")).toBeVisible();
  await expect(rosterRow(phone, 'Leo Brandt')).toBeVisible();
  await expect(rosterRow(phone, 'Maya Okafor')).toHaveCount(0);
});

test('reasons keep up with the clock while nobody logs', async ({ api, openPhone, backend }) => {
  const { coach, maya } = await coachAndMaya(api);
  await journalOf(api, maya).train();
  await eat(api, maya, 'breakfast', 300);
  const phone = await openPhone(coach);
  const row = rosterRow(phone, 'Maya Okafor');
  await expect(row).toContainText('Has not logged drinks');
  await journalOf(api, maya).drink('water', 100);
  await expect(row).toContainText(/Water\d%/);

  // Only the server's clock moves, since moving the phone's is a return to the foreground.
  await backend.dev('PUT', 'clock', { now: `${TODAY}T19:30:00.000Z` });
  await phone.page.clock.fastForward('01:00');
  await expect(row).toContainText('Trains at 16:00, 1 meal not logged');
  await expect(row).not.toContainText('Has not logged');
  await eat(api, maya, 'lunch', 50);
  await expect(row).toContainText("Trains at 16:00 and hasn't fueled");
});
