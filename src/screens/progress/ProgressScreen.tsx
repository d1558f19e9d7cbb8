import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { useShowsPlate } from '../../state/useShowsPlate';
import { AthleteGate } from '../athlete/AthleteGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ChartsSection } from './ChartsSection';

export function ProgressScreen({ route }: ScreenProps<'Progress'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const plate = useShowsPlate(athleteId);
  return (
    <AthleteGate athleteId={athleteId} title={t('charts.title')} action="viewAthlete">
      {(athlete, header) => (
        <Screen header={header}>
          <OfflineBanner />
          <ChartsSection athlete={athlete} plate={plate} />
        </Screen>
      )}
    </AthleteGate>
  );
}
