import type { Occurrence } from '@topoff/core/schemas/workout';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeRange } from '../../i18n/formatDates';
import { Chip } from '../Chip';
import { LeadCard } from '../LeadCard';
import { Row } from '../Row';

interface Props {
  workout: Occurrence;
  eyebrow: string;
  children?: ReactNode;
}

export function WorkoutCard({ workout, eyebrow, children }: Props) {
  const { t } = useTranslation();
  const { type, startTime, durationMin, intensity, game, seriesId } = workout;
  return (
    <LeadCard eyebrow={eyebrow} title={type}>
      <Row gap="xs" wrap>
        <Chip icon={Clock} label={formatTimeRange(startTime, durationMin)} />
        <Chip icon={Flame} label={t(`common.intensities.${intensity}`)} />
        {game && <Chip icon={Trophy} color="carbs" label={t('schedule.row.game')} />}
        {seriesId && <Chip icon={Repeat} label={t('schedule.row.repeats')} />}
      </Row>
      {children}
    </LeadCard>
  );
}
