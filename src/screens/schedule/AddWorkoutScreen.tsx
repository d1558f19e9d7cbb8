import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { AthleteGate } from '../athlete/AthleteGate';
import { WorkoutEditor } from './WorkoutEditor';

export function AddWorkoutScreen({ route: { params } }: ScreenProps<'AddWorkout'>) {
  const { t } = useTranslation();
  return (
    <AthleteGate athleteId={params.athleteId} title={t('schedule.add')} action="planWorkout">
      {(athlete, header) => <WorkoutEditor athlete={athlete} header={header} date={params.date} />}
    </AthleteGate>
  );
}
