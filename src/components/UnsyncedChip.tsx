import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { Row } from './Row';

export function UnsyncedChip() {
  const { t } = useTranslation();
  return (
    <Row>
      <Chip icon={CloudOff} label={t('common.unsynced')} />
    </Row>
  );
}
