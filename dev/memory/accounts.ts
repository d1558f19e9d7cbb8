import type { AccountRepository } from '../../server/src/store/accounts';
import type { MemoryDatabase } from './database';
import { MESSAGES, RECIPIENTS } from './messageTables';
import { USERS } from './users';

export function accountRepository(db: MemoryDatabase): AccountRepository {
  const messages = db.table(MESSAGES);
  const recipientIds = (message: { id: string }) =>
    db
      .table(RECIPIENTS)
      .filter(row => row.messageId === message.id)
      .map(row => row.athleteId);
  return {
    async people(ids) {
      const users = db.table(USERS).filter(user => ids.includes(user.id));
      return new Map(users.map(({ id, displayName, role }) => [id, { id, displayName, role }]));
    },
    recipientsOf: async senderId => [
      ...new Set(messages.filter(message => message.fromId === senderId).flatMap(recipientIds)),
    ],
    async removeMessagesOnlyTo(athleteId) {
      messages.remove(message => recipientIds(message).join() === athleteId);
    },
  };
}
