import { useQuery } from '@tanstack/react-query';
import { listEntitlements, listProducts, redeemReceipt } from '@topoff/core/api/billing';
import { entitlementSchema, productSchema } from '@topoff/core/schemas/billing';
import { useMemo } from 'react';
import { z } from 'zod';
import { useAdapters } from './DataProvider';
import { useAccount } from './useAccount';

const shelfSchema = z.object({
  products: productSchema.array(),
  entitlements: entitlementSchema.array(),
});

/** What the Store sells and what the user holds. A change ends once the open screens show it. */
export function useBilling() {
  const { createBilling } = useAdapters();
  const { api, queries, sync, userId } = useAccount();
  const billing = useMemo(
    () =>
      createBilling({
        userId,
        products: async () => (await api(listProducts)).items,
        entitlements: async () => (await api(listEntitlements)).items,
        redeem: async receipt => (await api(redeemReceipt, { body: { receipt } })).items,
      }),
    [createBilling, api, userId],
  );

  const shelf = useQuery(
    {
      queryKey: [null, 'billing'],
      meta: { schema: shelfSchema },
      async queryFn() {
        const [products, entitlements] = await Promise.all([
          billing.listProducts(),
          billing.entitlements(),
        ]);
        return { products, entitlements };
      },
    },
    queries.client,
  );

  return {
    shelf,
    async purchase(productId: string) {
      const outcome = await billing.purchase(productId);
      if (outcome === 'purchased') await sync.refresh();
      return outcome;
    },
    /** Resolves to whether an active purchase was found. */
    async restore() {
      const entitlements = await billing.restore();
      await sync.refresh();
      return entitlements.some(({ active }) => active);
    },
  };
}
