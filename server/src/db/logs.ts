import { waterOf } from '@topoff/core/progress/intake';
import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { LogKind, LogRepository, LogsByKind } from '../store/logs';
import { prepared, type Db } from './connection';
import { SPANS, TOUCH_CHANGED } from './days';

/** The `entry` and `logged_by` columns. */
export type LogPair<Log> = [entry: Log, loggedBy: string | null];

export const logOf = <Log extends FoodLog | DrinkLog>([entry, loggedBy]: LogPair<Log>): Log =>
  loggedBy ? { ...entry, loggedBy } : entry;

// A parent's id goes in `logged_by` alone, where deleting their account clears it.
function valuesOf(kind: LogKind, log: FoodLog | DrinkLog): unknown[] {
  const own = log.loggedBy === log.athleteId;
  return [
    log.athleteId,
    kind,
    log.id,
    log.date,
    'slotKey' in log ? log.slotKey : null,
    log.kcal,
    log.carbG,
    log.proteinG,
    log.fatG,
    waterOf(log),
    log.loggedAt,
    own ? null : log.loggedBy,
    JSON.stringify(own ? log : { ...log, loggedBy: null }),
  ];
}

const KEY = 'athlete_id = $1 and kind = $2 and id = $3';
const COLUMNS =
  'date, slot_key, kcal, carb_g, protein_g, fat_g, water_ml, logged_at, logged_by, entry';
const VALUES = '$4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

// Bumping the rev first takes the athlete's lock, so this needs no transaction around it.
const insertLog = prepared(`
  with bumped as (
    update athletes set rev = rev + 1 where user_id = $1 returning rev
  ), added as (
    insert into logs (athlete_id, kind, id, ${COLUMNS})
    select $1, $2, $3, ${VALUES} from bumped
    where (select count(*) from logs where athlete_id = $1 and date = $4) < $14
    on conflict do nothing returning date
  )
  insert into athlete_days (athlete_id, date, rev) select $1, date, rev from added, bumped
  on conflict (athlete_id, date) do update set rev = excluded.rev returning rev`);

const updateLog = prepared(`
  with edited as (
    update logs set (${COLUMNS}) = (${VALUES})
    where ${KEY} and entry is not null returning athlete_id, date
  ), changed as (
    select * from edited union select athlete_id, date from logs where ${KEY} and entry is not null
  ), ${TOUCH_CHANGED}`);

const tombstoneLog = prepared(`
  with emptied as (
    insert into logs (athlete_id, kind, id) values ($1, $2, $3)
    on conflict (athlete_id, kind, id) do update set (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'null')})
  ), changed as (
    select athlete_id, date from logs where ${KEY} and entry is not null
  ), ${TOUCH_CHANGED}`);

const selectLog = prepared<{ entry: FoodLog | DrinkLog | null; loggedBy: string | null }>(
  `select entry, logged_by from logs where ${KEY}`,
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
    return row?.entry && (logOf([row.entry, row.loggedBy]) as LogsByKind[typeof kind]);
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
