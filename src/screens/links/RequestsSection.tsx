import type { LinkView } from '@topoff/core/schemas/link';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { PersonRow } from '../../components/links/PersonRow';
import { otherSideOf, waitingText } from '../../components/links/wording';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { useUser } from '../../state/useAccount';

interface Props {
  requests: readonly LinkView[];
  onOpen(link: LinkView): void;
}

export function RequestsSection({ requests, onOpen }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  if (requests.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionLabel>{t('links.requests.label')}</SectionLabel>
      {requests.map(link => (
        <PersonRow
          key={link.id}
          {...otherSideOf(link, user.id)}
          highlighted={link.canApprove}
          onPress={() => onOpen(link)}
        >
          <Row gap="xs" wrap>
            {link.canApprove ? (
              <Chip icon={UserPlus} color="mint" label={t('links.requests.yourTurn')} />
            ) : (
              <Chip icon={Clock} label={waitingText(link, user.id)} />
            )}
            {user.role === 'parent' && (
              <Chip label={t('links.requests.forAthlete', { athlete: link.athleteName })} />
            )}
          </Row>
        </PersonRow>
      ))}
    </Stack>
  );
}
