import type { User } from '@topoff/core/schemas/user';
import type { AccessRepository, SessionFacts, SubjectFacts } from '../store/access';
import { prepared, type Db } from './connection';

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

const selectSession = prepared<User & Omit<SessionFacts, 'user'>>(`
  select id, role, display_name, email, users.created_at, rev as account_rev, expires_at,
    (${subjectsSql('users.id', '$2')}) as subject
  from sessions join users on users.id = sessions.user_id
  where token_hash = $1`);

const selectSubjects = prepared<{ facts: SubjectFacts }>(subjectsSql('$1', 'any($2)'));

export const accessRepository = (db: Db): AccessRepository => ({
  async ofSession(tokenHash, athleteId) {
    // With a null, a one-off plan would look cheaper, and PostgreSQL would plan every call afresh.
    const [row] = await selectSession(db, tokenHash, athleteId ?? '');
    if (!row) {
      return undefined;
    }
    const { id, role, displayName, email, createdAt, accountRev, expiresAt, subject } = row;
    return { user: { id, role, displayName, email, createdAt }, accountRev, expiresAt, subject };
  },
  subjects: async (actorId, athleteIds) =>
    (await selectSubjects(db, actorId, athleteIds)).map(row => row.facts),
});
