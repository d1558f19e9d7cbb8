import type { ResetRecord, ResetRepository } from '../../server/src/store/resets';
import type { MemoryDatabase, TableSpec } from './database';
import { USERS } from './users';

const RESETS: TableSpec<ResetRecord> = {
  key: reset => reset.userId,
  references: { userId: [USERS, 'cascade'] },
};

export function resetRepository(db: MemoryDatabase): ResetRepository {
  const resets = db.table(RESETS);
  return {
    save: async reset => resets.put(reset),
    take: async (userId, codeHash, now) =>
      resets.remove(
        row => row.userId === userId && row.codeHash === codeHash && row.expiresAt > now,
      ).length > 0,
    async remove(userId) {
      resets.remove(row => row.userId === userId);
    },
  };
}
