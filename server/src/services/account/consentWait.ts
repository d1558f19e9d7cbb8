import { MS_PER_DAY } from '@topoff/core/dates';
import { isActive } from '@topoff/core/links/records';
import type { Actor } from '@topoff/core/permissions';
import { CONSENT_WAIT_DAYS } from '@topoff/core/schemas/account';
import { isUnderConsentAge, type Profile } from '@topoff/core/schemas/profile';
import { isoAfter, wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { Tx } from '../commit';
import { settleLinks, type LinkDecision } from '../links/settleLinks';

export interface ProfileOutcome {
  athleteId: string;
  /** A parent's address now needs a consent mail. */
  mailDue: boolean;
}

/**
 * Staff whom a child let in while claiming to be older now need a guardian's approval. Anyone can
 * choose the parent role, so the child's own correction makes none of their parents a guardian.
 */
async function undoChildsWord(context: Context, tx: Tx, editor: Actor, athleteId: string) {
  const decisions = (await tx.links.ofAthletes([athleteId]))
    .filter(link => link.kind === 'staff' || editor.id === athleteId)
    .map((link): LinkDecision => ({
      ...link,
      decision: link.kind === 'staff' ? 'suspend' : 'revoke',
    }));
  return settleLinks(context, tx, [athleteId], decisions);
}

/** Keeps consent in step with a profile that has just been saved. `before` is null for a first one. */
export async function trackConsent(
  context: Context,
  tx: Tx,
  editor: Actor,
  athleteId: string,
  before: Profile | null,
  after: Profile,
): Promise<ProfileOutcome> {
  const now = context.clock.now();
  const today = wallClockIn(after.timeZone, now).date;
  const isChild = (profile: Profile | null) =>
    profile !== null && isUnderConsentAge(profile.birthDate, today);
  if (!isChild(after) || (isChild(before) && before?.guardianEmail === after.guardianEmail)) {
    return { athleteId, mailDue: false };
  }

  // A code that went to an earlier address must not make its reader a guardian.
  await tx.codes.removeOf('consent', 'athleteId', athleteId);
  const links = await (isChild(before)
    ? tx.links.ofAthletes([athleteId])
    : undoChildsWord(context, tx, editor, athleteId));
  const locked = !links.some(link => link.kind === 'parent' && isActive(link));
  if (locked && !isChild(before)) {
    const erasesAt = isoAfter(now, CONSENT_WAIT_DAYS * MS_PER_DAY);
    await tx.consents.beginWait({ athleteId, erasesAt });
  }
  return { athleteId, mailDue: locked };
}
