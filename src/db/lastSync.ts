import { syncReplySchema } from '@topoff/core/schemas/sync';
import { z } from 'zod';
import type { JsonStore } from './jsonStore';

const KEY = 'last-sync';

const lastSyncSchema = z.object({
  at: z.number(),
  /** The latest instant that both the server's clock and the phone's have reached. */
  agreedAt: z.number().optional(),
  accountRev: z.number(),
  stamps: syncReplySchema.shape.stamps,
  /** The journals held on this phone. */
  heldIds: z.array(z.string()),
  /** Every athlete whom the user could see, so that an ended link is noticed. */
  followedIds: z.array(z.string()),
});
export type LastSync = z.infer<typeof lastSyncSchema>;

export const readLastSync = (cache: JsonStore) => cache.read(KEY, lastSyncSchema);

export const saveLastSync = (cache: JsonStore, last: LastSync) => cache.write({ [KEY]: last });
