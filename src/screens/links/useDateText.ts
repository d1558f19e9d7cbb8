import { formatDate } from '../../i18n/formatDates';
import { useLocalTime } from '../../state/useLocalTime';

/** Writes the day on which a timestamp falls on this phone. */
export function useDateText(style?: Parameters<typeof formatDate>[1]) {
  const { toWallClock } = useLocalTime();
  return (timestamp: string) => formatDate(toWallClock(Date.parse(timestamp)).date, style);
}
