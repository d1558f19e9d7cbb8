import type { SentMessage } from '@topoff/core/schemas/message';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';
import { DeliveryChip } from './DeliveryChip';
import { recipientsText } from './wording';

interface Props {
  message: SentMessage;
  time: string;
  onPress(): void;
}

export function SentRow({ message, time, onPress }: Props) {
  const { t } = useTranslation();
  const { title, status, deliveredCount, recipientCount } = message;
  return (
    <ListRow title={title} subtitle={recipientsText(message)} onPress={onPress}>
      <Row wrap>
        {status === 'sent' && <DeliveryChip delivered={deliveredCount} of={recipientCount} />}
        {status === 'failed' && (
          <Chip icon={CircleAlert} color="danger" label={t('messages.sent.failed')} />
        )}
        {status === 'scheduled' ? (
          <Chip icon={CalendarClock} color="water" label={time} />
        ) : (
          <Text variant="caption" color="secondary">
            {time}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
