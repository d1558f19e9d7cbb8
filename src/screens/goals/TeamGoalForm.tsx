import { useNavigation } from '@react-navigation/native';
import { getRoster } from '@topoff/core/api/roster';
import { addTeamGoal } from '@topoff/core/api/teamGoals';
import type { TeamGoalReport } from '@topoff/core/schemas/teamGoal';
import { useTranslation } from 'react-i18next';
import { GoalForm } from '../../components/goals/GoalForm';
import { TeamGoalSheet } from '../../components/goals/TeamGoalSheet';
import { useGoalForm } from '../../components/goals/useGoalForm';
import { StackHeader } from '../../components/StackHeader';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';

export function TeamGoalForm({ teamId }: { teamId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const team = useApiQuery(getRoster).data?.teams.find(({ id }) => id === teamId);
  const gated = usePermissions({ teamIds: [teamId] }).denial('runTeams') === 'entitlement_required';
  const add = useApiMutation(addTeamGoal);
  const { subject: outcome, open, props: sheet } = useSheet<TeamGoalReport>();
  const form = useGoalForm(today, async body => {
    const report = await add.run({ params: { id: teamId }, body });
    if (report.refused.length > 0) return open(report);
    toast.show(t('goals.team.set', { count: report.setCount }));
    navigation.goBack();
  });
  const hint = t(
    form.watch('metric') === 'kcal' ? 'goals.form.teamEnergyHint' : 'goals.form.teamHint',
  );
  const header = (
    <StackHeader
      title={t('goals.form.teamTitle')}
      subtitle={team?.name}
      onBack={navigation.goBack}
    />
  );

  return (
    <GoalForm header={header} form={form} today={today} guide={{ hint }} disabled={gated}>
      <OfflineBanner />
      {gated && <TeamGate compact feature="goals" />}
      {outcome && (
        <TeamGoalSheet
          {...sheet}
          report={outcome}
          onClosed={() => outcome.setCount > 0 && navigation.goBack()}
        />
      )}
    </GoalForm>
  );
}
