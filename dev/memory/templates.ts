import type { Template } from '@topoff/core/schemas/mealPlan';
import type { TemplateRepository } from '../../server/src/store/templates';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';
import { USERS } from './users';

const TEMPLATES: TableSpec<{ ownerId: string; template: Template }> = {
  key: row => keyOf(row.ownerId, row.template.id),
  references: { ownerId: [USERS, 'cascade'] },
};

export function templateRepository(db: MemoryDatabase): TemplateRepository {
  const templates = db.table(TEMPLATES);
  return {
    list: async ownerId =>
      templates
        .filter(row => row.ownerId === ownerId)
        .map(row => row.template)
        .sort((a, b) => a.name.localeCompare(b.name)),
    save: async (ownerId, template) => templates.put({ ownerId, template }),
    async remove(ownerId, id) {
      templates.remove(row => row.ownerId === ownerId && row.template.id === id);
    },
  };
}
