import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useSheet } from '../../components/useSheet';
import { useSessionActions } from '../../state/useSession';
import { useCountUnsynced } from '../../state/useSyncStatus';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const countUnsynced = useCountUnsynced();
  const warning = useSheet<number>();
  return (
    <>
      <SettingsRow
        icon={LogOut}
        color="soft"
        title={t('auth.signOut')}
        onPress={() => (countUnsynced() > 0 ? warning.open(countUnsynced()) : signOut())}
      />
      <ConfirmSheet
        {...warning.props}
        danger
        title={t('account.signOut.title')}
        message={t('account.signOut.unsynced', { count: warning.subject ?? 0 })}
        confirmLabel={t('account.signOut.anyway')}
        cancelLabel={t('account.signOut.stay')}
        onConfirm={signOut}
      />
    </>
  );
}
