import { getCatalog, listBeverages, searchMeals } from '@topoff/core/api/catalog';
import { oncePer } from '@topoff/core/oncePer';
import type { Catalog, CatalogItem } from '@topoff/core/schemas/catalog';
import { searchCatalog } from '@topoff/core/search/searchCatalog';
import type { Api } from '../http/mount';
import { jsonList, jsonOf, jsonWith } from '../jsonText';

// A catalog never changes, and writing its items out costs more than finding them.
const catalogJson = oncePer(jsonOf<Catalog>);
const itemJson = oncePer(jsonOf<CatalogItem>);

export function catalogRoutes({ mount, context }: Api): void {
  const current = () => context.catalog.current().catalog;
  mount(getCatalog, async () => catalogJson(current()));
  mount(listBeverages, async () => ({ items: current().beverages }));
  mount(searchMeals, async ({ query }) => {
    const { items, suggestedTags } = searchCatalog(current(), query.q ?? '');
    return jsonWith({ suggestedTags }, 'items', jsonList(items.map(itemJson)));
  });
}
