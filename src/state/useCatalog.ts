import type { Catalog } from '@topoff/core/schemas/catalog';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';
import type { Loadable } from './useHeld';

/** One object until the catalog changes, so core's search index is built once, at the first search. */
export function useCatalog(): Loadable<Catalog> {
  const { catalog } = useAccount();
  const { data, error } = useStore(catalog.store);
  useEffect(() => {
    void catalog.load();
  }, [catalog]);
  return { data, error, refetch: () => catalog.load() };
}
