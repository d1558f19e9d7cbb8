import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSyncStatus } from '../../state/useSyncStatus';

/** Says what signing out does to entries that haven't synced, if there are any. */
export function UnsyncedBanner() {
  const { t } = useTranslation();
  const { unsyncedCount: count } = useSyncStatus();
  return count > 0 && <Banner tone="warning" message={t('account.signOut.unsynced', { count })} />;
}
