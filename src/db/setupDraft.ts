import { z } from 'zod';
import type { JsonStore } from './jsonStore';

// In the cache, so that signing out removes these health values.
const KEY = 'setup-draft';
const draftSchema = z.record(z.string(), z.unknown());

/** What has been answered so far in an athlete's profile setup. */
export async function openSetupDraft(cache: JsonStore) {
  let answers = (await cache.read(KEY, draftSchema)) ?? {};
  let removed = false;
  return {
    answers: () => answers,
    async save(latest: typeof answers) {
      answers = latest;
      if (!removed) await cache.write({ [KEY]: latest });
    },
    /** For good: the form reports its values once more after it has been saved. */
    async remove() {
      removed = true;
      await cache.remove([KEY]);
    },
  };
}
