import { sync } from '@topoff/core/api/sync';
import type { SyncReply } from '@topoff/core/schemas/sync';
import type { Api } from '../api/client';
import type { Outbox } from '../journal/outbox';
import type { Replica } from '../journal/replica';

/** Brings the replica up to date, page by page, and returns the last reply. */
export async function pull(
  api: Api,
  replica: Replica,
  outbox: Outbox,
  onPage: (reply: SyncReply) => void,
) {
  for (;;) {
    const cursors = replica.cursors();
    const reply = await api(sync, { body: { cursors } });
    onPage(reply);
    for (const update of reply.journals) {
      const asked = cursors.some(({ athleteId }) => athleteId === update.athleteId);
      await replica.apply(update, update.restart || !asked);
    }
    const stored = await replica.save();
    if (!reply.journals.some(update => update.more)) {
      await outbox.releaseAccepted({ keepStored: !stored });
      return reply;
    }
  }
}
