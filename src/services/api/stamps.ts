import { listLinks } from '@topoff/core/api/links';
import { getInbox } from '@topoff/core/api/messages';
import { getRoster } from '@topoff/core/api/roster';
import type { Route } from '@topoff/core/api/route';
import { ageOn } from '@topoff/core/dates';
import { isStaff } from '@topoff/core/permissions';
import type { User } from '@topoff/core/schemas/user';
import { z } from 'zod';
import type { Clock } from '../adapters';
import { readClock, wallClockOf } from '../deviceTime';
import type { Replica } from '../journal/replica';

/** For each route whose reply follows only from what a sync tells, a stamp of that as it is now. */
export type Stamps = ReadonlyMap<Route, () => string>;

interface Parts {
  user: User;
  clock: Clock;
  replica: Replica;
  accountRev(): number | undefined;
}

const stampedSchema = z.object({ stamp: z.string() });

/** The stamp under which a reply was asked for. */
export const stampOn = (reply: unknown) => stampedSchema.safeParse(reply).data?.stamp;

export function createStamps({ user, clock, replica, accountRev }: Parts): Stamps {
  if (isStaff(user.role)) {
    return new Map();
  }

  // A birthday changes who may approve a link, and moves no revision.
  function ageOf(id: string) {
    const athlete = replica.file(id)?.athlete;
    const today = wallClockOf(athlete, user.id, readClock(clock)).date;
    return athlete && ageOn(athlete.birthDate, today);
  }
  const ofAccount = () => [accountRev(), ...replica.athleteIds().map(ageOf)].join();
  const ofJournals = () =>
    [
      ofAccount(),
      ...replica
        .cursors()
        .map(one => one.cursor)
        .sort(),
    ].join();

  return new Map<Route, () => string>([
    [listLinks, ofAccount],
    [getInbox, ofAccount],
    [getRoster, ofJournals],
  ]);
}
