import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors, motion, tint, type ColorName } from '../theme/tokens';
import { flow } from './flexStyles';
import { clampProgress, progressProps } from './progressProps';
import { Text } from './Text';
import { useGliding } from './useGliding';

interface Props {
  /** 1 is the target. */
  progress: number;
  /** For screen readers, with `valueText`. */
  label: string;
  valueText?: string;
  color?: ColorName;
  /** Drawn in the middle. */
  figure?: string;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIZE = 62;
const THICKNESS = 5;
const RADIUS = (SIZE - THICKNESS) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const halfTurn = (down: number) => `a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS * down}`;
const CLOCKWISE_FROM_TOP = `M${SIZE / 2} ${THICKNESS / 2}${halfTurn(1)}${halfTurn(-1)}`;

// Follows a shared value, so that it fills without a render.
const Arc = memo(function ({ share, color }: { share: SharedValue<number>; color: ColorName }) {
  const filled = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - share.get()),
    // An empty arc's round caps would leave a dot.
    strokeOpacity: share.get() > 0 ? 1 : 0,
  }));
  return (
    <Svg width={SIZE} height={SIZE} style={flow.apart}>
      <Path
        d={CLOCKWISE_FROM_TOP}
        fill={tint(color, 0.06)}
        stroke={colors.track}
        strokeWidth={THICKNESS}
      />
      <AnimatedPath
        d={CLOCKWISE_FROM_TOP}
        fill="none"
        stroke={colors[color]}
        strokeWidth={THICKNESS}
        strokeLinecap="round"
        strokeDasharray={[LENGTH, LENGTH]}
        animatedProps={filled}
      />
    </Svg>
  );
});

export function Ring({ progress, label, valueText, color = 'mint', figure }: Props) {
  const share = useGliding(clampProgress(progress), motion.ring);
  return (
    <View {...progressProps(label, progress, valueText)} style={styles.ring}>
      <Arc share={share} color={color} />
      <View aria-hidden style={styles.middle}>
        <Text variant="button" color={color} capped>
          {figure}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  // A box of its own, so that a new figure lays out nothing around it.
  middle: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
