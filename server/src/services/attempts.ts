import { MS_PER_MINUTE } from '@topoff/core/dates';
import { Refusal } from '@topoff/core/refusal';
import { isoAfter } from '../clock';
import type { Context } from '../context';
import { sha256 } from './secrets';

export interface Limit {
  /** What is counted, such as `password:account:sam@example.com`. Only its hash is stored. */
  key: string;
  max: number;
  minutes: number;
  /** What there were too many of, if not tries. */
  what?: string;
}

/** Counts one use of each limit, across all processes. Call it outside any transaction. */
export async function spendAttempt(
  { store, clock, limitFactor }: Context,
  limits: readonly Limit[],
): Promise<void> {
  const now = clock.now();
  // Stopping at the first full limit keeps one person's retries from using up a shared one.
  for (const { key, max, minutes, what = 'tries' } of limits) {
    const { count, resetsAt } = await store.attempts.count(
      sha256(key),
      now.toISOString(),
      isoAfter(now, minutes * MS_PER_MINUTE),
    );
    if (count > max * limitFactor) {
      const waitMin = Math.ceil((Date.parse(resetsAt) - now.getTime()) / MS_PER_MINUTE);
      const wait = waitMin === 1 ? 'a minute' : `${waitMin} minutes`;
      throw new Refusal(429, 'too_many_attempts', `Too many ${what}. Try again in ${wait}.`);
    }
  }
}

/** Only a guess that throws stays counted. Counting comes first, so a burst can't outrun it. */
export async function limitGuesses<Result>(
  context: Context,
  limits: readonly Limit[],
  guess: () => Promise<Result>,
): Promise<Result> {
  await spendAttempt(context, limits);
  const result = await guess();
  await Promise.all(limits.map(({ key }) => context.store.attempts.refund(sha256(key))));
  return result;
}
