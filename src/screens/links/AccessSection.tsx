import type { Access, LinkView } from '@topoff/core/schemas/link';
import type { Athlete } from '@topoff/core/schemas/profile';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/links/PersonRow';
import { supervisorOf } from '../../components/links/wording';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUser } from '../../state/useAccount';
import { TeamsSection } from './TeamsSection';
import type { LinkOpeners } from './useLinkSheets';
import { useNeedsConsent } from './useNeedsConsent';

interface Props extends LinkOpeners {
  athlete: Athlete;
  access: Access;
}

/** Everyone who can see an athlete, for the athlete or a guardian. */
export function AccessSection({ athlete, access, openLink, openRequest }: Props) {
  const { t } = useTranslation();
  const viewerId = useUser().id;
  const needsConsent = useNeedsConsent(athlete.userId);
  const parents = access.items.filter(link => link.kind === 'parent');
  const staff = access.items.filter(link => link.kind === 'staff');

  function open(link: LinkView) {
    const vital =
      link.kind === 'parent' && parents.length === 1 && (athlete.managed || needsConsent);
    openLink(vital ? { link, withoutIt: athlete.managed ? 'stranded' : 'locked' } : { link });
  }

  return (
    <>
      <Stack gap="sm">
        <SectionLabel>{t('links.access.label')}</SectionLabel>
        {[...parents, ...staff].map(link => (
          <PersonRow
            key={link.id}
            {...supervisorOf(link)}
            title={
              link.supervisorId === viewerId ? t('links.access.you', supervisorOf(link)) : undefined
            }
            onPress={() => open(link)}
          />
        ))}
        {access.items.length > 0 ? (
          <Text variant="caption" color="secondary">
            {t(athlete.status === 'active' ? 'links.access.note' : 'links.access.paused')}
          </Text>
        ) : (
          <ListRow
            icon={ShieldCheck}
            title={t('links.access.nobody')}
            subtitle={t('links.access.nobodyHint')}
          />
        )}
      </Stack>
      <TeamsSection athleteId={athlete.userId} teams={access.teams} />
      {access.declined.length > 0 && (
        <Stack gap="sm">
          <SectionLabel>{t('links.access.declined')}</SectionLabel>
          {access.declined.map(link => (
            <PersonRow
              key={link.id}
              {...supervisorOf(link)}
              onPress={link.canApprove ? () => openRequest(link) : undefined}
            />
          ))}
        </Stack>
      )}
    </>
  );
}
