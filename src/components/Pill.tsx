import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, size, space } from '../theme/tokens';
import { Icon, type IconShape } from './icons/Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useHaptics } from './UiAdaptersProvider';

interface Props {
  label: string;
  onPress(): void;
  /** A button unless it is one of a set of choices. */
  role?: 'radio' | 'checkbox';
  chosen?: boolean;
  icon?: IconShape;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, onPress, chosen, icon, style, ...rest }: Props) {
  const haptics = useHaptics();
  const ink = chosen ? 'onMint' : 'soft';
  return (
    <Tappable
      aria-checked={rest.role && chosen}
      onPress={() => {
        haptics.step();
        onPress();
      }}
      style={[styles.pill, chosen && styles.chosen, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} color={ink} size={15} bold />}
      <Text variant="captionStrong" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: size.target / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.mint, backgroundColor: colors.mint },
});
