import { GOAL_METRICS, type GoalProgress } from '@topoff/core/schemas/goal';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../SectionLabel';
import { GoalCard, type GoalView } from './GoalCard';

const byMetric = (a: GoalProgress, b: GoalProgress) =>
  GOAL_METRICS.indexOf(a.metric) - GOAL_METRICS.indexOf(b.metric);
const latestFirst = (a: GoalProgress, b: GoalProgress) => b.current.to.localeCompare(a.current.to);

export function GoalList({ goals, ...view }: GoalView & { goals: readonly GoalProgress[] }) {
  const { t } = useTranslation();
  const finished = goals.filter(goal => goal.status !== 'active').sort(latestFirst);
  const card = (goal: GoalProgress) => <GoalCard key={goal.id} goal={goal} {...view} />;
  return (
    <>
      {goals
        .filter(goal => goal.status === 'active')
        .sort(byMetric)
        .map(card)}
      {finished.length > 0 && <SectionLabel>{t('goals.finished')}</SectionLabel>}
      {finished.map(card)}
    </>
  );
}
