import { sql } from 'kysely';
import type { AthleteDay, DayRepository } from '../store/days';
import { lockAthletes, touchFiles } from './athletes';
import { prepared, type Db } from './connection';

/** The table `span`, from a JSON array in $1, with each one's `place` in that array. */
export const SPANS = `rows from (json_to_recordset($1) as ("athleteId" text, "from" date, "to" date))
  with ordinality span(athlete_id, from_date, to_date, place)`;

const BUMP_CHANGED = `
  bumped as (
    update athletes set rev = rev + 1
    where user_id = any(array(select athlete_id from changed)) returning user_id, rev)`;

/** Ends a statement that has a `changed(athlete_id, date)` among its WITH queries. */
export const TOUCH_CHANGED = `${BUMP_CHANGED}
  insert into athlete_days (athlete_id, date, rev)
  select distinct athlete_id, date, rev from changed join bumped on user_id = athlete_id
  on conflict (athlete_id, date) do update set rev = excluded.rev`;

const touchDays = prepared(`
  with changed(athlete_id, date) as (select * from unnest($1::text[], $2::date[])), ${TOUCH_CHANGED}`);

const upsertChoices = prepared(`
  with changed(athlete_id) as (values ($1)), ${BUMP_CHANGED}
  insert into athlete_days (athlete_id, date, rev, wake_time, swaps)
  select user_id, $2, rev, $3, $4 from bumped
  on conflict (athlete_id, date) do update
  set rev = excluded.rev, wake_time = excluded.wake_time, swaps = excluded.swaps`);

const upsertAssignments = prepared(`
  with changed(athlete_id, date, meals, assigned_by) as (
    select * from json_to_recordset($1) as given("athleteId" text, date date, meals json, "assignedBy" text)
  ), ${BUMP_CHANGED}
  insert into athlete_days (athlete_id, date, rev, assigned_meals, assigned_by)
  select athlete_id, date, rev, meals, assigned_by from changed join bumped on user_id = athlete_id
  on conflict (athlete_id, date) do update
  set rev = excluded.rev, assigned_meals = excluded.assigned_meals, assigned_by = excluded.assigned_by`);

const selectChanged = prepared<{ dates: string[] | null }>(`
  select json_agg(date order by date desc) as dates
  from athlete_days where athlete_id = $1 and rev > $2`);

const athleteIdsOf = (rows: readonly { athleteId: string }[]) => [
  ...new Set(rows.map(row => row.athleteId)),
];

async function touch(db: Db, days: readonly AthleteDay[]): Promise<void> {
  await touchDays(
    db,
    days.map(day => day.athleteId),
    days.map(day => day.date),
  );
}

export const dayRepository = (db: Db): DayRepository => ({
  touch: days => touch(db, days),
  async touchTeam(teamId) {
    const { rows: days } = await sql<AthleteDay>`
      select athlete_id, date from workouts where team_id = ${teamId} and not deleted`.execute(db);
    const athleteIds = athleteIdsOf(days);
    await lockAthletes(db, athleteIds);
    await touch(db, days);
    return athleteIds;
  },
  async touchMentionsOf(userId) {
    const { rows: days } = await sql<AthleteDay>`
      select athlete_id, date from workouts
      where created_by = ${userId} and athlete_id <> ${userId} and not deleted
      union select athlete_id, date from logs where logged_by = ${userId}
      union select athlete_id, date from athlete_days where assigned_by = ${userId}`.execute(db);
    const { rows: files } = await sql<{ athleteId: string }>`
      select athlete_id from goals where set_by = ${userId}
      union select user_id from athletes where adjusted_by = ${userId}`.execute(db);
    const athleteIds = athleteIdsOf([...days, ...files]);
    await lockAthletes(db, athleteIds);
    await touch(db, days);
    await touchFiles(db, athleteIdsOf(files));
    return athleteIds;
  },
  async setChoices({ athleteId, date }, { wakeTime, swaps }) {
    await upsertChoices(db, athleteId, date, wakeTime, JSON.stringify(swaps));
  },
  async assign(assignments) {
    await upsertAssignments(db, JSON.stringify(assignments));
  },
  changedSince: async (athleteId, rev) => (await selectChanged(db, athleteId, rev))[0]?.dates ?? [],
});
