import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { managedChild } from './support/links';
import { openInbox } from './support/messages';
import type { Phone } from './support/Phone';
import { openAthlete } from './support/roster';
import { test } from './support/test';
import { expectDay, expectGlasses, GLASS } from './support/today';
import { fillWorkout } from './support/workoutForm';

const TITLES: Record<string, string> = { 'Assign meal plan': 'Meal plan' };

async function visitEach(phone: Phone, athleteName: string, buttons: readonly string[]) {
  for (const button of buttons) {
    await phone.tap(button);
    await expect(phone.control('heading', TITLES[button] ?? button)).toBeVisible();
    await expect(phone.text(new RegExp(athleteName)).first()).toBeVisible();
    await phone.tap('Back');
  }
}

test('check 10: a parent can add a workout and send a note, but not assign meals or set goals', async ({
  api,
  openPhone,
}) => {
  const [parent, maya] = [await api.account('parent', 'Ada Okafor'), await api.athlete()];
  await api.link(parent, maya);
  const [phone, mayas] = [await openPhone(parent), await openPhone(maya)];
  await openAthlete(phone, 'Maya Okafor');
  await mayas.tap(GLASS);
  await expectGlasses(phone, 1);
  await expect(
    phone.control('button', /^(Assign meal plan|Set goal|Send notification|Log it)$/),
  ).toHaveCount(0);

  await phone.tap('Add workout');
  await fillWorkout(phone, { start: '16:00', minutes: 60, intensity: 'High' });
  await phone.tap('Save');
  await expectGlasses(mayas, 1, 11);

  await phone.tap('Send note');
  await phone.tap('Good luck', 'radio');
  await phone.tap('Send');
  await openInbox(mayas);
  await expect(mayas.page.getByTestId('message')).toContainText(/Ada Okafor.*Good luck today/);
  await checkScreen(mayas.page, 'inbox-prompt');
  await mayas.tap('Turn on');
  await mayas.tap('Allow');
  await expect(mayas.control('button', 'Turn on')).toBeHidden();
});

test("a dietitian's buttons and rows each open their screen for that athlete", async ({
  api,
  openPhone,
}) => {
  const dietitian = await api.account('dietitian');
  await api.team(dietitian, 'Sharks', [await api.athlete()]);
  const phone = await openPhone(dietitian);
  await openAthlete(phone, 'Maya Okafor');
  await visitEach(phone, 'Maya Okafor', [
    'Assign meal plan',
    'Add workout',
    'Set goal',
    'Schedule',
    'Sweat test',
    'Export',
  ]);
});

test("a guardian reaches each tool, and sees a child in Berlin on the child's own day", async ({
  api,
  openPhone,
  clock,
}) => {
  await clock.set('2027-06-12T00:30+02:00');
  const parent = await api.account('parent');
  await managedChild(api, parent, 'Sam');
  const phone = await openPhone(parent);
  await openAthlete(phone, 'Sam');
  await visitEach(phone, 'Sam', ['Schedule', 'Export', 'Edit profile', 'Routine']);
  await phone.tap('Access and account');
  await expect(phone.text('You decide who has access')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');

  await api.link(parent, await api.athlete('Lena', { timeZone: 'Europe/Berlin' }));
  await openAthlete(phone, 'Lena');
  await expectDay(phone, 'Today, Sat, Jun 12');
  await expect(phone.page.getByTestId('day-bars').getByRole('button').last()).toHaveAccessibleName(
    /^Saturday, June 12/,
  );
  await checkScreen(phone.page, 'athlete-view-abroad');
});
