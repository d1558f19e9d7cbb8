import { getInbox, markMessagesRead } from '@topoff/core/api/messages';
import { isStaff } from '@topoff/core/permissions';
import { MAX_MESSAGE_IDS } from '@topoff/core/schemas/message';
import { useEffect } from 'react';
import { useUser } from './useAccount';
import { useApiMutation, useApiQuery } from './useApi';
import { usePreference } from './usePreferences';
import { useQuietFailure } from './useQuietFailure';
import { useOnline } from './useSyncStatus';

/** A page of an athlete's messages, or of a parent's copies. Staff have no inbox. */
export function useInbox(after?: string) {
  const enabled = !isStaff(useUser().role);
  return useApiQuery(getInbox, { query: { after } }, { enabled, keepPrevious: true });
}

export function useUnreadCount() {
  const { items = [], unread = 0 } = useInbox().data ?? {};
  const [unreported] = usePreference('unreportedReads');
  return unread - items.filter(({ id, read }) => !read && unreported.includes(id)).length;
}

/** Tells the server what was read on this phone, as soon as it can be reached. */
export function useReadReports() {
  const online = useOnline();
  const onFailure = useQuietFailure();
  const { run: markRead } = useApiMutation(markMessagesRead);
  const [unreported, change] = usePreference('unreportedReads');

  useEffect(() => {
    const ids = unreported.slice(0, MAX_MESSAGE_IDS);
    if (!online || ids.length === 0) return;
    markRead({ body: { ids } })
      .then(() => change(all => all.filter(id => !ids.includes(id))))
      .catch(onFailure);
  }, [unreported, online, markRead, change, onFailure]);
}
