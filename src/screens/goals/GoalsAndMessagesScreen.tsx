import { useIsFocused } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Target from 'lucide-react-native/icons/target';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import type { TabProps } from '../../navigation/params';
import { useUnreadCount } from '../../state/useInbox';
import { InboxSection } from '../messages/InboxSection';
import { NotificationsPrompt } from '../messages/NotificationsPrompt';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PullToRefresh } from '../sync/PullToRefresh';
import { OwnGoalsSection } from './OwnGoalsSection';

export function GoalsAndMessagesScreen({ navigation, route }: TabProps<'GoalsAndMessages'>) {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  const shown = route.params?.segment ?? 'goals';
  const title = t('navigation.tabs.GoalsAndMessages');
  const openLinks = () => navigation.navigate('Links');

  // The badge is what brought them here.
  const focused = useIsFocused();
  const showUnread = useEffectEvent(
    () => unread > 0 && navigation.setParams({ segment: 'messages' }),
  );
  useEffect(() => {
    if (focused) showUnread();
  }, [focused]);

  return (
    <Screen
      header={<TabHeader eyebrow={t('goals.eyebrow')} title={title} />}
      refreshControl={<PullToRefresh />}
    >
      <Segments
        label={title}
        options={[
          { value: 'goals', label: t('goals.title') },
          { value: 'messages', label: t('messages.inbox.segment'), badge: unread },
        ]}
        value={shown}
        onChange={segment => navigation.setParams({ segment })}
      />
      <OfflineBanner />
      {shown === 'messages' && <NotificationsPrompt />}
      {shown === 'goals' ? (
        <OwnGoalsSection
          empty={
            <EmptyState
              icon={Target}
              title={t('goals.empty.title')}
              message={t('goals.empty.message')}
              action={{ label: t('goals.empty.link'), onPress: openLinks }}
            />
          }
        />
      ) : (
        <InboxSection
          empty={
            <EmptyState
              icon={Inbox}
              title={t('messages.inbox.emptyTitle')}
              message={t('messages.inbox.emptyMessage')}
              action={{ label: t('messages.inbox.link'), onPress: openLinks }}
            />
          }
        />
      )}
    </Screen>
  );
}
