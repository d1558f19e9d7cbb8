import { z } from 'zod';
import { beverageSchema, catalogItemSchema, catalogSchema } from '../schemas/catalog';
import { listOf, optionalText } from '../schemas/fields';
import { defineRoute } from './route';

export const getCatalog = defineRoute({
  method: 'GET',
  path: '/v1/catalog',
  summary: 'The whole catalog, for use offline',
  action: 'useOwnAccount',
  reply: catalogSchema,
});

export const searchMeals = defineRoute({
  method: 'GET',
  path: '/v1/catalog/meals',
  summary: 'Search meals and everyday foods, best first',
  action: 'useOwnAccount',
  query: z.object({ q: optionalText('A search', 100).optional() }),
  reply: listOf(catalogItemSchema).extend({
    /** Tags to try, when the search is empty or finds nothing. */
    suggestedTags: z.array(z.string()),
  }),
});

export const listBeverages = defineRoute({
  method: 'GET',
  path: '/v1/catalog/beverages',
  summary: 'List the beverages',
  action: 'useOwnAccount',
  reply: listOf(beverageSchema),
});
