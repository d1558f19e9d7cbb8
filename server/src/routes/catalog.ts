import { getCatalog, listBeverages, searchMeals } from '@topoff/core/api/catalog';
import type { ReplyOf } from '@topoff/core/api/route';
import { oncePer } from '@topoff/core/oncePer';
import { searchCatalog } from '@topoff/core/search/searchCatalog';
import { JSON_TYPE } from '../http/jsonBody';
import type { Api } from '../http/mount';

// Catalog entries never change, and writing them out costs more than finding them.
const cachedJson = oncePer((entry: object) => JSON.stringify(entry));

const resultsJson = ({ items, suggestedTags }: ReplyOf<typeof searchMeals>) =>
  `{"items":[${items.map(cachedJson).join()}],"suggestedTags":${JSON.stringify(suggestedTags)}}`;

export function catalogRoutes({ mount, context }: Api): void {
  const current = () => context.catalog.current().catalog;
  mount(getCatalog, async () => current());
  mount(listBeverages, async () => ({ items: current().beverages }));
  mount(searchMeals, async ({ query, reply }) => {
    reply.type(JSON_TYPE).serializer(resultsJson);
    return searchCatalog(current(), query.q ?? '');
  });
}
