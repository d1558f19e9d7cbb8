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

export const stillLinked = (db: MemoryDatabase, { fromId }: MessageRecord, athleteId: string) =>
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

export function pageOf(
  db: MemoryDatabase,
  { after, limit }: Page,
  matches: (message: MessageRecord) => unknown,
): MessageRecord[] {
  const all = oldestFirst(db, message => message.id === after || matches(message));
  const end = after ? all.findIndex(message => message.id === after) : all.length;
  return all.slice(0, Math.max(end, 0)).reverse().slice(0, limit);
}
