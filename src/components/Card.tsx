import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme/tokens';
import { SectionLabel } from './SectionLabel';
import { Stack, type StackProps } from './Stack';

interface Props extends StackProps {
  label?: string;
  /** Sits opposite the label. */
  action?: ReactNode;
}

export function Card({ label, action, style, children, ...rest }: Props) {
  return (
    <Stack style={[styles.card, style]} {...rest}>
      {label ? (
        <SectionLabel flush action={action}>
          {label}
        </SectionLabel>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    // Lets a browser move a card, as a phone does, without painting all that it holds again.
    transform: [{ translateY: 0 }],
  },
});
