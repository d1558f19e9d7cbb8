import { z } from 'zod';
import { listOf, text } from './fields';

export const productSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  period: z.enum(['month', 'year']),
  /** As the app store words it. Null until a store adapter supplies one. */
  price: z.string().nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const entitlementSchema = z.object({
  userId: z.string(),
  productId: z.string(),
  active: z.boolean(),
  expiresAt: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Where the team features are unlocked for a user. */
export const coverageSchema = z.object({
  /** By an entitlement of their own, which holds everywhere. */
  own: z.boolean(),
  /** The shared teams whose owner's entitlement covers them. */
  teamIds: z.array(z.string()),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const entitlementsSchema = listOf(entitlementSchema).extend({ coverage: coverageSchema });
export type Entitlements = z.infer<typeof entitlementsSchema>;

export const receiptInputSchema = z.object({ receipt: text('The receipt', 8000) });
