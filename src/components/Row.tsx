import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface Props extends StackProps {
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props) {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
