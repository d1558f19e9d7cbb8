import type { GoalProgress } from '@topoff/core/schemas/goal';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../SectionLabel';
import { GoalCard, type GoalView } from './GoalCard';

export function GoalList({ goals, ...view }: GoalView & { goals: readonly GoalProgress[] }) {
  const { t } = useTranslation();
  const finished = goals.filter(goal => goal.status !== 'active');
  const card = (goal: GoalProgress) => <GoalCard key={goal.id} goal={goal} {...view} />;
  return (
    <>
      {goals.filter(goal => goal.status === 'active').map(card)}
      {finished.length > 0 && <SectionLabel>{t('goals.finished')}</SectionLabel>}
      {finished.map(card)}
    </>
  );
}
