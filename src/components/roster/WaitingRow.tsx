import type { RosterRow } from '@topoff/core/schemas/roster';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { waitingText } from './wording';

/** A linked athlete who has no day to open yet. */
export function WaitingRow({ row }: { row: RosterRow }) {
  const name = row.displayName;
  return <ListRow title={name} subtitle={waitingText(row)} leading={<Avatar name={name} />} />;
}
