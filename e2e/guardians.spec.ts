import { expect } from '@playwright/test';
import { acceptCode, createInvite, listLinks } from '@topoff/core/api/links';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { codeIn } from '../dev/server/mailbox';
import { PASSWORD } from './support/api';
import { checkScreen } from './support/checkScreen';
import {
  askToUnlink,
  enterCode,
  managedChild,
  openChild,
  openLinks,
  personRow,
  shownCode,
  typeCode,
} from './support/links';
import { rosterRow } from './support/roster';
import { test } from './support/test';
import { expectGlasses, GLASS, journalOf } from './support/today';

const WAITING = 'Waiting for parent link';
const mailbox = (name: string) => `${name}.${randomUUID().slice(0, 4)}@example.com`;

test('an 11-year-old waits for a parent, who then decides on a coach', async ({
  api,
  openPhone,
}) => {
  test.slow();
  const [mistyped, address] = [mailbox('rossa'), mailbox('rosa')];
  const mailedCode = async (to: string) => codeIn(await api.mailTo(to));
  const leo = await api.athlete('Leo Marsh', { birthDate: '2016-01-20', guardianEmail: mistyped });
  const phone = await openPhone(leo);
  await expect(phone.text(mistyped)).toBeVisible();
  await expect(phone.text(/by Wed, Jun 23, this account is erased/)).toBeVisible();
  await checkScreen(phone.page, 'wait');

  const strayCode = await mailedCode(mistyped);
  await phone.tap('Send again');
  await expect.poll(() => mailedCode(mistyped)).not.toBe(strayCode);
  await phone.tap('Change email');
  await phone.type("Parent's email", String(leo.email));
  await phone.tap('Send email');
  await expect(phone.text("Use your parent's email, not your own.")).toBeVisible();
  await checkScreen(phone.page, 'wait-address');
  await phone.type("Parent's email", ` ${address.toUpperCase()}`);
  await phone.tap('Send email');
  await expect(phone.text(address)).toBeVisible();

  const parent = await openPhone(await api.account('parent', 'Rosa Marsh'));
  await enterCode(parent, strayCode);
  await expect(parent.text(/^That code doesn't work/)).toBeVisible();
  await typeCode(parent, await mailedCode(address));
  await expect(parent.text("Are you Leo Marsh's parent?")).toBeVisible();
  await checkScreen(parent.page, 'consent');
  await parent.tap('Yes, I agree');
  await expect(phone.text(WAITING)).toBeHidden();
  await phone.tap(GLASS);
  await expectGlasses(phone, 1);

  const dana = await api.account('coach', 'Dana Reyes');
  const team = await api.team(dana, 'Minnows');
  await openLinks(phone);
  await enterCode(
    phone,
    (await api.call(await api.account('coach', 'Lee Park'), createInvite)).code,
  );
  await phone.tap('Ask my parent');
  await personRow(phone, 'Lee Park').click();
  await phone.tap('Cancel request');
  await expect(personRow(phone, 'Lee Park')).toBeHidden();
  await enterCode(phone, team.code);
  await expect(phone.text('Nothing is shared until a parent approves.')).toBeVisible();
  await phone.tap('Ask my parent');
  await expect(personRow(phone, 'Dana Reyes')).toContainText('Waiting for a parent');
  await checkScreen(phone.page, 'links-child');
  const asCoach = journalOf(api, dana, leo.id);
  await expect(asCoach.day()).rejects.toMatchObject({ code: 'no_link' });

  await expect(parent.text('Leo Marsh asks to join Minnows')).toBeVisible();
  await checkScreen(parent.page, 'request-prompt');
  await openLinks(parent);
  await checkScreen(parent.page, 'links-parent');
  await personRow(parent, 'Dana Reyes').click();
  await checkScreen(parent.page, 'request');
  await parent.tap('Approve');
  await expect(phone.control('button', 'Leave Minnows')).toBeVisible();
  expect(await asCoach.waterMl()).toEqual([250]);

  await personRow(parent, 'Leo Marsh').click();
  await askToUnlink(parent, 'Rosa Marsh');
  await expect(parent.text(/the account locks/)).toBeVisible();
  await checkScreen(parent.page, 'links-unlink-locks');
  await parent.tap('Yes, unlink');
  await expect(phone.text(WAITING)).toBeVisible();
  await expect(phone.text("Everything you've logged is still here.")).toBeVisible();
  await expect(phone.control('button', 'Enter a code')).toBeHidden();
  await expect(phone.text('They see nothing until a parent is linked.')).toBeVisible();
  await checkScreen(phone.page, 'links-locked');
  await expect(asCoach.day()).rejects.toMatchObject({ code: 'pending_guardian' });

  await phone.tap('Delete and start again');
  await phone.tap('Delete my account');
  await phone.type('Your password', PASSWORD);
  await phone.tap('Delete for good');
  await expect(phone.text('Your account and its data have been deleted.')).toBeVisible();
});

test('a guardian brings in a second parent, a dietitian and a team', async ({ api, openPhone }) => {
  const rosa = await api.account('parent', 'Rosa Marsh');
  await managedChild(api, rosa, 'Ada Marsh');
  const samId = await managedChild(api, rosa, 'Sam Marsh');
  const phone = await openPhone(rosa);
  await openChild(phone, 'Sam Marsh');
  await personRow(phone, 'Rosa Marsh').click();
  await expect(phone.text(/^You're Sam Marsh's only parent here/)).toBeVisible();
  await expect(phone.control('button', 'Unlink')).toBeHidden();
  await phone.tap('Close');

  await phone.tap('Invite another parent');
  const stray = { body: { code: await shownCode(phone) } };
  await phone.tap('Close');
  await phone.tap(/^Cancel unused codes/);
  await expect(phone.text('The old codes no longer work')).toBeVisible();
  expect((await api.send(await api.account('parent'), acceptCode, stray)).statusCode).toBe(404);

  await phone.tap('Invite another parent');
  const code = await shownCode(phone);
  await checkScreen(phone.page, 'child-invite');
  const second = await openPhone(await api.account('parent', 'Tom Marsh'));
  await enterCode(second, code);
  await expect(second.text('Rosa Marsh')).toBeVisible();
  await second.tap('Yes, I agree');
  await expect(rosterRow(second, 'Sam Marsh')).toBeVisible();
  await expect(rosterRow(second, 'Ada Marsh')).toBeHidden();
  await phone.tap('Close');

  await phone.tap('Invite a coach or dietitian');
  const body = { code: await shownCode(phone) };
  await api.call(await api.account('dietitian', 'Priya Nair'), acceptCode, { body });
  await phone.tap('Close');
  await expect(personRow(phone, 'Priya Nair')).toBeVisible();

  const dana = await api.account('coach', 'Dana Reyes');
  await enterCode(phone, (await api.team(dana, 'Under 10s')).code);
  await expect(phone.control('radio', 'Sam Marsh')).toBeChecked();
  await checkScreen(phone.page, 'child-team-code');
  await phone.tap('Join the team');
  await expect(personRow(phone, 'Dana Reyes')).toBeVisible();
  expect((await api.call(dana, listLinks)).items).toMatchObject([{ athleteId: samId }]);
  await phone.text('You decide who has access').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'child');

  await askToUnlink(phone, 'Tom Marsh');
  await phone.tap('Yes, unlink');
  await expect(second.text('No children yet')).toBeVisible();
});

test("a guardian renames, exports and deletes a child's account", async ({ api, openPhone }) => {
  const rosa = await api.account('parent', 'Rosa Marsh');
  const journal = journalOf(api, rosa, await managedChild(api, rosa, 'Sam'));
  await journal.train({ type: 'Soccer practice' });
  const phone = await openPhone(rosa);
  await openChild(phone, 'Sam');
  await phone.tap('Change name');
  await phone.type('Name', 'Samuel');
  await phone.tap('Save');

  const download = phone.page.waitForEvent('download');
  await phone.tap(/^Export their data/);
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('"Samuel"');
  expect(exported).toContain('"Soccer practice"');
  await checkScreen(phone.page, 'child-account');

  await phone.tap('Delete their account');
  await phone.type('Your password', 'not my password');
  await phone.tap('Delete for good');
  await expect(phone.text("That isn't your password.")).toBeVisible();
  await checkScreen(phone.page, 'child-delete');
  await phone.type('Your password', PASSWORD);
  await phone.tap('Delete for good');
  await phone.tap('Roster', 'tab');
  await expect(phone.text('No children yet')).toBeVisible();
  await expect(journal.day()).rejects.toMatchObject({ code: 'no_link' });
});
