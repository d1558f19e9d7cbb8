import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/tokens';
import { Text } from './Text';

const MOST = 99;

export function Badge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text capped variant="captionStrong" color="onMint" align="center">
        {count > MOST ? `${MOST}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.mint,
  },
});
