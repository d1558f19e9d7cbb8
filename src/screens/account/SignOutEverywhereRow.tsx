import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useSheet } from '../../components/useSheet';
import { useSessionActions } from '../../state/useSession';
import { UnsyncedBanner } from './UnsyncedBanner';

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const { signOutEverywhere } = useSessionActions();
  const question = useSheet();
  return (
    <>
      <SettingsRow
        icon={TabletSmartphone}
        color="soft"
        title={t('account.everywhere.action')}
        subtitle={t('account.everywhere.hint')}
        onPress={question.open}
      />
      <ConfirmSheet
        {...question.props}
        title={t('account.everywhere.title')}
        message={t('account.everywhere.message')}
        confirmLabel={t('account.everywhere.action')}
        onConfirm={signOutEverywhere}
      >
        <UnsyncedBanner />
      </ConfirmSheet>
    </>
  );
}
