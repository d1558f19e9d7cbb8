import type { CodeRepository } from '../store/codes';
import { anyOf, type Db } from './connection';

export const codeRepository = (db: Db): CodeRepository => ({
  async add(record) {
    const added = await db
      .insertInto('codes')
      .values(record)
      .onConflict(conflict => conflict.doNothing())
      .returning('code')
      .execute();
    return added.length > 0;
  },
  find: code => db.selectFrom('codes').selectAll().where('code', '=', code).executeTakeFirst(),
  of: (purpose, holder, ids) =>
    db
      .selectFrom('codes')
      .selectAll()
      .where('purpose', '=', purpose)
      .where(holder, '=', anyOf(ids))
      .execute(),
  async take(code) {
    const taken = await db.deleteFrom('codes').where('code', '=', code).returning('code').execute();
    return taken.length > 0;
  },
  async removeOf(purpose, holder, id) {
    await db.deleteFrom('codes').where('purpose', '=', purpose).where(holder, '=', id).execute();
  },
  async removeExpired(now) {
    await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
  },
});
