import type { DateRange } from '@topoff/core/schemas/day';
import { formatNumber } from '../../i18n/formatAmounts';
import { formatDate } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

export const counted = (count: number) => ({ count, days: formatNumber(count) });

export function rangeText(range: DateRange): string {
  const [from, to] = [formatDate(range.from, 'short'), formatDate(range.to, 'short')];
  return from === to ? from : t('mealPlans.preview.range', { from, to });
}
