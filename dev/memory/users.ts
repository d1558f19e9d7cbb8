import type { UserRecord, UserRepository } from '../../server/src/store/users';
import type { MemoryDatabase, TableSpec } from './database';

export const USERS: TableSpec<UserRecord> = { key: user => user.id };

export const nameOf = (db: MemoryDatabase, userId: string | null) =>
  db.table(USERS).get(userId)?.displayName ?? null;

export function userRepository(db: MemoryDatabase): UserRepository {
  const users = db.table(USERS);
  const isTaken = (email: string | null | undefined, id: string) =>
    email && users.find(user => user.email === email && user.id !== id);
  return {
    async add(user) {
      if (users.get(user.id) || isTaken(user.email, user.id)) {
        return false;
      }
      users.put(user);
      return true;
    },
    find: async id => users.get(id),
    findByEmail: async email => users.find(user => user.email === email),
    update: async (id, patch) =>
      !isTaken(patch.email, id) && users.update(user => user.id === id, patch) > 0,
    async remove(id) {
      users.remove(user => user.id === id);
    },
    async bumpRevs(ids) {
      users.update(
        user => ids.includes(user.id),
        user => ({ rev: user.rev + 1 }),
      );
    },
  };
}
