import { randomUUID } from 'node:crypto';
import type { signIn, signUp } from '@topoff/core/api/auth';
import type { BodyOf } from '@topoff/core/api/route';
import { fieldRefusal, Refusal } from '@topoff/core/refusal';
import type { User } from '@topoff/core/schemas/user';
import type { Context } from '../../context';
import { limitGuesses, spendAttempt } from '../attempts';
import { hashPassword, passwordMatches } from '../secrets';

export function emailTaken(): Refusal {
  const message = 'That email already has an account.';
  return fieldRefusal(409, 'email', 'email_taken', message);
}

export async function createAccount(
  context: Context,
  { password, ...details }: BodyOf<typeof signUp>,
  ip: string,
): Promise<User> {
  await spendAttempt(context, [{ key: `sign-up:${ip}`, max: 500, minutes: 15 }]);
  const user = { id: randomUUID(), ...details, createdAt: context.clock.now().toISOString() };
  const added = await context.store.users.add({
    ...user,
    passwordHash: await hashPassword(password),
    authSubject: randomUUID(),
    pushToken: null,
    handedOverAt: null,
    rev: 0,
  });
  if (!added) {
    throw emailTaken();
  }
  return user;
}

/** Every check of a password goes through here, so that all count toward the same limits. */
export function verifyCredentials(
  context: Context,
  { email, password }: BodyOf<typeof signIn>,
  ip: string,
  refusal = new Refusal(401, 'wrong_credentials', "That email and password don't match."),
): Promise<User> {
  const limits = [
    { key: `password:${email}:${ip}`, max: 10, minutes: 15 },
    { key: `password:${email}`, max: 20, minutes: 15 },
    { key: `password:${ip}`, max: 300, minutes: 15 },
  ];
  return limitGuesses(context, limits, async () => {
    const user = await context.store.users.findByEmail(email);
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
      throw refusal;
    }
    const { id, role, displayName, createdAt } = user;
    return { id, role, displayName, email, createdAt };
  });
}
