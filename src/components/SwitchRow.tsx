import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radius, type ColorName } from '../theme/tokens';
import type { IconShape } from './icons/Icon';
import { IconTile } from './icons/IconTile';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Tappable } from './Tappable';
import { useHaptics } from './UiAdaptersProvider';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconShape;
  color?: ColorName;
  value: boolean;
  onChange(value: boolean): void;
}

const TRAVEL = 20;

export function SwitchRow({ title, subtitle, icon, color, value, onChange }: SwitchRowProps) {
  const haptics = useHaptics();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: motion.segment }) }],
  }));
  return (
    <Tappable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => {
        haptics.step();
        onChange(!value);
      }}
      style={rowStyles.row}
    >
      {icon && <IconTile icon={icon} color={color} />}
      <RowText title={title} subtitle={subtitle} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 30 + TRAVEL,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.mint, backgroundColor: colors.mint },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.darkMint },
});
