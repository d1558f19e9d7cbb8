import { itemsById } from '@topoff/core/food/catalogItems';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { FastifyBaseLogger } from 'fastify';
import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../catalog/readCatalog';
import type { Repositories } from '../store/store';

const REFRESH_MS = 2000;

function indexed(catalog: Catalog) {
  const items = itemsById(catalog);
  const beverages = new Map(catalog.beverages.map(beverage => [beverage.id, beverage]));
  return {
    catalog,
    item: (id: string) => items.get(id),
    beverage: (id: string) => beverages.get(id),
  };
}

async function seedCatalog(store: Repositories): Promise<Catalog> {
  const bundled = await readCatalog(DEFAULT_CATALOG_FOLDER);
  await store.catalog.addIfMissing(bundled);
  return bundled;
}

/** Holds the catalog in memory and follows `load-catalog`. A new database gets the bundled one. */
export async function openLiveCatalog(store: Repositories, logger: FastifyBaseLogger) {
  let current = indexed((await store.catalog.read()) ?? (await seedCatalog(store)));
  async function refresh() {
    const newer = await store.catalog.read(current.catalog.version);
    current = newer ? indexed(newer) : current;
  }
  const timer = setInterval(
    () => refresh().catch(err => logger.warn({ err }, 'catalog check failed')),
    REFRESH_MS,
  );
  return { current: () => current, refresh, stop: () => clearInterval(timer) };
}
export type LiveCatalog = Awaited<ReturnType<typeof openLiveCatalog>>;
