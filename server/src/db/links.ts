import { sql } from 'kysely';
import type { LinkRepository } from '../store/links';
import { anyOf, type Db } from './connection';

export function linkRepository(db: Db): LinkRepository {
  const all = () => db.selectFrom('links').selectAll().orderBy('createdAt').orderBy('id');
  return {
    find: id => all().where('id', '=', id).executeTakeFirst(),
    ofAthletes: ids => all().where('athleteId', '=', anyOf(ids)).execute(),
    ofSupervisor: id => all().where('supervisorId', '=', id).execute(),
    async save(links) {
      await sql`
        insert into links (id, athlete_id, supervisor_id, kind, status, direct, team_ids, created_at)
        select * from json_to_recordset(${JSON.stringify(links)}) as link (
          id text, "athleteId" text, "supervisorId" text, kind text, status text,
          direct boolean, "teamIds" text[], "createdAt" timestamptz)
        on conflict (id) do update set status = excluded.status, direct = excluded.direct,
          team_ids = excluded.team_ids, created_at = excluded.created_at
      `.execute(db);
    },
    async remove(ids) {
      await db.deleteFrom('links').where('id', '=', anyOf(ids)).execute();
    },
  };
}
