import { listEntitlements, listProducts, redeemReceipt } from '@topoff/core/api/billing';
import { PRODUCTS } from '@topoff/core/staff/products';
import type { Api } from '../http/mount';
import { readEntitlements, redeem } from '../services/billing';

export function billingRoutes({ mount, context }: Api): void {
  mount(listProducts, async () => ({ items: PRODUCTS }));
  mount(listEntitlements, ({ actor }) => readEntitlements(context, actor.id));
  mount(redeemReceipt, async ({ actor, body }) => {
    await redeem(context, actor.id, body.receipt);
    return readEntitlements(context, actor.id);
  });
}
