import type { SavedFoodRepository } from '../store/savedFoods';
import { touchFiles } from './athletes';
import type { Db } from './connection';

export const savedFoodRepository = (db: Db): SavedFoodRepository => ({
  async list(athleteId) {
    const rows = await db
      .selectFrom('savedFoods')
      .select('food')
      .where('athleteId', '=', athleteId)
      .orderBy('position')
      .execute();
    return rows.map(row => row.food);
  },
  async save(athleteId, saved) {
    const food = JSON.stringify(saved);
    await db
      .insertInto('savedFoods')
      .values({ athleteId, id: saved.id, food })
      .onConflict(conflict => conflict.columns(['athleteId', 'id']).doUpdateSet({ food }))
      .execute();
    await touchFiles(db, [athleteId]);
  },
  async remove(athleteId, id) {
    await db
      .deleteFrom('savedFoods')
      .where('athleteId', '=', athleteId)
      .where('id', '=', id)
      .execute();
    await touchFiles(db, [athleteId]);
  },
});
