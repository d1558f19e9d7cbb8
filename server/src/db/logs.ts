import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { LogKind, LogRepository, LogsByKind } from '../store/logs';
import { prepared, type Db } from './connection';
import { SPANS, TOUCH_CHANGED } from './days';
import { LOG_COLUMNS, LOG_TUPLE, logOf, type LogTuple } from './logRows';

const valuesOf = (kind: LogKind, log: FoodLog | DrinkLog) => [
  log.athleteId,
  kind,
  log.id,
  ...Object.values(LOG_COLUMNS).map(valueOf => valueOf(log)),
];

const NAMES = Object.keys(LOG_COLUMNS);
const KEY = 'athlete_id = $1 and kind = $2 and id = $3';
const COLUMNS = NAMES.join();
const VALUES = NAMES.map((_, at) => `$${4 + at}`).join();
const MAX_PER_DAY = `$${4 + NAMES.length}`;

// Bumping the rev first takes the athlete's lock, so this needs no transaction around it.
const insertLog = prepared(`
  with bumped as (
    update athletes set rev = rev + 1 where user_id = $1 returning rev
  ), added as (
    insert into logs (athlete_id, kind, id, ${COLUMNS})
    select $1, $2, $3, ${VALUES} from bumped
    where (select count(*) from logs where athlete_id = $1 and date = $4) < ${MAX_PER_DAY}
    on conflict do nothing returning date
  )
  insert into athlete_days (athlete_id, date, rev) select $1, date, rev from added, bumped
  on conflict (athlete_id, date) do update set rev = excluded.rev returning rev`);

const updateLog = prepared(`
  with edited as (
    update logs set (${COLUMNS}) = (${VALUES})
    where ${KEY} and snapshot is not null returning athlete_id, date
  ), changed as (
    select * from edited union select athlete_id, date from logs where ${KEY} and snapshot is not null
  ), ${TOUCH_CHANGED}`);

const tombstoneLog = prepared(`
  with emptied as (
    insert into logs (athlete_id, kind, id) values ($1, $2, $3)
    on conflict (athlete_id, kind, id) do update set (${COLUMNS}) = (${NAMES.map(() => 'null')})
  ), changed as (
    select athlete_id, date from logs where ${KEY} and snapshot is not null
  ), ${TOUCH_CHANGED}`);

const selectLog = prepared<{ date: string | null; log: LogTuple }>(
  `select date, ${LOG_TUPLE} as log from logs where ${KEY}`,
);

const countLogs = prepared<{ count: number }>(
  'select count(*) from logs where athlete_id = $1 and date = $2',
);

const countLogsInSpans = prepared<{ count: number }>(`
  select count(*) from ${SPANS} join logs using (athlete_id)
  where date between span.from_date and span.to_date`);

export const logRepository = (db: Db): LogRepository => ({
  add: async (kind, log, maxPerDay) =>
    (await insertLog(db, ...valuesOf(kind, log), maxPerDay)).length > 0,
  async find(kind, athleteId, id) {
    const [row] = await selectLog(db, athleteId, kind, id);
    if (!row?.date) {
      return row && null;
    }
    return logOf({ athleteId, date: row.date }, row.log) as LogsByKind[typeof kind];
  },
  async replace(kind, log) {
    await updateLog(db, ...valuesOf(kind, log));
  },
  async remove(kind, athleteId, id) {
    await tombstoneLog(db, athleteId, kind, id);
  },
  countOn: async ({ athleteId, date }) => (await countLogs(db, athleteId, date))[0]?.count ?? 0,
  countIn: async spans => (await countLogsInSpans(db, JSON.stringify(spans)))[0]?.count ?? 0,
});
