import { plannedMlPerHour } from '@topoff/core/plan/sweatRate';
import type { Units } from '@topoff/core/units';
import { formatVolume } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';

export const plannedAmount = (rate: number | null, units: Units) =>
  formatVolume(plannedMlPerHour(rate), units);

/** Why less is planned than was sweated, when that is so. */
export function capText(rate: number, units: Units): string | undefined {
  if (plannedMlPerHour(rate) === rate) return undefined;
  return t('routine.sweat.capped', { most: plannedAmount(rate, units) });
}
