import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { AthleteGate } from '../athlete/AthleteGate';
import { WorkoutEditor } from './WorkoutEditor';

export function EditWorkoutScreen({ route }: ScreenProps<'EditWorkout'>) {
  const { t } = useTranslation();
  const { workout } = route.params;
  return (
    <AthleteGate athleteId={workout.athleteId} title={t('schedule.edit')} action="planWorkout">
      {(athlete, header) => <WorkoutEditor athlete={athlete} header={header} editing={workout} />}
    </AthleteGate>
  );
}
