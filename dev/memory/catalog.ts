import type { Catalog } from '@topoff/core/schemas/catalog';
import type { CatalogRepository } from '../../server/src/store/catalog';
import type { MemoryDatabase, TableSpec } from './database';

const CATALOG: TableSpec<Catalog> = { key: () => 'only' };

export function catalogRepository(db: MemoryDatabase): CatalogRepository {
  const table = db.table(CATALOG);
  return {
    read: async unlessVersion => table.find(catalog => catalog.version !== unlessVersion),
    addIfMissing: async catalog => table.put(table.get('only') ?? catalog),
    replace: async catalog => table.put(catalog),
  };
}
