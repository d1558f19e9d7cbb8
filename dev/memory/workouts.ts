import { workoutSchema, type Workout } from '@topoff/core/schemas/workout';
import type { Span } from '../../server/src/store/days';
import type { WorkoutRepository } from '../../server/src/store/workouts';
import { ATHLETES } from './athletes';
import { keyOf, type MemoryDatabase } from './database';
import { touchDay } from './days';
import { byText, isInSpan, WORKOUTS, type WorkoutRow } from './journalTables';
import { TEAMS } from './linkTables';

const columnsSchema = workoutSchema.omit({ teamName: true });

const workoutOf = (db: MemoryDatabase, row: WorkoutRow): Workout => ({
  ...columnsSchema.parse(row),
  teamName: db.table(TEAMS).get(row.teamId)?.name ?? null,
});

export const workoutsIn = (db: MemoryDatabase, spans: readonly Span[]) =>
  db
    .table(WORKOUTS)
    .filter(row => !row.deleted && spans.some(span => isInSpan(span, row)))
    .sort(byText(row => row.date + row.startTime + row.id))
    .map(row => workoutOf(db, row));

export function workoutRepository(db: MemoryDatabase): WorkoutRepository {
  const table = db.table(WORKOUTS);
  return {
    inSpans: async spans => workoutsIn(db, spans),
    findMany: async (athleteId, ids) =>
      ids
        .flatMap(id => table.get(keyOf(athleteId, id)) ?? [])
        .map(row => ({ workout: workoutOf(db, row), deleted: row.deleted })),
    async save(workouts) {
      for (const workout of workouts.filter(({ athleteId }) => db.table(ATHLETES).get(athleteId))) {
        const before = table.get(keyOf(workout.athleteId, workout.id));
        if (!before || before.deleted || before.teamId === workout.teamId) {
          table.put({ ...columnsSchema.parse(workout), deleted: false });
          [before ?? workout, workout].forEach(day => touchDay(db, day));
        }
      }
    },
    async remove(workouts) {
      for (const { athleteId, id } of workouts) {
        const row = table.get(keyOf(athleteId, id));
        if (row && !row.deleted) {
          table.put({ ...row, deleted: true });
          touchDay(db, row);
        }
      }
    },
  };
}
