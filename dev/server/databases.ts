import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { withDefaultUser } from '../../server/src/db/connection';

const NO_SUCH_DATABASE = '3D000';

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export function siblingDatabaseUrl(address: string, name: string): string {
  const url = new URL(withDefaultUser(address));
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new Client({
    connectionString: withDefaultUser(url),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await queryOnce(url, 'select');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) {
      throw error;
    }
    await queryOnce(
      siblingDatabaseUrl(url, 'postgres'),
      `create database ${escapeIdentifier(nameOf(url))} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(url: string): Promise<void> {
  await queryOnce(
    siblingDatabaseUrl(url, 'postgres'),
    `drop database if exists ${escapeIdentifier(nameOf(url))} with (force)`,
  );
}
