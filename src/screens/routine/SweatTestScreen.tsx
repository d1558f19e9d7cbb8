import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SweatStepsCard } from '../../components/routine/SweatStepsCard';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { usePermissions } from '../../state/usePermissions';
import { AthleteGate } from '../athlete/AthleteGate';
import { SweatRateSection } from './SweatRateSection';
import { SweatTestForm } from './SweatTestForm';

export function SweatTestScreen({ route, navigation }: ScreenProps<'SweatTest'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const { can } = usePermissions({ athleteId });
  return (
    <AthleteGate athleteId={athleteId} title={t('routine.sweat.title')} action="viewAthlete">
      {(athlete, header) =>
        can('enterSweatTest') ? (
          <SweatTestForm athlete={athlete} header={header} />
        ) : (
          <Screen header={header} gap="lg">
            <SweatRateSection athlete={athlete} />
            <Banner
              icon={Users}
              title={t('routine.sweat.askAdult')}
              message={t('routine.sweat.askAdultMessage')}
              action={{
                label: t('routine.sweat.links'),
                onPress: () => navigation.navigate('Links'),
              }}
            />
            <SweatStepsCard />
          </Screen>
        )
      }
    </AthleteGate>
  );
}
