import { wallClockAt } from '@topoff/core/dates';
import { formatDate } from '../../i18n/formatDates';
import { useAdapters } from '../../state/DataProvider';

/** Writes the day on which a timestamp falls on this phone. */
export function useDateText(style?: Parameters<typeof formatDate>[1]) {
  const { clock } = useAdapters();
  return (timestamp: string) => {
    const instant = Date.parse(timestamp);
    return formatDate(wallClockAt(instant, clock.utcOffsetMin(instant)).date, style);
  };
}
