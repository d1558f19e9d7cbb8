import { expect } from '@playwright/test';
import { getDay } from '@topoff/core/api/days';
import { acceptCode } from '@topoff/core/api/links';
import { saveTemplate } from '@topoff/core/api/mealPlans';
import { inviteColleague, listTeams } from '@topoff/core/api/teams';
import { MS_PER_MINUTE } from '@topoff/core/dates';
import { seedSquad } from '../dev/squad/seedSquad';
import { checkScreen } from './support/checkScreen';
import { shownCode } from './support/links';
import { scheduleOf } from './support/schedule';
import { athletesNamed, openTeam, teamOf } from './support/teams';
import { test, TODAY } from './support/test';

test('a coach creates a team, fills it by code, renames it, removes a member and deletes it', async ({
  api,
  openPhone,
}) => {
  const coach = await api.account('coach', 'Dana Reyes');
  await api.entitle(coach);
  const [maya, leo] = await athletesNamed(api, ['Maya Okafor', 'Leo Brandt']);
  const phone = await openPhone(coach);
  await phone.tap('Teams', 'tab');
  await expect(phone.text('Start your first team')).toBeVisible();
  await checkScreen(phone.page, 'teams-empty');
  await phone.tap('Create a team');
  await phone.type('Team name', 'Sharks');
  await checkScreen(phone.page, 'team-create');
  await phone.tap('Create team');
  await expect(phone.control('tab', 'Overview')).toBeVisible();
  await checkScreen(phone.page, 'team-new');

  const oldCode = await shownCode(phone);
  await phone.tap('Members', 'tab');
  await phone.tap('New code');
  await phone.tap('Replace it');
  await expect.poll(() => shownCode(phone)).not.toBe(oldCode);
  await expect(api.call(maya, acceptCode, { body: { code: oldCode } })).rejects.toThrow(/code/);
  const code = await shownCode(phone);
  for (const athlete of [maya, leo]) await api.call(athlete, acceptCode, { body: { code } });
  await expect(phone.text('2 athletes')).toBeVisible();
  await checkScreen(phone.page, 'team-members');
  await phone.tap('Maya Okafor');
  await expect(phone.control('button', 'Send notification')).toBeVisible();
  await phone.tap('Back');

  const [team] = (await api.call(coach, listTeams)).items;
  await teamOf(api, coach, team).train();
  await phone.tap('Remove Leo Brandt');
  await checkScreen(phone.page, 'team-remove-member');
  await phone.tap('Remove');
  await expect(phone.text('1 athlete')).toBeVisible();
  expect(await scheduleOf(api, leo).starts()).toEqual([]);

  await phone.tap('Overview', 'tab');
  await phone.tap('Rename team');
  await phone.type('Team name', 'Riverside Sharks');
  await phone.goOffline();
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.goOnline();
  await phone.tap('Save');
  await expect(phone.control('heading', 'Riverside Sharks')).toBeVisible();
  expect(await scheduleOf(api, maya).workouts()).toMatchObject([{ teamName: 'Riverside Sharks' }]);

  await phone.tap('Delete team');
  await expect(phone.text('Delete Riverside Sharks?')).toBeVisible();
  await phone.tap('Delete team');
  await expect(phone.text('Start your first team')).toBeVisible();
  expect(await scheduleOf(api, maya).starts()).toEqual([]);
});

async function sharksAndPriya(api) {
  const coach = await api.account('coach', 'Dana Reyes');
  const dietitian = await api.account('dietitian', 'Priya Nair');
  const [maya, leo] = await athletesNamed(api, ['Maya Okafor', 'Leo Brandt']);
  return { coach, dietitian, maya, team: await api.team(coach, 'Sharks', [maya, leo]) };
}

test('a shared team: invitation, approval and removal', async ({ api, openPhone }) => {
  const { coach, dietitian, maya } = await sharksAndPriya(api);
  const readMaya = () => api.call(dietitian, getDay, { params: { id: maya.id, date: TODAY } });
  const [owner, colleague] = await Promise.all([openPhone(coach), openPhone(dietitian)]);

  await openTeam(owner, 'Sharks');
  await owner.tap(/^Staff/);
  await owner.tap('Invite a colleague');
  await expect(owner.text('Staff code')).toBeVisible();
  await checkScreen(owner.page, 'staff-invite');
  await colleague.tap('Teams', 'tab');
  await colleague.tap(/^Join a colleague's team/);
  await colleague.type('Code', await shownCode(owner));
  await owner.tap('Close');
  await colleague.tap('Continue');
  await colleague.tap('Join the staff');
  await expect(colleague.text(/^2 athletes are hidden/)).toBeVisible();
  await expect(colleague.control('button', 'Rename team')).toBeHidden();
  await checkScreen(colleague.page, 'team-unapproved');
  await expect(owner.text('Approved by 0 of 2 athletes')).toBeVisible();

  const athlete = await openPhone(maya);
  await expect(athlete.text('Priya Nair asks to follow your plan')).toBeVisible();
  await athlete.tap('Review');
  await athlete.tap('Approve');
  await expect(owner.text('Approved by 1 of 2 athletes')).toBeVisible();
  await checkScreen(owner.page, 'staff');
  await colleague.tap('Members', 'tab');
  await expect(colleague.control('button', 'Maya Okafor')).toBeVisible();
  await expect(colleague.text('Leo Brandt')).toBeHidden();
  await expect(colleague.control('button', 'Remove Maya Okafor')).toBeHidden();

  await owner.tap('Remove Priya Nair');
  await owner.tap('Remove');
  await expect(colleague.text("You're no longer on this team")).toBeVisible();
  await checkScreen(colleague.page, 'team-gone');
  await expect(readMaya()).rejects.toMatchObject({ code: 'no_link' });
  await colleague.tap('See my teams');
  await expect(colleague.control('button', /^Join a colleague's team/)).toBeVisible();
});

test('an owner finds a staff code again, and cancels it', async ({ api, openPhone }) => {
  const { coach, dietitian } = await sharksAndPriya(api);
  const owner = await openPhone(coach);
  await openTeam(owner, 'Sharks');
  await owner.tap(/^Staff/);
  await owner.tap('Invite a colleague');
  const code = await shownCode(owner);
  await owner.tap('Close');
  await owner.tap(new RegExp(`^${code} `));
  expect(await shownCode(owner)).toBe(code);
  await owner.tap('Close');
  await checkScreen(owner.page, 'staff-codes');

  await owner.tap(/^Cancel this code/);
  await checkScreen(owner.page, 'staff-codes-cancel');
  await owner.tap('Yes, cancel');
  await expect(owner.text('The code no longer works')).toBeVisible();
  await expect(owner.text(code)).toBeHidden();
  await expect(api.call(dietitian, acceptCode, { body: { code } })).rejects.toMatchObject({
    code: 'code_unknown',
  });
});

test('a staff code leaves the list in the minute that it runs out', async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, team } = await sharksAndPriya(api);
  const invite = () => api.call(coach, inviteColleague, { params: { id: team.id } });
  // Apart from the team's own code, whose end has the list fetched again.
  await clock.advance(60);
  const first = await invite();
  await clock.advance(60);
  const second = await invite();
  await clock.set(Date.parse(first.expiresAt) - 5 * MS_PER_MINUTE);
  const owner = await openPhone(coach);
  await openTeam(owner, 'Sharks');
  await owner.tap(/^Staff/);
  await expect(owner.text(first.code)).toBeVisible();
  await checkScreen(owner.page, 'staff-codes-two');

  await clock.advance(6);
  await expect(owner.text(first.code)).toBeHidden();
  await expect(owner.text(second.code)).toBeVisible();
  await expect(owner.control('button', /^Cancel this code/)).toBeVisible();
});

test('a shared team: handing on and leaving', async ({ api, openPhone }) => {
  const { coach, dietitian, team } = await sharksAndPriya(api);
  const [owner, colleague] = await Promise.all([openPhone(coach), openPhone(dietitian)]);
  await openTeam(owner, 'Sharks');
  await owner.tap(/^Staff/);
  await colleague.tap('Teams', 'tab');

  await teamOf(api, coach, team).addColleague(dietitian);
  await expect(colleague.text('2 athletes · Run by Dana Reyes')).toBeVisible();
  await checkScreen(colleague.page, 'teams-shared');
  await colleague.tap('Create a team Unlock in the Store');
  await expect(colleague.text("Covered by Dana Reyes's plan")).toBeVisible();
  await checkScreen(colleague.page, 'store-covered');

  await owner.tap('Make Priya Nair the owner');
  await checkScreen(owner.page, 'staff-hand-on');
  await owner.tap('Make owner');
  await expect(owner.text('Dietitian · Owner')).toBeVisible();
  await expect(owner.control('button', 'Invite a colleague')).toBeHidden();
  await expect(colleague.text("Covered by Dana Reyes's plan")).toBeHidden();
  await owner.tap('Back');
  await owner.tap('Leave team');
  await expect(owner.text('Leave Sharks?')).toBeVisible();
  await owner.tap('Leave team');
  await expect(owner.text('Start your first team')).toBeVisible();

  await colleague.tap('Back');
  await openTeam(colleague, 'Sharks', 'Members');
  await colleague.tap('Remove them');
  await expect(colleague.text('Remove all 2 hidden athletes?')).toBeVisible();
  await colleague.tap('Remove');
  await expect(colleague.text('No athletes yet')).toBeVisible();
  expect((await api.call(dietitian, listTeams)).items).toMatchObject([
    { ownerId: dietitian.id, staff: [{ id: dietitian.id }] },
  ]);
});

test('a team of 30 gets a week of meals within 8 taps of the roster, then a goal and a message', async ({
  api,
  backend,
  openPhone,
}) => {
  const owner = await api.account('dietitian');
  await api.entitle(owner);
  await seedSquad(api, backend.server.context, { owner, size: 30, timeZone: 'America/Chicago' });
  const [team] = (await api.call(owner, listTeams)).items;
  await api.call(owner, saveTemplate, {
    params: { id: 'easy' },
    body: {
      name: 'Easy day',
      kind: 'rest',
      meals: [{ slot: 'dinner', mealId: 'chicken-and-rice', servings: 1 }],
    },
  });
  const phone = await openPhone(owner);

  const taps = await phone.countTaps(async () => {
    await openTeam(phone, team.name);
    await phone.tap('Assign meals');
    await phone.tap('Preview');
    await phone.tap('Assign to 30 athletes');
  });
  await expect(phone.text('Meals assigned to 30 athletes')).toBeVisible();
  expect(taps).toBeLessThanOrEqual(8);

  await phone.tap('Set goal');
  await phone.type('Target', '8');
  await phone.tap('Save goal');
  await expect(phone.text(/^Goal set for 30/)).toBeVisible();
  await phone.tap('Message');
  await phone.tap('Water', 'radio');
  await phone.tap('Send');
  await expect(phone.text(/^Sent to /)).toBeVisible();
});
