import type { Goal } from '@topoff/core/schemas/goal';
import type { GoalRepository } from '../store/goals';
import { touchFiles } from './athletes';
import { prepared, type Db } from './connection';

const selectGoals = prepared<Goal>(`
  select goals.id, athlete_id, metric, target, period, start_date, end_date, set_by,
    display_name as set_by_name
  from goals left join users on users.id = set_by
  where athlete_id = any($1) order by start_date, goals.id`);

export const goalRepository = (db: Db): GoalRepository => ({
  list: (...athleteIds) => selectGoals(db, athleteIds),
  async add(goals) {
    if (goals.length > 0) {
      await db.insertInto('goals').values(goals).execute();
      await touchFiles(
        db,
        goals.map(goal => goal.athleteId),
      );
    }
  },
  async remove(athleteId, id) {
    await db.deleteFrom('goals').where('athleteId', '=', athleteId).where('id', '=', id).execute();
    await touchFiles(db, [athleteId]);
  },
});
