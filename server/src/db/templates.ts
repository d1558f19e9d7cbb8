import { sql } from 'kysely';
import type { TemplateRepository } from '../store/templates';
import type { Db } from './connection';

export const templateRepository = (db: Db): TemplateRepository => ({
  list: ownerId =>
    db
      .selectFrom('mealTemplates')
      .select(['id', 'name', 'kind', 'meals'])
      .where('ownerId', '=', ownerId)
      .orderBy(sql`lower(name)`)
      .execute(),
  async save(ownerId, { id, name, kind, meals }) {
    const columns = { name, kind, meals: JSON.stringify(meals) };
    await db
      .insertInto('mealTemplates')
      .values({ ownerId, id, ...columns })
      .onConflict(conflict => conflict.columns(['ownerId', 'id']).doUpdateSet(columns))
      .execute();
  },
  async remove(ownerId, id) {
    await db
      .deleteFrom('mealTemplates')
      .where('ownerId', '=', ownerId)
      .where('id', '=', id)
      .execute();
  },
});
