import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { stylesFor } from '../theme/stylesFor';
import { colors, type ColorName } from '../theme/tokens';
import { CAPPED_SCALE, LARGEST_FONT, typography, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a Row. */
  grow?: boolean;
  /** Grows only a little with the phone's text size: for a ring, a calendar cell or a tab. */
  capped?: boolean;
}

const variants = StyleSheet.create(typography);
const inks = stylesFor(colors, color => ({ color }));

export const Text = memo(function ({
  variant = 'body',
  color = 'text',
  align,
  grow,
  capped,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={capped ? CAPPED_SCALE : LARGEST_FONT / typography[variant].fontSize}
      testID={capped ? 'capped-text' : undefined}
      style={[
        styles.text,
        variants[variant],
        inks[color],
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  grow: { flex: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
