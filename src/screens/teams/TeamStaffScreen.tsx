import { handOnTeam, inviteColleague, removeColleague } from '@topoff/core/api/teams';
import type { Invite, Person } from '@topoff/core/schemas/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StaffCard, type StaffChange } from '../../components/teams/StaffCard';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { InviteSection } from '../links/InviteSection';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { LoadedTeam } from './LoadedTeam';
import { StaffCodesSection } from './StaffCodesSection';
import { TeamHeader } from './TeamHeader';
import { useTeam } from './useTeam';

interface Question {
  change: StaffChange;
  person: Person;
}

export function TeamStaffScreen({ route }: ScreenProps<'TeamStaff'>) {
  const { t } = useTranslation();
  const { teamId: id } = route.params;
  const toast = useToast();
  const user = useUser();
  const query = useTeam(id);
  const invitation = useApiMutation(inviteColleague);
  const removal = useApiMutation(removeColleague);
  const handing = useApiMutation(handOnTeam);
  const inviting = useSheet<Invite>();
  const { subject: question, ...asking } = useSheet<Question>();
  const owned = query.data?.ownerId === user.id;

  async function apply({ change, person: { id: userId, displayName: name } }: Question) {
    await (change === 'remove'
      ? removal.run({ params: { id, userId } })
      : handing.run({ params: { id }, body: { userId } }));
    toast.show(t(`teams.staff.${change}.done`, { name }));
  }

  const invite = async () => inviting.open(await invitation.run({ params: { id } }));
  return (
    <Screen
      header={<TeamHeader teamId={id} title={t('teams.staff.title')} />}
      footer={
        owned &&
        query.data?.entitled && (
          <Button icon={UserPlus} label={t('teams.staff.invite')} onPress={invite} />
        )
      }
    >
      <OfflineBanner />
      <LoadedTeam from={query}>
        {team => (
          <>
            {!team.entitled && <TeamGate feature="readOnly" compact />}
            {team.staff.map(person => (
              <StaffCard
                key={person.id}
                team={team}
                person={person}
                viewerId={user.id}
                onChange={change => asking.open({ change, person })}
              />
            ))}
            <Text variant="caption" color="secondary">
              {t('teams.staff.note')}
            </Text>
            {owned && <StaffCodesSection teamId={id} onOpen={inviting.open} />}
            {inviting.subject && (
              <Sheet {...inviting.props} title={t('teams.staff.invite')}>
                <InviteSection
                  invite={inviting.subject}
                  label={t('teams.staff.codeLabel')}
                  message={t('teams.staff.codeMessage')}
                  invitation={t('teams.staff.invitation', { team: team.name })}
                />
              </Sheet>
            )}
          </>
        )}
      </LoadedTeam>
      {question && (
        <ConfirmSheet
          {...asking.props}
          danger={question.change === 'remove'}
          title={t(`teams.staff.${question.change}.title`, { name: question.person.displayName })}
          message={t(`teams.staff.${question.change}.message`)}
          confirmLabel={t(`teams.staff.${question.change}.action`)}
          onConfirm={() => apply(question)}
        />
      )}
    </Screen>
  );
}
