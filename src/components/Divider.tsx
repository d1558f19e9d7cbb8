import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/tokens';

export const Divider = memo(function () {
  return <View style={styles.line} />;
});

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.border } });
