import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radius, space, tint } from '../theme/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  eyebrow?: string;
  title?: string;
  message?: string;
  testID?: string;
  /** Fills the height that its parent has to spare. */
  grow?: boolean;
  /** Chips and a pill button. Dim text here is `soft`: `secondary` is too faint on the gradient. */
  children?: ReactNode;
}

const Wash = memo(function () {
  const gradient = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={colors.card} />
            <Stop offset={1} stopColor={colors.darkMint} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
      </Svg>
    </View>
  );
});

export function LeadCard({ eyebrow, title, message, testID, grow, children }: Props) {
  return (
    <Stack testID={testID} style={[styles.card, grow && styles.grow]}>
      <Wash />
      {eyebrow || title || message ? (
        <Stack gap="xs">
          {eyebrow ? (
            <Text variant="eyebrow" color="mint">
              {eyebrow}
            </Text>
          ) : null}
          {title ? (
            <Text variant="heading" role="heading">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color="soft">
              {message}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.lead,
    borderWidth: 1,
    borderColor: tint('mint', 0.3),
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  grow: { flexGrow: 1 },
});
