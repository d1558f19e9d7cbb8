import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/tokens';

export function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.border } });
