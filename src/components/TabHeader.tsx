import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  eyebrow?: string;
  title: string;
  /** The round mint button. */
  add?: { label: string; onPress(): unknown };
  /** Other controls, before the add button. */
  action?: ReactNode;
}

export function TabHeader({ eyebrow, title, add, action }: Props) {
  return (
    <Row align="flex-end" gap="xs" style={styles.header}>
      <Stack gap="none" grow>
        {eyebrow ? (
          <Text variant="eyebrow" color="mint">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Stack>
      {action}
      {add && <IconButton icon={Plus} variant="primary" {...add} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.lg, paddingBottom: space.md } });
