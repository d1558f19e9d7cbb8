import type { TableSpec } from './database';
import { USERS } from './users';

export interface LinkRow {
  id: string;
  athleteId: string | null;
  supervisorId: string | null;
  kind: 'parent' | 'staff' | null;
  status: 'invited' | 'active' | 'revoked';
  code: string | null;
  createdAt: string;
}

export const LINKS: TableSpec<LinkRow> = {
  key: link => link.id,
  references: { athleteId: [USERS, 'cascade'], supervisorId: [USERS, 'cascade'] },
};

export interface TeamRow {
  id: string;
  name: string;
  ownerId: string;
  createdAt: string;
}

export const TEAMS: TableSpec<TeamRow> = {
  key: team => team.id,
  references: { ownerId: [USERS, 'cascade'] },
};
