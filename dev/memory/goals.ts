import type { GoalRepository } from '../../server/src/store/goals';
import { touchFile } from './athletes';
import type { MemoryDatabase } from './database';
import { byText, GOALS } from './journalTables';
import { nameOf } from './users';

export function goalRepository(db: MemoryDatabase): GoalRepository {
  const table = db.table(GOALS);
  return {
    list: async (...athleteIds) =>
      table
        .filter(goal => athleteIds.includes(goal.athleteId))
        .sort(byText(goal => goal.startDate + goal.id))
        .map(goal => ({ ...goal, setByName: nameOf(db, goal.setBy) })),
    async add(goals) {
      for (const goal of goals) {
        table.put(goal);
        touchFile(db, goal.athleteId);
      }
    },
    async remove(athleteId, id) {
      table.remove(goal => goal.athleteId === athleteId && goal.id === id);
      touchFile(db, athleteId);
    },
  };
}
