import { sql } from 'kysely';
import type { AthleteRecord, AthleteRepository } from '../store/athletes';
import { hasParentSql } from './access';
import { prepared, type Db } from './connection';

const FILE_CHANGED = { rev: sql<number>`athletes.rev + 1`, fileRev: sql<number>`athletes.rev + 1` };

export const lockAthletes = prepared(
  'select from athletes where user_id = any($1) order by user_id for no key update',
);

const selectAthletes = prepared<AthleteRecord>(`
  select user_id, users.display_name, users.email, profile,
    ${hasParentSql('user_id')} as has_parent,
    basis -> 'sweatMlPerHour' as sweat_ml_per_hour,
    basis -> 'adjustments' as adjustments,
    case when adjusted_on is not null
      then json_build_object('name', adjuster.display_name, 'on', adjusted_on) end as adjusted_by
  from athletes
  join users on users.id = user_id
  left join users adjuster on adjuster.id = adjusted_by
  left join lateral (
    select basis from plan_bases where athlete_id = user_id order by from_date desc limit 1
  ) newest on true
  where user_id = any($1)`);

export async function touchFiles(db: Db, ids: readonly string[]): Promise<void> {
  await db
    .updateTable('athletes')
    .set(FILE_CHANGED)
    .where('userId', '=', sql<string>`any(${ids})`)
    .execute();
}

export const athleteRepository = (db: Db): AthleteRepository => ({
  async lock(ids) {
    await lockAthletes(db, ids);
  },
  findMany: ids => selectAthletes(db, ids),
  async saveProfile(userId, profile) {
    const { birthDate, timeZone } = profile;
    const columns = { birthDate, timeZone, profile: JSON.stringify(profile) };
    await db
      .insertInto('athletes')
      .values({ userId, ...columns })
      .onConflict(conflict =>
        conflict.column('userId').doUpdateSet({ ...columns, ...FILE_CHANGED }),
      )
      .execute();
  },
  async setAdjuster(id, adjuster) {
    await db
      .updateTable('athletes')
      .set({
        adjustedBy: adjuster?.userId ?? null,
        adjustedOn: adjuster?.on ?? null,
        ...FILE_CHANGED,
      })
      .where('userId', '=', id)
      .execute();
  },
  async bases(id) {
    const rows = await db
      .selectFrom('planBases')
      .select('basis')
      .where('athleteId', '=', id)
      .orderBy('fromDate')
      .execute();
    return rows.map(row => row.basis);
  },
  async saveBases(athleteId, bases) {
    if (bases.length === 0) {
      return;
    }
    await db
      .insertInto('planBases')
      .values(
        bases.map(basis => ({ athleteId, fromDate: basis.from, basis: JSON.stringify(basis) })),
      )
      .onConflict(conflict =>
        conflict.columns(['athleteId', 'fromDate']).doUpdateSet({ basis: sql`excluded.basis` }),
      )
      .execute();
    await touchFiles(db, [athleteId]);
  },
});
