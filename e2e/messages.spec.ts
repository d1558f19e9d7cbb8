import { expect } from '@playwright/test';
import { deleteAccount } from '@topoff/core/api/account';
import { getInbox } from '@topoff/core/api/messages';
import { PASSWORD } from './support/api';
import { checkScreen } from './support/checkScreen';
import { enlargeText } from './support/largeText';
import { coachAndAthlete, message, openInbox } from './support/messages';
import { openAthlete } from './support/roster';
import { PHONE_SIZE } from './support/sizes';
import { test } from './support/test';

test('check 8: a hydration notification arrives as a push and in the inbox', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const phone = await openPhone(maya, { notifications: 'granted' });
  await openInbox(phone);
  await expect(phone.text('No messages yet')).toBeVisible();
  await checkScreen(phone.page, 'inbox-empty');
  await phone.tap('Today', 'tab');
  await phone.tap('+ Drink');

  const staff = await openPhone(coach);
  await openAthlete(staff, 'Maya Okafor');
  await staff.tap('Send notification');
  await staff.tap('Water', 'radio');
  await expect(staff.text(/^Parents can read what you send/)).toBeVisible();
  await checkScreen(staff.page, 'compose');
  await staff.tap('Send');
  await expect(staff.text('Sent to Maya Okafor')).toBeVisible();

  await phone.notification('Time to top off').click();
  await expect(phone.page.getByTestId('message')).toContainText(
    /Dana Reyes.*New.*Coach · Today.*Time to top off.*Have a glass of water/,
  );
  await expect(phone.control('tab', 'Goals & Messages')).toBeVisible();

  await staff.tap('Back');
  await staff.tap('Messages', 'tab');
  await staff.tap(/^Time to top off To Maya Okafor Delivered/);
  await expect(staff.page.getByTestId('recipient')).toContainText(/Maya Okafor.*Delivered.*Read/);
});

test('with permission denied it waits in the inbox, and the sender is told', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const gone = await api.account('dietitian');
  await api.link(gone, maya);
  await message(api, gone, maya, {
    title: 'Pasta night',
    body: 'The meet is on Saturday, so make Friday dinner a big one.',
  });
  await api.call(gone, deleteAccount, { body: { password: PASSWORD } });

  const phone = await openPhone(maya, { notifications: 'denied' });
  await phone.tap('Goals & Messages, 1 new', 'tab');
  await expect(phone.text('A former dietitian')).toBeVisible();
  await expect(phone.control('tab', 'Goals & Messages')).toBeVisible();
  await phone.tap('Today', 'tab');
  await message(api, coach, maya);
  await expect(phone.control('tab', 'Goals & Messages, 1 new')).toBeVisible();
  await expect(phone.notification('Hello')).toHaveCount(0);

  await phone.goOffline();
  await phone.restart();
  await openInbox(phone);
  await expect(phone.text('See you at the pool.')).toBeVisible();
  await expect(phone.text('New')).toHaveCount(1);
  await checkScreen(phone.page, 'inbox-offline');
  await expect(phone.control('tab', 'Goals & Messages')).toBeVisible();
  await phone.restart();
  await openInbox(phone);
  await expect(phone.text('See you at the pool.')).toBeVisible();
  await expect(phone.text('New')).toHaveCount(0);
  await phone.tap('Today', 'tab');
  await phone.goOnline();

  const staff = await openPhone(coach);
  await staff.tap('Messages', 'tab');
  await staff.tap(/^Hello .*Not delivered to device/);
  await expect(staff.page.getByTestId('recipient')).toContainText(/Not delivered to device.*Read/);
});

test('a parent reads copies of what staff send, and writes to both children for free', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const leo = await api.athlete('Leo Okafor');
  const parent = await api.account('parent', 'Ada Okafor');
  const phone = await openPhone(parent);
  await phone.tap('Messages', 'tab');
  await expect(phone.text('Nothing from staff yet')).toBeVisible();
  await checkScreen(phone.page, 'copies-empty');
  await phone.tap('New note');
  await expect(phone.text('Nobody to write to yet')).toBeVisible();
  await checkScreen(phone.page, 'compose-nobody');

  await api.link(parent, maya);
  await phone.tap('To: Maya Okafor');
  await api.link(parent, leo);
  await phone.tap(/^Leo Okafor/, 'checkbox');
  await phone.tap('Done');
  await phone.tap('Proud of you', 'radio');
  await expect(phone.text(/^Parents can read/)).toBeHidden();
  await phone.tap('Send');
  await expect(
    phone.control('button', /^Proud of you To Leo Okafor and Maya Okafor/),
  ).toBeVisible();
  expect((await api.call(leo, getInbox, { query: {} })).items).toMatchObject([
    { title: 'Proud of you', fromName: 'Ada Okafor' },
  ]);

  for (let n = 1; n <= 51; n++) await message(api, coach, maya, { title: `Practice ${n}` });
  await expect(phone.control('tab', 'Messages, 51 new')).toBeVisible();
  await phone.tap(/^From staff/, 'tab');
  await expect(phone.page.getByTestId('message').first()).toContainText(
    /Dana Reyes.*Practice 51.*To Maya Okafor/,
  );
  await expect(phone.control('tab', 'Messages, 1 new')).toBeVisible();
  await checkScreen(phone.page, 'copies');
  await phone.tap('Show older messages');
  await expect(phone.text('Practice 1')).toBeVisible();
  await expect(phone.control('tab', 'Messages')).toBeVisible();

  const staff = await openPhone(coach);
  await staff.tap('Messages', 'tab');
  await staff.tap('Show older messages');
  await expect(staff.text(/^Practice \d+$/)).toHaveCount(51);
  await expect(staff.text('Sent')).toHaveCount(1);
});

test('writing to several needs the team features, and a team gets one message', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const [ana, zoe] = [
    await api.athlete('Ana Silva'),
    await api.athlete('Zoë Park', { sport: 'Diving' }),
  ];
  await api.link(coach, zoe);
  const phone = await openPhone(coach, { twelveHour: true });
  await phone.tap('Messages', 'tab');
  await expect(phone.text('Nothing sent yet')).toBeVisible();
  await checkScreen(phone.page, 'sent-empty');
  await phone.tap('Write the first one');
  await phone.tap('Fuel up', 'radio');
  await phone.tap('Send');
  await expect(phone.text('Pick at least one athlete.')).toBeVisible();

  await phone.tap('To: Choose athletes');
  await phone.tap('Select all');
  await phone.tap('Done');
  await expect(phone.control('button', 'Unlock in the Store')).toBeVisible();
  await expect(phone.control('button', 'Send')).toBeDisabled();
  await checkScreen(phone.page, 'compose-gate');

  await api.team(coach, 'Sharks', [maya, ana]);
  await expect(phone.control('button', 'Send')).toBeEnabled();
  await phone.tap('To: Maya Okafor and Zoë Park');
  await phone.type(/^Search/, 'zoe');
  await expect(phone.page.getByRole('dialog').getByRole('checkbox')).toHaveCount(1);
  await phone.tap(/^Zoë Park/, 'checkbox');
  await phone.tap('Clear search');
  await expect(phone.text('1 selected')).toBeVisible();
  await checkScreen(phone.page, 'audience');
  await phone.tap('Sharks', 'radio');

  await phone.tap('Send');
  await expect(phone.text('Sent to Sharks')).toBeVisible();
  // Opened a moment too late, her phone gets the push while the app is still starting.
  const mayas = await openPhone(maya, { notifications: 'granted' });
  await expect(mayas.notification('Fuel up before training')).toBeVisible();
  await phone.tap(/To Sharks Delivered to 1 of 2/);
  await expect(phone.page.getByTestId('recipient')).toHaveText([
    /Ana Silva.*Not delivered to device/,
    /Maya Okafor.*Delivered/,
  ]);
  await checkScreen(phone.page, 'delivery');
  expect((await api.call(zoe, getInbox, { query: {} })).items).toEqual([]);
});

test('a 240-character note keeps the caret and Send in view, and is never lost', async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndAthlete(api, { birthDate: '2005-02-03' });
  const note = 'Sip water all through today. '.repeat(9).slice(0, 240);
  const phone = await openPhone(coach);
  await phone.tap('Messages', 'tab');
  await phone.tap('New message');
  await phone.type('Message', `${note}!`);
  await expect(phone.text(/^241 of 240/)).toBeVisible();
  await expect(phone.text(/^Parents can read/)).toBeHidden();
  await phone.tap('Send');
  await expect(phone.text("The title can't be empty.")).toBeVisible();
  await checkScreen(phone.page, 'compose-errors');

  await phone.type('Title', 'Hot day');
  await phone.type('Message', note);
  await phone.tap('Water', 'radio');
  await phone.tap('Undo');
  const field = phone.control('textbox', 'Message');
  await expect(field).toHaveValue(note);

  // What the keyboard leaves of a small phone.
  await phone.page.setViewportSize({ width: 320, height: 360 });
  const restoreText = await enlargeText(phone.page);
  await field.press('Control+End');
  await field.press('Backspace');
  await field.pressSequentially(note.slice(-1));
  const send = phone.control('button', 'Send');
  await expect(send).toBeInViewport({ ratio: 1 });
  const lastLine = await field.evaluate(box => {
    const { paddingBottom, lineHeight } = getComputedStyle(box);
    const end = box.getBoundingClientRect().top + box.scrollHeight - box.scrollTop;
    const middle = end - parseFloat(paddingBottom) - (parseFloat(lineHeight) || 30) / 2;
    return { inView: document.elementFromPoint(innerWidth / 2, middle) === box };
  });
  expect(lastLine).toEqual({ inView: true });
  await restoreText();
  await phone.page.setViewportSize(PHONE_SIZE);

  await phone.goOffline();
  await phone.tap('Send');
  await expect(phone.text(/^We can't reach Topoff/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.goOnline();
  await phone.doubleTap('Send');
  await expect(phone.text('Sent to Maya Okafor')).toBeVisible();
  expect((await api.call(maya, getInbox, { query: {} })).items).toMatchObject([{ body: note }]);
});
