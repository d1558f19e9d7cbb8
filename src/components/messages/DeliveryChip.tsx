import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';

export function DeliveryChip({ delivered, of }: { delivered: number; of: number }) {
  const { t } = useTranslation();
  if (of === 0) return null;
  if (delivered === 0) return <Chip icon={BellOff} label={t('messages.sent.notDelivered')} />;
  const label =
    delivered === of
      ? t('messages.sent.delivered')
      : t('messages.sent.deliveredTo', { delivered, of });
  return <Chip icon={Check} color="mint" label={label} />;
}
