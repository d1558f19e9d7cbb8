import type { RosterRow } from '@topoff/core/schemas/roster';
import { PersonRow } from '../links/PersonRow';
import { waitingText } from './wording';

/** A linked athlete who has no day to open yet. */
export function WaitingRow({ row }: { row: RosterRow }) {
  return <PersonRow name={row.displayName} subtitle={waitingText(row)} />;
}
