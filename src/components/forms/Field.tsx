import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a FieldRow. */
  grow?: boolean;
}

interface Props extends FieldProps {
  /** Takes a whole line of its FieldRow. */
  wide?: boolean;
  children: ReactNode;
}

const NARROWEST = 88;

/** A label above a control, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, grow, wide, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = wide ? '100%' : NARROWEST * fontScale;
  return (
    <Stack gap="sm" style={grow && [styles.grow, { flexBasis }]}>
      {!hideLabel && (
        <Text variant="captionStrong" color="soft">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite" accessible>
          <Icon icon={CircleAlert} color="danger" size={17} />
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });
