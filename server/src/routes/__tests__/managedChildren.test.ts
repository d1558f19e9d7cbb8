import { deleteAccount } from '@topoff/core/api/account';
import { signIn } from '@topoff/core/api/auth';
import {
  addChild,
  deleteChild,
  exportChild,
  handOverChild,
  renameChild,
} from '@topoff/core/api/children';
import { createChildInvite, listLinks, previewCode, unlink } from '@topoff/core/api/links';
import { deleteDrinkLog, editDrinkLog } from '@topoff/core/api/logs';
import { getProfile } from '@topoff/core/api/profile';
import { journalOf } from '../../test-utils/journal';
import { accept, CHILD_BIRTH_DATE, link, teamOf } from '../../test-utils/people';
import { NOW, PROFILE } from '../../test-utils/stores';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

const create = (parent, birthDate = CHILD_BIRTH_DATE) =>
  t.call(parent, addChild, {
    body: { id: 'first', displayName: 'Kit', profile: { ...PROFILE, birthDate }, consent: true },
  });

async function managed() {
  const parent = await t.signUp('parent');
  const child = { ...parent, id: (await create(parent)).userId };
  return { parent, child, journal: journalOf(t, child, parent) };
}

const leaveChild = async parent =>
  t.call(parent, unlink, { params: { id: (await t.call(parent, listLinks)).items[0].id } });

test('a parent creates a child once, however often the request is repeated', async () => {
  const [parent, other] = [await t.signUp('parent'), await t.signUp('parent')];
  const [first, second] = await Promise.all([create(parent), create(parent)]);
  expect(first).toMatchObject({ userId: second.userId, managed: true, status: 'active' });
  expect((await create(other)).userId).not.toBe(first.userId);
  expect(t.ports.mailer.received).toEqual([]);
});

test('an adult is not added as a child', async () => {
  const parent = await t.signUp('parent');
  await expect(create(parent, '2001-01-01')).rejects.toMatchObject({ code: 'child_is_adult' });
  expect((await t.call(parent, listLinks)).items).toEqual([]);
});

test("a parent enters a team's code for their own child only", async () => {
  const [{ parent, child }, others] = [await managed(), await managed()];
  const coach = await t.signUp('coach');
  const { code } = await teamOf(t, coach, []);
  expect((await t.call(parent, previewCode, { body: { code } })).children).toMatchObject([
    { id: child.id },
  ]);
  await expect(accept(t, parent, code)).rejects.toMatchObject({ code: 'child_needed' });
  await expect(accept(t, parent, code, others.child.id)).rejects.toMatchObject({ status: 403 });
  expect(await accept(t, parent, code, child.id)).toMatchObject({
    supervisorId: coach.id,
    status: 'active',
  });
});

test('the last parent can neither unlink nor delete their own account', async () => {
  const { parent } = await managed();
  const refusal = { code: 'last_parent', message: expect.stringContaining('Kit') };
  await expect(leaveChild(parent)).rejects.toMatchObject(refusal);
  const body = { password: PASSWORD };
  await expect(t.call(parent, deleteAccount, { body })).rejects.toMatchObject(refusal);
});

test('of two parents who leave at once, one stays', async () => {
  const [{ parent, journal }, second] = [await managed(), await t.signUp('parent')];
  const { code } = await journal.call(createChildInvite, { body: { invitee: 'parent' } });
  await accept(t, second, code);
  const results = await Promise.allSettled([leaveChild(parent), leaveChild(second)]);
  expect(results.flatMap(r => ('reason' in r ? r.reason.code : []))).toEqual(['last_parent']);
});

test('a profile is handed over with its history and links', async () => {
  const { parent, child, journal } = await managed();
  await journal.drink();
  await journal.call(renameChild, { body: { displayName: 'Katherine' } });
  const handOver = email => journal.call(handOverChild, { body: { email, password: PASSWORD } });
  await expect(handOver(parent.email)).rejects.toMatchObject({ code: 'email_taken' });
  await handOver('kit@example.com');

  const body = { email: 'kit@example.com', password: PASSWORD };
  const { token, user } = await t.call(null, signIn, { body });
  expect(user).toMatchObject({ id: child.id, displayName: 'Katherine' });
  const own = journalOf(t, { ...user, token });
  expect((await own.day()).drinkLogs).toMatchObject([{ loggedBy: parent.id }]);
  expect(await own.call(getProfile)).toMatchObject({ managed: false, status: 'active' });
  await expect(journal.drink()).rejects.toMatchObject({ code: 'handed_over' });
  await expect(handOver('again@example.com')).rejects.toMatchObject({ code: 'has_account' });
});

test("after a hand-over, a parent's queue reaches what was logged before it, for two weeks", async () => {
  const { journal } = await managed();
  const body = { email: 'kit.again@example.com', password: PASSWORD };
  t.clock.advance(1000);
  await journal.call(handOverChild, { body });
  t.clock.set('2027-06-10T15:00:00Z');
  const { token, user } = await t.call(null, signIn, { body });
  const own = await journalOf(t, { ...user, token }).drink();

  const queued = { loggedAt: NOW };
  const [kept, undone] = [await journal.drink(queued), await journal.drink(queued)];
  const more = { volumeMl: 500 };
  await journal.call(editDrinkLog, { itemId: kept.id, body: more });
  await journal.call(deleteDrinkLog, { itemId: undone.id });
  for (const write of [
    () => journal.drink({ ...queued, date: '2027-06-10' }),
    () => journal.call(editDrinkLog, { itemId: kept.id, body: { date: '2027-06-10' } }),
    () => journal.call(editDrinkLog, { itemId: own.id, body: more }),
    () => journal.call(deleteDrinkLog, { itemId: own.id }),
  ]) {
    await expect(write()).rejects.toMatchObject({ code: 'handed_over' });
  }
  expect((await journal.day()).drinkLogs).toMatchObject([{ id: kept.id, ...more }, own]);

  t.clock.set('2027-06-24T15:00:00Z');
  await expect(journal.drink(queued)).rejects.toMatchObject({ code: 'not_allowed' });
});

test('a guardian exports and deletes a child, with their own password', async () => {
  const { child, journal } = await managed();
  await journal.drink();
  expect((await journal.call(exportChild)).data.days).toMatchObject([{ drinkLogs: [{}] }]);
  await expect(journal.call(deleteChild, { body: { password: 'not it' } })).rejects.toMatchObject({
    code: 'wrong_password',
  });
  await journal.call(deleteChild, { body: { password: PASSWORD } });
  expect(await t.store.users.find(child.id)).toBeUndefined();
});

test("a teenager's account is not the parent's to export or delete", async () => {
  const [teen, parent] = [await t.athlete(), await t.signUp('parent')];
  await link(t, teen, parent);
  const { call } = journalOf(t, teen, parent);
  await expect(call(exportChild)).rejects.toMatchObject({ code: 'not_allowed' });
  await expect(call(deleteChild, { body: { password: PASSWORD } })).rejects.toMatchObject({
    code: 'not_allowed',
  });
});
