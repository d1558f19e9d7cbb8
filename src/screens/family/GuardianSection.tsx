import { exportChild } from '@topoff/core/api/children';
import { getAthleteAccess } from '@topoff/core/api/links';
import type { Athlete } from '@topoff/core/schemas/profile';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useApi, useApiQuery } from '../../state/useApi';
import { useShareExport } from '../account/useShareExport';
import { AccessSection } from '../links/AccessSection';
import { RequestsSection } from '../links/RequestsSection';
import type { LinkOpeners } from '../links/useLinkSheets';
import { ChildProfileSection } from './ChildProfileSection';
import { InviteOthersSection } from './InviteOthersSection';

interface Props extends LinkOpeners {
  child: Athlete;
  onHandOver(): void;
  onDelete(): void;
}

export function GuardianSection({ child, onHandOver, onDelete, ...openers }: Props) {
  const { t } = useTranslation();
  const api = useApi();
  const share = useShareExport();
  const params = { id: child.userId };
  const links = useApiQuery(getAthleteAccess, { params });
  return (
    <>
      <Loaded from={links} heights={[64, 64]} errorTitle={t('family.child.accessUnknown')}>
        {access => (
          <>
            <RequestsSection requests={access.requests} onOpen={openers.openRequest} />
            <AccessSection athlete={child} access={access} {...openers} />
          </>
        )}
      </Loaded>
      <InviteOthersSection child={child} />
      <ChildProfileSection child={child} />
      <RowGroup label={t('account.title')}>
        {child.managed && (
          <SettingsRow
            icon={Smartphone}
            title={t('family.handOver.action')}
            subtitle={t('family.handOver.hint')}
            onPress={onHandOver}
          />
        )}
        <SettingsRow
          icon={Download}
          color="water"
          title={t('family.export.action')}
          subtitle={t('family.export.hint')}
          onPress={() => share(() => api(exportChild, { params }))}
        />
        <SettingsRow danger icon={Trash} title={t('family.delete.action')} onPress={onDelete} />
      </RowGroup>
    </>
  );
}
