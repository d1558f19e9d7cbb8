import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { Row } from '../Row';
import { Text } from '../Text';

/** Explains the mark on PaceBars. */
export function PaceKey() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden>
      <View style={styles.mark} />
      <Text variant="small" color="secondary" capped>
        {t('roster.expected')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 2, height: 10, borderRadius: 1, backgroundColor: colors.text },
});
