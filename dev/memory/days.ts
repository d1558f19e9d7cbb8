import type { DayRepository } from '../../server/src/store/days';
import { ATHLETES, touchFile } from './athletes';
import { keyOf, type MemoryDatabase } from './database';
import { DAYS, GOALS, LOGS, WORKOUTS, type DayRow } from './journalTables';

export function touchDay(
  db: MemoryDatabase,
  { athleteId, date }: Pick<DayRow, 'athleteId' | 'date'>,
  patch?: Partial<DayRow>,
): void {
  const athlete = db.table(ATHLETES).get(athleteId);
  if (athlete) {
    const rev = athlete.rev + 1;
    db.table(ATHLETES).put({ ...athlete, rev });
    db.table(DAYS).put({
      ...db.table(DAYS).get(keyOf(athleteId, date)),
      ...patch,
      athleteId,
      date,
      rev,
    });
  }
}

export function dayRepository(db: MemoryDatabase): DayRepository {
  const touch: DayRepository['touch'] = async days => days.forEach(day => touchDay(db, day));
  return {
    touch,
    async touchTeam(teamId) {
      const days = db.table(WORKOUTS).filter(row => row.teamId === teamId && !row.deleted);
      await touch(days);
      return [...new Set(days.map(day => day.athleteId))];
    },
    async touchMentionsOf(userId) {
      const days = [
        ...db.table(WORKOUTS).filter(row => row.createdBy === userId && !row.deleted),
        ...db
          .table(LOGS)
          .filter(row => row.loggedBy === userId)
          .flatMap(row => row.entry ?? []),
        ...db.table(DAYS).filter(row => row.assignedBy === userId),
      ].filter(day => day.athleteId !== userId);
      const goals = db.table(GOALS).filter(row => row.setBy === userId);
      const adjusted = db.table(ATHLETES).filter(row => row.adjustedBy === userId);
      const files = [...goals.map(row => row.athleteId), ...adjusted.map(row => row.userId)];
      await touch(days);
      files.forEach(id => touchFile(db, id));
      return [...new Set([...days.map(day => day.athleteId), ...files])];
    },
    setChoices: async (day, { wakeTime, swaps }) => touchDay(db, day, { wakeTime, swaps }),
    assign: async assignments =>
      assignments.forEach(({ meals, assignedBy, ...day }) =>
        touchDay(db, day, { meals, assignedBy }),
      ),
    async changedSince(athleteId, rev) {
      const days = db.table(DAYS).filter(row => row.athleteId === athleteId && row.rev > rev);
      return days
        .map(day => day.date)
        .sort()
        .reverse();
    },
  };
}
