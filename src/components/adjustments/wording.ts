import type { Athlete } from '@topoff/core/schemas/profile';
import { formatDate } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

/** Who set the adjustments that are in force, and when. */
export function adjustedByText(adjustedBy: Athlete['adjustedBy']): string | undefined {
  if (!adjustedBy) return undefined;
  return t('adjustments.byOn', {
    name: adjustedBy.name ?? t('adjustments.formerDietitian'),
    date: formatDate(adjustedBy.on, 'monthDay'),
  });
}
