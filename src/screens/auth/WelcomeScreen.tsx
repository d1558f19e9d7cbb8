import Droplet from 'lucide-react-native/icons/droplet';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { Row } from '../../components/Row';
import { RowText } from '../../components/RowText';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useSession } from '../../state/useSession';
import { space } from '../../theme/tokens';

const HIGHLIGHTS = [
  { key: 'fuel', icon: Zap, color: 'carbs' },
  { key: 'drink', icon: Droplet, color: 'water' },
  { key: 'team', icon: Users, color: 'mint' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const session = useSession();
  const reason = session.status === 'signedOut' && session.reason;
  return (
    <Screen
      glow
      footer={
        <>
          <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="secondary"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      {reason && <Banner message={t(`auth.signedOut.${reason}`)} />}
      <Stack gap="section" justify="center" style={styles.middle}>
        <Stack gap="sm" align="center">
          <BrandMark size={88} />
          <Text variant="display" role="heading">
            {t('common.appName')}
          </Text>
          <Text color="soft" align="center" style={styles.promise}>
            {t('auth.promise')}
          </Text>
        </Stack>
        <Card gap="lg">
          {HIGHLIGHTS.map(({ key, ...tile }) => (
            <Row key={key} gap="md">
              <IconTile {...tile} />
              <RowText
                title={t(`auth.highlights.${key}.title`)}
                subtitle={t(`auth.highlights.${key}.subtitle`)}
              />
            </Row>
          ))}
        </Card>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, paddingTop: space.xl },
  promise: { maxWidth: 280 },
});
