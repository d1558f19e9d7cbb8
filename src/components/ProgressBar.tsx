import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, motion, type ColorName } from '../theme/tokens';
import { clampProgress, progressProps } from './progressProps';

interface Props {
  /** 1 is the target. */
  progress: number;
  /** For screen readers, with `valueText`. */
  label: string;
  valueText?: string;
  color?: ColorName;
  /** For list rows. It doesn't animate, since a recycled row would slide from another row's value. */
  thin?: boolean;
  /** A tick across the bar, on the scale of `progress`. */
  mark?: number;
}

const TIMING = { duration: motion.ring };

export function ProgressBar({ progress, label, valueText, color = 'mint', thin, mark }: Props) {
  const still = useReducedMotion();
  const height = thin ? 4 : 8;
  return (
    <View {...progressProps(label, progress, valueText)}>
      <Bar
        progress={clampProgress(progress)}
        animated={!still && !thin}
        animationType="timing"
        animationConfig={TIMING}
        width={null}
        height={height}
        borderRadius={height / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.track}
      />
      {mark ? <View style={[styles.mark, { left: `${100 * clampProgress(mark)}%` }]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
});
