import type {
  Follow,
  FollowedJournal,
  FollowRepository,
  RosterEntry,
  SessionRevs,
} from '../store/follows';
import { hasParentSql } from './access';
import { prepared, type Db } from './connection';

const FOLLOWS_SQL = `(
  select user_id, user_id as athlete_id, rev, time_zone from athletes
  union all
  select supervisor_id, athlete_id, rev, time_zone
  from links join athletes on user_id = athlete_id where status = 'active'
) follows`;

const selectOfUsers = prepared<Follow>(`select * from ${FOLLOWS_SQL} where user_id = any($1)`);
const selectOfAthletes = prepared<Follow>(
  `select * from ${FOLLOWS_SQL} where athlete_id = any($1)`,
);

const selectSessionRevs = prepared<SessionRevs>(`
  select token_hash, users.rev as account_rev,
    (select coalesce(sum(rev), 0)::bigint from ${FOLLOWS_SQL} where user_id = users.id)
      as journal_revs
  from sessions join users on users.id = user_id
  where token_hash = any($1) and expires_at > $2`);

const selectJournals = prepared<FollowedJournal>(`
  select user_id as athlete_id, epoch, rev, time_zone from athletes
  where user_id = any(array(
    select athlete_id from links where supervisor_id = $1 and status = 'active'))
  order by user_id`);

// Look-ups rather than joins, which PostgreSQL would plan as scans of every user or membership.
const entriesWhere = (condition: string) =>
  prepared<RosterEntry>(`
    with memberships as (
      select supervisor_id || ' ' || athlete_id as pair, array_agg(team_id order by team_id) as ids
      from team_staff staff (team_id, supervisor_id) join team_members using (team_id)
      where ${condition} group by 1
    )
    select link.id as link_id, supervisor_id, athlete_id, athlete.*,
      (select count(*) > 0 from athletes where user_id = athlete_id) as has_journal,
      ${hasParentSql('link.athlete_id')} as has_parent,
      coalesce(
        (select jsonb_object_agg(pair, ids) from memberships) -> (supervisor_id || ' ' || athlete_id),
        '[]') as team_ids
    from links link cross join lateral (
      select display_name, email is null as managed from users where id = athlete_id limit 1
    ) athlete
    where status = 'active' and ${condition}
    order by lower(display_name), athlete_id`);

const selectRoster = entriesWhere('supervisor_id = $1');
const selectEntries = entriesWhere('supervisor_id = any($1) and athlete_id = any($2)');

export const followRepository = (db: Db): FollowRepository => ({
  ofUsers: userIds => selectOfUsers(db, userIds),
  ofAthletes: athleteIds => selectOfAthletes(db, athleteIds),
  sessionRevs: (tokenHashes, now) => selectSessionRevs(db, tokenHashes, now),
  journals: supervisorId => selectJournals(db, supervisorId),
  roster: supervisorId => selectRoster(db, supervisorId),
  rosterEntries: (supervisorIds, athleteIds) => selectEntries(db, supervisorIds, athleteIds),
});
