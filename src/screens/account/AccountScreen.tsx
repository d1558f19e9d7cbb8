import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ChangePasswordRow } from './ChangePasswordRow';
import { ExportRow } from './ExportRow';
import { PrivacyButton } from './PrivacyButton';
import { SignOutEverywhereRow } from './SignOutEverywhereRow';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <Screen header={<StackHeader title={t('account.title')} onBack={navigation.goBack} />}>
      <OfflineBanner />
      <RowGroup label={t('account.groups.signIn')}>
        <SettingsRow icon={Mail} title={t('auth.email')} subtitle={email} />
        <ChangePasswordRow />
        <SignOutRow />
        <SignOutEverywhereRow />
      </RowGroup>
      <RowGroup label={t('account.groups.data')}>
        <ExportRow />
        <SettingsRow
          danger
          icon={Trash}
          title={t('account.delete.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <PrivacyButton />
    </Screen>
  );
}
