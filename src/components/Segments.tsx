import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, motion, radius, space } from '../theme/tokens';
import { Badge } from './Badge';
import type { ChoiceValue } from './forms/choices';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useHaptics } from './UiAdaptersProvider';
import { useGliding } from './useGliding';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const haptics = useHaptics();
  const share = 100 / options.length;
  const chosen = options.findIndex(option => option.value === value);
  const offset = useGliding(share * Math.max(0, chosen), motion.segment);
  const slide = useAnimatedStyle(() => ({ left: `${offset.get()}%` as const }));

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.slot, { width: `${share}%` }, slide]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map(option => (
        <Tappable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => {
            haptics.step();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            capped={options.length > 2}
            variant="captionStrong"
            align="center"
            color={option.value === value ? 'text' : 'soft'}
          >
            {option.label}
          </Text>
          <Badge count={option.badge ?? 0} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  slot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: {
    flex: 1,
    borderRadius: radius.field,
    backgroundColor: colors.track,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
  },
});
