import { oneAtATime } from '@topoff/core/oneAtATime';
import type { Clock } from '../adapters';
import type { Api } from '../api/client';
import type { Sync } from '../sync/sync';
import type { Checker, Compose } from './checker';
import type { Journals } from './journals';
import type { Outbox } from './outbox';
import { sendWrite } from './writes';

export type Writer = (athleteId: string, compose: Compose) => Promise<void>;

interface Parts {
  clock: Clock;
  api: Api;
  journals: Journals;
  check: Checker;
  outbox: Outbox;
  sync: Sync;
}

/** Queues writes to a journal that the phone holds, all or none. Any others go straight out. */
export function createWriter({ clock, api, journals, check, outbox, sync }: Parts): Writer {
  // Each write is checked against the journal as the one before left it.
  const inTurn = oneAtATime();

  return (athleteId, compose) =>
    inTurn(async () => {
      const athlete = journals.file(athleteId)?.athlete;
      if (!athlete) {
        for (const write of compose({ now: clock.now(), madeOn: undefined })) {
          await sendWrite(api, athleteId, write);
        }
        return sync.refresh();
      }

      await outbox.add(await check(athlete, compose));
      clock.afterFrame(sync.run);
    });
}
