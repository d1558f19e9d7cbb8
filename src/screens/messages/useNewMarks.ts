import { useIsFocused } from '@react-navigation/native';
import type { InboxMessage } from '@topoff/core/schemas/message';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePreference } from '../../state/usePreferences';
import { useQuietFailure } from '../../state/useQuietFailure';

/** Messages are shown whole, so opening the list reads them. They stay marked until it is left. */
export function useNewMarks(messages: readonly InboxMessage[] | undefined) {
  const focused = useIsFocused();
  const onFailure = useQuietFailure();
  const [unreported, changeUnreported] = usePreference('unreportedReads');
  const [justRead, setJustRead] = useState<readonly string[]>();
  const isUnread = ({ id, read }: InboxMessage) => !read && !unreported.includes(id);

  const noteRead = useEffectEvent((shown: readonly InboxMessage[]) => {
    const ids = shown.filter(isUnread).map(({ id }) => id);
    if (ids.length === 0) return;
    setJustRead((before = []) => [...before, ...ids]);
    changeUnreported(before => [...before, ...ids]).catch(onFailure);
  });

  useEffect(() => {
    if (!focused) setJustRead(undefined);
    else if (messages) noteRead(messages);
  }, [messages, focused]);

  return (message: InboxMessage) => isUnread(message) || !!justRead?.includes(message.id);
}
