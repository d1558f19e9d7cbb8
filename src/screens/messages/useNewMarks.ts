import { useIsFocused } from '@react-navigation/native';
import { markMessagesRead } from '@topoff/core/api/messages';
import type { InboxMessage } from '@topoff/core/schemas/message';
import { useEffect, useState } from 'react';
import { useApiMutation } from '../../state/useApi';
import { useQuietFailure } from '../../state/useQuietFailure';
import { useOnline } from '../../state/useSyncStatus';

/** Messages are shown whole, so opening the list reads them. They stay marked until it is left. */
export function useNewMarks(messages: readonly InboxMessage[] | undefined) {
  const focused = useIsFocused();
  const online = useOnline();
  const onFailure = useQuietFailure();
  const { run: markRead } = useApiMutation(markMessagesRead);
  const [justRead, setJustRead] = useState<readonly string[]>();

  useEffect(() => {
    const ids = messages?.flatMap(({ id, read }) => (read ? [] : id)) ?? [];
    if (!focused) {
      setJustRead(undefined);
    } else if (online && ids.length > 0) {
      setJustRead((before = []) => [...before, ...ids]);
      markRead({ body: { ids } }).catch(onFailure);
    }
  }, [messages, focused, online, markRead, onFailure]);

  return ({ id, read }: InboxMessage) => !read || !!justRead?.includes(id);
}
