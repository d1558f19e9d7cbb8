import { earliestDateAt } from '@topoff/core/dates';
import { Refusal } from '@topoff/core/refusal';

/**
 * The latest instant that both clocks have reached, so that a server whose clock jumps ahead stops
 * nobody from logging. A phone's first sync takes the server's word.
 */
export function agreedTimeAfter(
  agreedAt: number | undefined,
  serverTime: string | undefined,
  phoneNow: number,
): number | undefined {
  if (!serverTime) {
    return agreedAt;
  }
  const serverNow = Date.parse(serverTime);
  return Math.min(serverNow, Math.max(agreedAt ?? serverNow, phoneNow));
}

/** A phone whose clock was reset would file its writes under a day long past, where nobody looks. */
export function assertDateIsPossible(today: string, agreedAt: number | undefined): void {
  if (agreedAt !== undefined && today < earliestDateAt(agreedAt)) {
    throw new Refusal(400, 'wrong_date', "The phone's date is earlier than its last sync.");
  }
}
