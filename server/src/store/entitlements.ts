import type { Entitlement } from '@topoff/core/schemas/billing';

/** With a null `expiresAt` it never lapses. */
export type EntitlementRecord = Omit<Entitlement, 'active'>;

export interface EntitlementRepository {
  /** Of two for one user and product, the longer-lasting is kept. */
  extend(entitlement: EntitlementRecord): Promise<void>;
  /** In order of product. */
  list(userId: string, now: string): Promise<Entitlement[]>;
  entitledAmong(userIds: readonly string[], now: string): Promise<string[]>;
}
