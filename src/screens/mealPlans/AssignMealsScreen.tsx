import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { AthleteGate } from '../athlete/AthleteGate';
import { AssignMealsForm } from './AssignMealsForm';

export function AssignMealsScreen({ route }: ScreenProps<'AssignMeals'>) {
  const { t } = useTranslation();
  const { athleteId, date } = route.params;
  return (
    <AthleteGate athleteId={athleteId} title={t('mealPlans.day.title')} action="viewAthlete">
      {(athlete, header) => <AssignMealsForm athlete={athlete} header={header} openAt={date} />}
    </AthleteGate>
  );
}
