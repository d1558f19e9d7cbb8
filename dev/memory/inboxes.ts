import type { InboxRepository } from '../../server/src/store/inboxes';
import type { MessageRecord, RecipientRecord } from '../../server/src/store/messages';
import { activeLinksOf } from './athletes';
import { keyOf, type MemoryDatabase } from './database';
import {
  hasRead,
  MESSAGES,
  oldestFirst,
  pageOf,
  READS,
  RECIPIENTS,
  stillLinked,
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
    recipients.filter(
      ({ messageId, athleteId, sharedWithParents }) =>
        messageId === id &&
        sharedWithParents &&
        activeLinksOf(db, athleteId).some(
          link => link.kind === 'parent' && link.supervisorId === parentId,
        ),
    );

  const inInbox = (userId: string, message: MessageRecord) =>
    message.status === 'sent' &&
    (recipients.get(keyOf(message.id, userId)) || copiesFor(userId, message).length > 0);

  const unreadOf = (userId: string) =>
    messages.filter(message => inInbox(userId, message) && !hasRead(db, message.id, userId));

  return {
    list: async (userId, page) =>
      pageOf(db, page, message => inInbox(userId, message)).map(message => ({
        ...textOf(message),
        fromName: nameOf(db, message.fromId),
        fromRole: message.fromRole,
        read: hasRead(db, message.id, userId),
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
          recipients.get(keyOf(message.id, athleteId)) &&
          stillLinked(db, message, athleteId),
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
