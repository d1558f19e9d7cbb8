import type { ReactNode } from 'react';
import type { ColorName } from '../theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  color?: ColorName;
  children?: ReactNode;
}

/** The words of any row. The value drops under the title when both don't fit on a line. */
export function RowText({ title, subtitle, value, color, children }: Props) {
  const heading = (
    <Text variant="strong" color={color}>
      {title}
    </Text>
  );
  const words = (
    <Stack gap="none" grow={!children}>
      {value ? (
        <Row justify="space-between" wrap lineGap="none">
          {heading}
          <Text variant="captionStrong" color="soft">
            {value}
          </Text>
        </Row>
      ) : (
        heading
      )}
      {subtitle ? (
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
  if (!children) return words;
  return (
    <Stack gap="sm" grow>
      {words}
      {children}
    </Stack>
  );
}
