import { Client, escapeIdentifier } from 'pg';
import { withDefaultUser } from '../../server/src/db/connection';

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export function siblingDatabaseUrl(address: string, name: string): string {
  const url = new URL(withDefaultUser(address));
  url.pathname = `/${name}`;
  return url.href;
}

async function onServerOf(url: string, work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: siblingDatabaseUrl(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

export const createDatabaseIfMissing = (url: string) =>
  onServerOf(url, async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      nameOf(url),
    ]);
    if (rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(nameOf(url))} template template0 encoding 'UTF8'`,
      );
    }
  });

export const dropDatabase = (url: string) =>
  onServerOf(url, client =>
    client.query(`drop database if exists ${escapeIdentifier(nameOf(url))} with (force)`),
  );
