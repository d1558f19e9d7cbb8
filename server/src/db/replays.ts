import type { ReplayRepository } from '../store/replays';
import { prepared, type Db } from './connection';

const insertMarks = prepared(`
  insert into replay_marks select * from unnest($1::text[]) athlete_id, unnest($2::text[]) mark
  on conflict do nothing returning mark`);

const selectMarks = prepared<{ athleteId: string; mark: string }>(
  'select athlete_id, mark from replay_marks where athlete_id = any($1) and mark = any($2)',
);

export const replayRepository = (db: Db): ReplayRepository => ({
  add: async (athleteIds, marks) => (await insertMarks(db, athleteIds, marks)).length,
  find: (athleteIds, marks) => selectMarks(db, athleteIds, marks),
});
