import { sql } from 'kysely';
import type { TeamWorkout, TeamWorkoutRepository } from '../store/teamWorkouts';
import { anyOf, prepared, type Db } from './connection';

const SELECT = `
  select team_id, id, series_id, date, start_time, duration_min, type, intensity, game, created_by,
    array(
      select athlete_id from team_excuses
      where team_id = team_workouts.team_id and workout_id = id order by 1) as excused_ids
  from team_workouts where not deleted`;

const selectOne = prepared<TeamWorkout>(`${SELECT} and team_id = $1 and id = $2`);

const selectFrom = prepared<TeamWorkout>(`
  select workout.* from unnest($1::text[], $2::date[]) as start (team, first_date), lateral (
    ${SELECT} and team_id = team and date >= first_date order by date, start_time limit $3
  ) workout
  order by date, start_time`);

export const teamWorkoutRepository = (db: Db): TeamWorkoutRepository => ({
  find: async (teamId, id) => (await selectOne(db, teamId, id))[0],
  from: (starts, limit) =>
    selectFrom(
      db,
      starts.map(start => start.teamId),
      starts.map(start => start.date),
      limit ?? null,
    ),
  async hasHad(teamId, id) {
    const found = await db
      .selectFrom('teamWorkouts')
      .select('id')
      .where('teamId', '=', teamId)
      .where(where => where.or({ id, seriesId: id }))
      .limit(1)
      .execute();
    return found.length > 0;
  },
  async save(workouts) {
    await sql`
      insert into team_workouts
        (team_id, id, series_id, date, start_time, duration_min, type, intensity, game, created_by)
      select * from json_to_recordset(${JSON.stringify(workouts)}) as workout (
        "teamId" text, id text, "seriesId" text, date date, "startTime" text,
        "durationMin" integer, type text, intensity text, game boolean, "createdBy" text)
      on conflict (team_id, id) do update set date = excluded.date,
        start_time = excluded.start_time, duration_min = excluded.duration_min,
        type = excluded.type, intensity = excluded.intensity, game = excluded.game, deleted = false
    `.execute(db);
  },
  async remove(teamId, ids) {
    await db
      .updateTable('teamWorkouts')
      .set({ deleted: true })
      .where('teamId', '=', teamId)
      .where('id', '=', anyOf(ids))
      .execute();
  },
  async setExcused(teamId, workoutId, athleteId, excused) {
    const excuse = { teamId, workoutId, athleteId };
    const statement = excused
      ? db
          .insertInto('teamExcuses')
          .values(excuse)
          .onConflict(conflict => conflict.doNothing())
      : db.deleteFrom('teamExcuses').where(where => where.and(excuse));
    await statement.execute();
  },
});
