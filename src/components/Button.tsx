import { memo, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, tint, type ColorName } from '../theme/tokens';
import { Icon, type IconShape } from './icons/Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { DOUBLE_TAP_MS, useGuardedPress } from './useGuardedPress';
import { useSpinner } from './useSpinner';

const INKS = {
  primary: 'onMint',
  secondary: 'text',
  danger: 'danger',
  quiet: 'mint',
} as const satisfies Record<string, ColorName>;

interface Props {
  label: string;
  /** If it returns a promise, the button takes no tap until that settles, so a double tap acts once. */
  onPress(): unknown;
  variant?: keyof typeof INKS;
  icon?: IconShape;
  busy?: boolean;
  disabled?: boolean;
  pill?: boolean;
  small?: boolean;
  /** Shares the free width of a Row. */
  grow?: boolean;
  /** For when the label alone does not say what the button acts on. */
  'aria-label'?: string;
  testID?: string;
}

type FaceProps = Pick<Props, 'label' | 'icon' | 'small'> & { ink: ColorName; spinning: boolean };

// Apart, so that neither a press nor a new handler redraws it.
const Face = memo(function ({ label, icon, ink, small, spinning }: FaceProps) {
  return (
    <>
      <Row gap={small ? 'xs' : 'sm'} justify="center" style={spinning && styles.hidden}>
        {icon && <Icon icon={icon} color={ink} size={small ? 16 : 18} bold />}
        <Text variant={small ? 'captionStrong' : 'button'} color={ink} align="center">
          {label}
        </Text>
      </Row>
      {spinning && (
        <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
});

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  pill,
  small,
  grow,
  ...rest
}: Props) {
  const { noticeable, beginWait } = useSpinner();
  const press = useGuardedPress(onPress, { restMs: DOUBLE_TAP_MS, beginWait });
  useEffect(() => (busy ? beginWait() : undefined), [busy, beginWait]);
  return (
    <Tappable
      aria-busy={busy || noticeable}
      onPress={() => !busy && press()}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        pill && styles.pill,
        grow && styles.grow,
      ]}
      {...rest}
    >
      <Face label={label} icon={icon} ink={INKS[variant]} small={small} spinning={noticeable} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.small },
  pill: { borderRadius: size.control / 2, paddingHorizontal: space.xl },
  grow: { flexGrow: 1, flexShrink: 1 },
  hidden: { opacity: 0 },
  primary: { backgroundColor: colors.mint },
  secondary: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: tint('text', 0.03),
  },
  danger: { borderWidth: 1, borderColor: tint('danger', 0.5) },
  quiet: { paddingHorizontal: space.sm },
});
