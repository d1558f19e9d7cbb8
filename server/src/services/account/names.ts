import type { Tx } from '../commit';
import { announceAround } from '../links/settleLinks';
import { athletesLinkedTo } from '../links/standings';

/** Makes every phone that shows this person read afresh. Call it while they still exist. */
export async function refreshMentionsOf(tx: Tx, userId: string): Promise<void> {
  const linkedIds = await athletesLinkedTo(tx, userId);
  await announceAround(tx, [userId, ...linkedIds, ...(await tx.accounts.recipientsOf(userId))]);
  tx.athletesChanged(await tx.days.touchMentionsOf(userId));
  const teams = [...(await tx.teams.ofStaff(userId)), ...(await tx.teams.ofAthletes([userId]))];
  tx.accountsChanged(teams.flatMap(team => team.staffIds));
}

export async function setName(tx: Tx, userId: string, displayName: string): Promise<void> {
  await refreshMentionsOf(tx, userId);
  await tx.users.update(userId, { displayName });
}
