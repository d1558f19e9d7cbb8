import type { LinkView } from '@topoff/core/schemas/link';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { PointList } from './PointList';
import { otherSideOf, teamNames } from './wording';

interface Props {
  link: LinkView;
  viewerId: string;
  /** It is a young child's last parent link. */
  locks: boolean;
  visible: boolean;
  onConfirm(): unknown;
  onClose(): void;
  onClosed?(): void;
}

export function UnlinkSheet({ link, viewerId, locks, ...sheet }: Props) {
  const { t } = useTranslation();
  const { name } = otherSideOf(link, viewerId);
  const side = link.supervisorId === viewerId ? 'supervisor' : 'family';
  const teams = teamNames(link.teams.filter(team => team.owned));
  const effects = [
    t(`links.unlink.access.${side}`, { name }),
    ...(teams ? [t(`links.unlink.teams.${side}`, { name, teams })] : []),
    t('links.unlink.messages'),
    t('links.unlink.history'),
  ];
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t('links.unlink.title', { name })}
      confirmLabel={t('links.unlink.confirm')}
      cancelLabel={t('links.unlink.keep')}
    >
      {locks && <Banner tone="warning" icon={Lock} message={t('links.unlink.locks')} />}
      <PointList points={effects} icon={ArrowRight} />
    </ConfirmSheet>
  );
}
