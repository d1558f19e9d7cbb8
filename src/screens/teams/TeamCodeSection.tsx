import { renewTeamCode } from '@topoff/core/api/teams';
import type { Team } from '@topoff/core/schemas/team';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LeadCard } from '../../components/LeadCard';
import { ownerNameOf } from '../../components/teams/wording';
import { useSheet } from '../../components/useSheet';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { InviteSection } from '../links/InviteSection';

export function TeamCodeSection({ team }: { team: Team }) {
  const { t } = useTranslation();
  const { id, code, codeExpiresAt: expiresAt } = team;
  const owned = useUser().id === team.ownerId;
  const renewal = useApiMutation(renewTeamCode);
  const question = useSheet();
  const renew = () => renewal.run({ params: { id } });
  const label = t('teams.code.label');

  if (!code || !expiresAt) {
    return (
      <LeadCard
        eyebrow={label}
        title={t('links.code.expired')}
        message={
          owned ? t('teams.code.makeOne') : t('teams.code.askOwner', { name: ownerNameOf(team) })
        }
      >
        {owned && <Button pill label={t('links.code.renew')} onPress={renew} />}
      </LeadCard>
    );
  }
  return (
    <>
      <InviteSection
        reusable
        invite={{ code, expiresAt }}
        label={label}
        message={t('teams.code.message')}
        invitation={t('teams.code.invitation', { team: team.name })}
        onRenew={owned ? question.open : undefined}
      />
      <ConfirmSheet
        {...question.props}
        title={t('teams.code.renewTitle')}
        message={t('teams.code.renewMessage')}
        confirmLabel={t('teams.code.renew')}
        onConfirm={renew}
      />
    </>
  );
}
