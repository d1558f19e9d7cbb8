import { getCatalog } from '@topoff/core/api/catalog';
import { oneAtATime } from '@topoff/core/oneAtATime';
import type { Catalog } from '@topoff/core/schemas/catalog';
import { createStore } from 'zustand/vanilla';
import { readCatalog, saveCatalog } from '../db/catalog';
import type { JsonStore } from '../db/jsonStore';
import type { Api } from './api/client';

/** The whole catalog, kept on the phone so that search and logging need no network. */
export function createCatalogCopy(cache: JsonStore, api: Api) {
  const store = createStore<{ data?: Catalog; error: unknown }>(() => ({ error: null }));
  const inTurn = oneAtATime();

  /** Reads the stored copy, if there is one. */
  async function restore() {
    const held = store.getState().data ?? (await readCatalog(cache));
    if (held !== store.getState().data) {
      store.setState({ data: held });
    }
    return held;
  }

  /** Reads the stored copy, and downloads one if it is missing or not of this version. */
  const load = (version?: string) =>
    inTurn(async () => {
      const held = await restore();
      if (held && held.version === (version ?? held.version)) {
        return;
      }
      try {
        const data = await api(getCatalog);
        store.setState({ data, error: null });
        await saveCatalog(cache, data);
      } catch (error) {
        store.setState({ error });
      }
    });

  return { store, restore, load };
}
