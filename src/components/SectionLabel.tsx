import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  children: string;
  /** A count or a quiet button at the far end. */
  action?: ReactNode;
  /** Without the extra room above. */
  flush?: boolean;
}

export const SectionLabel = memo(function ({ children, action, flush }: Props) {
  return (
    <Row justify="space-between" wrap style={!flush && styles.spaced}>
      <Text variant="label" color="secondary" role="heading">
        {children}
      </Text>
      {action}
    </Row>
  );
});

const styles = StyleSheet.create({ spaced: { marginTop: space.sm } });
