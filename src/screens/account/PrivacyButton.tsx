import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function PrivacyButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return <Button variant="quiet" label={t('auth.privacy')} onPress={() => navigate('Privacy')} />;
}
