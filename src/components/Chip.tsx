import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint, type ColorName } from '../theme/tokens';
import { Icon, type IconShape } from './icons/Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  color?: ColorName;
  icon?: IconShape;
}

/** A fact to read. Something to tap is a Pill. */
export const Chip = memo(function ({ label, color, icon }: Props) {
  return (
    <Row gap="xs" style={[styles.chip, color && { backgroundColor: tint(color, 0.16) }]}>
      {icon && <Icon icon={icon} color={color} size={13} bold />}
      <Text variant="small">{label}</Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: tint('text', 0.07),
  },
});
