import type { InboxMessage, MessageText } from '@topoff/core/schemas/message';
import type { InboxRepository, PendingPush } from '../store/inboxes';
import { prepared, type Db } from './connection';
import { STILL_ADDRESSED_SQL } from './messages';

/** The messages in the inbox of user $1, each with the children whose it is a copy of. */
const IN_INBOX_SQL = `
  from messages join (
    select message_id as id, array_agg(athlete_id) filter (where athlete_id <> $1) as child_ids,
      bool_and(dropped) as canceled
    from message_recipients
    where athlete_id = $1 and not dropped or shared_with_parents and athlete_id = any(array(
      select athlete_id from links where supervisor_id = $1 and kind = 'parent' and status = 'active'
    ))
    group by message_id
  ) mine using (id)
  where status <> 'scheduled'`;

const READ_SQL = 'exists (select from message_reads where message_id = id and user_id = $1)';

const selectPage = prepared<InboxMessage>(`
  select id, title, body, send_at, from_role, canceled, ${READ_SQL} as read,
    (select display_name from users where users.id = from_id) as from_name,
    to_json(array(
      select json_build_object('athleteId', users.id, 'displayName', display_name)
      from users where users.id = any(child_ids) order by lower(display_name)
    )) as copy_of
  ${IN_INBOX_SQL}
    and ($2::text is null or (send_at, seq) < (select send_at, seq from messages where id = $2))
  order by send_at desc, seq desc limit $3`);

const selectUnread = prepared<{ count: number }>(
  `select count(*) ${IN_INBOX_SQL} and not ${READ_SQL}`,
);

const selectUpcoming = prepared<MessageText>(`
  select id, title, body, send_at
  from messages join message_recipients recipient on message_id = id
  where athlete_id = $1 and status = 'scheduled' and send_at > created_at and ${STILL_ADDRESSED_SQL}
  order by send_at, seq limit $2`);

const insertReads = prepared<{ fromId: string | null }>(`
  with marked as (
    insert into message_reads (message_id, user_id)
    select id, $1::text ${IN_INBOX_SQL} and id = any($2)
    on conflict do nothing returning message_id
  )
  select distinct from_id from marked join messages on id = message_id`);

const updatePushed = prepared<{ athleteId: string; delivered: boolean }>(`
  update message_recipients set pushed_at = $3
  where athlete_id = any($1) and message_id = $2
  returning athlete_id, delivered`);

const selectPending = prepared<PendingPush>(`
  select id, title, body, athlete_id, pushed_at
  from message_recipients join messages on id = message_id
  where athlete_id = any($1) and pushed_at >= $2 and not delivered
  order by pushed_at, seq`);

const updateDelivered = prepared<{ fromId: string | null }>(`
  with marked as (
    update message_recipients set delivered = true from messages
    where message_id = id and athlete_id = any($1) and id = any($2) and send_at <= $3
      and not delivered
    returning from_id
  )
  select distinct from_id from marked`);

export const inboxRepository = (db: Db): InboxRepository => ({
  list: (userId, { after, limit }) => selectPage(db, userId, after, limit),
  countUnread: async userId => (await selectUnread(db, userId))[0]?.count ?? 0,
  upcoming: (athleteId, limit) => selectUpcoming(db, athleteId, limit),
  markRead: async (userId, messageIds) =>
    (await insertReads(db, userId, messageIds)).map(row => row.fromId),
  markPushed: (athleteIds, messageId, at) => updatePushed(db, athleteIds, messageId, at),
  pendingPushes: (athleteIds, since) => selectPending(db, athleteIds, since),
  markDelivered: async (athleteIds, messageIds, dueBy) =>
    (await updateDelivered(db, athleteIds, messageIds, dueBy)).map(row => row.fromId),
});
