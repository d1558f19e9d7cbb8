import type { AccessRepository, SessionFacts, SubjectFacts } from '../store/access';
import { instantSql, prepared, type Db } from './connection';
import { gathered } from './gathered';

// Asked of many athletes at once, `exists` would be planned as a scan of every link.
export const hasParentSql = (athleteId: string) =>
  `(select count(*) > 0 from links where athlete_id = ${athleteId} and kind = 'parent' and status = 'active')`;

const subjectsSql = (actorId: string, whichIds: string) => `
  select json_build_object(
    'athleteId', subject.id,
    'linked', exists (
      select from links
      where athlete_id = subject.id and supervisor_id = ${actorId} and status = 'active'),
    'hasParent', ${hasParentSql('subject.id')},
    'managed', subject.email is null,
    'handedOverAt', subject.handed_over_at,
    'birthDate', birth_date,
    'timeZone', time_zone) as facts
  from users subject left join athletes on athletes.user_id = subject.id
  where subject.id = ${whichIds} and subject.role = 'athlete'`;

// Every request runs this, and one JSON column costs the driver far less than eight plain ones.
const selectSessions = prepared<{ facts: SessionFacts | null }>(`
  select (
    select json_build_object(
      'user', json_build_object(
        'id', id, 'role', role, 'displayName', display_name, 'email', email,
        'createdAt', ${instantSql('users.created_at')}),
      'accountRev', rev,
      'expiresAt', ${instantSql('expires_at')},
      'subject', (${subjectsSql('users.id', 'asked.athlete_id')}))
    from sessions join users on users.id = sessions.user_id
    where token_hash = asked.token_hash) as facts
  from rows from (json_to_recordset($1) as ("tokenHash" text, "athleteId" text))
    with ordinality asked(token_hash, athlete_id, place)
  order by place`);

const selectSubjects = prepared<{ facts: SubjectFacts }>(subjectsSql('$1', 'any($2)'));

export function accessRepository(db: Db): AccessRepository {
  const readSession = gathered(keys => selectSessions(db, JSON.stringify(keys)));
  return {
    ofSession: async (tokenHash, athleteId) =>
      (await readSession({ tokenHash, athleteId })).facts ?? undefined,
    subjects: async (actorId, athleteIds) =>
      (await selectSubjects(db, actorId, athleteIds)).map(row => row.facts),
  };
}
