import type { ReplayRepository } from '../../server/src/store/replays';
import { ATHLETES } from './athletes';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';

const MARKS: TableSpec<{ athleteId: string; mark: string }> = {
  key: row => keyOf(row.athleteId, row.mark),
  references: { athleteId: [ATHLETES, 'cascade'] },
};

const pairs = (athleteIds: readonly string[], marks: readonly string[]) =>
  athleteIds.flatMap(athleteId => marks.map(mark => ({ athleteId, mark })));

export function replayRepository(db: MemoryDatabase): ReplayRepository {
  const table = db.table(MARKS);
  return {
    async add(athleteIds, marks) {
      const added = pairs(athleteIds, marks).filter(row => !table.get(MARKS.key(row)));
      added.forEach(row => table.put(row));
      return added.length;
    },
    find: async (athleteIds, marks) =>
      pairs(athleteIds, marks).filter(row => table.get(MARKS.key(row))),
  };
}
