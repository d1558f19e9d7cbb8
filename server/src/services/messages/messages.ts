import type { Actor } from '@topoff/core/permissions';
import { notFound, Refusal } from '@topoff/core/refusal';
import type { MessageInput, MessageReport } from '@topoff/core/schemas/message';
import { sendTimeOf, sharedWithParents } from '@topoff/core/staff/messages';
import type { Context } from '../../context';
import type { MessageRecord } from '../../store/messages';
import { athleteIdsOf } from '../access';
import { spendAttempt } from '../attempts';
import { assertAllowedForEach, lockAudience } from '../staff/audience';
import { commit } from '../commit';
import { coverageOf } from '../entitled';

export const MESSAGES_PER_HOUR = 200;

async function addMessage(context: Context, actor: Actor, input: MessageInput): Promise<void> {
  const { id, title, body, audience } = input;
  const now = context.clock.now().toISOString();
  const message: MessageRecord = {
    id,
    title,
    body,
    fromId: actor.id,
    fromRole: actor.role,
    teamId: audience.teamId ?? null,
    status: 'scheduled',
    sendAt: sendTimeOf(input.sendAt, now),
    claimedAt: null,
    createdAt: now,
  };
  await spendAttempt(context, [
    { key: `messages:${actor.id}`, max: MESSAGES_PER_HOUR, minutes: 60, what: 'messages' },
  ]);
  const { coverage } = await coverageOf(context, actor.id);
  await commit(context, async tx => {
    const members = await lockAudience(context, tx, actor, audience);
    assertAllowedForEach(actor, 'sendMessage', members, coverage);
    if (members.length > 1) {
      assertAllowedForEach(actor, 'messageMany', members, coverage);
    }
    await tx.messages.add(
      message,
      members.map(member => ({
        athleteId: member.athleteId,
        sharedWithParents: sharedWithParents(actor.role, member),
      })),
    );
    if (message.sendAt > now) {
      tx.accountsChanged([actor.id, ...athleteIdsOf(members)]);
    }
  });
}

/** A repeat of a request finds the message that the first one saved. */
export async function saveMessage(
  context: Context,
  actor: Actor,
  input: MessageInput,
): Promise<MessageRecord> {
  const find = () => context.store.messages.find(input.id);
  const saved = (await find()) ?? (await addMessage(context, actor, input).then(find));
  if (saved?.fromId !== actor.id) {
    throw new Refusal(409, 'id_taken', 'Another message already has that id.');
  }
  return saved;
}

export async function reportOn(
  { store }: Context,
  actor: Actor,
  id: string,
): Promise<MessageReport> {
  const message = await store.messages.findSent(actor.id, id);
  if (!message) {
    throw notFound('message');
  }
  return { ...message, recipients: await store.messages.recipients(id) };
}

export function withdrawMessage(context: Context, actor: Actor, id: string): Promise<void> {
  return commit(context, async tx => {
    if ((await tx.messages.find(id))?.fromId !== actor.id) {
      throw notFound('message');
    }
    const recipients = await tx.messages.recipients(id);
    if (!(await tx.messages.cancel(id, context.clock.now().toISOString()))) {
      throw new Refusal(409, 'already_sent', 'This message has already gone out.');
    }
    const parentIds = await tx.messages.copiedParentIds(id);
    tx.accountsChanged([actor.id, ...athleteIdsOf(recipients), ...parentIds]);
  });
}
