import { earliestDateAt } from '@topoff/core/dates';
import { Refusal } from '@topoff/core/refusal';

/** A phone whose clock was reset would file its writes under a day long past, where nobody looks. */
export function assertDateIsPossible(today: string, lastServerTime: string | undefined): void {
  if (lastServerTime && today < earliestDateAt(Date.parse(lastServerTime))) {
    throw new Refusal(400, 'wrong_date', "The phone's date is earlier than its last sync.");
  }
}
