import { firstBasis } from '@topoff/core/journal/bases';
import { editedProfile, newProfile } from '@topoff/core/journal/profile';
import { judgedOn } from '@topoff/core/journal/writeContext';
import type { Actor } from '@topoff/core/permissions';
import { invalidField } from '@topoff/core/refusal';
import type { ProfileInput, ProfilePatch } from '@topoff/core/schemas/profile';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { trackConsent, type ProfileOutcome } from '../account/consentWait';
import { requireAthlete, revisePlanFacts } from '../athletes';
import { commit, commitToAthlete, type Tx } from '../commit';
import { isRepeatedEdit } from './replays';

function todayIn({ clock }: Context, timeZone: string): string {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    throw invalidField('timeZone', 'unknown_time_zone', `${timeZone} isn't a known time zone.`);
  }
  return wallClockIn(timeZone, clock.now()).date;
}

/** Gives a user their first profile. */
export async function createProfile(
  context: Context,
  tx: Tx,
  actor: Actor,
  athleteId: string,
  input: ProfileInput,
): Promise<ProfileOutcome> {
  const user = await tx.users.find(athleteId);
  const after = newProfile(input, {
    today: todayIn(context, input.timeZone),
    byParent: actor.role === 'parent',
    athleteEmail: user?.email ?? null,
  });
  await tx.athletes.saveProfile(athleteId, after);
  await tx.athletes.saveBases(athleteId, [
    firstBasis({ ...after, sweatMlPerHour: null, adjustments: null }),
  ]);
  tx.athletesChanged([athleteId]);
  return trackConsent(context, tx, actor, athleteId, null, after);
}

export function putProfile(
  context: Context,
  caller: Caller,
  athleteId: string,
  input: ProfileInput,
): Promise<ProfileOutcome> {
  return caller.subject?.today
    ? patchProfile(context, caller, input)
    : commit(context, tx => createProfile(context, tx, caller.actor, athleteId, input));
}

export function patchProfile(
  context: Context,
  caller: Caller,
  patch: ProfilePatch,
): Promise<ProfileOutcome> {
  return commitToAthlete(context, caller, async (tx, { athleteId }) => {
    const { profile: before, email } = await requireAthlete(tx, athleteId);
    if (await isRepeatedEdit(tx, athleteId, patch.editId)) {
      return { athleteId, mailDue: false };
    }
    const today = todayIn(context, patch.timeZone ?? before.timeZone);
    const after = editedProfile(before, patch, {
      today,
      byParent: caller.actor.role === 'parent',
      athleteEmail: email,
      managed: email === null,
    });
    await tx.athletes.saveProfile(athleteId, after);
    await revisePlanFacts(tx, athleteId, patch, judgedOn(today, patch.madeOn));
    return trackConsent(context, tx, caller.actor, athleteId, before, after);
  });
}
