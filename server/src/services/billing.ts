import { Refusal } from '@topoff/core/refusal';
import type { Entitlements } from '@topoff/core/schemas/billing';
import { CLUB_PRODUCT_ID, PRODUCTS } from '@topoff/core/staff/products';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Context } from '../context';
import type { EntitlementRecord } from '../store/entitlements';
import type { Repositories, Store } from '../store/store';
import { commit } from './commit';
import { coverageOf } from './entitled';

/** A receipt is a JWT whose `sub` is the buyer, and whose `exp` is the end of the paid period. */
export const RECEIPT = { algorithm: 'ES256', curve: 'prime256v1', audience: 'topoff' };

const claimsSchema = z.object({
  productId: z.enum(PRODUCTS.map(product => product.id)),
  exp: z.number(),
});

const invalidReceipt = () =>
  new Refusal(400, 'receipt_invalid', "That receipt isn't valid for this account.");

async function entitlementIn(
  { receiptKey, clock }: Context,
  userId: string,
  receipt: string,
): Promise<EntitlementRecord> {
  if (!receiptKey) {
    throw new Refusal(400, 'receipt_invalid', "This server doesn't take purchases.");
  }
  try {
    const { payload } = await jwtVerify(receipt, receiptKey, {
      algorithms: [RECEIPT.algorithm],
      audience: RECEIPT.audience,
      subject: userId,
      currentDate: clock.now(),
    });
    const { productId, exp } = claimsSchema.parse(payload);
    return { userId, productId, expiresAt: new Date(exp * 1000).toISOString() };
  } catch (error) {
    throw error instanceof errors.JWTExpired
      ? new Refusal(400, 'receipt_expired', 'That purchase has run out.')
      : invalidReceipt();
  }
}

export async function redeem(context: Context, userId: string, receipt: string): Promise<void> {
  const entitlement = await entitlementIn(context, userId, receipt);
  await commit(context, async tx => tx.accountsChanged(await entitle(tx, entitlement)));
}

/** For the admin command, which has no event bus. Open streams notice at their next catch-up. */
export function grantClub(store: Store, userId: string): Promise<void> {
  const entitlement = { userId, productId: CLUB_PRODUCT_ID, expiresAt: null };
  return store.transaction(async tx => tx.users.bumpRevs(await entitle(tx, entitlement)));
}

/** Resolves to everyone whom it covers. */
async function entitle(tx: Repositories, entitlement: EntitlementRecord): Promise<string[]> {
  const { userId } = entitlement;
  await tx.entitlements.extend(entitlement);
  const owned = (await tx.teams.ofStaff(userId)).filter(team => team.ownerId === userId);
  return [userId, ...owned.flatMap(team => team.staffIds)];
}

export async function readEntitlements(context: Context, userId: string): Promise<Entitlements> {
  const [items, { coverage }] = await Promise.all([
    context.store.entitlements.list(userId, context.clock.now().toISOString()),
    coverageOf(context, userId),
  ]);
  return { items, coverage };
}
