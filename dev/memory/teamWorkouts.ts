import type { TeamWorkoutRepository, TeamWorkoutRow } from '../../server/src/store/teamWorkouts';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';
import { TEAMS } from './linkTables';
import { USERS } from './users';

type Row = TeamWorkoutRow & { deleted: boolean };

const TEAM_WORKOUTS: TableSpec<Row> = {
  key: row => keyOf(row.teamId, row.id),
  references: { teamId: [TEAMS, 'cascade'], createdBy: [USERS, 'set null'] },
};

const EXCUSES: TableSpec<{ teamId: string; workoutId: string; athleteId: string }> = {
  key: row => keyOf(row.teamId, row.workoutId, row.athleteId),
  references: { teamId: [TEAMS, 'cascade'], athleteId: [USERS, 'cascade'] },
};

const byTime = (a: TeamWorkoutRow, b: TeamWorkoutRow) =>
  a.date.localeCompare(b.date) || a.startTime.localeCompare(b.startTime);

export function teamWorkoutRepository(db: MemoryDatabase): TeamWorkoutRepository {
  const workouts = db.table(TEAM_WORKOUTS);
  const excuses = db.table(EXCUSES);

  const excusesFor = (teamId: string, workoutId: string) =>
    excuses.filter(row => row.teamId === teamId && row.workoutId === workoutId);

  const live = (teamId: string, matches: (row: Row) => boolean) =>
    workouts
      .filter(row => row.teamId === teamId && matches(row))
      .sort(byTime)
      .flatMap(({ deleted, ...workout }) => {
        const excusedIds = excusesFor(teamId, workout.id).map(row => row.athleteId);
        return deleted ? [] : { ...workout, excusedIds: excusedIds.sort() };
      });

  return {
    find: async (teamId, id) => live(teamId, row => row.id === id)[0],
    from: async (starts, limit) =>
      starts
        .flatMap(({ teamId, date }) => live(teamId, row => row.date >= date).slice(0, limit))
        .sort(byTime),
    hasHad: async (teamId, id) =>
      workouts.find(row => row.teamId === teamId && [row.id, row.seriesId].includes(id)) !==
      undefined,
    save: async saved => saved.forEach(workout => workouts.put({ ...workout, deleted: false })),
    async remove(teamId, ids) {
      workouts.update(row => row.teamId === teamId && ids.includes(row.id), { deleted: true });
    },
    async setExcused(teamId, workoutId, athleteId, excused) {
      const excuse = { teamId, workoutId, athleteId };
      if (excused) {
        excuses.put(excuse);
      } else {
        excuses.remove(row => EXCUSES.key(row) === EXCUSES.key(excuse));
      }
    },
  };
}
