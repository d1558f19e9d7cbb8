import type { NamedAthlete } from '@topoff/core/schemas/audience';
import type { MessageRecord, Page, RecipientRecord } from '../../server/src/store/messages';
import { activeLinksOf } from './athletes';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';
import { TEAMS } from './linkTables';
import { nameOf, USERS } from './users';

export const MESSAGES: TableSpec<MessageRecord> = {
  key: message => message.id,
  references: { fromId: [USERS, 'set null'], teamId: [TEAMS, 'set null'] },
};

export const RECIPIENTS: TableSpec<RecipientRecord> = {
  key: row => keyOf(row.messageId, row.athleteId),
  references: { messageId: [MESSAGES, 'cascade'], athleteId: [USERS, 'cascade'] },
};

export const READS: TableSpec<{ messageId: string; userId: string }> = {
  key: row => keyOf(row.messageId, row.userId),
  references: { messageId: [MESSAGES, 'cascade'], userId: [USERS, 'cascade'] },
};

export const textOf = ({ id, title, body, sendAt }: MessageRecord) => ({ id, title, body, sendAt });

export const hasRead = (db: MemoryDatabase, messageId: string, userId: string) =>
  db.table(READS).get(keyOf(messageId, userId)) !== undefined;

export const stillAddressed = (
  db: MemoryDatabase,
  { id, fromId }: MessageRecord,
  athleteId: string,
) =>
  db.table(RECIPIENTS).get(keyOf(id, athleteId))?.dropped === false &&
  activeLinksOf(db, athleteId).some(link => link.supervisorId === fromId);

/** In alphabetical order. */
export const withNames = <Row extends { athleteId: string }>(
  db: MemoryDatabase,
  rows: Row[],
): (Row & NamedAthlete)[] =>
  rows
    .map(row => ({ ...row, displayName: nameOf(db, row.athleteId) ?? '' }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));

/** Those of one instant stay in the order in which they were added. */
export const oldestFirst = (db: MemoryDatabase, matches: (message: MessageRecord) => unknown) =>
  db
    .table(MESSAGES)
    .filter(matches)
    .sort((a, b) => a.sendAt.localeCompare(b.sendAt));

export function pageOf(ordered: MessageRecord[], { after, limit }: Page): MessageRecord[] {
  const start = ordered.findIndex(message => message.id === after) + 1;
  return after && start === 0 ? [] : ordered.slice(start, start + limit);
}

export const copiedParentsOf = (db: MemoryDatabase, row: RecipientRecord) =>
  activeLinksOf(db, row.athleteId).flatMap(link =>
    row.sharedWithParents && link.kind === 'parent' ? link.supervisorId : [],
  );
