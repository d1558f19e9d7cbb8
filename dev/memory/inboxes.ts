import type { InboxRepository } from '../../server/src/store/inboxes';
import type { MessageRecord, RecipientRecord } from '../../server/src/store/messages';
import { keyOf, type MemoryDatabase } from './database';
import {
  copiedParentsOf,
  hasRead,
  MESSAGES,
  oldestFirst,
  pageOf,
  READS,
  RECIPIENTS,
  stillAddressed,
  textOf,
  withNames,
} from './messageTables';
import { nameOf } from './users';

const sendersOf = (messages: MessageRecord[]) => [...new Set(messages.map(one => one.fromId))];

const addressedTo = (athleteIds: readonly string[], messageId: string) => (row: RecipientRecord) =>
  row.messageId === messageId && athleteIds.includes(row.athleteId);

export function inboxRepository(db: MemoryDatabase): InboxRepository {
  const messages = db.table(MESSAGES);
  const recipients = db.table(RECIPIENTS);

  const copiesFor = (parentId: string, { id }: MessageRecord) =>
    recipients.filter(row => row.messageId === id && copiedParentsOf(db, row).includes(parentId));

  const isOwn = (userId: string, { id }: MessageRecord) =>
    recipients.get(keyOf(id, userId))?.dropped === false;

  const inInbox = (userId: string, message: MessageRecord) =>
    message.status !== 'scheduled' &&
    (isOwn(userId, message) || copiesFor(userId, message).length > 0);

  const unreadOf = (userId: string) =>
    messages.filter(message => inInbox(userId, message) && !hasRead(db, message.id, userId));

  return {
    list: async (userId, page) =>
      pageOf(oldestFirst(db, message => inInbox(userId, message)).reverse(), page).map(message => ({
        ...textOf(message),
        fromName: nameOf(db, message.fromId),
        fromRole: message.fromRole,
        read: hasRead(db, message.id, userId),
        canceled: !isOwn(userId, message) && copiesFor(userId, message).every(row => row.dropped),
        copyOf: withNames(
          db,
          copiesFor(userId, message).map(({ athleteId }) => ({ athleteId })),
        ),
      })),
    countUnread: async userId => unreadOf(userId).length,
    upcoming: async (athleteId, limit) =>
      oldestFirst(
        db,
        message =>
          message.status === 'scheduled' &&
          message.sendAt > message.createdAt &&
          stillAddressed(db, message, athleteId),
      )
        .slice(0, limit)
        .map(textOf),
    async markRead(userId, messageIds) {
      const marked = unreadOf(userId).filter(message => messageIds.includes(message.id));
      marked.forEach(({ id }) => db.table(READS).put({ messageId: id, userId }));
      return sendersOf(marked);
    },
    async markPushed(athleteIds, messageId, at) {
      recipients.update(addressedTo(athleteIds, messageId), { pushedAt: at });
      return recipients
        .filter(addressedTo(athleteIds, messageId))
        .map(({ athleteId, delivered }) => ({ athleteId, delivered }));
    },
    pendingPushes: async (athleteIds, since) =>
      recipients
        .filter(row => athleteIds.includes(row.athleteId) && !row.delivered)
        .flatMap(({ messageId, athleteId, pushedAt }) => {
          const message = messages.get(messageId);
          return message && pushedAt && pushedAt >= since
            ? { id: messageId, title: message.title, body: message.body, athleteId, pushedAt }
            : [];
        })
        .sort((a, b) => a.pushedAt.localeCompare(b.pushedAt)),
    async markDelivered(athleteIds, messageIds, dueBy) {
      const marked: MessageRecord[] = [];
      for (const message of messages.filter(m => messageIds.includes(m.id) && m.sendAt <= dueBy)) {
        const theirs = addressedTo(athleteIds, message.id);
        if (recipients.update(row => theirs(row) && !row.delivered, { delivered: true }) > 0) {
          marked.push(message);
        }
      }
      return sendersOf(marked);
    },
  };
}
