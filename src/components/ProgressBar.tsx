import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { fills } from '../theme/fills';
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

const percentOf = (progress: number) => `${100 * clampProgress(progress)}%` as const;

export function ProgressBar({ progress, label, valueText, color = 'mint', thin, mark }: Props) {
  const still = useReducedMotion();
  return (
    <View {...progressProps(label, progress, valueText)} style={thin && [styles.thin, fills.track]}>
      {thin ? (
        <View style={[styles.thin, fills[color], { width: percentOf(progress) }]} />
      ) : (
        <Bar
          progress={clampProgress(progress)}
          animated={!still}
          animationType="timing"
          animationConfig={TIMING}
          width={null}
          height={8}
          borderRadius={4}
          borderWidth={0}
          color={colors[color]}
          unfilledColor={colors.track}
        />
      )}
      {mark ? <View style={[styles.mark, { left: percentOf(mark) }]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  thin: { height: 4, borderRadius: 2 },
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
