import { createContext, useContext } from 'react';

/** A function is called when the toast appears, so that it doesn't hold up the change itself. */
export type Wording = string | (() => string);

export interface Toaster {
  /** Replaces the toast on show. With `onUndo` it has an Undo button and stays longer. */
  show(message: Wording, options?: { onUndo?(): unknown }): void;
  error(message: string): void;
  dismiss(): void;
}

export const ToasterContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('This component needs a ToastHost above it.');
  return toaster;
}
