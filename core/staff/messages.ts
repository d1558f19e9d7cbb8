import { MS_PER_DAY, MS_PER_MINUTE } from '../dates';
import { isStaff, type Subject } from '../permissions';
import { invalidField } from '../refusal';
import { ADULT_AGE } from '../schemas/profile';
import type { Role } from '../schemas/user';

/** How far a phone's clock may be from the server's, or a form lie unsent. */
export const CLOCK_SLACK_MS = 5 * MS_PER_MINUTE;
const MAX_AHEAD_MS = 366 * MS_PER_DAY;

/** The instant, in UTC, at which a message goes out. */
export function sendTimeOf(sendAt: string | undefined, now: string): string {
  const at = Date.parse(sendAt ?? now);
  const aheadMs = at - Date.parse(now);
  if (aheadMs < -CLOCK_SLACK_MS) {
    throw invalidField('sendAt', 'send_in_past', 'That time has passed. Pick a later one.');
  }
  if (aheadMs > MAX_AHEAD_MS) {
    throw invalidField('sendAt', 'send_too_far', 'A message can be at most a year ahead.');
  }
  return aheadMs > 0 ? new Date(at).toISOString() : now;
}

export const sharedWithParents = (from: Role, { age, managed }: Pick<Subject, 'age' | 'managed'>) =>
  isStaff(from) && (managed || (age ?? 0) < ADULT_AGE);
