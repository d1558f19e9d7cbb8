import { approveLink, declineLink } from '@topoff/core/api/links';
import { sharedWith } from '@topoff/core/privacy';
import type { LinkView } from '@topoff/core/schemas/link';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PersonRow } from '../../components/links/PersonRow';
import { SharesList } from '../../components/links/SharesList';
import { otherSideOf, requestNames, teamNames, waitingText } from '../../components/links/wording';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/useToast';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { useAcknowledgeLink } from './useSeenLinks';

interface Props {
  link: LinkView;
  visible: boolean;
  onClose(): void;
}

/** A request for whoever decides on it, or for either side while they wait. */
export function RequestSheet({ link, ...sheet }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const viewerId = useUser().id;
  const approval = useApiMutation(approveLink);
  const refusal = useApiMutation(declineLink);
  const acknowledge = useAcknowledgeLink();
  const names = requestNames(link);
  const { canApprove } = link;
  const question = t(names.teams ? 'links.requests.joinTitle' : 'links.requests.title', names);
  const teamsAtStake = teamNames(link.teams.filter(team => team.owned && !team.joining));
  const params = { id: link.id };

  async function approve() {
    await acknowledge(link);
    await approval.run({ params });
    sheet.onClose();
    toast.show(t('links.requests.approved', names));
  }

  async function decline() {
    await refusal.run({ params });
    sheet.onClose();
    toast.show(t(canApprove ? 'links.requests.declined' : 'links.requests.withdrawn'));
  }

  const isGuardian = ![link.athleteId, link.supervisorId].includes(viewerId);
  return (
    <Sheet
      {...sheet}
      title={canApprove ? question : waitingText(link, viewerId)}
      subtitle={isGuardian && !names.teams ? t('links.requests.forAthlete', names) : undefined}
      footer={
        <Row wrap>
          {link.canUnlink && link.status !== 'revoked' && (
            <Button
              grow
              variant="secondary"
              label={t(canApprove ? 'links.requests.decline' : 'links.requests.withdraw')}
              onPress={decline}
            />
          )}
          {canApprove && <Button grow label={t('links.requests.approve')} onPress={approve} />}
        </Row>
      }
    >
      <PersonRow {...otherSideOf(link, viewerId)} />
      {canApprove && teamsAtStake !== '' && (
        <Banner
          tone="warning"
          message={t('links.requests.leaves', { ...names, teams: teamsAtStake })}
        />
      )}
      <SharesList
        title={
          link.supervisorId === viewerId
            ? t('links.shares.yoursLater')
            : t('links.shares.theirsLater', names)
        }
        shares={sharedWith(link.supervisorRole)}
      />
    </Sheet>
  );
}
