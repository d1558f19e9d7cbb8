import { StyleSheet } from 'react-native';
import { colors, radius, size, type ColorName } from '../theme/tokens';
import { Icon, type IconShape } from './icons/Icon';
import { Tappable } from './Tappable';
import { useSinglePress } from './useSinglePress';

const INKS = { plain: 'soft', raised: 'text', primary: 'onMint' } as const;

interface Props {
  icon: IconShape;
  /** Read out in place of the icon. */
  label: string;
  onPress(): unknown;
  variant?: keyof typeof INKS;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', color, disabled }: Props) {
  const { press, running } = useSinglePress(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={running}
      disabled={disabled}
      onPress={press}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon icon={icon} color={color ?? INKS[variant]} bold={variant === 'primary'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  raised: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.borderStrong },
  primary: { backgroundColor: colors.mint },
});
