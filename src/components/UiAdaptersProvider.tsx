import { createContext, useContext, type ReactNode } from 'react';
import type { Haptics, UiAdapters } from '../services/adapters/ui';

const UiAdaptersContext = createContext<UiAdapters | null>(null);

export function UiAdaptersProvider({
  adapters,
  children,
}: {
  adapters: UiAdapters;
  children: ReactNode;
}) {
  return <UiAdaptersContext value={adapters}>{children}</UiAdaptersContext>;
}

export function useUiAdapters(): UiAdapters {
  const adapters = useContext(UiAdaptersContext);
  if (!adapters) throw new Error('This component needs a UiAdaptersProvider above it.');
  return adapters;
}

export function useHaptics(): Haptics {
  return useUiAdapters().haptics;
}
