import { MS_PER_DAY } from '@topoff/core/dates';
import { Refusal } from '@topoff/core/refusal';
import type { Session, User } from '@topoff/core/schemas/user';
import { isoAfter } from '../../clock';
import type { Context } from '../../context';
import { randomToken, sha256 } from '../secrets';

const LIFETIME_MS = 60 * MS_PER_DAY;
const EXTEND_EVERY_MS = MS_PER_DAY;

export async function startSession({ store, clock }: Context, user: User): Promise<Session> {
  const { id, role, displayName, email, createdAt } = user;
  const token = randomToken();
  await store.sessions.add({
    tokenHash: sha256(token),
    userId: id,
    expiresAt: isoAfter(clock.now(), LIFETIME_MS),
  });
  return { token, user: { id, role, displayName, email, createdAt } };
}

/** Use keeps a session alive, at the cost of one write a day. */
export async function resumeSession(
  { store, clock }: Context,
  token: string | undefined,
  athleteId: string | null,
) {
  const tokenHash = sha256(token ?? '');
  const session = token ? await store.access.ofSession(tokenHash, athleteId) : undefined;
  const now = clock.now();
  const leftMs = session ? Date.parse(session.expiresAt) - now.getTime() : 0;
  if (!session || leftMs <= 0) {
    throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  }
  if (leftMs < LIFETIME_MS - EXTEND_EVERY_MS) {
    await store.sessions.extend(tokenHash, isoAfter(now, LIFETIME_MS));
  }
  return Object.assign(session, { tokenHash });
}

export async function endSession(
  { store, events }: Context,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await store.sessions.remove(tokenHash);
  // The session's stream closes when it hears this.
  events.accountsChanged([userId]);
}
