import type { ConsentRepository, ConsentWait } from '../../server/src/store/consents';
import { ATHLETES } from './athletes';
import type { MemoryDatabase, TableSpec } from './database';
import { USERS } from './users';

const WAITS: TableSpec<ConsentWait> = {
  key: wait => wait.athleteId,
  references: { athleteId: [USERS, 'cascade'] },
};

export function consentRepository(db: MemoryDatabase): ConsentRepository {
  const waits = db.table(WAITS);
  return {
    beginWait: async wait => waits.put(waits.get(wait.athleteId) ?? wait),
    findWait: async athleteId => waits.get(athleteId),
    async endWait(athleteId) {
      waits.remove(wait => wait.athleteId === athleteId);
    },
    overdue: async now => waits.filter(wait => wait.erasesAt <= now).map(wait => wait.athleteId),
    namingGuardian: async email =>
      db
        .table(ATHLETES)
        .filter(row => row.profile.guardianEmail === email)
        .map(row => row.userId),
  };
}
