import type { Occurrence } from '@topoff/core/schemas/workout';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { Banner } from '../Banner';

const MAX_LISTED = 3;

export function DroppedBanner({ dropped }: { dropped: readonly Occurrence[] }) {
  const { t } = useTranslation();
  const dates = dropped.map(({ date }) => formatDate(date));
  const count = dates.length;
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return null;
  const span = t('schedule.form.dropsSpan', { first, last });
  return (
    <Banner
      tone="warning"
      title={t('schedule.form.drops', { count })}
      message={count > MAX_LISTED ? span : formatFacts(dates)}
    />
  );
}
