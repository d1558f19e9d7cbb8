import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { AthleteGate } from '../athlete/AthleteGate';
import { AthleteGoalForm } from './AthleteGoalForm';
import { TeamGoalForm } from './TeamGoalForm';

export function SetGoalScreen({ route: { params } }: ScreenProps<'SetGoal'>) {
  const { t } = useTranslation();
  if ('teamId' in params) return <TeamGoalForm teamId={params.teamId} />;
  return (
    <AthleteGate athleteId={params.athleteId} title={t('goals.form.title')} action="setGoal">
      {(athlete, header) => <AthleteGoalForm athlete={athlete} header={header} />}
    </AthleteGate>
  );
}
