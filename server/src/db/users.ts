import { sql } from 'kysely';
import type { UserRepository } from '../store/users';
import type { Db } from './connection';

export const userRepository = (db: Db): UserRepository => ({
  async add(user) {
    const added = await db
      .insertInto('users')
      .values(user)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    return added.length > 0;
  },
  find: id => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
  findByEmail: email =>
    db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),
  async update(id, patch) {
    const updated = await db
      .updateTable('users')
      .set(patch)
      .where('id', '=', id)
      .where(
        sql<boolean>`not exists (select from users where email = ${patch.email ?? null} and id <> ${id})`,
      )
      .returning('id')
      .execute();
    return updated.length > 0;
  },
  async remove(id) {
    await db.deleteFrom('users').where('id', '=', id).execute();
  },
  async bumpRevs(ids) {
    await sql`
      update users set rev = rev + 1
      where id in (select id from users where id = any(${ids}) order by id for no key update)
    `.execute(db);
  },
});
