import type { Page } from '../../store/messages';

const PAGE_SIZE = 50;

export async function readPage<Item extends { id: string }>(
  after: string | undefined,
  list: (page: Page) => Promise<Item[]>,
) {
  const found = await list({ after, limit: PAGE_SIZE + 1 });
  const items = found.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, next: last && found.length > PAGE_SIZE ? last.id : null };
}
