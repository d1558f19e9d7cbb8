import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useInbox } from '../../state/useInbox';
import { useNotificationPermission } from '../../state/useNotificationPermission';

/** For an athlete who gets messages, but whose phone has never been asked to show them. */
export function NotificationsPrompt() {
  const { t } = useTranslation();
  const { permission, request } = useNotificationPermission();
  const count = useInbox().data?.items.length;
  if (permission !== 'unasked' || !count) return null;
  return (
    <Banner
      icon={BellRing}
      message={t('messages.inbox.notify')}
      action={{ label: t('messages.inbox.turnOn'), onPress: request }}
    />
  );
}
