import type { AssignedMeal, Swap } from '@topoff/core/schemas/day';
import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { Workout } from '@topoff/core/schemas/workout';
import type { AthleteDay, Span } from '../../server/src/store/days';
import type { GoalRecord } from '../../server/src/store/goals';
import type { LogKind } from '../../server/src/store/logs';
import { ATHLETES } from './athletes';
import { keyOf, type TableSpec } from './database';
import { TEAMS } from './linkTables';
import { USERS } from './users';

export interface DayRow extends AthleteDay {
  rev: number;
  wakeTime?: string | null;
  swaps?: Swap[];
  meals?: AssignedMeal[] | null;
  assignedBy?: string | null;
}

export const DAYS: TableSpec<DayRow> = {
  key: row => keyOf(row.athleteId, row.date),
  references: { athleteId: [ATHLETES, 'cascade'], assignedBy: [USERS, 'set null'] },
};

export type WorkoutRow = Omit<Workout, 'teamName'> & { deleted: boolean };

export const WORKOUTS: TableSpec<WorkoutRow> = {
  key: row => keyOf(row.athleteId, row.id),
  references: {
    athleteId: [ATHLETES, 'cascade'],
    teamId: [TEAMS, 'set null'],
    createdBy: [USERS, 'set null'],
  },
};

export interface LogRow {
  athleteId: string;
  kind: LogKind;
  id: string;
  loggedBy: string | null;
  /** Null once deleted. */
  entry: FoodLog | DrinkLog | null;
}

export const LOGS: TableSpec<LogRow> = {
  key: row => keyOf(row.athleteId, row.kind, row.id),
  group: row => row.athleteId,
  references: { athleteId: [ATHLETES, 'cascade'], loggedBy: [USERS, 'set null'] },
};

export const GOALS: TableSpec<GoalRecord> = {
  key: row => keyOf(row.athleteId, row.id),
  references: { athleteId: [ATHLETES, 'cascade'], setBy: [USERS, 'set null'] },
};

export const isInSpan = (span: Span, { athleteId, date }: AthleteDay) =>
  athleteId === span.athleteId && date >= span.from && date <= span.to;

export const byText =
  <Row>(textOf: (row: Row) => string) =>
  (a: Row, b: Row) =>
    textOf(a) < textOf(b) ? -1 : 1;
