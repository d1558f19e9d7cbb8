import type { Workout } from '@topoff/core/schemas/workout';
import type { WorkoutRepository } from '../store/workouts';
import { prepared, type Db } from './connection';
import { SPANS, TOUCH_CHANGED } from './days';

/** A `Workout`, from the row `w`. */
export const WORKOUT_JSON = `json_build_object(
  'id', w.id, 'seriesId', w.series_id, 'athleteId', w.athlete_id, 'date', w.date,
  'startTime', w.start_time, 'durationMin', w.duration_min, 'type', w.type,
  'intensity', w.intensity, 'game', w.game, 'createdBy', w.created_by,
  'teamId', w.team_id, 'teamName', (select name from teams where id = w.team_id))`;

const selectInSpans = prepared<{ workout: Workout }>(`
  select ${WORKOUT_JSON} as workout
  from ${SPANS}, lateral (
    select * from workouts
    where athlete_id = span.athlete_id and date between from_date and to_date and not deleted
    order by date) w
  order by w.date, w.start_time, w.id`);

const selectByIds = prepared<{ workout: Workout; deleted: boolean }>(`
  select ${WORKOUT_JSON} as workout, deleted from workouts w where athlete_id = $1 and id = any($2)`);

// WITH queries all see the table as it was, so `changed` also finds the dates that workouts leave.
const upsertWorkouts = prepared(`
  with given as (
    select * from json_to_recordset($1) as given(
      "athleteId" text, id text, "seriesId" text, "teamId" text, date date, "startTime" text,
      "durationMin" integer, type text, intensity text, game boolean, "createdBy" text)
    where exists (select from athletes where user_id = "athleteId")
  ), saved as (
    insert into workouts (
      athlete_id, id, series_id, team_id, date, start_time, duration_min, type, intensity, game, created_by)
    select * from given
    on conflict (athlete_id, id) do update set
      series_id = excluded.series_id, team_id = excluded.team_id, date = excluded.date,
      start_time = excluded.start_time, duration_min = excluded.duration_min, type = excluded.type,
      intensity = excluded.intensity, game = excluded.game, created_by = excluded.created_by,
      deleted = false
    where workouts.deleted or workouts.team_id is not distinct from excluded.team_id
    returning athlete_id, id, date
  ), changed as (
    select athlete_id, date from saved
    union select athlete_id, workouts.date from saved join workouts using (athlete_id, id)
  ), ${TOUCH_CHANGED}`);

const tombstoneWorkouts = prepared(`
  with changed as (
    update workouts set deleted = true
    where (athlete_id, id) in (select * from unnest($1::text[], $2::text[])) and not deleted
    returning athlete_id, date
  ), ${TOUCH_CHANGED}`);

export const workoutRepository = (db: Db): WorkoutRepository => ({
  inSpans: async spans => (await selectInSpans(db, JSON.stringify(spans))).map(row => row.workout),
  findMany: (athleteId, ids) => selectByIds(db, athleteId, ids),
  async save(workouts) {
    await upsertWorkouts(db, JSON.stringify(workouts));
  },
  async remove(workouts) {
    await tombstoneWorkouts(
      db,
      workouts.map(workout => workout.athleteId),
      workouts.map(workout => workout.id),
    );
  },
});
