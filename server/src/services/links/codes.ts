import { randomInt } from 'node:crypto';
import { MS_PER_DAY } from '@topoff/core/dates';
import {
  CODE_RULES,
  unknownCode,
  type CodePurpose,
  type CodeRecord,
} from '@topoff/core/links/codes';
import { isLocked } from '@topoff/core/links/records';
import { forbidden, type Actor } from '@topoff/core/permissions';
import { CODE_ALPHABET, CODE_LENGTH, type Invite } from '@topoff/core/schemas/link';
import { isoAfter } from '../../clock';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import { noProfile } from '../access';
import { limitGuesses, spendAttempt } from '../attempts';
import { commit } from '../commit';
import { readStanding } from './standings';

type CodeHolders = Partial<Pick<CodeRecord, 'issuerId' | 'athleteId' | 'teamId'>>;

export const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

export const isLive = ({ clock }: Context, record: CodeRecord) =>
  record.expiresAt > clock.now().toISOString();

export async function issueCode(
  { clock }: Context,
  { codes }: Repositories,
  purpose: CodePurpose,
  { issuerId = null, athleteId = null, teamId = null }: CodeHolders,
): Promise<Invite> {
  const expiresAt = isoAfter(clock.now(), CODE_RULES[purpose].lifeMs);
  for (;;) {
    const code = randomCode();
    if (await codes.add({ code, purpose, issuerId, athleteId, teamId, expiresAt })) {
      return { code, expiresAt };
    }
  }
}

/** Each code that is out makes a lucky guess likelier. Call it outside any transaction. */
export const limitInvites = (context: Context, actor: Actor) =>
  spendAttempt(context, [{ key: `invite:${actor.id}`, max: 500, minutes: 60 }]);

export async function invite(
  context: Context,
  actor: Actor,
  purpose: CodePurpose,
  holders?: CodeHolders,
): Promise<Invite> {
  await limitInvites(context, actor);
  return issueCode(context, context.store, purpose, { ...holders, issuerId: actor.id });
}

async function personalTerms(context: Context, actor: Actor): Promise<[CodePurpose, CodeHolders]> {
  if (actor.role !== 'athlete') {
    return [actor.role === 'parent' ? 'from_parent' : 'from_staff', {}];
  }
  const athlete = await readStanding(context, context.store, actor.id);
  if (!athlete) {
    throw noProfile();
  }
  if (isLocked(athlete)) {
    throw forbidden('pending_guardian');
  }
  return ['from_athlete', { athleteId: actor.id }];
}

export async function invitePersonally(context: Context, actor: Actor): Promise<Invite> {
  return invite(context, actor, ...(await personalTerms(context, actor)));
}

/** Looking at one's code again must not put another into the world. */
export async function currentPersonalCode(context: Context, actor: Actor): Promise<Invite> {
  const [purpose, holders] = await personalTerms(context, actor);
  const codes = await context.store.codes.of(purpose, 'issuerId', [actor.id]);
  const [newest] = codes.sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));
  return newest && newest.expiresAt > isoAfter(context.clock.now(), MS_PER_DAY)
    ? { code: newest.code, expiresAt: newest.expiresAt }
    : invite(context, actor, purpose, holders);
}

export async function withdrawPersonalCodes(context: Context, actor: Actor): Promise<void> {
  const [purpose] = await personalTerms(context, actor);
  await commit(context, async tx => {
    await tx.codes.removeOf(purpose, 'issuerId', actor.id);
    tx.accountsChanged([actor.id]);
  });
}

export function withdrawChildCodes(context: Context, athleteId: string): Promise<void> {
  return commit(context, async tx => {
    for (const purpose of ['guardian_to_parent', 'guardian_to_staff', 'from_athlete'] as const) {
      await tx.codes.removeOf(purpose, 'athleteId', athleteId);
    }
    tx.accountsChanged([athleteId]);
  });
}

/** A wrong, used and expired code all get the same answer. */
export function lookUpCode(
  context: Context,
  actor: Actor,
  code: string,
  ip: string,
): Promise<CodeRecord> {
  const limits = [
    { key: `code:account:${actor.id}`, max: 20, minutes: 60 },
    { key: `code:address:${ip}`, max: 400, minutes: 60 },
  ];
  return limitGuesses(context, limits, async () => {
    const record = await context.store.codes.find(code);
    if (!record || !isLive(context, record)) {
      throw unknownCode();
    }
    return record;
  });
}
