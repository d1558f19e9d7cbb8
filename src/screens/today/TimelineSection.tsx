import { useNavigation } from '@react-navigation/native';
import { daysBetween, MINUTES_PER_DAY } from '@topoff/core/dates';
import { memo, useCallback } from 'react';
import { Timeline } from '../../components/today/Timeline';
import { useMenu } from '../meals/useMenu';
import { useUnsyncedMarks } from '../sync/useUnsyncedMarks';
import type { ShownDay } from './LoadedDay';

interface Props extends ShownDay {
  plate?: boolean;
  readOnly?: boolean;
}

export const TimelineSection = memo(function ({
  athlete,
  day,
  now,
  plate = false,
  readOnly,
}: Props) {
  const navigation = useNavigation();
  const { userId: athleteId } = athlete;
  const { date } = day;
  const openMeal = useCallback(
    (slotKey: string) => navigation.navigate('MealDetail', { athleteId, date, slotKey, readOnly }),
    [navigation, athleteId, date, readOnly],
  );
  return (
    <Timeline
      day={day}
      menu={useMenu(athlete, day)}
      minute={daysBetween(date, now.date) * MINUTES_PER_DAY + now.minute}
      plate={plate}
      unsyncedIds={useUnsyncedMarks([...day.workouts, ...day.foodLogs])}
      onOpenMeal={openMeal}
    />
  );
});
