import type { SessionRecord, SessionRepository } from '../../server/src/store/sessions';
import type { MemoryDatabase, TableSpec } from './database';
import { USERS } from './users';

export const SESSIONS: TableSpec<SessionRecord> = {
  key: session => session.tokenHash,
  references: { userId: [USERS, 'cascade'] },
};

export function sessionRepository(db: MemoryDatabase): SessionRepository {
  const sessions = db.table(SESSIONS);
  return {
    add: async session => sessions.put(session),
    async extend(tokenHash, expiresAt) {
      sessions.update(session => session.tokenHash === tokenHash, { expiresAt });
    },
    async remove(tokenHash) {
      sessions.remove(session => session.tokenHash === tokenHash);
    },
    async removeAllOf(userId, exceptTokenHash) {
      sessions.remove(
        session => session.userId === userId && session.tokenHash !== exceptTokenHash,
      );
    },
    async removeExpired(now) {
      sessions.remove(session => session.expiresAt <= now);
    },
  };
}
