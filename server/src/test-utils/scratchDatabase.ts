import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  siblingDatabaseUrl,
} from '../../../dev/server/databases';

/** An empty database on the server at DATABASE_URL, or else on localhost. */
export async function createScratchDatabase() {
  const url = siblingDatabaseUrl(
    process.env.DATABASE_URL ?? 'postgres://localhost:5432',
    `topoff_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
