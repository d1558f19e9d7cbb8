import { randomUUID } from 'node:crypto';
import { assertMinor } from '@topoff/core/journal/profile';
import type { Actor } from '@topoff/core/permissions';
import { Refusal } from '@topoff/core/refusal';
import type { HandOver, NewChild } from '@topoff/core/schemas/account';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { spendAttempt } from '../attempts';
import { emailTaken } from './auth';
import { commit, commitToAthlete } from '../commit';
import { announceAround, settleLinks } from '../links/settleLinks';
import { createProfile } from '../journal/profile';
import { hashPassword, sha256 } from '../secrets';

export async function createChild(
  context: Context,
  parent: Actor,
  { id: requestId = randomUUID(), displayName, profile }: NewChild,
): Promise<string> {
  await spendAttempt(context, [{ key: `add-child:${parent.id}`, max: 20, minutes: 60 }]);
  const now = context.clock.now();
  // A repeat finds the same child, yet no client gets to choose a user's id.
  const athleteId = sha256(`${parent.id}:${requestId}`);
  await commit(context, async tx => {
    const added = await tx.users.add({
      id: athleteId,
      role: 'athlete',
      displayName,
      email: null,
      passwordHash: null,
      authSubject: null,
      pushToken: null,
      handedOverAt: null,
      createdAt: now.toISOString(),
      rev: 0,
    });
    if (!added) {
      return;
    }
    const link = { athleteId, supervisorId: parent.id, kind: 'parent', decision: 'link' } as const;
    await settleLinks(context, tx, [athleteId], [link]);
    await createProfile(context, tx, parent, athleteId, profile);
    assertMinor(profile.birthDate, wallClockIn(profile.timeZone, now).date);
  });
  return athleteId;
}

/** The child keeps their id, and with it their journal, links and teams. */
export async function handOver(context: Context, caller: Caller, { email, password }: HandOver) {
  await spendAttempt(context, [{ key: `hand-over:${caller.actor.id}`, max: 20, minutes: 60 }]);
  const signIn = { email, passwordHash: await hashPassword(password), authSubject: randomUUID() };
  await commitToAthlete(context, caller, async (tx, { athleteId, now }) => {
    if ((await tx.users.find(athleteId))?.email) {
      throw new Refusal(409, 'has_account', 'This child already has their own account.');
    }
    if (!(await tx.users.update(athleteId, { ...signIn, handedOverAt: now }))) {
      throw emailTaken();
    }
    await announceAround(tx, [athleteId]);
  });
}
