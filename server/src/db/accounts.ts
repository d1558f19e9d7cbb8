import { sql } from 'kysely';
import type { AccountRepository } from '../store/accounts';
import { anyOf, type Db } from './connection';

export const accountRepository = (db: Db): AccountRepository => ({
  async people(ids) {
    const people = await db
      .selectFrom('users')
      .select(['id', 'displayName', 'role'])
      .where('id', '=', anyOf(ids))
      .execute();
    return new Map(people.map(person => [person.id, person]));
  },
  async recipientsOf(senderId) {
    const { rows } = await sql<{ athleteId: string }>`
      select distinct athlete_id from message_recipients join messages on id = message_id
      where from_id = ${senderId}
    `.execute(db);
    return rows.map(row => row.athleteId);
  },
  async removeMessagesOnlyTo(athleteId) {
    await sql`
      delete from messages
      where id in (select message_id from message_recipients where athlete_id = ${athleteId})
        and not exists (
          select from message_recipients where message_id = id and athlete_id <> ${athleteId})
    `.execute(db);
  },
});
