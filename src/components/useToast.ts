import { createContext, useContext } from 'react';

export interface Toaster {
  /** Replaces the toast on show. With `onUndo` it has an Undo button and stays longer. */
  show(message: string, options?: { onUndo?(): unknown }): void;
  error(message: string): void;
  dismiss(): void;
}

export const ToasterContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('This component needs a ToastHost above it.');
  return toaster;
}
