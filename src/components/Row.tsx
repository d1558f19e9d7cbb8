import { StyleSheet } from 'react-native';
import { space, type SpaceName } from '../theme/tokens';
import { Stack, type StackProps } from './Stack';

interface Props extends StackProps {
  wrap?: boolean;
  /** Between wrapped lines, if not `gap`. */
  lineGap?: SpaceName;
}

export function Row({ gap = 'sm', align = 'center', wrap, lineGap = gap, style, ...rest }: Props) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && [styles.wrap, { rowGap: space[lineGap] }], style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
