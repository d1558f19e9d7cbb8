import { View, type ViewProps } from 'react-native';
import type { SpaceName } from '../theme/tokens';
import { aligned, flow, justified, rowGaps } from './flexStyles';

export interface StackProps extends ViewProps {
  gap?: SpaceName;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[
        rowGaps[gap],
        align && aligned[align],
        justify && justified[justify],
        grow && flow.grow,
        style,
      ]}
      {...rest}
    />
  );
}
