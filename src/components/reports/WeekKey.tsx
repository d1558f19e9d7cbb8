import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Row } from '../Row';
import { Text } from '../Text';
import { marks } from './WeekCell';

export function WeekKey() {
  const { t } = useTranslation();
  const entries = [
    { label: t('reports.week.key.figure') },
    { label: t('reports.week.key.training'), mark: marks.training },
    { label: t('reports.week.key.low'), mark: [marks.low, styles.swatch] },
    { label: t('reports.week.key.notLogged'), mark: [marks.notLogged, styles.swatch] },
  ];
  return (
    <Row aria-hidden gap="md" justify="center" wrap lineGap="xs" style={styles.key}>
      {entries.map(({ label, mark }) => (
        <Row key={label} gap="xs">
          {mark && <View style={mark} />}
          <Text variant="small" color="secondary" capped>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { paddingVertical: space.sm },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
