import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { AthleteGate } from '../athlete/AthleteGate';
import { AdjustmentsForm } from './AdjustmentsForm';

export function AdjustmentsScreen({ route }: ScreenProps<'Adjustments'>) {
  const { t } = useTranslation();
  const { athleteId, date } = route.params;
  return (
    <AthleteGate athleteId={athleteId} title={t('adjustments.title')} action="adjustTargets">
      {(athlete, header) => <AdjustmentsForm athlete={athlete} header={header} openAt={date} />}
    </AthleteGate>
  );
}
