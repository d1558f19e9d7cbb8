import type { LinkRecord } from '@topoff/core/links/records';
import type { TeamList, TeamRow } from '../../server/src/store/teams';
import { keyOf, type TableSpec } from './database';
import { USERS } from './users';

export const LINKS: TableSpec<LinkRecord> = {
  key: link => link.id,
  references: { athleteId: [USERS, 'cascade'], supervisorId: [USERS, 'cascade'] },
};

export const TEAMS: TableSpec<TeamRow> = {
  key: team => team.id,
  references: { ownerId: [USERS, 'cascade'] },
};

export const TEAM_PEOPLE: TableSpec<{ teamId: string; list: TeamList; userId: string }> = {
  key: row => keyOf(row.teamId, row.list, row.userId),
  references: { teamId: [TEAMS, 'cascade'], userId: [USERS, 'cascade'] },
};

type Created = { id: string; createdAt: string };

export const oldestFirst = (a: Created, b: Created) =>
  a.createdAt.localeCompare(b.createdAt) || a.id.localeCompare(b.id);
