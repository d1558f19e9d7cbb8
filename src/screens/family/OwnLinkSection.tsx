import { listLinks } from '@topoff/core/api/links';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useApiQuery } from '../../state/useApi';
import type { LinkOpeners } from '../links/useLinkSheets';

interface Props extends Pick<LinkOpeners, 'openLink'> {
  athleteId: string;
}

/** Of an older child's links, a parent sees only their own. */
export function OwnLinkSection({ athleteId, openLink }: Props) {
  const { t } = useTranslation();
  const link = useApiQuery(listLinks).data?.items.find(own => own.athleteId === athleteId);
  if (!link) return null;
  return (
    <RowGroup label={t('family.child.link')}>
      <SettingsRow
        icon={Link}
        title={t('family.child.yourAccess')}
        subtitle={t('family.child.yourAccessHint')}
        onPress={() => openLink({ link })}
      />
    </RowGroup>
  );
}
