import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { errorText } from '../../i18n/errorText';
import { formatDate } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { useUser } from '../../state/useAccount';
import { useHeldAthletes } from '../../state/useAthlete';
import { useRefusedWrites, useStoreFault } from '../../state/useSyncStatus';
import { OfflineBanner } from './OfflineBanner';

function StoreFaultBanner() {
  const { t } = useTranslation();
  const { fault, dismiss } = useStoreFault();
  if (!fault) return null;
  return (
    <Banner
      tone={fault === 'damaged' ? 'info' : 'warning'}
      title={t(`sync.faults.${fault}.title`)}
      message={t(`sync.faults.${fault}.message`)}
      action={{ label: t('common.gotIt'), onPress: dismiss }}
    />
  );
}

/** One at a time, oldest first, so that a long queue can't bury the screen. */
function RefusedWriteBanner() {
  const { t } = useTranslation();
  const user = useUser();
  const athletes = useHeldAthletes();
  const [write, ...others] = useRefusedWrites();
  if (!write) return null;

  const child = athletes.find(({ userId }) => userId === write.athleteId && userId !== user.id);
  const details = [child?.displayName, write.name, formatDate(write.date)];
  return (
    <Banner
      key={write.id}
      tone="danger"
      title={t(`sync.refused.${write.kind}`)}
      message={`${formatFacts(details)}\n${errorText(write.error)}`}
    >
      <Row wrap>
        <Button small variant="secondary" label={t('common.tryAgain')} onPress={write.retry} />
        <Button small variant="secondary" label={t('sync.dismiss')} onPress={write.dismiss} />
        {others.length > 0 && (
          <Text variant="caption" color="soft">
            {t('sync.more', { count: others.length })}
          </Text>
        )}
      </Row>
    </Banner>
  );
}

/** Everything that stands between what was entered and the server. Nothing, most of the time. */
export function SyncNotices() {
  return (
    <>
      <OfflineBanner />
      <StoreFaultBanner />
      <RefusedWriteBanner />
    </>
  );
}
