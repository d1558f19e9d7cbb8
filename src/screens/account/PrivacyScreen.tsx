import { PRIVACY_SECTIONS } from '@topoff/core/privacy';
import { useTranslation } from 'react-i18next';
import { PointsCard } from '../../components/account/PointsCard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/params';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.privacy')} onBack={navigation.goBack} />}>
      {PRIVACY_SECTIONS.map(section => (
        <PointsCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}
