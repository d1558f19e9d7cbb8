import { assertNotLastParent } from '@topoff/core/links/authority';
import { isLocked } from '@topoff/core/links/records';
import type { Context } from '../../context';
import { commit, type Tx } from '../commit';
import { athletesLinkedTo, lockStanding, readStandings } from '../links/standings';
import { openTeam } from '../teams/openTeam';
import { dissolve } from '../teams/runTeam';
import { refreshMentionsOf } from './names';

async function forgetGuardianAddress(tx: Tx, email: string): Promise<void> {
  const childIds = await tx.consents.namingGuardian(email);
  await tx.athletes.lock(childIds);
  for (const { userId, profile } of await tx.athletes.findMany(childIds)) {
    await tx.athletes.saveProfile(userId, { ...profile, guardianEmail: null });
  }
  tx.athletesChanged(childIds);
}

/** The store erases every row that refers to the user. This sees to what follows for others. */
export async function erase(context: Context, tx: Tx, userId: string): Promise<void> {
  await tx.teams.lock((await tx.teams.ofStaff(userId)).map(team => team.id));
  const athleteIds = await athletesLinkedTo(tx, userId);
  await tx.athletes.lock([userId, ...athleteIds]);
  const user = await tx.users.find(userId);
  if (!user) {
    return;
  }
  for (const athlete of (await readStandings(context, tx, athleteIds)).values()) {
    assertNotLastParent(userId, athlete, athlete.displayName);
  }

  await refreshMentionsOf(tx, userId);
  for (const { id } of (await tx.teams.ofStaff(userId)).filter(team => team.ownerId === userId)) {
    await dissolve(context, tx, await openTeam(context, tx, user, id));
  }
  await tx.messages.dropScheduled(athleteIds.map(id => ({ athleteId: id, supervisorId: userId })));
  await tx.accounts.removeMessagesOnlyTo(userId);
  if (user.email) {
    await forgetGuardianAddress(tx, user.email);
  }
  await tx.users.remove(userId);
}

export const eraseAccount = (context: Context, userId: string) =>
  commit(context, tx => erase(context, tx, userId));

/** Erases the children whose wait for a first consent is over, unless they have turned 13. */
export async function eraseUnconsented(context: Context): Promise<void> {
  for (const id of await context.store.consents.overdue(context.clock.now().toISOString())) {
    await commit(context, async tx => {
      const child = await lockStanding(context, tx, id);
      if (child && isLocked(child) && (await tx.consents.findWait(id))) {
        await erase(context, tx, id);
      } else {
        await tx.consents.endWait(id);
      }
    });
  }
}
