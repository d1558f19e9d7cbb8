import { Migrator, type Migration } from 'kysely';
import { connect, type DatabaseOptions } from './connection';
import { journal } from './migrations/001_journal';
import { people } from './migrations/002_people';
import { staff } from './migrations/003_staff';

const MIGRATIONS: Record<string, Migration> = {
  '001_journal': journal,
  '002_people': people,
  '003_staff': staff,
};

const NO_TIMEOUT = 0;

/** Kysely runs them in one transaction under an advisory lock, so processes can start together. */
export async function migrate(options: DatabaseOptions): Promise<void> {
  const db = connect(options, NO_TIMEOUT);
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) {
    throw error;
  }
}
