import { PRIVACY_SECTIONS } from '@topoff/core/privacy';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.privacy')} onBack={navigation.goBack} />}>
      {PRIVACY_SECTIONS.map(({ title, points }) => (
        <Card key={title} label={title}>
          {points.map(point => (
            <Text key={point} color="soft">
              {point}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
