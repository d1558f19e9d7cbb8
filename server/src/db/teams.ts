import type { TeamRecord } from '@topoff/core/links/records';
import { sql } from 'kysely';
import type { TeamRepository } from '../store/teams';
import { prepared, type Db } from './connection';

const LISTS = {
  staffIds: { table: 'team_staff', column: 'user_id' },
  memberIds: { table: 'team_members', column: 'athlete_id' },
  applicantIds: { table: 'team_applicants', column: 'athlete_id' },
};

const teamsAmong = (ids: string) =>
  prepared<TeamRecord>(`
    select id, name, owner_id,
      array(select user_id from team_staff where team_id = id order by 1) as staff_ids,
      array(select athlete_id from team_members where team_id = id order by 1) as member_ids,
      array(select athlete_id from team_applicants where team_id = id order by 1) as applicant_ids
    from teams where id in (${ids}) order by created_at, id`);

const selectById = teamsAmong('$1');
const selectOfStaff = teamsAmong('select team_id from team_staff where user_id = $1');
const selectOfAthletes = teamsAmong(`
  select team_id from team_members where athlete_id = any($1)
  union select team_id from team_applicants where athlete_id = any($1)`);

const lockTeams = prepared('select from teams where id = any($1) order by id for no key update');

export const teamRepository = (db: Db): TeamRepository => ({
  async lock(ids) {
    await lockTeams(db, ids);
  },
  find: async id => (await selectById(db, id))[0],
  ofStaff: userId => selectOfStaff(db, userId),
  ofAthletes: athleteIds => selectOfAthletes(db, athleteIds),
  async add(team) {
    const added = await db
      .with('team', query =>
        query
          .insertInto('teams')
          .values(team)
          .onConflict(conflict => conflict.doNothing())
          .returning(['id', 'ownerId']),
      )
      .insertInto('teamStaff')
      .columns(['teamId', 'userId'])
      .expression(query => query.selectFrom('team').selectAll())
      .returning('teamId')
      .execute();
    return added.length > 0;
  },
  async update(id, patch) {
    await db.updateTable('teams').set(patch).where('id', '=', id).execute();
  },
  async remove(id) {
    await db.deleteFrom('teams').where('id', '=', id).execute();
  },
  async enlist(id, list, userId) {
    const table = sql.table(LISTS[list].table);
    await sql`insert into ${table} values (${id}, ${userId}) on conflict do nothing`.execute(db);
  },
  async strike(id, list, userIds) {
    const { table, column } = LISTS[list];
    await sql`
      delete from ${sql.table(table)} where team_id = ${id} and ${sql.ref(column)} = any(${userIds})
    `.execute(db);
  },
});
