import { useNavigation } from '@react-navigation/native';
import { getConsent, sendConsentMail } from '@topoff/core/api/children';
import type { Athlete } from '@topoff/core/schemas/profile';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailLine } from '../../components/family/EmailLine';
import { GuardianEmailSheet } from '../../components/family/GuardianEmailSheet';
import { IconTile } from '../../components/icons/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { formatAgo } from '../../i18n/formatDates';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { useNow } from '../../state/useAthlete';
import { space, tint } from '../../theme/tokens';
import { useDateText } from '../links/useDateText';

/** What a locked child can do while they wait. It goes by itself when a parent agrees. */
export function ConsentWaitSection({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const dateText = useDateText();
  const params = { id: athlete.userId };
  const consent = useApiQuery(getConsent, { params }).data;
  const mailing = useApiMutation(sendConsentMail);
  const address = useSheet<string>();
  const email = athlete.guardianEmail;

  async function send(body: { guardianEmail?: string } = {}) {
    await mailing.run({ params, body });
    toast.show(t('family.wait.mailed'));
  }

  const status = consent?.mailedAt
    ? t('family.wait.sent', { ago: formatAgo(consent.mailedAt, now) })
    : t(consent ? 'family.wait.notSent' : 'family.wait.address');

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={Lock} color="warning" />
        <Text variant="subheading" role="heading" grow>
          {t('today.locked.title')}
        </Text>
      </Row>
      <Text color="soft">{t('family.wait.message')}</Text>
      {email && <EmailLine label={status} email={email} />}
      <Row wrap>
        {email && (
          <Button
            grow
            small
            label={t(consent?.mailedAt ? 'family.wait.resend' : 'family.wait.send')}
            onPress={() => send()}
          />
        )}
        <Button
          grow
          small
          variant={email ? 'secondary' : 'primary'}
          label={t(email ? 'family.wait.change' : 'family.wait.add')}
          onPress={() => address.open(email ?? '')}
        />
      </Row>
      <Stack gap="none">
        {consent && (
          <Text variant="caption" color="secondary" align="center">
            {consent.erasesAt
              ? t('family.wait.erases', { date: dateText(consent.erasesAt) })
              : t('family.wait.kept')}
          </Text>
        )}
        <Button
          small
          variant="quiet"
          label={t('family.wait.restart')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Stack>
      {address.subject !== undefined && (
        <GuardianEmailSheet
          key={address.key}
          {...address.props}
          email={address.subject}
          onSend={send}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, borderColor: tint('warning', 0.3) },
});
