import type { ResetRepository } from '../store/resets';
import type { Db } from './connection';

export const resetRepository = (db: Db): ResetRepository => ({
  async save(reset) {
    await db
      .insertInto('passwordResets')
      .values(reset)
      .onConflict(conflict => conflict.column('userId').doUpdateSet(reset))
      .execute();
  },
  async take(userId, codeHash, now) {
    const taken = await db
      .deleteFrom('passwordResets')
      .where(where => where.and({ userId, codeHash }))
      .where('expiresAt', '>', now)
      .returning('userId')
      .execute();
    return taken.length > 0;
  },
  async remove(userId) {
    await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  },
});
