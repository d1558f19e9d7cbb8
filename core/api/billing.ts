import { entitlementsSchema, productSchema, receiptInputSchema } from '../schemas/billing';
import { listOf } from '../schemas/fields';
import { defineRoute } from './route';

export const listProducts = defineRoute({
  method: 'GET',
  path: '/v1/store/products',
  summary: 'List what the Store sells',
  action: 'useOwnAccount',
  reply: listOf(productSchema),
});

export const listEntitlements = defineRoute({
  method: 'GET',
  path: '/v1/store/entitlements',
  summary: "List the user's entitlements, and where the team features are unlocked",
  action: 'useOwnAccount',
  reply: entitlementsSchema,
});

export const redeemReceipt = defineRoute({
  method: 'POST',
  path: '/v1/store/receipts',
  summary: 'Turn a signed receipt into an entitlement',
  action: 'useOwnAccount',
  body: receiptInputSchema,
  reply: entitlementsSchema,
});
