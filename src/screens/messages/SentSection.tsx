import { useNavigation } from '@react-navigation/native';
import { listSentMessages } from '@topoff/core/api/messages';
import type { SentMessage } from '@topoff/core/schemas/message';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { OlderMessages } from '../../components/messages/OlderMessages';
import { SentRow } from '../../components/messages/SentRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useApiQuery } from '../../state/useApi';
import { useTimeText } from './useTimeText';

interface Props {
  empty?: ReactNode;
  /** For a later page: where it starts, and the message above it. */
  after?: string;
  above?: SentMessage;
}

const groupOf = ({ status }: SentMessage) => (status === 'scheduled' ? status : 'sent');

const startsGroup = (message: SentMessage, above?: SentMessage) =>
  !above || groupOf(above) !== groupOf(message);

export function SentSection({ empty, after, above }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeText = useTimeText();
  const page = useApiQuery(listSentMessages, { query: { after } }, { keepPrevious: true });
  return (
    <Loaded from={page} heights={[96, 96, 96]}>
      {({ items, next }) => (
        <>
          {items.length === 0 && empty}
          {items.map((message, index) => (
            <Fragment key={message.id}>
              {startsGroup(message, items[index - 1] ?? above) && (
                <SectionLabel>{t(`messages.sent.${groupOf(message)}`)}</SectionLabel>
              )}
              <SentRow
                message={message}
                time={timeText(message.sendAt)}
                onPress={() => navigation.navigate('SentMessage', { messageId: message.id })}
              />
            </Fragment>
          ))}
          {next ? (
            <OlderMessages>
              <SentSection after={next} above={items[items.length - 1]} />
            </OlderMessages>
          ) : null}
        </>
      )}
    </Loaded>
  );
}
