import { useDeferredValue, type ReactNode } from 'react';

/** The lower part of a long screen. It mounts once the part in view has been drawn. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
