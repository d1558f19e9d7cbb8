import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { MessageCard } from '../../components/messages/MessageCard';
import { OlderMessages } from '../../components/messages/OlderMessages';
import { useInbox } from '../../state/useInbox';
import { useNewMarks } from './useNewMarks';
import { useTimeText } from './useTimeText';

export function InboxSection({ empty, after }: { empty?: ReactNode; after?: string }) {
  const page = useInbox(after);
  const isNew = useNewMarks(page.data?.items);
  const timeText = useTimeText();
  return (
    <Loaded from={page} heights={[132, 132]}>
      {({ items, next }) => (
        <>
          {items.length === 0 && empty}
          {items.map(message => (
            <MessageCard
              key={message.id}
              message={message}
              time={timeText(message.sendAt)}
              isNew={isNew(message)}
            />
          ))}
          {next ? (
            <OlderMessages>
              <InboxSection after={next} />
            </OlderMessages>
          ) : null}
        </>
      )}
    </Loaded>
  );
}
