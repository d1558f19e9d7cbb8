import type { GoalProgress } from '@topoff/core/schemas/goal';
import { useTranslation } from 'react-i18next';
import { LeadCard } from '../LeadCard';
import { isReached } from './metrics';

export function GoalsSummaryCard({ goals }: { goals: readonly GoalProgress[] }) {
  const { t } = useTranslation();
  const running = goals.filter(goal => goal.status === 'active' && goal.periodsSoFar > 0);
  const count = running.length;
  if (count === 0) return null;
  const met = running.filter(isReached).length;
  const underWay =
    met === 0 ? t('goals.lead.none', { count }) : t('goals.lead.some', { met, count });
  return (
    <LeadCard
      eyebrow={t('goals.lead.eyebrow')}
      title={met === count ? t('goals.lead.all', { count }) : underWay}
      message={t(met === count ? 'goals.lead.wellDone' : 'goals.lead.keepGoing')}
    />
  );
}
