import { useNavigation } from '@react-navigation/native';
import { addGoal } from '@topoff/core/api/goals';
import { firstWeekOf, goalLimits } from '@topoff/core/goals/newGoal';
import { firstBasis } from '@topoff/core/journal/bases';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalForm } from '../../components/goals/GoalForm';
import { METRICS } from '../../components/goals/metrics';
import { useGoalForm } from '../../components/goals/useGoalForm';
import { useToast } from '../../components/useToast';
import { useApiMutation } from '../../state/useApi';
import { useWorkouts } from '../../state/useJournal';
import { OfflineBanner } from '../sync/OfflineBanner';
import { useGoalView } from './useGoalView';

export function AthleteGoalForm({ athlete, header }: { athlete: Athlete; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const id = athlete.userId;
  const { today, minor } = useGoalView(id);
  const add = useApiMutation(addGoal);
  const form = useGoalForm(today, async body => {
    await add.run({ params: { id }, body });
    toast.show(t('goals.form.saved', { name: athlete.displayName }));
    navigation.goBack();
  });
  const goal = form.watch();
  const workouts = useWorkouts(id, firstWeekOf(goal)).data;

  function guide() {
    if (!workouts) return {};
    const { planned } = goalLimits(goal, { today, bases: [firstBasis(athlete)], workouts });
    const amount = t(`goals.${goal.period}.per`, { amount: METRICS[goal.metric].format(planned) });
    const isFloor = minor && goal.metric === 'kcal';
    return {
      suggested: planned,
      hint: t(isFloor ? 'goals.form.plannedForMinor' : 'goals.form.planned', { amount }),
    };
  }

  return (
    <GoalForm header={header} form={form} today={today} guide={guide()}>
      <OfflineBanner />
    </GoalForm>
  );
}
