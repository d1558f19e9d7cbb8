import { randomUUID } from 'node:crypto';
import type { PlanBasis, Profile } from '@topoff/core/schemas/profile';
import type { AthleteRepository } from '../../server/src/store/athletes';
import type { MemoryDatabase, TableSpec } from './database';
import { LINKS } from './linkTables';
import { nameOf, USERS } from './users';

interface AthleteRow {
  userId: string;
  profile: Profile;
  bases: PlanBasis[];
  adjustedBy: string | null;
  adjustedOn: string | null;
  epoch: string;
  rev: number;
  fileRev: number;
}

export const ATHLETES: TableSpec<AthleteRow> = {
  key: athlete => athlete.userId,
  references: { userId: [USERS, 'cascade'], adjustedBy: [USERS, 'set null'] },
};

export const activeLinksOf = (db: MemoryDatabase, athleteId: string) =>
  db.table(LINKS).filter(link => link.athleteId === athleteId && link.status === 'active');

export const hasParent = (db: MemoryDatabase, athleteId: string) =>
  activeLinksOf(db, athleteId).some(link => link.kind === 'parent');

/** False when the athlete has no profile. */
export const touchFile = (db: MemoryDatabase, id: string, patch?: Partial<AthleteRow>) =>
  db.table(ATHLETES).update(
    row => row.userId === id,
    ({ rev }) => ({ ...patch, rev: rev + 1, fileRev: rev + 1 }),
  ) > 0;

export function athleteRepository(db: MemoryDatabase): AthleteRepository {
  const athletes = db.table(ATHLETES);
  const basesOf = (id: string) => athletes.get(id)?.bases ?? [];

  function recordOf(userId: string) {
    const user = db.table(USERS).get(userId);
    const row = athletes.get(userId);
    if (!user || !row) {
      return [];
    }
    return {
      userId,
      displayName: user.displayName,
      email: user.email,
      profile: row.profile,
      hasParent: hasParent(db, userId),
      sweatMlPerHour: row.bases.at(-1)?.sweatMlPerHour ?? null,
      adjustments: row.bases.at(-1)?.adjustments ?? null,
      adjustedBy: row.adjustedOn ? { name: nameOf(db, row.adjustedBy), on: row.adjustedOn } : null,
    };
  }

  return {
    // Transactions already run one at a time.
    async lock() {},
    findMany: async ids => [...new Set(ids)].flatMap(recordOf),
    async saveProfile(userId, profile) {
      if (!touchFile(db, userId, { profile })) {
        athletes.put({
          userId,
          profile,
          bases: [],
          adjustedBy: null,
          adjustedOn: null,
          epoch: randomUUID(),
          rev: 1,
          fileRev: 1,
        });
      }
    },
    async setAdjuster(id, adjuster) {
      touchFile(db, id, { adjustedBy: adjuster?.userId ?? null, adjustedOn: adjuster?.on ?? null });
    },
    bases: async id => basesOf(id),
    async saveBases(id, bases) {
      if (bases.length > 0) {
        const byDate = new Map([...basesOf(id), ...bases].map(basis => [basis.from, basis]));
        touchFile(db, id, {
          bases: [...byDate.values()].sort((a, b) => a.from.localeCompare(b.from)),
        });
      }
    },
  };
}
