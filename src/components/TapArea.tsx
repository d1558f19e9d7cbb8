import type { ReactNode } from 'react';
import { Tappable } from './Tappable';

/** More room for a thumb to do what a button nearby does. Screen readers get only that button. */
export function TapArea({ onPress, children }: { onPress?(): void; children: ReactNode }) {
  if (!onPress) return children;
  return (
    <Tappable role="none" accessible={false} tabIndex={-1} onPress={onPress}>
      {children}
    </Tappable>
  );
}
