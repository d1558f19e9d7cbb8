import { useNavigation } from '@react-navigation/native';
import { listLinks } from '@topoff/core/api/links';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useUser } from '../../state/useAccount';
import { useApiQuery } from '../../state/useApi';
import { usePermissions } from '../../state/usePermissions';

export function PeopleSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useUser();
  const { can } = usePermissions();
  const requests = useApiQuery(listLinks).data?.requests ?? [];
  const count = requests.filter(request => request.canApprove).length;
  return (
    <RowGroup label={t(`settings.people.${role}`)}>
      <SettingsRow
        icon={Link}
        title={t('settings.links')}
        subtitle={count > 0 ? t('settings.waiting', { count }) : t(`settings.linksHints.${role}`)}
        badge={count}
        onPress={() => navigate('Links')}
      />
      {can('addChild') && (
        <SettingsRow
          icon={UserPlus}
          title={t('profile.addChild')}
          subtitle={t('settings.addChildHint')}
          onPress={() => navigate('AddChild')}
        />
      )}
      {can('readTemplates') && (
        <SettingsRow
          icon={ClipboardList}
          color="carbs"
          title={t('settings.templates')}
          subtitle={t('settings.templatesHint')}
          onPress={() => navigate('Templates')}
        />
      )}
    </RowGroup>
  );
}
