import type { Billing, BillingBackend } from '../services/adapters/billing';

/** No store is connected. Entitlements belong to the account, so they survive a reinstall. */
export function createBilling(backend: BillingBackend): Billing {
  return {
    listProducts: () => backend.products(),
    purchase: async () => 'unavailable',
    restore: () => backend.entitlements(),
    entitlements: () => backend.entitlements(),
  };
}
