import { deleteAccount, exportAccount } from '@topoff/core/api/account';
import { getConsent, sendConsentMail } from '@topoff/core/api/children';
import {
  approveLink,
  createChildInvite,
  createInvite,
  declineLink,
  getAthleteAccess,
  listLinks,
  previewCode,
  unlink,
} from '@topoff/core/api/links';
import { editProfile, getProfile } from '@topoff/core/api/profile';
import { sync } from '@topoff/core/api/sync';
import { getTeam } from '@topoff/core/api/teams';
import { MS_PER_DAY } from '@topoff/core/dates';
import { createLogger } from '../../logger';
import { eventually } from '../../test-utils/eventually';
import { journalOf } from '../../test-utils/journal';
import { outcomeOf } from '../../test-utils/outcomeOf';
import {
  accept,
  approveAll,
  CHILD_BIRTH_DATE,
  family,
  link,
  lockedChild,
  mailedCode,
  mailsTo,
  teamOf,
} from '../../test-utils/people';
import { NOW } from '../../test-utils/stores';
import { listen } from '../../test-utils/streams';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ ports: { logger: createLogger('silent') } });

const on = (child, caller = child) => journalOf(t, child, caller);
const inviteFor = async (child, parent, invitee) =>
  (await on(child, parent).call(createChildInvite, { body: { invitee } })).code;

test("the mailed code, which the child never sees, unlocks the child's phone", async () => {
  const [child, parent] = [await lockedChild(t), await t.signUp('parent')];
  const code = mailedCode(t, child.guardianEmail);
  const first = await t.call(child, sync, { body: { cursors: [] } });
  const consent = await on(child).call(getConsent);
  expect(consent).toMatchObject({ mailedAt: NOW, erasesAt: '2027-06-23T13:00:00.000Z' });
  expect(JSON.stringify([first, consent, await t.call(child, exportAccount)])).not.toContain(code);
  expect(await outcomeOf(on(child).drink())).toBe('pending_guardian');

  expect(await t.call(parent, previewCode, { body: { code } })).toMatchObject({
    effect: 'guardian',
    athleteName: 'Robin',
  });
  const phone = await listen(t, child);
  await accept(t, parent, code);
  await eventually(() => expect(phone.sync).not.toEqual([]));
  const next = await t.call(child, sync, { body: { cursors: first.journals } });
  expect(next.journals[0].file.athlete.status).toBe('active');
  expect(await outcomeOf(on(child).drink())).toBe('allowed');
});

test("a parent links only by the mail or by a guardian's invitation", async () => {
  const [locked, stranger] = [await lockedChild(t), await t.signUp('parent')];
  const coach = await t.signUp('coach');
  expect(await outcomeOf(link(t, stranger, locked))).toBe('guardian_code_needed');
  expect(await outcomeOf(link(t, coach, locked))).toBe('pending_guardian');
  expect(await outcomeOf(t.call(locked, createInvite))).toBe('pending_guardian');
  const mailed = mailedCode(t, locked.guardianEmail);
  expect(await outcomeOf(accept(t, coach, mailed))).toBe('code_for_other_role');

  const { child, parent } = await family(t);
  expect(await outcomeOf(link(t, stranger, child))).toBe('guardian_code_needed');
  expect(await outcomeOf(link(t, child, stranger))).toBe('guardian_code_needed');
  const forStaff = await inviteFor(child, parent, 'staff');
  expect(await outcomeOf(accept(t, stranger, forStaff))).toBe('code_for_other_role');
  const forParent = await inviteFor(child, parent, 'parent');
  expect(await accept(t, stranger, forParent)).toMatchObject({ kind: 'parent', status: 'active' });
});

test('a guardian can remove a later parent, whose invitations then stop working', async () => {
  const { child, parent, link: first } = await family(t);
  const later = await t.signUp('parent');
  t.clock.advance(1000);
  const second = await accept(t, later, await inviteFor(child, parent, 'parent'));
  const spare = await inviteFor(child, later, 'parent');
  expect(await outcomeOf(t.call(later, unlink, { params: { id: first.id } }))).toBe('not_allowed');
  await t.call(parent, unlink, { params: { id: second.id } });
  expect(await outcomeOf(accept(t, later, spare))).toBe('code_unknown');
});

test('the guardian approves each staff link', async () => {
  const [{ child, parent }, coach] = [await family(t), await t.signUp('coach')];
  const { id, status } = await link(t, coach, child);
  expect(status).toBe('invited');
  expect(await outcomeOf(on(child, coach).day())).toBe('no_link');
  for (const party of [child, coach]) {
    expect((await t.call(party, listLinks)).requests).toMatchObject([{ id, canApprove: false }]);
    expect(await outcomeOf(t.call(party, approveLink, { params: { id } }))).toBe('not_allowed');
  }
  await approveAll(t, parent);
  expect(await outcomeOf(on(child, coach).day())).toBe('allowed');
  expect((await on(child, parent).call(getAthleteAccess)).items).toHaveLength(2);
});

test('the guardian approves each team, even one of a coach who is linked already', async () => {
  const [{ child, parent }, coach] = [await family(t), await t.signUp('coach')];
  const read = team => t.call(coach, getTeam, { params: { id: team.id } });
  const sharks = await teamOf(t, coach, [child]);
  expect(await read(sharks)).toMatchObject({ members: [], joiningCount: 1 });
  expect((await t.call(coach, listLinks)).requests).toEqual([]);
  await approveAll(t, parent);
  expect(await read(sharks)).toMatchObject({ members: [{ id: child.id }], joiningCount: 0 });

  const relay = await teamOf(t, coach, [child], 'Relay');
  const [request] = (await t.call(parent, listLinks)).requests;
  expect(request.teams).toContainEqual({ name: 'Relay', owned: true, joining: true });
  await t.call(parent, declineLink, { params: { id: request.id } });
  expect(await read(relay)).toMatchObject({ members: [], joiningCount: 0 });
  expect((await read(sharks)).members).toHaveLength(1);
});

test('a new address voids the code that went to the old one', async () => {
  const [child, parent] = [await lockedChild(t), await t.signUp('parent')];
  const astray = mailedCode(t, child.guardianEmail);
  const resend = guardianEmail => on(child).call(sendConsentMail, { body: { guardianEmail } });
  expect(await outcomeOf(resend(child.email))).toBe('guardian_email_own');
  await resend(' Mom.Right@Example.com');
  expect(await outcomeOf(accept(t, parent, astray))).toBe('code_unknown');
  await accept(t, parent, mailedCode(t, 'mom.right@example.com'));
  expect(await outcomeOf(resend(undefined))).toBe('consent_not_needed');
});

test('mails are limited, through the profile too', async () => {
  const child = await lockedChild(t);
  for (let sent = 1; sent < 5; sent++) {
    await on(child).call(sendConsentMail, { body: {} });
  }
  expect(await outcomeOf(on(child).call(sendConsentMail, { body: {} }))).toBe('too_many_attempts');
  await on(child).call(editProfile, { body: { guardianEmail: 'sixth@example.com' } });
  expect(mailsTo(t, child.guardianEmail)).toHaveLength(5);
  expect(mailsTo(t, 'sixth@example.com')).toEqual([]);
});

test('a mail failure keeps the profile, and shows', async () => {
  const send = jest.spyOn(t.ports.mailer, 'send').mockRejectedValue(new Error('refused'));
  const child = await lockedChild(t);
  expect(await outcomeOf(on(child).call(sendConsentMail, { body: {} }))).toBe('mail_failed');
  send.mockRestore();
  expect(await on(child).call(getProfile)).toMatchObject({ status: 'pending_guardian' });
  expect(await on(child).call(getConsent)).toMatchObject({ mailedAt: null });
  expect(await on(child).call(sendConsentMail, { body: {} })).toMatchObject({ mailedAt: NOW });
});

test('losing the last parent locks the child again, and shuts staff out', async () => {
  const [{ child, parent }, coach] = [await family(t), await t.signUp('coach')];
  await accept(t, coach, await inviteFor(child, parent, 'staff'));
  await on(child).drink();
  await t.call(parent, deleteAccount, { body: { password: PASSWORD } });
  expect(await outcomeOf(on(child).drink())).toBe('pending_guardian');
  expect(await outcomeOf(on(child, coach).day())).toBe('pending_guardian');

  t.clock.advance(20 * MS_PER_DAY);
  await t.ports.jobs.runRecurring();
  await on(child).call(sendConsentMail, { body: {} });
  await accept(t, await t.signUp('parent'), mailedCode(t, child.guardianEmail));
  expect((await on(child, coach).day()).drinkLogs).toHaveLength(1);
});

test('with no consent an account is erased after 14 days, unless its owner has turned 13', async () => {
  const [young, turning] = [await lockedChild(t), await lockedChild(t, '2014-06-15')];
  t.clock.advance(14 * MS_PER_DAY - 1);
  await t.ports.jobs.runRecurring();
  expect(await t.store.users.find(young.id)).toBeDefined();
  t.clock.advance(1);
  await t.ports.jobs.runRecurring();
  expect(await t.store.users.find(young.id)).toBeUndefined();
  expect(await on(turning).call(getProfile)).toMatchObject({ status: 'active' });
});

test("staff let in under a wrong birth date need the guardian's approval afterwards", async () => {
  const [child, coach] = [await t.athlete(), await t.signUp('coach')];
  const parent = await t.signUp('parent');
  await teamOf(t, coach, [child]);
  await on(child).call(editProfile, {
    body: { birthDate: CHILD_BIRTH_DATE, guardianEmail: parent.email },
  });
  await accept(t, parent, mailedCode(t, parent.email));
  expect(await outcomeOf(on(child, coach).day())).toBe('no_link');
  await approveAll(t, parent);
  expect(await outcomeOf(on(child, coach).day())).toBe('allowed');
});

test("a parent whom a child let in while claiming 16 isn't made a guardian by the child's correction", async () => {
  const [child, pretender, parent] = [
    await t.athlete(),
    await t.signUp('parent'),
    await t.signUp('parent'),
  ];
  await link(t, child, pretender);
  const body = { birthDate: CHILD_BIRTH_DATE, guardianEmail: parent.email };
  expect(await t.call(child, editProfile, { params: child, body })).toMatchObject({
    status: 'pending_guardian',
  });
  await accept(t, parent, mailedCode(t, parent.email));
  await journalOf(t, child).drink();
  await expect(journalOf(t, child, pretender).day()).rejects.toMatchObject({ code: 'no_link' });
});

test("a teenager's parent can't become the guardian by changing the birth date", async () => {
  const [teenager, parent] = [await t.athlete(), await t.signUp('parent')];
  await link(t, teenager, parent);
  const edit = t.call(parent, editProfile, {
    params: teenager,
    body: { birthDate: CHILD_BIRTH_DATE },
  });
  await expect(edit).rejects.toMatchObject({ code: 'athlete_needed' });
});
