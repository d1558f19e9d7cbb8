import { resolve } from 'node:path';
import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../catalog/readCatalog';
import type { Command } from './command';

export const loadCatalog: Command = {
  usage: '[folder]',
  summary: 'Replace the catalog with the seed files, all or nothing',
  async run([folder = DEFAULT_CATALOG_FOLDER], { store }) {
    // npm runs scripts from the project's root, and keeps where it was called in INIT_CWD.
    const catalog = await readCatalog(resolve(process.env.INIT_CWD ?? '', folder));
    await store.catalog.replace(catalog);
    const meals = catalog.items.filter(item => item.kind === 'meal').length;
    return `Loaded ${meals} meals, ${catalog.items.length - meals} foods and ${catalog.beverages.length} beverages.`;
  },
};
