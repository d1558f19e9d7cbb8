import { expect } from '@playwright/test';
import { unlink } from '@topoff/core/api/links';
import { checkScreen } from './support/checkScreen';
import { coachAndAthlete, message, openInbox } from './support/messages';
import type { Phone } from './support/Phone';
import { test, TODAY } from './support/test';

const at = (time: string) => `${TODAY}T${time}:00-05:00`;

const expectTriggers = (phone: Phone, titles: string[]) =>
  expect
    .poll(async () =>
      (await phone.scheduled()).flatMap(one => (one.channel === 'messages' ? one.title : [])),
    )
    .toEqual(titles);

test("a scheduled message fires once with the phone offline, and a canceled one doesn't", async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  await message(api, coach, maya, { title: 'Welcome to the squad' });
  await clock.advance(1);
  await message(api, coach, maya, { title: 'Pool closed', sendAt: at('08:10') });
  const staff = await openPhone(coach);
  await staff.tap('Messages', 'tab');
  await staff.tap('New message');
  await staff.tap('Water', 'radio');
  await staff.tap('Later', 'radio');
  await expect(staff.control('button', 'Time: 09:00')).toBeInViewport({ ratio: 1 });
  await staff.pick('Time', '06:00');
  await staff.tap('Schedule');
  await expect(staff.text('That time has passed. Pick a later one.')).toBeVisible();
  await staff.pick('Time', '08:15');
  await checkScreen(staff.page, 'compose-later');
  await staff.tap('Schedule');
  await expect(staff.text('Scheduled: Today, 08:15')).toBeVisible();
  await expect(staff.control('button', /To Maya/)).toHaveText([/^Pool/, /^Time to/, /^Welcome/]);
  await checkScreen(staff.page, 'sent');

  const phone = await openPhone(maya, { notifications: 'granted' });
  await expectTriggers(phone, ['Pool closed', 'Time to top off']);
  await staff.tap(/^Pool closed/);
  await staff.tap('Cancel message');
  await expect(staff.text(/may still show the notification/)).toBeVisible();
  await checkScreen(staff.page, 'cancel');
  await staff.tap('Cancel message');
  await expect(staff.control('button', /^Time to top off/)).toBeVisible();
  await expect(staff.text('Pool closed')).toBeHidden();
  await expectTriggers(phone, ['Time to top off']);

  await phone.goOffline();
  await phone.restart();
  await openInbox(phone);
  await expect(phone.page.getByTestId('message')).toHaveCount(1);
  await clock.set(at('08:15'));
  await phone.notification('Time to top off').click();
  await phone.goOnline();
  await expect(staff.control('button', /^Time to top off .* Delivered/)).toBeVisible();
  await expect(phone.page.getByTestId('message')).toHaveCount(2);
  expect(await phone.notification(/Time to top off|Pool closed/).count()).toBe(0);
});

test('an open phone shows it once too, and an unlink drops what is still to come', async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya, link } = await coachAndAthlete(api);
  const first = await message(api, coach, maya, { title: 'Soon', sendAt: at('07:45') });
  await message(api, coach, maya, { title: 'Later', sendAt: at('08:10') });
  const phone = await openPhone(maya, { notifications: 'granted' });
  await expectTriggers(phone, ['Soon', 'Later']);
  await clock.set(at('07:45'));
  await phone.notification('Soon').click();
  await expect.poll(first.report).toMatchObject({ deliveredCount: 1 });

  await api.call(maya, unlink, { params: { id: link.id } });
  await expectTriggers(phone, []);
  await clock.set(at('08:11'));
  const staff = await openPhone(coach);
  await staff.tap('Messages', 'tab');
  await staff.tap(/^Later .*Not sent/);
  await expect(staff.text(/^None of its athletes/)).toBeVisible();
  await checkScreen(staff.page, 'not-sent');
  expect(await phone.notification(/Soon|Later/).count()).toBe(0);

  const parent = await api.account('parent');
  await api.link(parent, maya);
  const parents = await openPhone(parent);
  await parents.tap(/^Messages/, 'tab');
  await expect(parents.page.getByTestId('message')).toHaveText([
    /Later.*Canceled/,
    /Soon.*Okafor$/,
  ]);
  await checkScreen(parents.page, 'copies-canceled');
});
