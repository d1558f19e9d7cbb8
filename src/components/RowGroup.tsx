import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label?: string;
  /** Small print under the group. */
  note?: string;
  children: ReactNode;
}

export function RowGroup({ label, note, children }: Props) {
  return (
    <Stack gap="sm">
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Card gap="none" style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
      {note ? (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
