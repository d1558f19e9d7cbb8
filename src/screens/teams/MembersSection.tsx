import { useNavigation } from '@react-navigation/native';
import { removeHiddenMembers, removeMember } from '@topoff/core/api/teams';
import type { Person } from '@topoff/core/schemas/link';
import type { Team } from '@topoff/core/schemas/team';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { PersonRow } from '../../components/links/PersonRow';
import { AthleteList } from '../../components/teams/AthleteList';
import { WaitingBanners } from '../../components/teams/WaitingBanners';
import { sizeOf } from '../../components/teams/wording';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { PullToRefresh } from '../sync/PullToRefresh';
import { TeamCodeSection } from './TeamCodeSection';

export function MembersSection({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const owned = useUser().id === team.ownerId;
  const removal = useApiMutation(removeMember);
  const { subject: leaver, ...asking } = useSheet<Person>();
  const hiddenRemoval = useApiMutation(removeHiddenMembers);
  const { subject: hiddenCount = 0, ...clearing } = useSheet<number>();

  async function remove({ id: athleteId, displayName: name }: Person) {
    await removal.run({ params: { id: team.id, athleteId } });
    toast.show(t('teams.members.removed', { name }));
  }

  const renderRow = (member: Person) => (
    <PersonRow
      name={member.displayName}
      onPress={() => navigation.navigate('AthleteView', { athleteId: member.id })}
      trailing={
        owned && (
          <IconButton
            icon={UserMinus}
            color="secondary"
            label={t('teams.members.remove', { name: member.displayName })}
            onPress={() => asking.open(member)}
          />
        )
      }
    />
  );
  const lead = (
    <>
      <TeamCodeSection team={team} />
      <WaitingBanners
        team={team}
        onRemoveHidden={owned ? () => clearing.open(team.hiddenCount) : undefined}
      />
      {sizeOf(team) === 0 && (
        <Text variant="caption" color="secondary" align="center">
          {t('teams.members.none')}
        </Text>
      )}
    </>
  );

  return (
    <>
      <AthleteList
        athletes={team.members}
        lead={lead}
        renderRow={renderRow}
        refreshControl={<PullToRefresh />}
      />
      <ConfirmSheet
        {...clearing.props}
        danger
        title={t('teams.members.removeHiddenTitle', { count: hiddenCount })}
        message={t('teams.members.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => hiddenRemoval.run({ params: { id: team.id } })}
      />
      {leaver && (
        <ConfirmSheet
          {...asking.props}
          danger
          title={t('teams.members.removeTitle', { name: leaver.displayName })}
          message={t('teams.members.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove(leaver)}
        />
      )}
    </>
  );
}
