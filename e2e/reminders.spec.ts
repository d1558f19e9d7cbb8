import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { managedChild } from './support/links';
import { coachAndAthlete, message } from './support/messages';
import type { Phone } from './support/Phone';
import { signInAs } from './support/profile';
import { eat } from './support/roster';
import { test, TODAY } from './support/test';
import { expectGlasses, GLASS, journalOf } from './support/today';

const PROMPT = 'Want a nudge at the right time?';
const at = (time: string, date = TODAY) => Date.parse(`${date}T${time}:00-05:00`);

/** The titles of what is pending between two of today's times. */
const pending = (phone: Phone, from = '00:00', to = '23:59') =>
  expect.poll(async () =>
    (await phone.scheduled()).flatMap(({ title, fireAt }) =>
      fireAt >= at(from) && fireAt <= at(to) ? title : [],
    ),
  );

test('reminders are offered after a first log, follow the plan, and open their meal', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await expectGlasses(phone, 0);
  await expect(phone.text(PROMPT)).toBeHidden();
  await phone.tap(GLASS);
  await phone.text(PROMPT).evaluate(title => title.scrollIntoView({ block: 'center' }));
  await checkScreen(phone.page, 'reminder-prompt');
  await phone.tap('Remind me');
  await phone.tap('Allow');
  await expect(phone.text(PROMPT)).toBeHidden();
  await pending(phone).toContain('Lunch time');

  await journalOf(api, maya).train();
  await pending(phone, '13:00', '13:00').toEqual(['Lunch before Swim practice']);
  await eat(api, maya, 'lunch', 700);
  await pending(phone).not.toContain('Lunch before Swim practice');

  await phone.tap('Settings', 'tab');
  await phone.tap('Water', 'switch');
  await phone.tap('Meals', 'switch');
  await pending(phone).toEqual(['Top off for Swim practice', 'Refuel after Swim practice']);
  const [snack] = await phone.scheduled();
  expect(snack.body).toBe('Go time is 16:00. Tap to see what to eat.');
  await clock.set(at('15:00'));
  await phone.notification('Top off for Swim practice').click();
  await expect(phone.control('heading', 'Energy snack')).toBeVisible();
});

test('"Not now" is remembered, and a refusal leads to the phone\'s settings', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.athlete());
  await phone.tap(GLASS);
  await phone.tap('Not now');
  await expect(phone.text(PROMPT)).toBeHidden();
  await phone.restart();
  await expectGlasses(phone, 1);
  await expect(phone.text(PROMPT)).toBeHidden();

  await phone.tap('Settings', 'tab');
  await phone.tap(/^Allow notifications/);
  await phone.tap("Don't allow");
  await phone.control('switch', 'Water').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'reminders-denied');
  expect(await phone.scheduled()).toEqual([]);
  await phone.tap(/^Notifications are off/);
  await phone.tap('Allow');
  await expect(phone.text('Notifications are off')).toBeHidden();
  await pending(phone).toContain('Dinner time');
});

test('they still fire two days after the app was last open, and a tap starts it on the meal', async ({
  api,
  openPhone,
  clock,
}) => {
  const phone = await openPhone(await api.athlete(), { notifications: 'granted' });
  await pending(phone).toContain('Dinner time');
  const app = phone.page.url();
  await phone.page.goto('about:blank');
  await clock.set(at('18:00', '2027-06-11'));

  // Taps the banner as it appears, which is before the app has drawn anything.
  await phone.page.addInitScript(() =>
    new MutationObserver((_, observer) => {
      const banner = document.querySelector<HTMLElement>('.system-banners button');
      if (banner) observer.disconnect();
      banner?.click();
    }).observe(document, { childList: true, subtree: true }),
  );
  await phone.page.goto(app);
  await expect(phone.control('heading', 'Dinner')).toBeVisible();
  await phone.tap('Back');
  await expectGlasses(phone, 0);
});

test('water is asked for when due, and not while the athlete is ahead', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya, { notifications: 'granted' });
  await phone.tap('Settings', 'tab');
  await phone.tap('Meals', 'switch');
  await pending(phone, '11:00', '11:00').toEqual(['Water break']);
  await pending(phone, '12:00', '15:00').toContain('Water break');
  await clock.set(at('11:00'));
  await phone.notification('Water break').first().click();
  await expect(phone.control('heading', 'Log drink')).toBeVisible();

  await journalOf(api, maya).drink('water', 1500);
  await pending(phone, '12:00', '15:00').toEqual([]);
  await pending(phone, '15:00').toContain('Water break');
});

test("after an account switch only the new user's remain: a parent's, for a child without a phone", async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const hello = await message(api, coach, maya, { sendAt: new Date(at('09:10')).toISOString() });
  const parent = await api.account('parent');
  await api.link(parent, maya);
  const samId = await managedChild(api, parent, 'Sam', { heightCm: 135, weightKg: 30 });
  const phone = await openPhone(maya, { notifications: 'granted' });
  await pending(phone).toEqual(expect.arrayContaining(['Hello', 'Lunch time']));

  async function switchTo({ email }: { email: string }) {
    await phone.tap('Settings', 'tab');
    await phone.tap('Sign out');
    await expect.poll(() => phone.scheduled()).toEqual([]);
    await signInAs(phone, email);
  }

  await switchTo(parent);
  await pending(phone).toContain('Sam: Lunch time');
  for (const { target } of await phone.scheduled())
    expect(target).toMatchObject({ athleteId: samId });
  await clock.set(at('11:00'));
  await expect.poll(hello.report).toMatchObject({ status: 'sent' });
  await clock.advance(1);
  await phone.notification('Sam: Lunch time').click();
  await expect(phone.control('heading', 'Lunch')).toBeVisible();

  // Her message's trigger went with her sign-out, so it must not count as delivered.
  await phone.restart();
  await switchTo(maya);
  await pending(phone).toContain('Dinner time');
  expect(await hello.report()).toMatchObject({ deliveredCount: 0 });
});
