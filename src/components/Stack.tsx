import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type SpaceName } from '../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
