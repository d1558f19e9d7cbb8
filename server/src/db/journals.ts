import { emptyRecord } from '@topoff/core/progress/day';
import type { DayRecord } from '@topoff/core/schemas/day';
import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import { sql } from 'kysely';
import type { JournalDay, JournalHead, JournalRepository, JournalSpan } from '../store/journals';
import { hasParentSql } from './access';
import { prepared, type Db } from './connection';
import { SPANS } from './days';
import { logOf, type LogPair } from './logs';
import { BASES_IN_SPAN, readTotals } from './totals';
import { WORKOUT_JSON } from './workouts';

interface RecordRow extends Omit<DayRecord, 'foodLogs' | 'drinkLogs'> {
  logs: LogPair<FoodLog | DrinkLog>[] | null;
}

function recordOf({ logs: pairs, ...rest }: RecordRow): DayRecord {
  const logs = pairs?.map(logOf) ?? [];
  return {
    foodLogs: logs.filter(log => 'slot' in log),
    drinkLogs: logs.filter(log => 'waterMl' in log),
    ...rest,
  };
}

/** A `RecordRow`, from the athlete_days row `d`. */
const RECORD_JSON = `json_build_object(
  'date', d.date, 'wakeTime', d.wake_time, 'swaps', d.swaps,
  'assignment', case when d.assigned_meals is not null then json_build_object(
    'meals', d.assigned_meals, 'assignedBy', d.assigned_by,
    'assignedByName', (select display_name from users where id = d.assigned_by)) end,
  'workouts', (
    select coalesce(json_agg(${WORKOUT_JSON} order by start_time, id), '[]')
    from workouts w where athlete_id = d.athlete_id and date = d.date and not deleted),
  'logs', (
    select json_agg(json_build_array(entry, logged_by) order by logged_at, id collate "C")
    from logs where athlete_id = d.athlete_id and date = d.date))`;

const selectDay = prepared<Omit<JournalDay, 'record'> & { record: RecordRow | null }>(`
  select basis,
    (select ${RECORD_JSON} from athlete_days d where athlete_id = $1 and date = $2) as record,
    (select json_build_object('stamp', stamp, 'plan', plan)
     from day_plans where athlete_id = $1 and date = $2) as stored,
    exists (
      select from workouts where athlete_id = $1 and date = $2 + 1 and game and not deleted
    ) as game_tomorrow
  from plan_bases where athlete_id = $1 and from_date <= $2 order by from_date desc limit 1`);

const upsertPlan = prepared(`
  insert into day_plans (athlete_id, date, stamp, plan)
  select user_id, $2, $3, $4 from athletes where user_id = $1 for key share
  on conflict (athlete_id, date) do update set stamp = excluded.stamp, plan = excluded.plan`);

const selectRecords = prepared<JournalSpan<RecordRow>>(`
  select span.athlete_id, ${BASES_IN_SPAN} as bases, (
    select coalesce(json_agg(${RECORD_JSON} order by date), '[]') from athlete_days d
    where athlete_id = span.athlete_id and date between span.from_date and span.to_date) as days
  from ${SPANS} join athletes on user_id = span.athlete_id`);

const selectRecordsOn = prepared<{ record: RecordRow }>(`
  select ${RECORD_JSON} as record from athlete_days d
  where athlete_id = $1 and date = any($2) order by date desc`);

const selectLastLogTimes = prepared<{ athleteId: string; lastLogAt: string }>(`
  select athlete_id, logged_at as last_log_at from unnest($1::text[]) wanted, lateral (
    select athlete_id, logged_at from logs where athlete_id = wanted and logged_at is not null
    order by logged_at desc limit 1) latest`);

const selectHeads = prepared<JournalHead>(`
  select user_id as athlete_id, epoch, athletes.rev, file_rev, display_name, birth_date, time_zone,
    ${hasParentSql('user_id')} as has_parent, email is null as managed
  from athletes join users on users.id = user_id
  where user_id = any($1::text || array(
    select athlete_id from links where supervisor_id = $1 and kind = 'parent' and status = 'active'))
  order by user_id`);

export const journalRepository = (db: Db): JournalRepository => ({
  async day({ athleteId, date }) {
    const [row] = await selectDay(db, athleteId, date);
    return row && { ...row, record: row.record ? recordOf(row.record) : emptyRecord(date) };
  },
  async savePlan({ stamp, plan }) {
    await upsertPlan(db, plan.athleteId, plan.date, stamp, JSON.stringify(plan));
  },
  async records(spans) {
    const rows = await selectRecords(db, JSON.stringify(spans));
    return rows.map(row => ({ ...row, days: row.days.map(recordOf) }));
  },
  recordsOn: async (athleteId, dates) =>
    (await selectRecordsOn(db, athleteId, dates)).map(row => recordOf(row.record)),
  totals: spans => readTotals(db, spans),
  lastLogTimes: athleteIds => selectLastLogTimes(db, athleteIds),
  headsKeptBy: userId => selectHeads(db, userId),
  async renewEpochs() {
    await sql`update athletes set epoch = default`.execute(db);
  },
});
