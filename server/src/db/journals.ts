import { emptyRecord } from '@topoff/core/progress/day';
import type { DayRecord } from '@topoff/core/schemas/day';
import { sql } from 'kysely';
import { jsonList } from '../jsonText';
import type {
  JournalDay,
  JournalHead,
  JournalOutline,
  JournalRepository,
  JournalSpan,
  StoredPlan,
} from '../store/journals';
import { hasParentSql } from './access';
import { instantSql, prepared, type Db } from './connection';
import { SPANS } from './days';
import { gathered } from './gathered';
import { LOG_TUPLE, logOf, type LogTuple } from './logRows';
import { BASES_IN_SPAN, totalsReaderOn } from './totals';
import { WORKOUT_JSON } from './workouts';

interface RecordRow extends Omit<DayRecord, 'foodLogs' | 'drinkLogs'> {
  logs: LogTuple[] | null;
}

function recordOf(athleteId: string, row: RecordRow): DayRecord {
  const { date, wakeTime, workouts, assignment, swaps } = row;
  const logs = row.logs?.map(tuple => logOf({ athleteId, date }, tuple)) ?? [];
  const foodLogs = logs.filter(log => 'slot' in log);
  const drinkLogs = logs.filter(log => 'waterMl' in log);
  return { date, wakeTime, workouts, foodLogs, drinkLogs, assignment, swaps };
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
    select json_agg(${LOG_TUPLE} order by logged_at, id collate "C")
    from logs where athlete_id = d.athlete_id and date = d.date))`;

interface DayRow {
  basis: JournalDay['basis'] | null;
  record: RecordRow | null;
  gameTomorrow: boolean;
  stamp: string | null;
  plan: StoredPlan['plan'] | null;
}

const ON_THE_DAY = 'athlete_id = asked.athlete_id and date = asked.date';

const selectDays = prepared<DayRow>(`
  select stamp, plan::text,
    (select basis from plan_bases where athlete_id = asked.athlete_id and from_date <= asked.date
     order by from_date desc limit 1),
    (select ${RECORD_JSON} from athlete_days d where ${ON_THE_DAY}) as record,
    (select count(*) > 0 from workouts
     where athlete_id = asked.athlete_id and date = asked.date + 1 and game and not deleted)
      as game_tomorrow
  from rows from (json_to_recordset($1) as ("athleteId" text, date date))
    with ordinality asked(athlete_id, date, place)
  left join lateral (select * from day_plans where ${ON_THE_DAY} limit 1) stored on true
  order by place`);

// A plan that is passed over, or lost in a crash, is simply worked out again. So this waits neither
// for an athlete who is being erased nor for the disk. Key order keeps batches from deadlocking.
const upsertPlans = prepared(`
  insert into day_plans (athlete_id, date, stamp, plan)
  select distinct on (athlete_id, date) given.*
  from rows from (unnest($1::text[]), unnest($2::date[]), unnest($3::text[]), json_array_elements($4))
    given(athlete_id, date, stamp, plan),
    lateral (select from athletes where user_id = athlete_id for key share skip locked) athlete,
    set_config('synchronous_commit', 'off', true)
  order by athlete_id, date
  on conflict (athlete_id, date) do update set stamp = excluded.stamp, plan = excluded.plan`);

const selectRecords = prepared<JournalSpan<RecordRow>>(`
  select span.athlete_id, ${BASES_IN_SPAN} as bases, (
    select coalesce(json_agg(${RECORD_JSON} order by date), '[]') from athlete_days d
    where athlete_id = span.athlete_id and date between span.from_date and span.to_date) as days
  from ${SPANS} join athletes on user_id = span.athlete_id`);

const selectRecordsOn = prepared<{ record: RecordRow }>(`
  select ${RECORD_JSON} as record from athlete_days d
  where athlete_id = $1 and date = any($2) order by date desc`);

const selectOutlines = prepared<{ outline: JournalOutline }>(`
  select json_build_object(
    'athleteId', user_id, 'timeZone', time_zone, 'birthDate', birth_date, 'sport', profile -> 'sport',
    'lastLogAt', (select ${instantSql('max(logged_at)')} from logs where athlete_id = user_id)
  ) as outline
  from athletes where user_id = any($1)`);

const selectHeads = prepared<JournalHead>(`
  select user_id as athlete_id, epoch, athletes.rev, file_rev, display_name, birth_date, time_zone,
    ${hasParentSql('user_id')} as has_parent, email is null as managed
  from athletes join users on users.id = user_id
  where user_id = any($1::text || array(
    select athlete_id from links where supervisor_id = $1 and kind = 'parent' and status = 'active'))
  order by user_id`);

function dayReaderOn(db: Db): JournalRepository['day'] {
  const readRow = gathered(days => selectDays(db, JSON.stringify(days)));
  return async ({ athleteId, date }) => {
    const row = await readRow({ athleteId, date });
    const { basis, gameTomorrow, stamp, plan } = row;
    if (!basis) {
      return undefined;
    }
    const record = row.record ? recordOf(athleteId, row.record) : emptyRecord(date);
    return { basis, record, gameTomorrow, stored: stamp && plan ? { stamp, plan } : null };
  };
}

export const journalRepository = (db: Db): JournalRepository => ({
  day: dayReaderOn(db),
  async savePlans(plans) {
    await upsertPlans(
      db,
      plans.map(({ athleteId }) => athleteId),
      plans.map(({ date }) => date),
      plans.map(({ stamp }) => stamp),
      jsonList(plans.map(({ plan }) => plan)),
    );
  },
  async records(spans) {
    const rows = await selectRecords(db, JSON.stringify(spans));
    return rows.map(row => ({ ...row, days: row.days.map(day => recordOf(row.athleteId, day)) }));
  },
  recordsOn: async (athleteId, dates) =>
    (await selectRecordsOn(db, athleteId, dates)).map(row => recordOf(athleteId, row.record)),
  totals: totalsReaderOn(db),
  outlines: async athleteIds => (await selectOutlines(db, athleteIds)).map(row => row.outline),
  headsKeptBy: userId => selectHeads(db, userId),
  async renewEpochs() {
    await sql`update athletes set epoch = default`.execute(db);
  },
});
