import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { Icon } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  label: string;
  before?: string;
  after: string;
}

/** An amount as it is now, and as it will be. */
export function ChangeLine({ label, after, before = after }: Props) {
  const { t } = useTranslation();
  const changes = before !== after;
  const spoken = changes
    ? t('schedule.preview.change', { label, before, after })
    : t('common.labeled', { label, value: after });
  return (
    <Stack accessible role="group" aria-label={spoken} gap="none">
      <Text variant="small" color="soft">
        {label}
      </Text>
      <Row gap="xs" wrap>
        {changes && (
          <>
            <Text color="soft">{before}</Text>
            <Icon icon={ArrowRight} color="mint" size={14} bold />
          </>
        )}
        <Text variant="subheading">{after}</Text>
      </Row>
    </Stack>
  );
}
