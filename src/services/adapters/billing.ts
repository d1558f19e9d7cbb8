import type { Entitlement, Product } from '@topoff/core/schemas/billing';

export type PurchaseOutcome = 'purchased' | 'canceled' | 'refused' | 'unavailable';

export interface Billing {
  listProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement[]>;
  entitlements(): Promise<Entitlement[]>;
}

/** What the Topoff server does for a Billing adapter, as the signed-in user. */
export interface BillingBackend {
  userId: string;
  products(): Promise<Product[]>;
  entitlements(): Promise<Entitlement[]>;
  redeem(receipt: string): Promise<Entitlement[]>;
}
