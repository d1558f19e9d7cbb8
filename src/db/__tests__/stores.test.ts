import {
  DEFAULT_CATALOG_FOLDER,
  readCatalog as readSeedFiles,
} from '../../../server/src/catalog/readCatalog';
import { createDisk } from '../../test-utils/phone/disk';
import { readCatalog, saveCatalog } from '../catalog';
import { readLongText, removeLongText, saveLongText } from '../longTexts';
import { createStores } from '../stores';

describe('values past what Android can read', () => {
  async function openCache() {
    const disk = createDisk();
    return { disk, cache: await createStores(disk.open, jest.fn()).cache('sam') };
  }

  test('a long text reads back whole, and leaves nothing behind', async () => {
    const { disk, cache } = await openCache();
    const text = `x${'🏊'.repeat(700_000)}`;
    await saveLongText(cache, 'roster', text);
    expect((await readLongText(cache, 'roster')) === text).toBe(true);

    await saveLongText(cache, 'roster', 'short');
    expect(await readLongText(cache, 'roster')).toBe('short');
    await removeLongText(cache, 'roster');
    expect(disk.dump()).not.toContain('roster');
  });

  test('a catalog of 7,000 foods reads back whole, or not at all', async () => {
    const { disk, cache } = await openCache();
    const [item] = (await readSeedFiles(DEFAULT_CATALOG_FOLDER)).items;
    const items = Array.from({ length: 7000 }, (_, id) => ({ ...item, id: String(id) }));
    const catalog = { version: '1', items, beverages: [] };
    await saveCatalog(cache, catalog);
    expect(await readCatalog(cache)).toEqual(catalog);

    disk.damage(/catalog\/500$/, null);
    expect(await readCatalog(cache)).toBeUndefined();
  });

  test('a catalog stored in another shape is not used', async () => {
    const { cache } = await openCache();
    await saveCatalog(cache, { version: '1', items: [{ id: 'oats' }], beverages: [] });
    expect(await readCatalog(cache)).toBeUndefined();
  });
});
