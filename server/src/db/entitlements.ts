import { sql } from 'kysely';
import type { EntitlementRepository } from '../store/entitlements';
import { anyOf, type Db } from './connection';

const activeAt = (now: string) => sql<boolean>`(expires_at is null or expires_at > ${now})`;

export const entitlementRepository = (db: Db): EntitlementRepository => ({
  async extend(entitlement) {
    await db
      .insertInto('entitlements')
      .values(entitlement)
      .onConflict(conflict =>
        conflict
          .columns(['userId', 'productId'])
          .doUpdateSet({ expiresAt: entitlement.expiresAt })
          .where('entitlements.expiresAt', '<', entitlement.expiresAt ?? 'infinity'),
      )
      .execute();
  },
  list: (userId, now) =>
    db
      .selectFrom('entitlements')
      .selectAll()
      .select(activeAt(now).as('active'))
      .where('userId', '=', userId)
      .orderBy('productId')
      .execute(),
  async entitledAmong(userIds, now) {
    const rows = await db
      .selectFrom('entitlements')
      .select('userId')
      .distinct()
      .where('userId', '=', anyOf(userIds))
      .where(activeAt(now))
      .execute();
    return rows.map(row => row.userId);
  },
});
