import type { MenuSlot } from '@topoff/core/food/menu';
import { leadsUntil } from '@topoff/core/progress/nextMeal';
import { timelineOf, type TimelineEntry } from '@topoff/core/progress/timeline';
import type { Day } from '@topoff/core/schemas/day';
import { GLASS_ML } from '@topoff/core/units';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY } from '@topoff/core/dates';
import { formatGlasses } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { tint } from '../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { MealStop } from './MealStop';
import { StopTick, TimelineStop } from './TimelineStop';
import { WorkoutStop } from './WorkoutStop';

interface Props {
  day: Day;
  menu: readonly MenuSlot[] | undefined;
  /** Now, counted from this day's midnight: negative for a coming day, past 1440 for an earlier one. */
  minute: number;
  plate: boolean;
  unsyncedIds: ReadonlySet<string>;
  onOpenMeal(slotKey: string): void;
}

interface StopProps {
  minute: number;
  last: boolean;
}

const WaterStop = memo(function ({
  waterMl,
  covered,
  ...stop
}: StopProps & { waterMl: number; covered: boolean }) {
  return (
    <View>
      <TimelineStop {...stop} icon={Droplet} color="water" small>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="caption" color="soft">
            {t('today.timeline.water', { glasses: formatGlasses(waterMl / GLASS_ML) })}
          </Text>
          {covered && (
            <Text variant="small" color="water">
              {t('common.done')}
            </Text>
          )}
        </Row>
      </TimelineStop>
      <StopTick done={covered} color="water" small />
    </View>
  );
});

const NowStop = memo(function (stop: StopProps) {
  return (
    <TimelineStop {...stop} color="mint">
      <Row>
        <Text variant="label" color="mint">
          {t('today.timeline.now')}
        </Text>
        <View style={styles.nowLine} />
      </Row>
    </TimelineStop>
  );
});

// Each stop takes plain values, or objects that outlive a log, so that a glass redraws at most one.
export const Timeline = memo(function ({
  day,
  menu,
  minute,
  plate,
  unsyncedIds,
  onOpenMeal,
}: Props) {
  const entries: (TimelineEntry | 'now')[] = timelineOf(day);
  if (minute >= 0 && minute < MINUTES_PER_DAY) {
    const passed = entries.filter(entry => entry !== 'now' && entry.minute <= minute);
    entries.splice(passed.length, 0, 'now');
  }

  function renderStop(entry: TimelineEntry | 'now', index: number) {
    const last = index === entries.length - 1;
    if (entry === 'now') return <NowStop key="now" minute={minute} last={last} />;
    if (entry.kind === 'water') {
      const { key, waterMl, covered } = entry;
      return (
        <WaterStop
          key={key}
          minute={entry.minute}
          waterMl={waterMl}
          covered={covered}
          last={last}
        />
      );
    }
    if (entry.kind === 'workout') {
      return (
        <WorkoutStop
          key={entry.key}
          {...entry.waterMl}
          workout={entry.workout}
          carbsDuring={entry.carbsDuring}
          plate={plate}
          unsynced={unsyncedIds.has(entry.workout.id)}
          last={last}
        />
      );
    }
    const { key, meal, logs, waterMl } = entry;
    return (
      <MealStop
        key={key}
        date={day.date}
        meal={meal}
        menu={menu?.find(({ target }) => target.key === meal.key)}
        workouts={day.workouts}
        eaten={logs.map(log => log.name).join(' + ')}
        missed={logs.length === 0 && minute >= leadsUntil(meal, day)}
        waterMl={waterMl}
        unsynced={logs.some(log => unsyncedIds.has(log.id))}
        last={last}
        onOpen={onOpenMeal}
      />
    );
  }

  return (
    <Card label={t('today.timeline.label')}>
      <View testID="timeline">{entries.map(renderStop)}</View>
    </Card>
  );
});

const styles = StyleSheet.create({
  nowLine: { flex: 1, height: 1, backgroundColor: tint('mint', 0.5) },
});
