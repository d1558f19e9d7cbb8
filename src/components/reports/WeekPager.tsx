import { shiftDate } from '@topoff/core/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../i18n/formatDates';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

interface Props {
  from: string;
  isLatest: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function WeekPager({ from, isLatest, onPrevious, onNext }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton icon={ChevronLeft} label={t('reports.week.previous')} onPress={onPrevious} />
      <Text variant="subheading" role="heading" aria-live="polite" align="center" grow capped>
        {formatDateRange(from, shiftDate(from, 6))}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('reports.week.next')}
        disabled={isLatest}
        onPress={onNext}
      />
    </Row>
  );
}
