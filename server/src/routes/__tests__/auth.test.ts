import { signIn, signOut, signUp } from '@topoff/core/api/auth';
import { getProfile } from '@topoff/core/api/profile';
import { MS_PER_DAY } from '@topoff/core/dates';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ trustedProxies: ['10.0.0.1'] });
const readOwn = person => t.call(person, getProfile, { params: { id: person.id } });
const tryPassword = async (email, password, ip) =>
  (await t.send(null, signIn, { body: { email, password }, ip })).statusCode;

test('an email is the same account in any case and with spaces around it', async () => {
  const body = {
    email: 'Sam@Example.com ',
    password: PASSWORD,
    displayName: 'Sam',
    role: 'athlete',
  };
  const { user } = await t.call(null, signUp, { body });
  const again = await t.call(null, signIn, {
    body: { email: ' sam@EXAMPLE.com', password: PASSWORD },
  });
  expect(again.user).toEqual({ ...user, email: 'sam@example.com' });
  await expect(
    t.call(null, signUp, { body: { ...body, email: 'sam@example.com' } }),
  ).rejects.toMatchObject({ status: 409, code: 'email_taken' });
});

test('neither the password nor the token is stored as given', async () => {
  const sam = await t.signUp('athlete');
  expect((await t.store.users.find(sam.id)).passwordHash).toMatch(/^\$argon2id\$/);
  expect(await t.store.access.ofSession(sam.token, null)).toBeUndefined();
});

test('a wrong password and an unknown email get the same answer', async () => {
  const sam = await t.signUp('athlete');
  const wrong = await t.send(null, signIn, { body: { email: sam.email, password: 'nope' } });
  const unknown = await t.send(null, signIn, {
    body: { email: 'nobody@example.com', password: 'nope' },
  });
  expect([wrong.statusCode, unknown.statusCode]).toEqual([401, 401]);
  expect(unknown.body).toBe(wrong.body);
});

test('signing out ends that session only', async () => {
  const sam = await t.athlete();
  const { token } = await t.call(null, signIn, { body: { email: sam.email, password: PASSWORD } });
  await t.call(sam, signOut);
  await expect(readOwn(sam)).rejects.toMatchObject({ status: 401 });
  await expect(readOwn({ ...sam, token })).resolves.toMatchObject({ userId: sam.id });
});

test('a session lasts while it is used and expires after 60 idle days', async () => {
  const sam = await t.athlete();
  for (const days of [59, 59]) {
    t.clock.advance(days * MS_PER_DAY);
    await expect(readOwn(sam)).resolves.toMatchObject({ userId: sam.id });
  }
  t.clock.advance(60 * MS_PER_DAY);
  await expect(readOwn(sam)).rejects.toMatchObject({ status: 401 });
});

test('a burst of guesses is cut off at ten, without locking the owner out elsewhere', async () => {
  const { email } = await t.signUp('athlete');
  const statuses = await Promise.all(
    Array.from({ length: 30 }, () => tryPassword(email, 'guess', '192.0.2.1')),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  expect(await tryPassword(email, PASSWORD, '192.0.2.1')).toBe(429);
  expect(await tryPassword(email, PASSWORD, '192.0.2.2')).toBe(200);
  t.clock.advance(15 * 60_000);
  expect(await tryPassword(email, PASSWORD, '192.0.2.1')).toBe(200);
});

test('guesses at one account are limited across addresses', async () => {
  const statuses = await Promise.all(
    Array.from({ length: 22 }, (_, n) =>
      tryPassword('target@example.com', 'guess', `198.51.100.${n}`),
    ),
  );
  expect(statuses.filter(status => status === 429)).toHaveLength(2);
});

test('a forwarded address counts only when a trusted proxy sends it', async () => {
  const payload = { email: 'proxied@example.com', password: 'guess' };
  const via = async (remoteAddress, forwarded) =>
    (
      await t.app.inject({
        method: 'POST',
        url: signIn.path,
        payload,
        remoteAddress,
        headers: { 'x-forwarded-for': forwarded },
      })
    ).statusCode;
  await Promise.all(Array.from({ length: 10 }, () => via('10.0.0.1', '192.0.2.7')));
  expect(await via('192.0.2.7', '192.0.2.8')).toBe(429);
  expect(await via('10.0.0.1', '192.0.2.8')).toBe(401);
});

test('100 people sign up and sign in at once from one school network', async () => {
  const ip = '203.0.113.5';
  const statuses = await Promise.all(
    Array.from({ length: 100 }, async (_, n) => {
      const body = {
        email: `pupil${n}@example.com`,
        password: PASSWORD,
        displayName: 'Pupil',
        role: 'athlete',
      };
      await t.call(null, signUp, { body, ip });
      return tryPassword(body.email, PASSWORD, ip);
    }),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});
