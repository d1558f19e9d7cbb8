import type { EntitlementRecord, EntitlementRepository } from '../../server/src/store/entitlements';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';
import { USERS } from './users';

const ENTITLEMENTS: TableSpec<EntitlementRecord> = {
  key: row => keyOf(row.userId, row.productId),
  references: { userId: [USERS, 'cascade'] },
};

const outlasts = ({ expiresAt }: EntitlementRecord, instant: string | null) =>
  expiresAt === null || (instant !== null && expiresAt > instant);

export function entitlementRepository(db: MemoryDatabase): EntitlementRepository {
  const entitlements = db.table(ENTITLEMENTS);
  return {
    async extend(entitlement) {
      const held = entitlements.get(ENTITLEMENTS.key(entitlement));
      if (!held || !outlasts(held, entitlement.expiresAt)) {
        entitlements.put(entitlement);
      }
    },
    list: async (userId, now) =>
      entitlements
        .filter(row => row.userId === userId)
        .map(row => ({ ...row, active: outlasts(row, now) }))
        .sort((a, b) => a.productId.localeCompare(b.productId)),
    entitledAmong: async (userIds, now) =>
      [...new Set(userIds)].filter(id =>
        entitlements.find(row => row.userId === id && outlasts(row, now)),
      ),
  };
}
