import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@topoff/core/schemas/profile';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Droplets from 'lucide-react-native/icons/droplets';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { BottlesRow } from '../drinks/BottlesRow';
import { AllergiesRow } from './AllergiesRow';

export function PlanSection({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const own = { athleteId: athlete.userId };
  return (
    <>
      <RowGroup label={t('settings.groups.plan')}>
        <AllergiesRow athlete={athlete} />
        <SettingsRow
          icon={AlarmClock}
          title={t('routine.title')}
          subtitle={t('routine.hint')}
          onPress={() => navigate('Routine', own)}
        />
        <SettingsRow
          icon={Droplets}
          color="water"
          title={t('routine.sweat.title')}
          subtitle={t('routine.sweat.hint')}
          onPress={() => navigate('SweatTest', own)}
        />
      </RowGroup>
      <RowGroup label={t('settings.groups.logging')}>
        <SettingsRow
          icon={Bookmark}
          color="carbs"
          title={t('myFoods.title')}
          subtitle={t('settings.myFoodsHint')}
          onPress={() => navigate('MyFoods', own)}
        />
        <BottlesRow {...own} />
        <SettingsRow
          icon={ChartColumn}
          title={t('settings.progress')}
          subtitle={t('settings.progressHint')}
          onPress={() => navigate('Progress', own)}
        />
      </RowGroup>
    </>
  );
}
