import { listTeams } from '@topoff/core/api/teams';
import type { Entitlement, Product } from '@topoff/core/schemas/billing';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LeadCard } from '../../components/LeadCard';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { FeatureList } from '../../components/store/FeatureList';
import { ownerNameOf } from '../../components/teams/wording';
import { useApiQuery } from '../../state/useApi';
import { useDateText } from '../links/useDateText';

interface Props {
  entitlements: readonly Entitlement[];
  products: readonly Product[];
}

/** What the team features are, and where and until when the user has them. */
export function HoldingsSection({ entitlements, products }: Props) {
  const { t } = useTranslation();
  const dateText = useDateText('full');
  const active = entitlements.filter(entitlement => entitlement.active);
  const unlocked = active.length > 0;
  const teams = useApiQuery(listTeams, undefined, { enabled: !unlocked }).data?.items ?? [];
  const covered = teams.filter(team => team.entitled);
  const endedAt = entitlements
    .flatMap(({ expiresAt }) => expiresAt ?? [])
    .sort()
    .at(-1);

  return (
    <>
      {!unlocked && endedAt && (
        <Banner
          title={t('store.lapsed.title', { date: dateText(endedAt) })}
          message={t('store.lapsed.message')}
        />
      )}
      <LeadCard eyebrow={t('store.plan')} title={t(unlocked ? 'store.allSet' : 'store.pitch')}>
        <FeatureList />
      </LeadCard>
      {unlocked && (
        <RowGroup label={t('store.held.label')}>
          {active.map(({ productId, expiresAt }) => (
            <SettingsRow
              key={productId}
              icon={BadgeCheck}
              title={products.find(({ id }) => id === productId)?.title ?? t('store.club')}
              subtitle={
                expiresAt
                  ? t('store.held.until', { date: dateText(expiresAt) })
                  : t('store.held.forGood')
              }
            />
          ))}
        </RowGroup>
      )}
      {!unlocked && covered.length > 0 && (
        <RowGroup label={t('store.shared.label')} note={t('store.shared.note')}>
          {covered.map(team => (
            <SettingsRow
              key={team.id}
              icon={Shield}
              color="water"
              title={team.name}
              subtitle={t('store.shared.by', { name: ownerNameOf(team) })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
