import type { Follow, FollowRepository, RosterEntry, SessionRevs } from '../store/follows';
import { hasParentSql } from './access';
import { prepared, type Db } from './connection';

const FOLLOWS_SQL = `(
  select user_id, user_id as athlete_id, rev from athletes
  union all
  select supervisor_id, athlete_id, rev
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

const entriesWhere = (condition: string) =>
  prepared<RosterEntry>(`
    select link.id as link_id, supervisor_id, athlete_id, display_name, athletes.rev,
      email is null as managed, ${hasParentSql('link.athlete_id')} as has_parent,
      to_json(array(
        select team_id from team_members join team_staff using (team_id)
        where athlete_id = link.athlete_id and user_id = supervisor_id order by 1
      )) as team_ids
    from links link
    join users on users.id = athlete_id
    left join athletes on user_id = athlete_id
    where status = 'active' and ${condition}
    order by lower(display_name), athlete_id`);

const selectRoster = entriesWhere('supervisor_id = $1');
const selectEntries = entriesWhere('supervisor_id = any($1) and athlete_id = any($2)');

export const followRepository = (db: Db): FollowRepository => ({
  ofUsers: userIds => selectOfUsers(db, userIds),
  ofAthletes: athleteIds => selectOfAthletes(db, athleteIds),
  sessionRevs: (tokenHashes, now) => selectSessionRevs(db, tokenHashes, now),
  roster: supervisorId => selectRoster(db, supervisorId),
  rosterEntries: (supervisorIds, athleteIds) => selectEntries(db, supervisorIds, athleteIds),
});
