import type { Catalog } from '@topoff/core/schemas/catalog';

export interface CatalogRepository {
  /** Undefined when there is none, or it still has the version that the caller holds. */
  read(unlessVersion?: string): Promise<Catalog | undefined>;
  addIfMissing(catalog: Catalog): Promise<void>;
  replace(catalog: Catalog): Promise<void>;
}
