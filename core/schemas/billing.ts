import { z } from 'zod';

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
