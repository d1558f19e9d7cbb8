import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { Row } from './Row';

export function UnsyncedChip() {
  const { t } = useTranslation();
  return (
    <Row>
      <Chip icon={CloudUpload} label={t('common.unsynced')} />
    </Row>
  );
}
