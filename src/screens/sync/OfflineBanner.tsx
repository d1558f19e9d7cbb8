import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useTrailing } from '../../components/useTrailing';
import { formatAgo } from '../../i18n/formatDates';
import { useNow } from '../../state/useAthlete';
import { useOnline, useSyncStatus } from '../../state/useSyncStatus';

function OfflineDetails() {
  const { t } = useTranslation();
  const { unsyncedCount, lastSyncedAt } = useSyncStatus();
  const now = useNow();
  let message: string = t('common.offline');
  if (unsyncedCount > 0) {
    message = t('sync.waiting', { count: unsyncedCount });
  } else if (lastSyncedAt !== null) {
    message = t('sync.lastSynced', { ago: formatAgo(lastSyncedAt, now) });
  }
  const shown = useTrailing(message);
  return useMemo(() => <Banner tone="offline" message={shown} />, [shown]);
}

export function OfflineBanner() {
  return useOnline() ? null : <OfflineDetails />;
}
