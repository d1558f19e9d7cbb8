import { formatDay, formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';
import { useToday } from '../../state/useAthlete';
import { useLocalTime } from '../../state/useLocalTime';

/** Writes a timestamp as "Tomorrow, 15:00", by this phone's clock. */
export function useTimeText() {
  const { toWallClock } = useLocalTime();
  const today = useToday();
  return (timestamp: string): string => {
    const { date, minute } = toWallClock(Date.parse(timestamp));
    const style = date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'full';
    return t('messages.dayAndTime', {
      day: formatDay(date, today, style),
      time: formatTime(minute),
    });
  };
}
