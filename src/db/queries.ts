import type { JsonStore } from './jsonStore';
import { readLongText, removeLongText, saveLongText } from './longTexts';

export const QUERY_PREFIX = 'query';

/** The server's replies, one to a key, as react-query's persister stores them. */
export function queryStorage(cache: JsonStore) {
  const getItem = (key: string) => readLongText(cache, key);
  const removeItem = (key: string) => removeLongText(cache, key);

  async function entries() {
    const keys = await cache.keys(QUERY_PREFIX);
    return Promise.all(
      keys.map(async (key): Promise<[string, string]> => [key, (await getItem(key)) ?? '']),
    );
  }

  return {
    getItem,
    setItem: (key: string, text: string) => saveLongText(cache, key, text),
    removeItem,
    entries,
    async removeMentionsOf(ids: readonly string[]) {
      const stale = (await entries()).filter(([, text]) => ids.some(id => text.includes(id)));
      await Promise.all(stale.map(([key]) => removeItem(key)));
    },
  };
}
