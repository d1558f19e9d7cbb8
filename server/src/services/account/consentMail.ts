import { mailboxOf } from '@topoff/core/journal/profile';
import { CODE_RULES } from '@topoff/core/links/codes';
import { isLocked } from '@topoff/core/links/records';
import { invalidField, Refusal } from '@topoff/core/refusal';
import type { Consent } from '@topoff/core/schemas/account';
import { isoAfter } from '../../clock';
import type { Context } from '../../context';
import { consentLetter } from '../../mail/letters';
import type { Repositories } from '../../store/store';
import type { Caller } from '../access';
import { requireAthlete } from '../athletes';
import { spendAttempt } from '../attempts';
import { commit } from '../commit';
import { isLive, issueCode } from '../links/codes';
import { readStanding } from '../links/standings';
import { patchProfile } from '../journal/profile';
import type { ProfileOutcome } from './consentWait';

export async function readConsent(context: Context, athleteId: string): Promise<Consent> {
  const { store } = context;
  const [{ profile }, codes, wait] = await Promise.all([
    requireAthlete(store, athleteId),
    store.codes.of('consent', 'athleteId', [athleteId]),
    store.consents.findWait(athleteId),
  ]);
  const mailings = codes
    .filter(code => isLive(context, code))
    .map(code => isoAfter(new Date(code.expiresAt), -CODE_RULES.consent.lifeMs));
  return {
    guardianEmail: profile.guardianEmail,
    mailedAt: mailings.sort().at(-1) ?? null,
    erasesAt: wait?.erasesAt ?? null,
  };
}

async function requireWaitingChild(context: Context, repositories: Repositories, id: string) {
  const child = await readStanding(context, repositories, id);
  if (!child || !isLocked(child)) {
    throw new Refusal(409, 'consent_not_needed', "This account isn't waiting for a parent.");
  }
  if (child.guardianEmail === null) {
    throw invalidField('guardianEmail', 'guardian_email_needed', "Enter a parent's email.");
  }
  return { name: child.displayName, to: child.guardianEmail };
}

async function mailConsentCode(context: Context, athleteId: string): Promise<void> {
  const addressee = await requireWaitingChild(context, context.store, athleteId);
  await spendAttempt(context, [
    { key: `consent:child:${athleteId}`, max: 5, minutes: 60 },
    { key: `consent:mailbox:${mailboxOf(addressee.to)}`, max: 20, minutes: 60 },
  ]);
  const { to, name, code } = await commit(context, async tx => {
    // Under the lock, so that no code goes to an address that has just been replaced.
    await tx.athletes.lock([athleteId]);
    const child = await requireWaitingChild(context, tx, athleteId);
    tx.accountsChanged([athleteId]);
    const holders = { issuerId: athleteId, athleteId };
    return { ...child, ...(await issueCode(context, tx, 'consent', holders)) };
  });
  try {
    await context.mailer.send(consentLetter(to, name, code));
  } catch (err) {
    context.logger.error({ err }, 'consent mail failed');
    await commit(context, async tx => {
      await tx.codes.take(code);
      tx.accountsChanged([athleteId]);
    });
    throw new Refusal(503, 'mail_failed', "We couldn't send the email. Check it and try again.");
  }
}

/** The profile is saved either way. A mail that didn't go out shows in `readConsent`. */
export async function mailConsentIfDue(context: Context, outcome: ProfileOutcome): Promise<void> {
  if (outcome.mailDue) {
    await mailConsentCode(context, outcome.athleteId).catch(err =>
      context.logger.warn({ err }, 'profile saved without its consent mail'),
    );
  }
}

export async function resendConsent(context: Context, caller: Caller, guardianEmail?: string) {
  if (guardianEmail) {
    await patchProfile(context, caller, { guardianEmail });
  }
  await mailConsentCode(context, caller.actor.id);
  return readConsent(context, caller.actor.id);
}
