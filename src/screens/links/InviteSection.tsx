import type { Invite } from '@topoff/core/schemas/link';
import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from '../../components/links/InviteCodeCard';
import { useAdapters } from '../../state/DataProvider';
import { useNow } from '../../state/useAthlete';
import { useDateText } from './useDateText';

interface Props {
  invite: Invite;
  label: string;
  message: string;
  /** The first sentence of the shared text. */
  invitation: string;
  /** A team's code works for any number of people. */
  reusable?: boolean;
  onRenew?(): unknown;
}

export function InviteSection({ invite, invitation, reusable, ...card }: Props) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const dateText = useDateText();
  const { code, expiresAt } = invite;
  const expired = useNow() >= Date.parse(expiresAt);
  const date = dateText(expiresAt);
  const shareText = t('links.code.shareText', { invitation, date, code });
  return (
    <InviteCodeCard
      {...card}
      code={expired ? null : code}
      validity={t(reusable ? 'links.code.reusable' : 'links.code.once', { date })}
      onShare={() => sharing.text(t('links.code.shareTitle'), shareText)}
    />
  );
}
