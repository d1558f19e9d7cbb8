import { useEffect, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

// Only a browser reads these. A phone dims at once, and until about 70 ms after a quick tap.
const PRESS_DELAYS_MS = { delayPressIn: 0, delayPressOut: 70 };

/** The base of everything that can be tapped: a thumb's size, and dimmed while pressed. */
export function Tappable({ role = 'button', onPress, disabled, style, ...rest }: Props) {
  // Pressable's own state would stick when a list falls asleep before the press has ended.
  const [pressed, setPressed] = useState(false);
  useEffect(() => () => setPressed(false), []);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...PRESS_DELAYS_MS}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
