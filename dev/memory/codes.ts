import type { CodeRecord } from '@topoff/core/links/codes';
import type { CodeRepository } from '../../server/src/store/codes';
import type { MemoryDatabase, TableSpec } from './database';
import { TEAMS } from './linkTables';
import { USERS } from './users';

const CODES: TableSpec<CodeRecord> = {
  key: row => row.code,
  references: {
    issuerId: [USERS, 'cascade'],
    athleteId: [USERS, 'cascade'],
    teamId: [TEAMS, 'cascade'],
  },
};

export function codeRepository(db: MemoryDatabase): CodeRepository {
  const codes = db.table(CODES);
  return {
    async add(record) {
      if (codes.get(record.code)) {
        return false;
      }
      codes.put(record);
      return true;
    },
    find: async code => codes.get(code),
    of: async (purpose, holder, ids) =>
      codes.filter(row => row.purpose === purpose && ids.some(id => row[holder] === id)),
    take: async code => codes.remove(row => row.code === code).length > 0,
    async removeOf(purpose, holder, id) {
      codes.remove(row => row.purpose === purpose && row[holder] === id);
    },
    async removeExpired(now) {
      codes.remove(row => row.expiresAt <= now);
    },
  };
}
