import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { reasonText } from '../../components/roster/wording';
import { useStanding } from '../../state/useStanding';

export function AttentionBanner({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const reasons = useStanding(athleteId)?.attention.reasons ?? [];
  if (reasons.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('roster.groups.needs_attention')}
      message={reasons.map(reasonText).join('\n')}
    />
  );
}
