import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconShape } from './icons/Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const TONES = {
  info: { color: 'water', icon: Info },
  success: { color: 'mint', icon: CircleCheck },
  warning: { color: 'warning', icon: TriangleAlert },
  danger: { color: 'danger', icon: CircleAlert },
  offline: { color: 'soft', icon: CloudOff },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  icon?: IconShape;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  children,
}: Props) {
  const { color } = TONES[tone];
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: tint(color, 0.1), borderColor: tint(color, 0.25) }]}
    >
      <Icon icon={icon} color={color} size={title ? 20 : 18} />
      <Stack gap="sm" grow>
        <Stack
          gap="none"
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
        >
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? (
            <Text variant="caption" color={title ? 'soft' : 'text'}>
              {message}
            </Text>
          ) : null}
        </Stack>
        {children}
        {action && (
          <Row>
            <Button small variant="secondary" {...action} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.button, borderWidth: 1 },
});
