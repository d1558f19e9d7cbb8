import { useNavigation } from '@react-navigation/native';
import type { Access } from '@topoff/core/schemas/link';
import { CONSENT_AGE } from '@topoff/core/schemas/profile';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/links/PersonRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SettingsRow } from '../../components/SettingsRow';
import { Stack } from '../../components/Stack';
import { MyCodeSection } from './MyCodeSection';
import { RequestsSection } from './RequestsSection';
import type { LinkOpeners } from './useLinkSheets';

interface Props extends Pick<LinkOpeners, 'openRequest'> {
  access: Access;
}

export function ParentLinksSection({ access, openRequest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RequestsSection requests={access.requests} onOpen={openRequest} />
      <MyCodeSection />
      <Stack gap="sm">
        <SectionLabel>{t('links.children.label')}</SectionLabel>
        {access.items.map(({ id, athleteId, athleteName }) => (
          <PersonRow
            key={id}
            name={athleteName}
            subtitle={t('family.child.title')}
            onPress={() => navigation.navigate('Child', { athleteId })}
          />
        ))}
        <RowGroup note={t('links.children.young', { age: CONSENT_AGE })}>
          <SettingsRow
            icon={UserPlus}
            title={t('links.children.add')}
            subtitle={t('links.children.addHint')}
            onPress={() => navigation.navigate('AddChild')}
          />
        </RowGroup>
      </Stack>
    </>
  );
}
