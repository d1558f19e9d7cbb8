import { earlierOf } from '@topoff/core/dates';
import type { Recipient, SentMessage } from '@topoff/core/schemas/message';
import {
  NAMES_IN_SUMMARY,
  type MessageRecord,
  type MessageRepository,
  type RecipientRecord,
} from '../../server/src/store/messages';
import type { MemoryDatabase } from './database';
import { TEAMS } from './linkTables';
import {
  copiedParentsOf,
  hasRead,
  MESSAGES,
  oldestFirst,
  pageOf,
  RECIPIENTS,
  stillAddressed,
  textOf,
  withNames,
} from './messageTables';

export function messageRepository(db: MemoryDatabase): MessageRepository {
  const messages = db.table(MESSAGES);
  const recipients = db.table(RECIPIENTS);

  const drop = (matches: (row: RecipientRecord) => boolean) =>
    recipients.update(matches, { dropped: true });

  function recipientsOf(message: MessageRecord): Recipient[] {
    const rows = recipients.filter(
      row => row.messageId === message.id && stillAddressed(db, message, row.athleteId),
    );
    return withNames(db, rows).map(({ athleteId, displayName, sharedWithParents, delivered }) => ({
      athleteId,
      displayName,
      sharedWithParents,
      delivery: delivered ? 'delivered' : 'not_delivered',
      read: hasRead(db, message.id, athleteId),
    }));
  }

  function sentOf(message: MessageRecord): SentMessage | [] {
    if (message.status === 'canceled') {
      return [];
    }
    const reached = recipientsOf(message);
    return {
      ...textOf(message),
      status: message.status,
      teamName: db.table(TEAMS).get(message.teamId)?.name ?? null,
      recipientNames: reached.slice(0, NAMES_IN_SUMMARY).map(one => one.displayName),
      recipientCount: reached.length,
      deliveredCount: reached.filter(one => one.delivery === 'delivered').length,
    };
  }

  return {
    async add(message, to) {
      if (messages.get(message.id)) {
        return false;
      }
      messages.put(message);
      for (const addressee of to) {
        recipients.put({
          ...addressee,
          messageId: message.id,
          pushedAt: null,
          delivered: false,
          dropped: false,
        });
      }
      return true;
    },
    find: async id => messages.get(id),
    recipients: async id => messages.filter(row => row.id === id).flatMap(recipientsOf),
    copiedParentIds: async id => [
      ...new Set(
        recipients.filter(row => row.messageId === id).flatMap(row => copiedParentsOf(db, row)),
      ),
    ],
    findSent: async (fromId, id) =>
      messages.filter(row => row.id === id && row.fromId === fromId).flatMap(sentOf)[0],
    async listSent(fromId, page) {
      const all = oldestFirst(db, row => row.fromId === fromId && row.status !== 'canceled');
      const scheduled = all.filter(row => row.status === 'scheduled');
      const rest = all.filter(row => row.status !== 'scheduled').reverse();
      return pageOf([...scheduled, ...rest], page).flatMap(sentOf);
    },
    due: async now =>
      oldestFirst(db, row => row.status === 'scheduled' && row.sendAt <= now).map(row => row.id),
    async claim(id, now, since) {
      const claimed = messages.update(
        row => row.id === id && row.status === 'scheduled' && (row.claimedAt ?? '') < since,
        { claimedAt: now },
      );
      return claimed > 0 ? messages.get(id) : undefined;
    },
    async finish(id, status, athleteIds) {
      messages.update(row => row.id === id, { status });
      drop(row => row.messageId === id && !athleteIds.includes(row.athleteId));
    },
    async cancel(id, now) {
      const message = messages.get(id);
      if (!message || message.claimedAt) {
        return false;
      }
      const sendAt = earlierOf(message.sendAt, now);
      messages.update(row => row.id === id, { status: 'canceled', sendAt });
      drop(row => row.messageId === id);
      return true;
    },
    async dropScheduled(pairs) {
      drop(({ messageId, athleteId }) => {
        const message = messages.get(messageId);
        return (
          message?.status === 'scheduled' &&
          pairs.some(pair => pair.athleteId === athleteId && pair.supervisorId === message.fromId)
        );
      });
    },
    async removeUnaddressed(createdBefore) {
      messages.remove(
        ({ id, createdAt }) =>
          createdAt < createdBefore &&
          !recipients.find(row => row.messageId === id && (row.sharedWithParents || !row.dropped)),
      );
    },
  };
}
