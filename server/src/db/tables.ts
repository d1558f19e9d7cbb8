import type { Catalog } from '@topoff/core/schemas/catalog';
import type { SavedFood } from '@topoff/core/schemas/logs';
import type { PlanBasis, Profile } from '@topoff/core/schemas/profile';
import type { Generated, JSONColumnType } from 'kysely';
import type { AttemptWindow } from '../store/attempts';
import type { GoalRecord } from '../store/goals';
import type { SessionRecord } from '../store/sessions';
import type { UserRecord } from '../store/users';
import type { PeopleTables } from './peopleTables';
import type { StaffTables } from './staffTables';

interface AthletesTable {
  userId: string;
  birthDate: string;
  timeZone: string;
  profile: JSONColumnType<Profile>;
  adjustedBy: string | null;
  adjustedOn: string | null;
  epoch: Generated<string>;
  rev: Generated<number>;
  fileRev: Generated<number>;
}

/** The tables that the query builder is used on, in camel case. */
export interface Tables extends PeopleTables, StaffTables {
  athletes: AthletesTable;
  attempts: AttemptWindow;
  catalog: { singleton: Generated<true>; version: string; content: JSONColumnType<Catalog> };
  goals: GoalRecord;
  planBases: { athleteId: string; fromDate: string; basis: JSONColumnType<PlanBasis> };
  savedFoods: {
    athleteId: string;
    id: string;
    position: Generated<number>;
    food: JSONColumnType<SavedFood>;
  };
  sessions: SessionRecord;
  users: UserRecord;
}
