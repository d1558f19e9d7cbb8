import { toMinute } from '@topoff/core/dates';
import { CARBS_DURING_G_PER_HOUR } from '@topoff/core/plan/drinkPlan';
import type { WorkoutEntry } from '@topoff/core/progress/timeline';
import { GLASS_ML } from '@topoff/core/units';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import Shield from 'lucide-react-native/icons/shield';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFraction, formatGlasses } from '../../i18n/formatAmounts';
import { formatDuration } from '../../i18n/formatDates';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { UnsyncedChip } from '../UnsyncedChip';
import { TimelineStop } from './TimelineStop';

type Props = Pick<WorkoutEntry, 'workout' | 'carbsDuring'> &
  WorkoutEntry['waterMl'] & { plate: boolean; unsynced: boolean; last: boolean };

const MOMENTS = ['before', 'during', 'after'] as const;

export const WorkoutStop = memo(function ({
  workout,
  carbsDuring,
  plate,
  unsynced,
  last,
  ...waterMl
}: Props) {
  const { t } = useTranslation();
  const color = workout.game ? 'carbs' : 'fat';
  // Only the first names the unit: "1 glass before, 2 during".
  const pours = MOMENTS.filter(moment => waterMl[moment] > 0).map((moment, index) => {
    const format = index === 0 ? formatGlasses : formatFraction;
    return t(`today.timeline.${moment}`, { amount: format(waterMl[moment] / GLASS_ML) });
  });
  return (
    <TimelineStop
      minute={toMinute(workout.startTime)}
      icon={workout.game ? Trophy : Dumbbell}
      color={color}
      last={last}
    >
      <Stack gap="none">
        <Text variant="strong" color={color}>
          {workout.type}
        </Text>
        <Text variant="caption" color="soft">
          {t(workout.game ? 'today.timeline.game' : 'today.timeline.effort', {
            duration: formatDuration(workout.durationMin),
            intensity: t(`common.intensities.${workout.intensity}`),
          })}
        </Text>
        {carbsDuring && (
          <Text variant="caption" color="secondary">
            {plate
              ? t('today.timeline.carbsPlate')
              : t('today.timeline.carbs', CARBS_DURING_G_PER_HOUR)}
          </Text>
        )}
      </Stack>
      <Row gap="xs" wrap>
        {unsynced && <UnsyncedChip />}
        {workout.teamName ? <Chip icon={Shield} color="water" label={workout.teamName} /> : null}
        {pours.length > 0 && <Chip icon={Droplet} color="water" label={pours.join(', ')} />}
      </Row>
    </TimelineStop>
  );
});
