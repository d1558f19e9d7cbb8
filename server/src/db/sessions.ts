import type { SessionRepository } from '../store/sessions';
import type { Db } from './connection';

export const sessionRepository = (db: Db): SessionRepository => ({
  async add(session) {
    await db.insertInto('sessions').values(session).execute();
  },
  async extend(tokenHash, expiresAt) {
    await db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  },
  async remove(tokenHash) {
    await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  },
  async removeAllOf(userId, exceptTokenHash = '') {
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '<>', exceptTokenHash)
      .execute();
  },
  async removeExpired(now) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  },
});
