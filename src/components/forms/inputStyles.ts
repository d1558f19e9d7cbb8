import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme/tokens';
import { typography } from '../../theme/typography';

export const inputColors = {
  placeholderTextColor: colors.secondary,
  selectionColor: colors.mint,
  keyboardAppearance: 'dark',
} as const;

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.raised,
  },
  endsInButton: { paddingRight: 0 },
  active: { borderColor: colors.mint },
  invalid: { borderColor: colors.danger },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    ...typography.input,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  chosen: { paddingVertical: space.md },
  multiline: { minHeight: 2 * size.control, textAlignVertical: 'top' },
});
