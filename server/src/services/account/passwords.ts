import { codeRefusal } from '@topoff/core/links/codes';
import { fieldRefusal } from '@topoff/core/refusal';
import type { PasswordChange, PasswordReset } from '@topoff/core/schemas/account';
import type { User } from '@topoff/core/schemas/user';
import { MS_PER_MINUTE } from '@topoff/core/dates';
import { isoAfter } from '../../clock';
import type { Context } from '../../context';
import { resetLetter } from '../../mail/letters';
import type { Caller } from '../access';
import { limitGuesses, spendAttempt } from '../attempts';
import { verifyCredentials } from './auth';
import { commit, type Tx } from '../commit';
import { randomCode } from '../links/codes';
import { hashPassword, sha256 } from '../secrets';

const RESET_MINUTES = 30;

const hashCode = (userId: string, code: string) => sha256(`${userId}:${code}`);

/** Not a 401, which tells the app that its session is over. */
export async function confirmPassword(context: Context, user: User, password: string, ip: string) {
  const message = "That isn't your password.";
  const refusal = fieldRefusal(403, 'password', 'wrong_password', message);
  await verifyCredentials(context, { email: user.email, password }, ip, refusal);
}

export async function endSessions(tx: Tx, userId: string, exceptTokenHash?: string) {
  await tx.sessions.removeAllOf(userId, exceptTokenHash);
  tx.accountsChanged([userId]);
}

async function setPassword(tx: Tx, userId: string, passwordHash: string, keptTokenHash?: string) {
  await tx.users.update(userId, { passwordHash });
  await tx.resets.remove(userId);
  await endSessions(tx, userId, keptTokenHash);
}

export async function replacePassword(
  context: Context,
  { actor, tokenHash }: Caller,
  { password, newPassword }: PasswordChange,
  ip: string,
): Promise<void> {
  await confirmPassword(context, actor, password, ip);
  const passwordHash = await hashPassword(newPassword);
  await commit(context, tx => setPassword(tx, actor.id, passwordHash, tokenHash));
}

async function mailResetCode({ store, clock, mailer }: Context, email: string): Promise<void> {
  const user = await store.users.findByEmail(email);
  if (user) {
    const code = randomCode();
    const expiresAt = isoAfter(clock.now(), RESET_MINUTES * MS_PER_MINUTE);
    await store.resets.save({ userId: user.id, codeHash: hashCode(user.id, code), expiresAt });
    await mailer.send(resetLetter(email, code, RESET_MINUTES));
  }
}

export async function beginReset(context: Context, email: string, ip: string): Promise<void> {
  await spendAttempt(context, [
    { key: `reset-mail:account:${email}`, max: 5, minutes: 60 },
    { key: `reset-mail:address:${ip}`, max: 200, minutes: 60 },
  ]);
  // Not waited for, so that neither the reply nor its timing tells who has an account.
  mailResetCode(context, email).catch(err => context.logger.error({ err }, 'reset mail failed'));
}

export function finishReset(
  context: Context,
  { email, code, newPassword }: PasswordReset,
  ip: string,
): Promise<User> {
  const limits = [
    { key: `reset-code:account:${email}`, max: 10, minutes: 60 },
    { key: `reset-code:address:${ip}`, max: 300, minutes: 60 },
  ];
  return limitGuesses(context, limits, async () => {
    const passwordHash = await hashPassword(newPassword);
    return commit(context, async tx => {
      const user = await tx.users.findByEmail(email);
      const { id = '' } = user ?? {};
      const taken = await tx.resets.take(id, hashCode(id, code), context.clock.now().toISOString());
      if (!user || !taken) {
        throw codeRefusal(400, 'reset_code_wrong', "That code doesn't work. Use the newest email.");
      }
      await setPassword(tx, user.id, passwordHash);
      return { ...user, email };
    });
  });
}
