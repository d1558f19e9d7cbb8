import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from './Tappable';

interface Props {
  onPress?(): void;
  /** Fills the height that its parent has to spare. */
  grow?: boolean;
  children: ReactNode;
}

/** More room for a thumb to do what a button nearby does. Screen readers get only that button. */
export function TapArea({ onPress, grow, children }: Props) {
  if (!onPress) return children;
  return (
    <Tappable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={grow && styles.grow}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
