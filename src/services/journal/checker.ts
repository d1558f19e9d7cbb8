import { assertAllowed } from '@topoff/core/permissions';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { User } from '@topoff/core/schemas/user';
import type { Write } from '../../db/outbox';
import type { Clock } from '../adapters';
import { readClock, wallClockOf } from '../deviceTime';
import type { Sync } from '../sync/sync';
import { assertDateIsPossible } from '../wrongDate';
import { subjectOf } from './access';
import type { Journals } from './journals';
import type { NewEntry } from './outbox';
import { rehearse } from './rehearse';
import { actionOf } from './writes';

/** When a write is made. `madeOn` is left to the server for one that doesn't wait. */
export interface Moment {
  now: number;
  madeOn: string | undefined;
}

export type Compose = (moment: Moment) => Write[];
export type Checker = (athlete: Athlete, compose: Compose) => Promise<NewEntry[]>;

interface Parts {
  user: User;
  clock: Clock;
  journals: Journals;
  sync: Pick<Sync, 'agreedAt'>;
}

/** Turns writes to a held journal into outbox entries, or throws their refusal. It saves nothing. */
export function createChecker({ user, clock, journals, sync }: Parts): Checker {
  return async (athlete, compose) => {
    const athleteId = athlete.userId;
    const device = readClock(clock);
    const today = wallClockOf(athlete, user.id, device).date;
    assertDateIsPossible(today, sync.agreedAt());
    const now = new Date(device.now).toISOString();
    const scene = { journals, athlete, user, athleteId, actorId: user.id, today, now };
    const entries: NewEntry[] = [];
    for (const write of compose({ now: device.now, madeOn: today })) {
      assertAllowed(user, actionOf(write), { subject: subjectOf(athlete, today) });
      entries.push({ athleteId, madeOn: today, write, ...(await rehearse(write, scene)) });
    }
    return entries;
  };
}
