import { exportAccount } from '@topoff/core/api/account';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useApi } from '../../state/useApi';
import { useShareExport } from './useShareExport';

export function ExportRow() {
  const { t } = useTranslation();
  const api = useApi();
  const share = useShareExport();
  return (
    <SettingsRow
      icon={Download}
      color="water"
      title={t('account.export.action')}
      subtitle={t('account.export.hint')}
      onPress={() => share(() => api(exportAccount))}
    />
  );
}
