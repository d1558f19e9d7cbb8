import type { CodePreview } from '@topoff/core/schemas/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Pills } from '../forms/Pills';
import { SectionLabel } from '../SectionLabel';
import { Stack } from '../Stack';
import { PersonRow } from './PersonRow';
import { SharesList } from './SharesList';

interface Props {
  offer: CodePreview;
  childId: string | undefined;
  onPickChild(childId: string): void;
}

/** Who is asking, and what accepting their code will share. */
export function OfferDetails({ offer, childId, onPickChild }: Props) {
  const { t } = useTranslation();
  const { effect, from, athleteName, children } = offer;
  const readerGains = athleteName !== null || effect === 'staff_team';
  const safeguard =
    (effect === 'guardian' && athleteName && t('links.enter.consent', { name: athleteName })) ||
    (effect === 'staff_team' && t('links.enter.eachApproves')) ||
    (offer.needsApproval && t('links.enter.parentApproves'));

  return (
    <>
      <Stack gap="sm">
        <SectionLabel flush>{t('links.enter.from')}</SectionLabel>
        <PersonRow name={from.displayName} subtitle={t(`common.roles.${from.role}`)} />
      </Stack>
      {children.length > 0 && (
        <Pills
          label={t('links.enter.child')}
          options={children.map(child => ({ value: child.id, label: child.displayName }))}
          value={childId}
          onChange={onPickChild}
        />
      )}
      {safeguard ? <Banner icon={ShieldCheck} message={safeguard} /> : null}
      <SharesList
        title={
          readerGains
            ? t('links.shares.yoursLater')
            : t('links.shares.theirsLater', { name: from.displayName })
        }
        shares={offer.shares}
      />
    </>
  );
}
