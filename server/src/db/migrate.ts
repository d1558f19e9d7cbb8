import { Migrator, type Migration } from 'kysely';
import type { Db } from './connection';
import { journal } from './migrations/001_journal';
import { people } from './migrations/002_people';
import { staff } from './migrations/003_staff';

const MIGRATIONS: Record<string, Migration> = {
  '001_journal': journal,
  '002_people': people,
  '003_staff': staff,
};

/** Kysely runs them in one transaction under an advisory lock, so processes can start together. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
