import { useLasting } from '../../components/useLasting';
import { useOnline, useUnsyncedIds } from '../../state/useSyncStatus';

const SLOW_SYNC_MS = 800;
const NONE: ReadonlySet<string> = new Set();

/** The ids to mark as unsynced. On a good network there are none, or each new row would flicker. */
export function useUnsyncedMarks(items: readonly { id: string }[]): ReadonlySet<string> {
  const ids = useUnsyncedIds(items);
  const slow = useLasting(ids.size > 0, SLOW_SYNC_MS);
  return useOnline() && !slow ? NONE : ids;
}
