import { StyleSheet } from 'react-native';
import { Stack } from '../Stack';
import { Text } from '../Text';

export function EmailLine({ label, email }: { label: string; email: string }) {
  return (
    <Stack gap="none" accessible style={styles.line}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="strong" capped>
        {email}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
