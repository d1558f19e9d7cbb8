import type { Inbox } from '@topoff/core/schemas/message';
import { CLOCK_SLACK_MS } from '@topoff/core/staff/messages';
import { isoAfter } from '../../clock';
import type { Context } from '../../context';
import { subjectOf } from '../access';
import { commit } from '../commit';
import { readPage } from './pages';

/** A phone holds about 50 triggers, and the reminders need most of them. */
const MAX_UPCOMING = 20;

async function upcomingFor({ store, clock }: Context, userId: string) {
  const [own] = await store.access.subjects(userId, [userId]);
  return own && !subjectOf(own, clock.now()).locked
    ? store.inboxes.upcoming(userId, MAX_UPCOMING)
    : [];
}

export async function readInbox(context: Context, userId: string, after?: string): Promise<Inbox> {
  const { inboxes } = context.store;
  const [messages, unread, upcoming] = await Promise.all([
    readPage(after, page => inboxes.list(userId, page)),
    inboxes.countUnread(userId),
    upcomingFor(context, userId),
  ]);
  return { ...messages, unread, upcoming };
}

export function markRead(context: Context, userId: string, ids: string[]): Promise<void> {
  return commit(context, async tx => {
    const senderIds = await tx.inboxes.markRead(userId, ids);
    if (senderIds.length > 0) {
      tx.accountsChanged([userId, ...senderIds.filter(id => id !== null)]);
    }
  });
}

export function markDelivered(context: Context, userId: string, ids: string[]): Promise<void> {
  const dueBy = isoAfter(context.clock.now(), CLOCK_SLACK_MS);
  return commit(context, async tx => {
    const senderIds = await tx.inboxes.markDelivered([userId], ids, dueBy);
    tx.accountsChanged(senderIds.filter(id => id !== null));
  });
}
