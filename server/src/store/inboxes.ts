import type { InboxMessage, MessageText } from '@topoff/core/schemas/message';
import type { StreamEvents } from '@topoff/core/schemas/stream';
import type { Page, RecipientRecord } from './messages';

export type PendingPush = StreamEvents['push'] & { athleteId: string; pushedAt: string };

/** The recipients' side. A parent's inbox has what is shared with them of their linked children's. */
export interface InboxRepository {
  list(userId: string, page: Page): Promise<InboxMessage[]>;
  countUnread(userId: string): Promise<number>;
  /** What those who are linked to the athlete have scheduled for them, soonest first. */
  upcoming(athleteId: string, limit: number): Promise<MessageText[]>;
  /** Ignores what isn't in that inbox. Returns the senders of the messages that were unread. */
  markRead(userId: string, messageIds: readonly string[]): Promise<(string | null)[]>;
  markPushed(
    athleteIds: readonly string[],
    messageId: string,
    at: string,
  ): Promise<Pick<RecipientRecord, 'athleteId' | 'delivered'>[]>;
  /** Those pushed at `since` or later, and not yet delivered, oldest first. */
  pendingPushes(athleteIds: readonly string[], since: string): Promise<PendingPush[]>;
  /** Ignores what isn't due by then. Returns the senders of the messages that were undelivered. */
  markDelivered(
    athleteIds: readonly string[],
    messageIds: readonly string[],
    dueBy: string,
  ): Promise<(string | null)[]>;
}
