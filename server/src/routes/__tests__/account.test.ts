import {
  changeName,
  changePassword,
  deleteAccount,
  requestPasswordReset,
  resetPassword,
  signOutEverywhere,
} from '@topoff/core/api/account';
import { signIn } from '@topoff/core/api/auth';
import { addGoal } from '@topoff/core/api/goals';
import { listLinks } from '@topoff/core/api/links';
import { sync } from '@topoff/core/api/sync';
import { PRIVACY_SECTIONS } from '@topoff/core/privacy';
import { eventually } from '../../test-utils/eventually';
import { journalOf } from '../../test-utils/journal';
import { link, mailedCode, mailsTo } from '../../test-utils/people';
import { TODAY } from '../../test-utils/stores';
import { listen } from '../../test-utils/streams';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

const newPassword = 'another long password';
const signInAs = ({ email }, password = PASSWORD) =>
  t.call(null, signIn, { body: { email, password } });
const isSignedIn = async session => (await t.send(session, listLinks)).statusCode === 200;
const reset = ({ email }, code) =>
  t.call(null, resetPassword, { body: { email, code, newPassword } });

async function resetCodeFor({ email }) {
  const before = mailsTo(t, email).length;
  await t.call(null, requestPasswordReset, { body: { email } });
  await eventually(() => expect(mailsTo(t, email)).toHaveLength(before + 1));
  return mailedCode(t, email);
}

test('a new name reaches the phones that show it', async () => {
  const [coach, athlete] = [await t.signUp('coach'), await t.athlete()];
  await link(t, coach, athlete);
  await journalOf(t, athlete, coach).call(addGoal, {
    body: { id: 'g', metric: 'water_glasses', target: 8, period: 'daily', startDate: TODAY },
  });
  const first = await t.call(athlete, sync, { body: { cursors: [] } });
  await t.call(coach, changeName, { body: { displayName: ' Coach Kim ' } });
  const next = await t.call(athlete, sync, { body: { cursors: first.journals } });
  expect(next.accountRev).toBeGreaterThan(first.accountRev);
  expect(next.journals[0].file.goals).toMatchObject([{ setByName: 'Coach Kim' }]);
});

test('a new password needs the old one, and ends other sessions and mailed codes', async () => {
  const person = await t.signUp('coach');
  const [elsewhere, code] = [await signInAs(person), await resetCodeFor(person)];
  const change = password => t.call(person, changePassword, { body: { password, newPassword } });
  await expect(change('not it')).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
  await change(PASSWORD);
  expect([await isSignedIn(person), await isSignedIn(elsewhere)]).toEqual([true, false]);
  await expect(signInAs(person)).rejects.toMatchObject({ status: 401 });
  await expect(reset(person, code)).rejects.toMatchObject({ code: 'reset_code_wrong' });
  await signInAs(person, newPassword);
});

test('a mailed code resets the password once, and ends every session', async () => {
  const person = await t.signUp('parent');
  const code = await resetCodeFor(person);
  const results = await Promise.allSettled([
    reset(person, code),
    reset(person, code.toLowerCase()),
  ]);
  const sessions = results.flatMap(result => ('value' in result ? result.value : []));
  expect(await Promise.all([person, ...sessions].map(isSignedIn))).toEqual([false, true]);
  await signInAs(person, newPassword);
});

test("a reset code expires, and is no good for another's account", async () => {
  const [person, other] = [await t.signUp('parent'), await t.signUp('parent')];
  const code = await resetCodeFor(person);
  await expect(reset(other, code)).rejects.toMatchObject({ code: 'reset_code_wrong' });
  t.clock.advance(30 * 60_000);
  await expect(reset(person, code)).rejects.toMatchObject({ code: 'reset_code_wrong' });
});

test('requests and guesses are limited alike, with or without an account', async () => {
  async function repliesFor(email) {
    const replies = [];
    for (const route of [
      ...Array(6).fill(requestPasswordReset),
      ...Array(11).fill(resetPassword),
    ]) {
      const response = await t.send(null, route, { body: { email, code: '000000', newPassword } });
      replies.push(`${response.statusCode} ${response.body}`);
    }
    return replies;
  }
  const known = await repliesFor((await t.signUp('coach')).email);
  expect(await repliesFor('nobody@example.com')).toEqual(known);
  expect([4, 5, 15, 16].map(index => parseInt(known[index], 10))).toEqual([204, 429, 400, 429]);
});

test.each([
  ['signing out everywhere', signOutEverywhere],
  ['deleting the account', deleteAccount],
])('%s ends every session and open stream', async (_, route) => {
  const person = await t.athlete();
  const elsewhere = await signInAs(person);
  const stream = await listen(t, elsewhere);
  await t.call(person, route, { body: { password: PASSWORD } });
  await stream.ended;
  expect([await isSignedIn(person), await isSignedIn(elsewhere)]).toEqual([false, false]);
});

test('deleting needs the password', async () => {
  const person = await t.athlete();
  const deletion = t.call(person, deleteAccount, { body: { password: 'not it' } });
  await expect(deletion).rejects.toMatchObject({ code: 'wrong_password' });
  expect(await isSignedIn(person)).toBe(true);
});

test('the web page deletes an account, and says why when it does not', async () => {
  const person = await t.athlete();
  const post = (email, password) =>
    t.app.inject({
      method: 'POST',
      url: '/delete-account',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ email, password }).toString(),
    });
  expect((await post('"><b>sam', PASSWORD)).body).not.toContain('<b>');
  const refused = await post(person.email, 'not it');
  expect(refused.body).toContain('That email and password don&#39;t match.');
  expect(refused.body).toContain(`value="${person.email}"`);
  expect(await isSignedIn(person)).toBe(true);
  expect((await post(person.email.toUpperCase(), PASSWORD)).body).toContain('account is deleted');
  expect(await isSignedIn(person)).toBe(false);
});

test('the privacy page has the words that the app shows', async () => {
  const { body, headers } = await t.app.inject('/privacy');
  expect(headers['content-type']).toContain('text/html');
  PRIVACY_SECTIONS.forEach(({ title }) => expect(body).toContain(title));
});
