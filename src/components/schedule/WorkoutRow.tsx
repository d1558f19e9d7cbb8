import type { Occurrence } from '@topoff/core/schemas/workout';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatTimeRange } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { Chip } from '../Chip';
import { ListRow, type ListRowProps } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';

interface Props extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  workout: Occurrence & { teamName?: string | null };
  unsynced?: boolean;
  note?: string;
}

export function WorkoutRow({ workout, unsynced, note, ...row }: Props) {
  const { t } = useTranslation();
  const { type, startTime, durationMin, intensity, game, seriesId, teamName } = workout;
  const facts = [
    formatDuration(durationMin),
    t(`common.intensities.${intensity}`),
    seriesId && t('schedule.row.repeats'),
  ];
  return (
    <ListRow
      {...row}
      color={game ? 'carbs' : 'mint'}
      title={type}
      value={formatTimeRange(startTime, durationMin)}
      subtitle={formatFacts(facts)}
    >
      {game || teamName || unsynced ? (
        <Row gap="xs" wrap>
          {game && <Chip icon={Trophy} color="carbs" label={t('schedule.row.game')} />}
          {teamName ? <Chip icon={Shield} color="water" label={teamName} /> : null}
          {unsynced && <Chip icon={CloudOff} label={t('common.unsynced')} />}
        </Row>
      ) : null}
      {note ? (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
