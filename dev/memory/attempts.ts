import type { AttemptRepository, AttemptWindow } from '../../server/src/store/attempts';
import type { MemoryDatabase, TableSpec } from './database';

const ATTEMPTS: TableSpec<AttemptWindow> = { key: row => row.key };

export function attemptRepository(db: MemoryDatabase): AttemptRepository {
  const attempts = db.table(ATTEMPTS);
  return {
    async count(key, now, resetsAt) {
      const last = attempts.get(key);
      const next =
        last && last.resetsAt > now
          ? { ...last, count: last.count + 1 }
          : { key, count: 1, resetsAt };
      attempts.put(next);
      return next;
    },
    async refund(key) {
      attempts.update(
        row => row.key === key,
        row => ({ count: Math.max(row.count - 1, 0) }),
      );
    },
    async removeExpired(now) {
      attempts.remove(row => row.resetsAt <= now);
    },
  };
}
