import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import type { TabProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useUnreadCount } from '../../state/useInbox';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PullToRefresh } from '../sync/PullToRefresh';
import { InboxSection } from './InboxSection';
import { SentSection } from './SentSection';

export function MessagesScreen({ navigation }: TabProps<'Messages'>) {
  const { t } = useTranslation();
  const sender = useUser().role === 'parent' ? 'parent' : 'staff';
  const unread = useUnreadCount();
  const [segment, setSegment] = useState(sender === 'parent' ? 'copies' : 'sent');
  const title = t('navigation.tabs.Messages');
  const write = {
    label: t(`messages.${sender}.write`),
    onPress() {
      navigation.navigate('Compose');
      setSegment('sent');
    },
  };

  return (
    <Screen
      header={<TabHeader eyebrow={t(`messages.${sender}.eyebrow`)} title={title} add={write} />}
      refreshControl={<PullToRefresh />}
    >
      {sender === 'parent' && (
        <Segments<string>
          label={title}
          options={[
            { value: 'copies', label: t('messages.copies.segment'), badge: unread },
            { value: 'sent', label: t('messages.parent.segment') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      <OfflineBanner />
      {segment === 'copies' ? (
        <InboxSection
          empty={
            <EmptyState
              icon={Inbox}
              title={t('messages.copies.emptyTitle')}
              message={t('messages.copies.emptyMessage')}
            />
          }
        />
      ) : (
        <SentSection
          empty={
            <EmptyState
              icon={Send}
              title={t('messages.sent.emptyTitle')}
              message={t(`messages.${sender}.emptyMessage`)}
              action={{ ...write, label: t('messages.sent.first') }}
            />
          }
        />
      )}
    </Screen>
  );
}
