import { generateKeyPairSync } from 'node:crypto';
import { idSchema } from '@topoff/core/schemas/fields';
import { PRODUCTS } from '@topoff/core/staff/products';
import { addMonths } from 'date-fns/addMonths';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../server/src/clock';
import { RECEIPT } from '../../server/src/services/billing';

export const purchaseSchema = z.object({ userId: idSchema, productId: idSchema });

/** Stands in for an app store. Its key is made anew at each start, so no other server can trust it. */
export function createReceiptIssuer(clock: Clock) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: RECEIPT.curve });

  function issue({ userId, productId }: z.infer<typeof purchaseSchema>): Promise<string> {
    const period = PRODUCTS.find(product => product.id === productId)?.period;
    return new SignJWT({ productId })
      .setProtectedHeader({ alg: RECEIPT.algorithm })
      .setAudience(RECEIPT.audience)
      .setSubject(userId)
      .setExpirationTime(addMonths(clock.now(), period === 'year' ? 12 : 1))
      .sign(privateKey);
  }
  return { publicKey, issue };
}
