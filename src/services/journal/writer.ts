import { oneAtATime } from '@topoff/core/oneAtATime';
import { assertAllowed } from '@topoff/core/permissions';
import type { User } from '@topoff/core/schemas/user';
import type { Write } from '../../db/outbox';
import type { Clock } from '../adapters';
import type { Api } from '../api/client';
import { readClock, wallClockOf } from '../deviceTime';
import type { Sync } from '../sync/sync';
import { assertDateIsPossible } from '../wrongDate';
import { subjectOf } from './access';
import type { Journals } from './journals';
import type { NewEntry, Outbox } from './outbox';
import { rehearse } from './rehearse';
import { actionOf, sendWrite } from './writes';

/** When a write is made. `madeOn` is left to the server for one that doesn't wait. */
export interface Moment {
  now: number;
  madeOn: string | undefined;
}

export type Writer = (athleteId: string, compose: (moment: Moment) => Write[]) => Promise<void>;

interface Parts {
  user: User;
  clock: Clock;
  api: Api;
  journals: Journals;
  outbox: Outbox;
  sync: Sync;
}

/** Queues writes to a journal that the phone holds, all or none. Any others go straight out. */
export function createWriter({ user, clock, api, journals, outbox, sync }: Parts): Writer {
  // Each write is checked against the journal as the one before left it.
  const inTurn = oneAtATime();

  return (athleteId, compose) =>
    inTurn(async () => {
      const device = readClock(clock);
      const athlete = journals.file(athleteId)?.athlete;
      if (!athlete) {
        for (const write of compose({ now: device.now, madeOn: undefined })) {
          await sendWrite(api, athleteId, write);
        }
        return sync.refresh();
      }

      const today = wallClockOf(athlete, user.id, device).date;
      assertDateIsPossible(today, sync.agreedAt());
      const now = new Date(device.now).toISOString();
      const scene = { journals, athlete, user, athleteId, actorId: user.id, today, now };
      const entries: NewEntry[] = [];
      for (const write of compose({ now: device.now, madeOn: today })) {
        assertAllowed(user, actionOf(write), { subject: subjectOf(athlete, today) });
        entries.push({ athleteId, madeOn: today, write, ...(await rehearse(write, scene)) });
      }
      await outbox.add(entries);
      clock.afterFrame(sync.run);
    });
}
