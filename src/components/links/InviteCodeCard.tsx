import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint } from '../../theme/tokens';
import { Button } from '../Button';
import { LeadCard } from '../LeadCard';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  label: string;
  /** Whom to give it to. */
  message: string;
  /** Null once it has expired. */
  code: string | null;
  validity: string;
  onShare(): unknown;
  onRenew?(): unknown;
}

export function InviteCodeCard({ label, message, code, validity, onShare, onRenew }: Props) {
  const { t } = useTranslation();
  return (
    <LeadCard eyebrow={label} message={message}>
      {code ? (
        <Stack gap="sm">
          <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t('links.code.spoken', { characters: [...code].join(' ') })}
            testID="invite-code"
          >
            {[...code].map((character, index) => (
              <View key={index} style={styles.tile}>
                <Text variant="title" align="center" capped>
                  {character}
                </Text>
              </View>
            ))}
          </Row>
          <Text variant="caption" color="soft" align="center">
            {validity}
          </Text>
        </Stack>
      ) : (
        <Text variant="subheading">{t('links.code.expired')}</Text>
      )}
      <Row wrap>
        {code && <Button grow pill icon={Share} label={t('links.code.share')} onPress={onShare} />}
        {onRenew && (
          <Button
            grow
            pill
            variant={code ? 'secondary' : 'primary'}
            icon={RefreshCw}
            label={t('links.code.renew')}
            onPress={onRenew}
          />
        )}
      </Row>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingVertical: space.md,
    borderRadius: radius.small,
    backgroundColor: tint('text', 0.07),
  },
});
