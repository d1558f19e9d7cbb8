import { Client } from 'pg';

/** Copies a scratch database's rows aside. Putting them back is far quicker than making them again. */
export async function takeSnapshot(url: string) {
  const client = new Client(url);
  await client.connect();
  // In order of creation, so that each table follows those that it refers to.
  const { rows } = await client.query(`
    select relname from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname !~ '^(catalog|kysely)'
    order by oid`);
  const forEach = (statement: (table: string) => string) =>
    rows.map(({ relname }) => `${statement(relname)};`).join('');
  await client.query(forEach(table => `create temp table kept_${table} as table ${table}`));
  return {
    restore: () =>
      client.query(
        forEach(table => `delete from ${table}`) +
          forEach(table => `insert into ${table} overriding system value table kept_${table}`),
      ),
    close: () => client.end(),
  };
}
