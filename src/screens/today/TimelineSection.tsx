import { useNavigation } from '@react-navigation/native';
import { daysBetween, MINUTES_PER_DAY } from '@topoff/core/dates';
import { useCallback, useDeferredValue } from 'react';
import { Timeline } from '../../components/today/Timeline';
import { useWallClock } from '../../state/useAthlete';
import { useUnsyncedMarks } from '../sync/useUnsyncedMarks';
import { useMenu } from '../meals/useMenu';
import type { AthleteDay } from './LoadedDay';

interface Props extends AthleteDay {
  plate?: boolean;
  readOnly?: boolean;
}

export function TimelineSection({ athlete, day, plate = false, readOnly }: Props) {
  const navigation = useNavigation();
  const { userId: athleteId } = athlete;
  const { date } = day;
  const now = useWallClock(athleteId);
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
      unsyncedIds={useDeferredValue(useUnsyncedMarks())}
      onOpenMeal={openMeal}
    />
  );
}
