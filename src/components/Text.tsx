import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, type ColorName } from '../theme/tokens';
import { typography, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a Row. */
  grow?: boolean;
}

// Headlines are large already: doubled, one word would not fit a small phone.
const LARGEST_FONT = 48;

export function Text({ variant = 'body', color = 'text', align, grow, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT / typography[variant].fontSize}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  grow: { flex: 1 },
});
