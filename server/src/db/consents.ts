import { sql } from 'kysely';
import type { ConsentRepository } from '../store/consents';
import type { Db } from './connection';

export const consentRepository = (db: Db): ConsentRepository => ({
  async beginWait(wait) {
    await db
      .insertInto('consentWaits')
      .values(wait)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  },
  findWait: athleteId =>
    db.selectFrom('consentWaits').selectAll().where('athleteId', '=', athleteId).executeTakeFirst(),
  async endWait(athleteId) {
    await db.deleteFrom('consentWaits').where('athleteId', '=', athleteId).execute();
  },
  async overdue(now) {
    const rows = await db
      .selectFrom('consentWaits')
      .select('athleteId')
      .where('erasesAt', '<=', now)
      .execute();
    return rows.map(row => row.athleteId);
  },
  async namingGuardian(email) {
    const rows = await db
      .selectFrom('athletes')
      .select('userId')
      .where(sql`profile ->> 'guardianEmail'`, '=', email)
      .execute();
    return rows.map(row => row.userId);
  },
});
