import type { AthleteDay } from '../../server/src/store/days';
import type { LogKind, LogRepository, LogsByKind } from '../../server/src/store/logs';
import { ATHLETES } from './athletes';
import { keyOf, type MemoryDatabase } from './database';
import { touchDay } from './days';
import { byText, isInSpan, LOGS, type LogRow } from './journalTables';

const logOf = ({ entry, loggedBy }: LogRow) => entry && { ...entry, loggedBy };

/** In the order in which they were logged. */
export const logsOf = (db: MemoryDatabase, athleteId: string) =>
  db
    .table(LOGS)
    .inGroup(athleteId)
    .flatMap(row => logOf(row) ?? [])
    .sort(byText(log => log.loggedAt + log.id));

export function logRepository(db: MemoryDatabase): LogRepository {
  const table = db.table(LOGS);
  const countOn = ({ athleteId, date }: AthleteDay) =>
    table.inGroup(athleteId).filter(row => row.entry?.date === date).length;

  function write(kind: LogKind, athleteId: string, id: string, log: LogRow['entry']): void {
    const before = table.get(keyOf(athleteId, kind, id))?.entry;
    table.put({
      athleteId,
      kind,
      id,
      loggedBy: log?.loggedBy ?? null,
      entry: log && { ...log, loggedBy: null },
    });
    [before, log].forEach(day => day && touchDay(db, day));
  }

  return {
    async add(kind, log, maxPerDay) {
      const { athleteId, id } = log;
      if (
        table.get(keyOf(athleteId, kind, id)) ||
        countOn(log) >= maxPerDay ||
        !db.table(ATHLETES).get(athleteId)
      ) {
        return false;
      }
      write(kind, athleteId, id, log);
      return true;
    },
    async find(kind, athleteId, id) {
      const row = table.get(keyOf(athleteId, kind, id));
      return row && (logOf(row) as LogsByKind[typeof kind] | null);
    },
    async replace(kind, log) {
      if (table.get(keyOf(log.athleteId, kind, log.id))?.entry) {
        write(kind, log.athleteId, log.id, log);
      }
    },
    remove: async (kind, athleteId, id) => write(kind, athleteId, id, null),
    countOn: async day => countOn(day),
    countIn: async spans =>
      table.filter(({ entry }) => entry && spans.some(span => isInSpan(span, entry))).length,
  };
}
