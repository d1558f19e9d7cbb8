import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useAcknowledgeLink, useUnseenLink } from '../links/useSeenLinks';

export function NewLinkNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useUnseenLink();
  const acknowledge = useAcknowledgeLink();
  if (!link) return null;
  return (
    <Banner
      icon={UserPlus}
      title={t('links.access.gained', { name: link.supervisorName })}
      message={link.canUnlink ? t('links.access.gainedHint') : undefined}
    >
      <Row wrap>
        <Button
          small
          variant="secondary"
          label={t('common.gotIt')}
          onPress={() => acknowledge(link)}
        />
        <Button
          small
          variant="quiet"
          label={t('links.access.see')}
          onPress={() => navigation.navigate('Links')}
        />
      </Row>
    </Banner>
  );
}
