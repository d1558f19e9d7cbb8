import { useNavigation } from '@react-navigation/native';
import { changeName } from '@topoff/core/api/account';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../components/account/NameSheet';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { LeadCard } from '../../components/LeadCard';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';

export function IdentitySection({ athlete }: { athlete?: Athlete }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { displayName, role } = useUser();
  const { run } = useApiMutation(changeName);
  const sheet = useSheet<string>();
  return (
    <LeadCard>
      <Row gap="md">
        <Avatar name={displayName} size={52} />
        <Stack gap="none" grow>
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" color="soft">
            {athlete
              ? `${athlete.sport} · ${t(`profile.levels.${athlete.level}`)}`
              : t(`common.roles.${role}`)}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        {athlete && (
          <Button
            small
            pill
            label={t('profile.edit')}
            onPress={() => navigate('EditProfile', { athleteId: athlete.userId })}
          />
        )}
        <Button
          small
          pill
          variant="secondary"
          label={t('account.name.change')}
          onPress={() => sheet.open(displayName)}
        />
      </Row>
      <NameSheet
        key={sheet.key}
        {...sheet.props}
        name={displayName}
        onSave={body => run({ body })}
      />
    </LeadCard>
  );
}
