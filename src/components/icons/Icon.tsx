import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, size as sizes, type ColorName } from '../../theme/tokens';

export type IconShape = LucideIcon;

interface Props {
  icon: IconShape;
  color?: ColorName;
  size?: number;
  bold?: boolean;
}

/** Decoration: the text or label beside an icon carries its meaning. */
export const Icon = memo(function ({
  icon: Shape,
  color = 'soft',
  size = sizes.icon,
  bold,
}: Props) {
  return (
    <Shape
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={bold ? 2.6 : 2}
      style={styles.icon}
    />
  );
});

// As on a phone. A browser would squeeze it, and draw it under its neighbors.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
