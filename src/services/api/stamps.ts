import type { Route } from '@topoff/core/api/route';
import type { SyncReply } from '@topoff/core/schemas/sync';
import { z } from 'zod';

/** What the last sync said of the server's state. */
export type Told = Pick<SyncReply, 'accountRev' | 'stamps'>;

/** A reply is stored with a stamp of what it follows from, and is fetched again once that differs. */
export interface Stamps {
  /** Undefined for a route that no sync tells of. */
  of(route: Route): string | undefined;
  noteSync(told: Told): void;
  noteRosterEvent?(): void;
}

const stampedSchema = z.object({ stamp: z.string() });

/** The stamp under which a reply was asked for. */
export const stampOn = (reply: unknown) => stampedSchema.safeParse(reply).data?.stamp;

export const withStamp = <Reply>(reply: Reply, stamp: string | undefined): Reply =>
  stamp === undefined ? reply : { ...reply, stamp };

export const withoutStamp = <Reply>(reply: Reply): Reply => ({ ...reply, stamp: undefined });
