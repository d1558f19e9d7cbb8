import { useLasting } from '../../components/useLasting';
import { useOnline, useUnsyncedIds } from '../../state/useSyncStatus';

const SLOW_SYNC_MS = 800;
const NONE: ReadonlySet<string> = new Set();

/** The ids to mark as unsynced. On a good network there are none, or each new row would flicker. */
export function useUnsyncedMarks(): ReadonlySet<string> {
  const ids = useUnsyncedIds();
  const slow = useLasting(ids.size > 0, SLOW_SYNC_MS);
  return useOnline() && !slow ? NONE : ids;
}
