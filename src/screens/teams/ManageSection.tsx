import { useNavigation } from '@react-navigation/native';
import { renameTeam } from '@topoff/core/api/teams';
import type { Team } from '@topoff/core/schemas/team';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TeamNameSheet } from '../../components/teams/TeamNameSheet';
import { useSheet } from '../../components/useSheet';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';

export function ManageSection({ team, onPart }: { team: Team; onPart(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owned = useUser().id === team.ownerId;
  const renaming = useApiMutation(renameTeam);
  const naming = useSheet<string>();
  const count = team.staff.length;
  return (
    <>
      <RowGroup label={t('teams.overview.manage')}>
        <SettingsRow
          icon={Users}
          color="soft"
          title={t('teams.staff.title')}
          value={count > 1 ? t('teams.staff.count', { count }) : t('teams.staff.alone')}
          onPress={() => navigation.navigate('TeamStaff', { teamId: team.id })}
        />
        {owned && team.entitled && (
          <SettingsRow
            icon={Pencil}
            color="soft"
            title={t('teams.rename')}
            onPress={() => naming.open(team.name)}
          />
        )}
        <SettingsRow
          danger
          icon={owned ? Trash : LogOut}
          title={t(owned ? 'teams.delete.action' : 'teams.leave.action')}
          onPress={onPart}
        />
      </RowGroup>
      <TeamNameSheet
        key={naming.key}
        {...naming.props}
        name={naming.subject}
        onSave={name => renaming.run({ params: { id: team.id }, body: { name } })}
      />
    </>
  );
}
