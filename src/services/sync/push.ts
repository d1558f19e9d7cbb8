import type { Api } from '../api/client';
import { isFinal } from '../api/failures';
import type { Outbox } from '../journal/outbox';
import { sendWrite } from '../journal/writes';

/** Sends the waiting writes in order. A refused one is set aside; any other failure stops here. */
export async function push(api: Api, outbox: Outbox): Promise<void> {
  await outbox.storeVerdicts();
  for (let entry = outbox.nextWaiting(); entry; entry = outbox.nextWaiting()) {
    try {
      await sendWrite(api, entry.athleteId, entry.write);
      await outbox.markAccepted(entry);
    } catch (error) {
      if (!isFinal(error)) {
        throw error;
      }
      await outbox.markRefused(entry, error);
    }
  }
}
