import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import type { TabProps } from '../../navigation/params';
import { useSessionActions } from '../../state/useSession';

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  return (
    <Screen header={<TabHeader title={t('navigation.tabs.Settings')} />}>
      <RowGroup>
        <SettingsRow
          icon={ShieldCheck}
          title={t('account.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow icon={LogOut} title={t('auth.signOut')} onPress={signOut} />
      </RowGroup>
    </Screen>
  );
}
