import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../db/preferences';
import { useAccount } from './useAccount';
import { useFiles } from './useHeld';

/** The setter is handed the latest value, so that quick taps all count. It throws if it can't save. */
export function usePreference<Key extends keyof Preferences>(key: Key) {
  const { preferences } = useAccount();
  const value = useStore(preferences.store, all => all[key]);
  const change = useCallback(
    (next: (current: Preferences[Key]) => Preferences[Key]) =>
      preferences.update(all => ({ [key]: next(all[key]) })),
    [preferences, key],
  );
  return [value, change] as const;
}

/** The viewer's units, whoever is on the screen. */
export function useUnits() {
  const [chosen] = usePreference('units');
  const { userId } = useAccount();
  return useFiles(files => files.get(userId)?.athlete.units) ?? chosen ?? 'metric';
}
