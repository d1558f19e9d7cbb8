import {
  catalogItemSchema,
  catalogSchema,
  type Catalog,
  type CatalogItem,
} from '@topoff/core/schemas/catalog';
import { z } from 'zod';
import type { JsonStore } from './jsonStore';

const KEY = 'catalog';
const ITEMS_PER_CHUNK = 250;

const headSchema = catalogSchema.omit({ items: true }).extend({ chunkKeys: z.array(z.string()) });
// Checking thousands of items field by field would hold up Today.
const chunkSchema = z.custom<CatalogItem[]>(Array.isArray);

export async function readCatalog(cache: JsonStore): Promise<Catalog | undefined> {
  const head = await cache.read(KEY, headSchema);
  if (!head) {
    return undefined;
  }
  const { chunkKeys, ...rest } = head;
  const { values } = await cache.readMany(chunkKeys, chunkSchema);
  // One item tells whether an earlier release stored them in another shape.
  const chunks = [...values.values()].filter(([item]) => catalogItemSchema.safeParse(item).success);
  return chunks.length === chunkKeys.length ? { ...rest, items: chunks.flat() } : undefined;
}

export function saveCatalog(cache: JsonStore, { items, ...rest }: Catalog) {
  const chunks: Record<string, CatalogItem[]> = {};
  for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
    chunks[`${KEY}/${start}`] = items.slice(start, start + ITEMS_PER_CHUNK);
  }
  return cache.write({ [KEY]: { ...rest, chunkKeys: Object.keys(chunks) }, ...chunks });
}
