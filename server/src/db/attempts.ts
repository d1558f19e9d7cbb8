import { sql } from 'kysely';
import type { AttemptRepository } from '../store/attempts';
import type { Db } from './connection';

export const attemptRepository = (db: Db): AttemptRepository => ({
  count(key, now, resetsAt) {
    const over = sql`attempts.resets_at <= ${now}`;
    return db
      .insertInto('attempts')
      .values({ key, count: 1, resetsAt })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${over} then 1 else attempts.count + 1 end`,
          resetsAt: sql`case when ${over} then excluded.resets_at else attempts.resets_at end`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  },
  async refund(key) {
    await db
      .updateTable('attempts')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('key', '=', key)
      .execute();
  },
  async removeExpired(now) {
    await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
  },
});
