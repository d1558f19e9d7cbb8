import { View } from 'react-native';
import type { SpaceName } from '../theme/tokens';
import { aligned, columnGaps, flow, justified, rowGaps } from './flexStyles';
import type { StackProps } from './Stack';

interface Props extends StackProps {
  wrap?: boolean;
  /** Between wrapped lines, if not `gap`. */
  lineGap?: SpaceName;
}

export function Row({
  gap = 'sm',
  lineGap = gap,
  align = 'center',
  justify,
  grow,
  wrap,
  style,
  ...rest
}: Props) {
  return (
    <View
      style={[
        flow.row,
        columnGaps[gap],
        rowGaps[lineGap],
        aligned[align],
        justify && justified[justify],
        grow && flow.grow,
        wrap && flow.wrap,
        style,
      ]}
      {...rest}
    />
  );
}
