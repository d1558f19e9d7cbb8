import { StyleSheet } from 'react-native';
import { colors, space } from '../theme/tokens';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  stats: readonly { label: string; value: string }[];
}

export function StatStrip({ stats }: Props) {
  return (
    <Card gap="none" style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <Stack key={label} accessible gap="none" style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="value" align="center">
            {value}
          </Text>
          <Text variant="small" color="secondary" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: space.md },
  stat: { flex: 1, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
