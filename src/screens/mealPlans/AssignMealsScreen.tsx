import { getRoster } from '@topoff/core/api/roster';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { useApiQuery } from '../../state/useApi';
import { usePermissions } from '../../state/usePermissions';
import { AthleteGate } from '../schedule/AthleteGate';
import { AthleteHeader } from '../schedule/AthleteHeader';
import { TeamGate } from '../store/TeamGate';
import { AssignMealsForm } from './AssignMealsForm';

export function AssignMealsScreen({ route }: ScreenProps<'AssignMeals'>) {
  const { t } = useTranslation();
  const { athleteId, date } = route.params;
  const title = t('mealPlans.day.title');
  const teamIds = useApiQuery(getRoster).data?.items.find(
    row => row.athleteId === athleteId,
  )?.teamIds;
  const { denial } = usePermissions({ athleteId, teamIds });

  if (denial('assignMeals') === 'entitlement_required') {
    return (
      <Screen header={<AthleteHeader athleteId={athleteId} title={title} />}>
        <TeamGate feature="mealPlans" />
      </Screen>
    );
  }
  return (
    <AthleteGate athleteId={athleteId} title={title} action="assignMeals">
      {(athlete, header) => <AssignMealsForm athlete={athlete} header={header} openAt={date} />}
    </AthleteGate>
  );
}
