import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { reasonText } from '../../components/roster/wording';
import { useStanding } from '../../state/useStanding';

export function AttentionBanner({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const attention = useStanding(athleteId)?.attention;
  if (attention?.state !== 'needs_attention') return null;
  return (
    <Banner
      tone="warning"
      title={t('roster.groups.needs_attention')}
      message={attention.reasons.map(reason => reasonText(reason, attention)).join('\n')}
    />
  );
}
