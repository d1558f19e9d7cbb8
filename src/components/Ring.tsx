import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, tint, type ColorName } from '../theme/tokens';
import { clampProgress, progressProps } from './progressProps';
import { Stack } from './Stack';

interface Props {
  /** 1 is the target. */
  progress: number;
  /** For screen readers, with `valueText`. */
  label: string;
  valueText?: string;
  color?: ColorName;
  size?: number;
  thickness?: number;
  /** Drawn in the middle. */
  children?: ReactNode;
}

export function Ring({
  progress,
  label,
  valueText,
  color = 'mint',
  size = 62,
  thickness = 5,
  children,
}: Props) {
  const still = useReducedMotion();
  return (
    <View {...progressProps(label, progress, valueText)} style={{ width: size, height: size }}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.track,
          { borderWidth: thickness, backgroundColor: tint(color, 0.06) },
        ]}
      />
      <Circle
        progress={clampProgress(progress)}
        animated={!still}
        size={size}
        thickness={thickness}
        borderWidth={0}
        color={colors[color]}
        strokeCap={progress > 0 ? 'round' : 'butt'}
      />
      <Stack aria-hidden gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, borderColor: colors.track },
});
