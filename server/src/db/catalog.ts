import type { Catalog } from '@topoff/core/schemas/catalog';
import { sql } from 'kysely';
import type { CatalogRepository } from '../store/catalog';
import type { Db } from './connection';

const insert = (db: Db, catalog: Catalog) =>
  db.insertInto('catalog').values({ version: catalog.version, content: JSON.stringify(catalog) });

export const catalogRepository = (db: Db): CatalogRepository => ({
  async read(unlessVersion = '') {
    const row = await db
      .selectFrom('catalog')
      .select('content')
      .where('version', '<>', unlessVersion)
      .executeTakeFirst();
    return row?.content;
  },
  async addIfMissing(catalog) {
    await insert(db, catalog)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  },
  async replace(catalog) {
    await insert(db, catalog)
      .onConflict(conflict =>
        conflict
          .column('singleton')
          .doUpdateSet({ version: catalog.version, content: sql`excluded.content` }),
      )
      .execute();
  },
});
