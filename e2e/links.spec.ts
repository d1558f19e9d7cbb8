import { expect } from '@playwright/test';
import { acceptCode, createInvite, listLinks } from '@topoff/core/api/links';
import { inviteColleague } from '@topoff/core/api/teams';
import { MINUTES_PER_DAY } from '@topoff/core/dates';
import { seedSquad } from '../dev/squad/seedSquad';
import { checkScreen } from './support/checkScreen';
import {
  askToUnlink,
  codeCard,
  enterCode,
  openLinks,
  personRow,
  sharedText,
  shownCode,
  typeCode,
} from './support/links';
import { rosterRow } from './support/roster';
import { test } from './support/test';
import { journalOf } from './support/today';

const NO_SUCH_CODE = "That code doesn't work. Check it, or ask for a new one.";

test("an athlete enters a coach's code, sees what it shares, and later unlinks", async ({
  api,
  openPhone,
}) => {
  const [maya, dana] = [await api.athlete(), await api.account('coach', 'Dana Reyes')];
  const [phone, coach] = [await openPhone(maya), await openPhone(dana)];

  const code = await shownCode(coach);
  await checkScreen(coach.page, 'links-empty-roster');
  await openLinks(coach);
  await expect(codeCard(coach)).toHaveText(code);
  await expect(coach.text('Works for one person, until Wed, Jun 16')).toBeVisible();
  expect(await sharedText(coach, 'Share code')).toMatch(new RegExp(`Dana Reyes[^]*${code}$`));
  await checkScreen(coach.page, 'links-staff-empty');

  await openLinks(phone);
  await expect(phone.text('Only you')).toBeVisible();
  await checkScreen(phone.page, 'links-athlete-empty');
  await enterCode(phone, code);
  await expect(phone.text('Link with Dana Reyes?')).toBeVisible();
  await expect(phone.text('Add workouts, set goals and send notifications.')).toBeVisible();
  expect((await api.call(dana, listLinks)).items).toEqual([]);
  await checkScreen(phone.page, 'links-offer');
  await phone.tap('Accept and link');
  await expect(personRow(coach, 'Maya Okafor')).toBeVisible();
  await expect(codeCard(coach)).not.toHaveText(code);

  await personRow(phone, 'Dana Reyes').click();
  await expect(phone.text('Linked since Jun 9, 2027')).toBeVisible();
  await checkScreen(phone.page, 'links-details');
  await phone.tap('Unlink');
  await phone.tap('Yes, unlink');
  await expect(phone.text('Only you')).toBeVisible();
  await expect(coach.text('Nobody is linked yet')).toBeVisible();
  await expect(journalOf(api, dana, maya.id).day()).rejects.toMatchObject({ code: 'no_link' });
});

test('a teenager cancels a code, and a parent enters her next one and later unlinks', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.athlete());
  const parent = await openPhone(await api.account('parent', 'Ngozi Okafor'));
  await openLinks(phone);
  const first = await shownCode(phone);
  await phone.tap('New code');
  await checkScreen(phone.page, 'links-new-code');
  await phone.tap(/^For one more person/);
  await expect(codeCard(phone)).not.toHaveText(first);
  await phone.tap('New code');
  await phone.tap(/^Cancel my old codes/);
  await expect(phone.text('The old codes no longer work')).toBeVisible();

  await expect(codeCard(parent)).toBeVisible();
  await checkScreen(parent.page, 'links-empty-family');
  await enterCode(parent, first);
  await expect(parent.text(NO_SUCH_CODE)).toBeVisible();
  await typeCode(parent, await shownCode(phone));
  await expect(parent.text('You will be able to')).toBeVisible();
  await parent.tap('Accept and link');
  await expect(rosterRow(parent, 'Maya Okafor')).toBeVisible();
  await expect(personRow(phone, 'Ngozi Okafor')).toBeVisible();

  await openLinks(parent);
  await personRow(parent, 'Maya Okafor').click();
  await expect(parent.text('From age 13, Maya decides who has access.')).toBeVisible();
  await expect(parent.control('button', /^(Delete|Export) their/)).toHaveCount(0);
  await checkScreen(parent.page, 'child-teenager');
  await askToUnlink(parent, 'Your access');
  await parent.tap('Yes, unlink');
  await expect(parent.control('tab', 'Roster')).toBeVisible();
  await expect(phone.text('Only you')).toBeVisible();
});

test('Today tells a teenager once that someone has used her code', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.athlete());
  const notice = phone.text(/can now see your plan and logs$/);
  await openLinks(phone);
  const code = await shownCode(phone);
  await phone.tap('Back');
  await phone.tap('Today', 'tab');

  await api.call(await api.account('coach', 'Dana Reyes'), acceptCode, { body: { code } });
  await expect(notice).toHaveText(/^Dana Reyes/);
  await checkScreen(phone.page, 'today-new-link');
  await phone.tap('Got it');
  await expect(notice).toHaveCount(0);
});

test("codes that don't work say why, and access can be read offline", async ({
  api,
  openPhone,
  clock,
}) => {
  const [maya, dana] = [await api.athlete(), await api.account('coach', 'Dana Reyes')];
  await api.link(dana, maya);
  const expired = await api.call(await api.account('dietitian'), createInvite);
  await clock.advance(8 * MINUTES_PER_DAY);
  const teammates = await api.call(await api.athlete('Ana Silva'), createInvite);
  const phone = await openPhone(maya);
  await phone.tap(/^Settings/, 'tab');
  await api.setFaults({ fail: true });
  await phone.tap(/^Invite \/ Link/);
  await expect(phone.text(/didn't load$/)).toBeVisible();
  await checkScreen(phone.page, 'links-error');
  await api.setFaults({});
  await phone.restart();
  await openLinks(phone);
  await expect(codeCard(phone)).toBeVisible();

  await phone.tap('Enter a code');
  for (const [code, reason] of [
    ['OOOOOO', NO_SUCH_CODE],
    ['AB12', 'A code has 6 letters and numbers.'],
    [expired.code, NO_SUCH_CODE],
    [teammates.code, 'That code is for a parent, coach or dietitian to enter.'],
  ]) {
    await typeCode(phone, code);
    await expect(phone.text(reason)).toBeVisible();
  }
  await checkScreen(phone.page, 'links-wrong-code');

  await phone.goOffline();
  await clock.advance(8 * MINUTES_PER_DAY);
  await phone.restart();
  await openLinks(phone);
  await expect(phone.text('This code has expired')).toBeVisible();
  await checkScreen(phone.page, 'links-offline');
  await askToUnlink(phone, 'Dana Reyes');
  await phone.tap('Yes, unlink');
  await expect(phone.text(/^We can't reach Topoff/)).toBeVisible();
});

test('an athlete answers a colleague who joins the team, and then leaves it', async ({
  api,
  openPhone,
}) => {
  const [maya, dana] = [await api.athlete(), await api.account('coach', 'Dana Reyes')];
  const priya = await api.account('dietitian', 'Priya Nair');
  const team = await api.team(dana, 'Lakeside Sharks');
  const phone = await openPhone(maya);
  await openLinks(phone);
  await enterCode(phone, team.code);
  await expect(phone.text('Join Lakeside Sharks?')).toBeVisible();
  await phone.tap('Join the team');
  await expect(personRow(phone, 'Dana Reyes')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Today', 'tab');

  const colleague = await openPhone(priya);
  const { code } = await api.call(dana, inviteColleague, { params: { id: team.id } });
  await enterCode(colleague, code);
  await expect(colleague.text('Help run Lakeside Sharks?')).toBeVisible();
  await colleague.tap('Join the staff');

  await expect(phone.text('Priya Nair asks to follow your plan')).toBeVisible();
  await expect(phone.control('button', 'Review')).toBeInViewport({ ratio: 1 });
  await phone.tap('Review');
  await expect(phone.text('Assign meal plans and adjust the daily targets.')).toBeVisible();
  await phone.tap('Decline');
  await openLinks(phone);
  await phone.text('Team staff without access').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'links-athlete');
  expect((await api.call(priya, listLinks)).items).toEqual([]);
  await personRow(phone, 'Priya Nair').click();
  await phone.tap('Approve');
  await expect(phone.text('Priya Nair now has access')).toBeVisible();
  expect((await api.call(priya, listLinks)).items).toHaveLength(1);

  await askToUnlink(phone, 'Dana Reyes');
  await expect(phone.text(/^It also means leaving Lakeside Sharks/)).toBeVisible();
  await checkScreen(phone.page, 'links-unlink');
  await phone.tap('Keep the link');
  await phone.tap('Leave Lakeside Sharks');
  await checkScreen(phone.page, 'links-leave');
  await phone.tap('Leave the team');
  await expect(phone.text('Only you')).toBeVisible();
});

test('a dietitian finds and unlinks one of 300 athletes', async ({ api, backend, openPhone }) => {
  const priya = await api.account('dietitian', 'Priya Nair');
  await api.team(priya, 'Varsity', [await api.athlete('Zoë Müller')]);
  await seedSquad(api, backend.server.context, {
    owner: priya,
    size: 299,
    timeZone: 'America/Chicago',
  });
  const phone = await openPhone(priya);
  await openLinks(phone);
  await expect(phone.text('300 linked athletes')).toBeVisible();
  expect(await phone.page.getByRole('button').count()).toBeLessThan(40);
  await checkScreen(phone.page, 'links-staff');

  await phone.type('Search by name or team', 'nobody');
  await expect(phone.text('Nobody matches that')).toBeVisible();
  await phone.type('Search by name or team', 'zoe vars');
  await askToUnlink(phone, 'Zoë Müller');
  await expect(phone.text('Zoë Müller also leaves Varsity.')).toBeVisible();
  await phone.tap('Yes, unlink');
  await phone.tap('Clear search');
  await expect(phone.text('299 linked athletes')).toBeVisible();
});
