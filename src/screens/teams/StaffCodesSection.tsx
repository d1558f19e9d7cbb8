import { listColleagueInvites, withdrawColleagueInvites } from '@topoff/core/api/teams';
import type { Invite } from '@topoff/core/schemas/link';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { useNow } from '../../state/useAthlete';
import { useDateText } from '../links/useDateText';

interface Props {
  teamId: string;
  onOpen(invite: Invite): void;
}

/** The codes with which somebody could still join the staff. Only the owner may ask for them. */
export function StaffCodesSection({ teamId: id, onOpen }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const dateText = useDateText();
  const now = useNow();
  const { data, error, refetch } = useApiQuery(listColleagueInvites, { params: { id } });
  // No sync tells of a code that runs out.
  const live = data?.items.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
  const withdrawal = useApiMutation(withdrawColleagueInvites);
  const { subject: count = 0, ...question } = useSheet<number>();

  async function withdraw() {
    await withdrawal.run({ params: { id } });
    toast.show(t('teams.staff.codes.withdrawn', { count }));
  }

  return (
    <>
      <Loaded
        from={{ data: live, error, refetch }}
        heights={[64]}
        errorTitle={t('teams.staff.codes.unavailable')}
      >
        {items =>
          items.length > 0 && (
            <RowGroup label={t('teams.staff.codes.label')}>
              {items.map(invite => (
                <SettingsRow
                  key={invite.code}
                  icon={KeyRound}
                  title={invite.code}
                  subtitle={t('links.code.once', { date: dateText(invite.expiresAt) })}
                  onPress={() => onOpen(invite)}
                />
              ))}
              <SettingsRow
                icon={ShieldX}
                color="warning"
                title={t('teams.staff.codes.withdraw', { count: items.length })}
                subtitle={t('teams.staff.codes.hint', { count: items.length })}
                onPress={() => question.open(items.length)}
              />
            </RowGroup>
          )
        }
      </Loaded>
      <ConfirmSheet
        {...question.props}
        danger
        title={t('teams.staff.codes.title', { count })}
        message={t('teams.staff.codes.message', { count })}
        confirmLabel={t('teams.staff.codes.confirm')}
        cancelLabel={t('teams.staff.codes.keep', { count })}
        onConfirm={withdraw}
      />
    </>
  );
}
