import { listLinks } from '@topoff/core/api/links';
import { getInbox } from '@topoff/core/api/messages';
import { getRoster } from '@topoff/core/api/roster';
import type { Route } from '@topoff/core/api/route';
import { ageOn } from '@topoff/core/dates';
import type { User } from '@topoff/core/schemas/user';
import type { Clock } from '../adapters';
import { readClock, wallClockOf } from '../deviceTime';
import type { Replica } from '../journal/replica';
import type { Stamps, Told } from './stamps';

interface Parts {
  user: User;
  clock: Clock;
  replica: Replica;
}

/** An athlete's or a parent's stamps, made from the journals that the phone holds. */
export function createFamilyStamps(
  last: Told | undefined,
  { user, clock, replica }: Parts,
): Stamps {
  let accountRev = last?.accountRev;

  // A birthday changes who may approve a link, and moves no revision.
  function ageOf(id: string) {
    const athlete = replica.file(id)?.athlete;
    const today = wallClockOf(athlete, user.id, readClock(clock)).date;
    return athlete && ageOn(athlete.birthDate, today);
  }
  const cursors = () => replica.cursors().map(one => one.cursor);
  const ofAccount = () => [accountRev, ...replica.athleteIds().map(ageOf)].join();
  const ofJournals = () => [ofAccount(), ...cursors().sort()].join();

  const byRoute = new Map<Route, () => string>([
    [listLinks, ofAccount],
    [getInbox, ofAccount],
    [getRoster, ofJournals],
  ]);

  return {
    of: route => byRoute.get(route)?.(),
    noteSync(told) {
      accountRev = told.accountRev;
    },
  };
}
