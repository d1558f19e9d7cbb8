import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

export function LockBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('today.locked.title')}
      message={t('today.locked.message')}
    />
  );
}
