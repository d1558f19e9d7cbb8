import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type ColorName } from '../theme/tokens';
import { Button } from './Button';
import type { IconShape } from './icons/Icon';
import { IconTile } from './icons/IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconShape;
  color?: ColorName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; icon?: IconShape; onPress(): unknown };
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, action, children }: Props) {
  return (
    <Stack gap="lg" align="center" style={styles.state}>
      <IconTile icon={icon} color={color} size={56} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="subheading" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="soft" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
      {action && <Button pill {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl },
  words: { width: '100%', maxWidth: 300 },
});
