import type { SavedFood } from '@topoff/core/schemas/logs';
import type { SavedFoodRepository } from '../../server/src/store/savedFoods';
import { ATHLETES, touchFile } from './athletes';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';

const SAVED_FOODS: TableSpec<{ athleteId: string; food: SavedFood }> = {
  key: row => keyOf(row.athleteId, row.food.id),
  references: { athleteId: [ATHLETES, 'cascade'] },
};

export function savedFoodRepository(db: MemoryDatabase): SavedFoodRepository {
  const table = db.table(SAVED_FOODS);
  return {
    list: async athleteId => table.filter(row => row.athleteId === athleteId).map(row => row.food),
    async save(athleteId, food) {
      table.put({ athleteId, food });
      touchFile(db, athleteId);
    },
    async remove(athleteId, id) {
      table.remove(row => row.athleteId === athleteId && row.food.id === id);
      touchFile(db, athleteId);
    },
  };
}
