import type { CodeRecord } from '@topoff/core/links/codes';
import type { LinkRecord } from '@topoff/core/links/records';
import type { Generated } from 'kysely';
import type { ConsentWait } from '../store/consents';
import type { ResetRecord } from '../store/resets';
import type { TeamRow } from '../store/teams';
import type { TeamWorkoutRow } from '../store/teamWorkouts';

export interface PeopleTables {
  codes: CodeRecord;
  consentWaits: ConsentWait;
  links: LinkRecord;
  passwordResets: ResetRecord;
  teamApplicants: { teamId: string; athleteId: string };
  teamExcuses: { teamId: string; workoutId: string; athleteId: string };
  teamMembers: { teamId: string; athleteId: string };
  teams: TeamRow;
  teamStaff: { teamId: string; userId: string };
  teamWorkouts: TeamWorkoutRow & { deleted: Generated<boolean> };
}
