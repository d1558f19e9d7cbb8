import type { PlanBasis, Profile } from '@topoff/core/schemas/profile';
import type { Generated, JSONColumnType } from 'kysely';
import type { AttemptWindow } from '../store/attempts';
import type { SessionRecord } from '../store/sessions';
import type { UserRecord } from '../store/users';
import type { PeopleTables } from './peopleTables';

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
export interface Tables extends PeopleTables {
  athletes: AthletesTable;
  attempts: AttemptWindow;
  planBases: { athleteId: string; fromDate: string; basis: JSONColumnType<PlanBasis> };
  sessions: SessionRecord;
  users: UserRecord;
}
