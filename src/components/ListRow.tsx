import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type ColorName } from '../theme/tokens';
import { Icon, type IconShape } from './icons/Icon';
import { IconTile } from './icons/IconTile';
import { Row } from './Row';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Tappable } from './Tappable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A time or an amount opposite the title. */
  value?: string;
  /** Colors the icon, or without one a bar down the edge. */
  color?: ColorName;
  icon?: IconShape;
  leading?: ReactNode;
  /** A mint outline, for the row that is open or next. */
  highlighted?: boolean;
  /** Sits beside the row's own button, so it can be a button too. */
  trailing?: ReactNode;
  onPress?(): unknown;
  'aria-label'?: string;
  testID?: string;
  /** Chips or bars under the words. */
  children?: ReactNode;
}

export function ListRow({
  color,
  icon,
  leading,
  highlighted,
  trailing,
  onPress,
  'aria-label': label,
  testID,
  ...words
}: ListRowProps) {
  const bodyStyle = [rowStyles.row, styles.body, !!trailing && styles.beforeTrailing];
  const content = (
    <>
      {color && !icon && <View style={[styles.bar, { backgroundColor: colors[color] }]} />}
      {leading}
      {icon && <IconTile icon={icon} color={color} />}
      <RowText {...words} />
    </>
  );
  return (
    <Row gap="none" testID={testID} style={[styles.row, highlighted && styles.highlighted]}>
      {onPress ? (
        <Tappable aria-label={label} onPress={onPress} style={bodyStyle}>
          {content}
          {!trailing && <Icon icon={ChevronRight} color="secondary" size={18} />}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailing ? (
        <Row gap="xs" style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  highlighted: { borderColor: colors.mint },
  body: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.md },
  beforeTrailing: { paddingRight: space.sm },
  bar: { width: 3, alignSelf: 'stretch', borderRadius: radius.round },
  trailing: { maxWidth: '50%', paddingRight: space.sm, paddingVertical: space.xs },
});
