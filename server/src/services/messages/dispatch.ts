import { idSchema } from '@topoff/core/schemas/fields';
import type { Recipient } from '@topoff/core/schemas/message';
import { z } from 'zod';
import { isoAfter } from '../../clock';
import type { Context } from '../../context';
import type { MessageRecord } from '../../store/messages';
import { allowedAmong, athleteIdsOf } from '../access';
import { commit } from '../commit';

/** A claim this old was left by a process that died. If it was only slow, phones ignore its repeat. */
const CLAIM_MS = 10_000;

async function stillReachable(
  context: Context,
  { id, fromId, fromRole }: MessageRecord,
): Promise<Recipient[]> {
  if (fromId === null) {
    return [];
  }
  const recipients = await context.store.messages.recipients(id);
  return allowedAmong(context, { id: fromId, role: fromRole }, 'sendMessage', recipients);
}

/** Resolves to those whom it was delivered to. The inbox gets the message even if pushing fails. */
async function pushTo(
  { push, clock, logger }: Context,
  athleteIds: string[],
  { id, title, body }: MessageRecord,
): Promise<string[]> {
  try {
    const results = await push.send(athleteIds, title, body, clock.now().toISOString(), id);
    return athleteIdsOf(results.filter(result => result.delivery === 'delivered'));
  } catch (err) {
    logger.error({ err }, 'push failed');
    return [];
  }
}

/** Of all who try at once, only the one that claims the message sends it. */
async function sendOnce(context: Context, id: string): Promise<void> {
  const now = context.clock.now();
  const message = await context.store.messages.claim(
    id,
    now.toISOString(),
    isoAfter(now, -CLAIM_MS),
  );
  if (!message) {
    return;
  }
  const recipients = await stillReachable(context, message);
  const athleteIds = athleteIdsOf(recipients);
  const parentIds = await context.store.messages.copiedParentIds(id);
  const deliveredTo = recipients.length > 0 ? await pushTo(context, athleteIds, message) : [];
  await commit(context, async tx => {
    await tx.messages.finish(id, recipients.length > 0 ? 'sent' : 'failed', athleteIds);
    await tx.inboxes.markDelivered(deliveredTo, [id], message.sendAt);
    tx.accountsChanged(athleteIds.concat(parentIds, message.fromId ?? []));
  });
}

/** Sends a saved message now, or has it sent at its time. Safe to repeat. */
export type Dispatch = (message: MessageRecord) => Promise<void>;

export function createDispatch(context: Context): Dispatch {
  const { jobs, store, clock } = context;
  const sendLater = jobs.task('sendMessage', z.object({ id: idSchema }), ({ id }) =>
    sendOnce(context, id),
  );
  // Picks up after a process that died between saving a message and sending it.
  jobs.patrol(async () => {
    for (const id of await store.messages.due(isoAfter(clock.now(), -CLAIM_MS))) {
      await sendOnce(context, id);
    }
  });
  return ({ id, sendAt }) => {
    const runAt = new Date(sendAt);
    return runAt > clock.now() ? sendLater({ id }, { runAt, key: id }) : sendOnce(context, id);
  };
}
