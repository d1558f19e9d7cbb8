import { MS_PER_DAY } from '@topoff/core/dates';
import { isoAfter } from '../clock';
import type { Ports } from '../context';

const KEEP_UNADDRESSED_MS = 7 * MS_PER_DAY;

export function scheduleHousekeeping({ jobs, store, clock }: Ports): void {
  jobs.hourly('removeExpired', async () => {
    const now = clock.now();
    await store.sessions.removeExpired(now.toISOString());
    await store.attempts.removeExpired(now.toISOString());
    await store.codes.removeExpired(now.toISOString());
    // Their text may speak of an athlete whose account is gone.
    await store.messages.removeUnaddressed(isoAfter(now, -KEEP_UNADDRESSED_MS));
  });
}
