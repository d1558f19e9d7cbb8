import { expect } from '@playwright/test';
import { handOverChild } from '@topoff/core/api/children';
import { acceptCode, createChildInvite, listLinks } from '@topoff/core/api/links';
import { PASSWORD } from './support/api';
import { checkScreen } from './support/checkScreen';
import { managedChild, openChild, openLinks, personRow } from './support/links';
import { continueTo, describeChild, signInAs } from './support/profile';
import { openAthlete } from './support/roster';
import { test, TOMORROW } from './support/test';
import { expectDay, GLASS, journalOf } from './support/today';

test('a parent sets up a 9-year-old, logs offline, packs for tomorrow and hands the account over', async ({
  api,
  openPhone,
}) => {
  test.slow();
  const rosa = await api.account('parent', 'Rosa Marsh');
  const phone = await openPhone(rosa);
  await phone.tap('Add a child');
  await phone.type("Child's name", 'Sam');
  await describeChild(phone, '2018');
  await continueTo(phone, 'Your OK as their parent');
  await phone.tap(/^I'm this child's parent/, 'checkbox');
  await continueTo(phone, 'Their plan is ready');
  await phone.tap('Add child');
  await expect(phone.control('button', GLASS)).toBeVisible();

  const [link] = (await api.call(rosa, listLinks)).items;
  const journal = journalOf(api, rosa, link.athleteId);
  await journal.train({ date: TOMORROW, type: 'Soccer practice' });
  await phone.tap('Next day');
  await expect(phone.text(/Soccer practice/).first()).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await phone.tap('Log for Sam');
  await phone.tap('Log it');
  await phone.tap(GLASS);
  await expect(phone.text(/^Offline · \d changes waiting to sync$/)).toBeVisible();
  const glasses = String(await phone.text(/^\d of \d glasses$/).textContent());
  await phone.tap('Back');
  await phone.tap('Pack for tomorrow');
  await expect(phone.text('Soccer practice at 16:00')).toBeVisible();
  await expect(phone.text('15:00 · Energy snack')).toBeVisible();
  await expect(phone.control('checkbox', /^Full bottle.*fl oz/)).toBeVisible();
  await checkScreen(phone.page, 'packing-offline');
  await phone.tap('Back');

  await openChild(phone, 'Sam');
  await checkScreen(phone.page, 'child-offline');
  await phone.tap(/^Give them their own account/);
  await phone.type("Child's email", String(rosa.email));
  await phone.type("Child's password", 'goals and oranges');
  await checkScreen(phone.page, 'hand-over');
  await phone.tap('Continue');
  await phone.tap('Edit');
  await phone.tap('Continue');
  await phone.tap('Hand it over');
  await expect(phone.text(/^We can't reach Topoff/).last()).toBeVisible();
  expect((await journal.day()).foodLogs).toEqual([]);

  await phone.goOnline();
  await phone.tap('Hand it over');
  await expect(phone.text('That email already has an account.')).toBeVisible();
  const email = `sam.${rosa.id.slice(0, 6)}@example.com`.toLowerCase();
  await phone.type("Child's email", email);
  await phone.tap('Continue');
  await expect(phone.text(email)).toBeVisible();
  await checkScreen(phone.page, 'hand-over-confirm');
  await phone.tap('Hand it over');
  await expect(phone.text('Has their own sign-in')).toBeVisible();

  const own = await openPhone();
  await signInAs(own, email, 'goals and oranges');
  await expect(own.text(glasses)).toBeVisible();
  const { foodLogs, drinkLogs } = await journal.day();
  expect(drinkLogs).toHaveLength(1);
  expect(new Set(foodLogs.map(log => log.loggedBy))).toEqual(new Set([rosa.id]));
  await expect(own.page.getByTestId('timeline')).toContainText(foodLogs[0].serving.name);
  await own.tap('Next day');
  await expect(own.text(/Soccer practice/).first()).toBeVisible();
  await openLinks(own);
  await expect(personRow(own, 'Rosa Marsh')).toBeVisible();
});

test("the second parent's offline logs survive the first one's hand-over", async ({
  api,
  openPhone,
  clock,
}) => {
  const [rosa, tom] = await Promise.all([
    api.account('parent'),
    api.account('parent', 'Tom Marsh'),
  ]);
  const params = { id: await managedChild(api, rosa, 'Sam') };
  const { code } = await api.call(rosa, createChildInvite, { params, body: { invitee: 'parent' } });
  await api.call(tom, acceptCode, { body: { code } });
  const phone = await openPhone(tom);
  await phone.tap('Log for Sam');
  await phone.goOffline();
  await phone.tap(GLASS);
  await expect(phone.text('Offline · 1 change waiting to sync')).toBeVisible();

  await clock.advance(30);
  const email = `sam.${tom.id.slice(0, 6)}@example.com`;
  await api.call(rosa, handOverChild, { params, body: { email, password: PASSWORD } });
  await clock.advance(30);
  await phone.tap(GLASS);
  await expect(phone.text('Offline · 2 changes waiting to sync')).toBeVisible();
  await phone.goOnline();

  await expect(phone.text(/They have their own account now/)).toBeVisible();
  await expect(phone.control('button', GLASS)).toHaveCount(0);
  await checkScreen(phone.page, 'child-handed-over');
  expect((await journalOf(api, rosa, params.id).day()).drinkLogs).toMatchObject([
    { loggedBy: tom.id },
  ]);
});

test("a parent's roster and a child's schedule lead to the lists and the child's days", async ({
  api,
  openPhone,
}) => {
  const rosa = await api.account('parent');
  await journalOf(api, rosa, await managedChild(api, rosa, 'Sam')).train({ date: TOMORROW });
  const phone = await openPhone(rosa);
  async function visit(row: RegExp, shown: string) {
    await phone.tap(row);
    await expect(phone.control('heading', shown)).toBeVisible();
    await phone.tap('Back');
  }

  await visit(/^Shopping/, 'Shopping list');
  await phone.control('button', 'Add a child').last().click();
  await expect(phone.control('textbox', "Child's name")).toBeVisible();
  await phone.tap('Back');
  await openAthlete(phone, 'Sam');
  await phone.tap('Schedule');
  await visit(/^Pack for tomorrow/, 'Pack for tomorrow');
  await visit(/^Shopping/, 'Shopping list');
  await phone.tap('Thursday, June 10, 1 workout', 'radio');
  await phone.tap('See the plan');
  await expectDay(phone, 'Tomorrow, Thu, Jun 10');
  await phone.tap('Previous day');
  await expect(phone.control('button', GLASS)).toBeVisible();
});
