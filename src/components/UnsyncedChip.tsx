import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row } from './Row';

export function UnsyncedChip() {
  const { t } = useTranslation();
  return (
    <Row style={styles.line}>
      <Chip icon={CloudOff} label={t('common.unsynced')} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
