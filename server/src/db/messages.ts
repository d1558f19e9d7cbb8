import type { Recipient, SentMessage } from '@topoff/core/schemas/message';
import { sql } from 'kysely';
import { NAMES_IN_SUMMARY, type MessageRepository } from '../store/messages';
import { prepared, type Db } from './connection';

const RECORD = [
  'id',
  'fromId',
  'fromRole',
  'teamId',
  'title',
  'body',
  'status',
  'sendAt',
  'claimedAt',
  'createdAt',
] as const;

export const STILL_ADDRESSED_SQL = `not recipient.dropped and exists (
  select from links
  where links.athlete_id = recipient.athlete_id and supervisor_id = messages.from_id
    and links.status = 'active')`;

/** Puts the scheduled first, soonest first, and then the rest, newest first. */
const DIRECTION_SQL = `case status when 'scheduled' then 1 else -1 end`;
const RANK_SQL = `status <> 'scheduled', ${DIRECTION_SQL} * (send_at - 'epoch'), ${DIRECTION_SQL} * seq`;

const PAGE_SQL = `
  and ($2::text is null or (${RANK_SQL}) > (select ${RANK_SQL} from messages where id = $2))
  order by ${RANK_SQL} limit $3`;

const sentSql = (which: string) => `
  select messages.id, title, body, send_at, status, teams.name as team_name, reached.*
  from (select * from messages where from_id = $1 and status <> 'canceled' ${which}) messages
  left join teams on teams.id = team_id
  cross join lateral (
    select count(*) as recipient_count, count(*) filter (where delivered) as delivered_count,
      coalesce((array_agg(display_name order by lower(display_name)))[:${NAMES_IN_SUMMARY}], '{}')
        as recipient_names
    from message_recipients recipient join users on users.id = athlete_id
    where message_id = messages.id and ${STILL_ADDRESSED_SQL}
  ) reached
  order by ${RANK_SQL}`;

const selectSent = prepared<SentMessage>(sentSql('and id = $2'));
const selectSentPage = prepared<SentMessage>(sentSql(PAGE_SQL));

const selectRecipients = prepared<Recipient>(`
  select athlete_id, display_name, shared_with_parents,
    case when delivered then 'delivered' else 'not_delivered' end as delivery,
    exists (
      select from message_reads where message_id = $1 and user_id = athlete_id
    ) as read
  from messages
  join message_recipients recipient on message_id = messages.id
  join users on users.id = athlete_id
  where messages.id = $1 and ${STILL_ADDRESSED_SQL}
  order by lower(display_name)`);

const selectCopiedParents = prepared<{ id: string }>(`
  select distinct supervisor_id as id from message_recipients join links using (athlete_id)
  where message_id = $1 and shared_with_parents and kind = 'parent' and status = 'active'`);

const insertMessage = prepared(`
  with added as (
    insert into messages
      (id, from_id, from_role, team_id, title, body, status, send_at, claimed_at, created_at)
    values ($3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
    on conflict do nothing returning id
  ), addressed as (
    insert into message_recipients (message_id, athlete_id, shared_with_parents)
    select * from added, unnest($1::text[], $2::boolean[])
  )
  select id from added`);

const finishMessage = prepared(`
  with unreached as (
    update message_recipients set dropped = true where message_id = $1 and athlete_id <> all($3)
  )
  update messages set status = $2 where id = $1`);

const cancelMessage = prepared(`
  with canceled as (
    update messages set status = 'canceled', send_at = least(send_at, $2)
    where id = $1 and claimed_at is null returning id
  ), unreached as (
    update message_recipients set dropped = true from canceled where message_id = id
  )
  select id from canceled`);

const dropFromScheduled = prepared(`
  update message_recipients set dropped = true
  from messages, unnest($1::text[], $2::text[]) as ended (athlete, supervisor)
  where message_id = id and status = 'scheduled' and athlete_id = athlete and from_id = supervisor`);

export const messageRepository = (db: Db): MessageRepository => ({
  async add(message, to) {
    const added = await insertMessage(
      db,
      to.map(one => one.athleteId),
      to.map(one => one.sharedWithParents),
      ...RECORD.map(column => message[column]),
    );
    return added.length > 0;
  },
  find: id => db.selectFrom('messages').select(RECORD).where('id', '=', id).executeTakeFirst(),
  recipients: id => selectRecipients(db, id),
  copiedParentIds: async id => (await selectCopiedParents(db, id)).map(row => row.id),
  findSent: async (fromId, id) => (await selectSent(db, fromId, id))[0],
  listSent: (fromId, { after, limit }) => selectSentPage(db, fromId, after, limit),
  async due(now) {
    const rows = await db
      .selectFrom('messages')
      .select('id')
      .where('status', '=', 'scheduled')
      .where('sendAt', '<=', now)
      .orderBy('sendAt')
      .execute();
    return rows.map(row => row.id);
  },
  claim: (id, now, since) =>
    db
      .updateTable('messages')
      .set({ claimedAt: now })
      .where('id', '=', id)
      .where('status', '=', 'scheduled')
      .where(sql<boolean>`(claimed_at is null or claimed_at < ${since})`)
      .returning(RECORD)
      .executeTakeFirst(),
  async finish(id, status, athleteIds) {
    await finishMessage(db, id, status, athleteIds);
  },
  cancel: async (id, now) => (await cancelMessage(db, id, now)).length > 0,
  async dropScheduled(pairs) {
    await dropFromScheduled(
      db,
      pairs.map(pair => pair.athleteId),
      pairs.map(pair => pair.supervisorId),
    );
  },
  async removeUnaddressed(createdBefore) {
    await db
      .deleteFrom('messages')
      .where('createdAt', '<', createdBefore)
      .where(
        sql<boolean>`not exists (
          select from message_recipients where message_id = id and (shared_with_parents or not dropped))`,
      )
      .execute();
  },
});
