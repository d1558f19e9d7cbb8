import { getInbox } from '@topoff/core/api/messages';
import { isStaff } from '@topoff/core/permissions';
import { useUser } from './useAccount';
import { useApiQuery } from './useApi';

/** A page of an athlete's messages, or of a parent's copies. Staff have no inbox. */
export function useInbox(after?: string) {
  const enabled = !isStaff(useUser().role);
  return useApiQuery(getInbox, { query: { after } }, { enabled, keepPrevious: true });
}

export const useUnreadCount = () => useInbox().data?.unread ?? 0;
