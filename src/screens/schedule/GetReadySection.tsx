import { useNavigation } from '@react-navigation/native';
import { isStaff } from '@topoff/core/permissions';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Backpack from 'lucide-react-native/icons/backpack';
import Droplets from 'lucide-react-native/icons/droplets';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useUser } from '../../state/useAccount';
import { usePermissions } from '../../state/usePermissions';

export function GetReadySection({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const { can } = usePermissions({ athleteId });
  const atHome = !isStaff(user.role);
  return (
    <RowGroup label={t('schedule.ahead.label')}>
      {atHome && (
        <SettingsRow
          icon={Backpack}
          color="carbs"
          title={t('today.pack.title')}
          subtitle={t('today.pack.hint')}
          onPress={() => navigate('Packing', { athleteId })}
        />
      )}
      {atHome && (
        <SettingsRow
          icon={ShoppingBasket}
          color="fat"
          title={t('schedule.ahead.shopping')}
          subtitle={t('schedule.ahead.shoppingHint')}
          onPress={() => navigate('Shopping', { athleteId })}
        />
      )}
      {can('editProfile') && (
        <SettingsRow
          icon={AlarmClock}
          title={t(user.id === athleteId ? 'routine.title' : 'routine.titleForOther')}
          subtitle={t('routine.hint')}
          onPress={() => navigate('Routine', { athleteId })}
        />
      )}
      <SettingsRow
        icon={Droplets}
        color="water"
        title={t('routine.sweat.title')}
        subtitle={t('routine.sweat.hint')}
        onPress={() => navigate('SweatTest', { athleteId })}
      />
    </RowGroup>
  );
}
