import { minuteLogged } from '@topoff/core/progress/timeline';
import type { DrinkLog } from '@topoff/core/schemas/logs';
import type { Units } from '@topoff/core/units';
import { formatVolume } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';

/** The words of a logged drink, for any kind of row. */
export function drinkRow(log: DrinkLog, units: Units, utcOffsetMin: number) {
  const minute = minuteLogged(log, utcOffsetMin);
  const details = [
    minute !== null && formatTime(minute),
    log.waterMl < log.volumeMl && t('drinks.waterIn', { volume: formatVolume(log.waterMl, units) }),
  ];
  return {
    title: log.name,
    value: formatVolume(log.volumeMl, units),
    subtitle: formatFacts(details),
  };
}
