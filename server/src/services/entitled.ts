import type { Actor } from '@topoff/core/permissions';
import type { Context } from '../context';

/** The route being called, such as `/v1/teams/:id`, with its parameters. */
export interface PaidTarget {
  path: string;
  params: Record<string, string>;
}

/** Whether an entitlement covers the actor here: their own, or that of a shared team's owner. */
export async function isEntitled(
  _context: Context,
  _actor: Actor,
  _target: PaidTarget,
): Promise<boolean> {
  return false;
}
