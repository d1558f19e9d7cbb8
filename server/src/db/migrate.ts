import { Migrator, type Migration } from 'kysely';
import type { Db } from './connection';
import { journal } from './migrations/001_journal';

const MIGRATIONS: Record<string, Migration> = {
  '001_journal': journal,
};

/** Kysely runs them in one transaction under an advisory lock, so processes can start together. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
