import { deleteGoal } from '@topoff/core/api/goals';
import type { GoalProgress } from '@topoff/core/schemas/goal';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GoalList } from '../../components/goals/GoalList';
import { goalName } from '../../components/goals/metrics';
import { Loaded } from '../../components/Loaded';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useApiMutation } from '../../state/useApi';
import { useGoals } from '../../state/useJournal';
import { usePermissions } from '../../state/usePermissions';
import { useGoalView } from './useGoalView';

/** An athlete's goals, for an adult. */
export function AthleteGoalsSection({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const goals = useGoals(athleteId);
  const view = useGoalView(athleteId);
  const setsGoals = usePermissions({ athleteId }).can('setGoal');
  const remove = useApiMutation(deleteGoal);
  const { subject: removing, open, props: sheet } = useSheet<GoalProgress>();
  if (!setsGoals && !goals.data?.length) return null;

  return (
    <>
      <SectionLabel>{t('goals.title')}</SectionLabel>
      <Loaded from={goals} heights={[140]}>
        {items =>
          items.length > 0 ? (
            <GoalList goals={items} onRemove={setsGoals ? open : undefined} {...view} />
          ) : (
            <Card>
              <Text color="soft">{t('goals.empty.forStaff')}</Text>
            </Card>
          )
        }
      </Loaded>
      {removing && (
        <ConfirmSheet
          {...sheet}
          danger
          title={t('goals.remove.title')}
          message={t('goals.remove.message', { name: goalName(removing) })}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.run({ params: { id: athleteId, itemId: removing.id } })}
        />
      )}
    </>
  );
}
