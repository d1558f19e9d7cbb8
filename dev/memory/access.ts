import type { AccessRepository, SubjectFacts } from '../../server/src/store/access';
import { activeLinksOf, ATHLETES, hasParent } from './athletes';
import type { MemoryDatabase } from './database';
import { SESSIONS } from './sessions';
import { USERS } from './users';

export function accessRepository(db: MemoryDatabase): AccessRepository {
  const users = db.table(USERS);

  function factsOf(actorId: string, athleteId: string | null): SubjectFacts | null {
    const user = users.get(athleteId);
    if (user?.role !== 'athlete') {
      return null;
    }
    const profile = db.table(ATHLETES).get(user.id)?.profile;
    return {
      athleteId: user.id,
      linked: activeLinksOf(db, user.id).some(link => link.supervisorId === actorId),
      hasParent: hasParent(db, user.id),
      managed: user.email === null,
      handedOverAt: user.handedOverAt,
      birthDate: profile?.birthDate ?? null,
      timeZone: profile?.timeZone ?? null,
    };
  }

  return {
    async ofSession(tokenHash, athleteId) {
      const session = db.table(SESSIONS).get(tokenHash);
      const user = session && users.get(session.userId);
      if (!session || !user?.email) {
        return undefined;
      }
      const { id, role, displayName, email, createdAt, rev } = user;
      return {
        user: { id, role, displayName, email, createdAt },
        accountRev: rev,
        expiresAt: session.expiresAt,
        subject: factsOf(id, athleteId),
      };
    },
    subjects: async (actorId, athleteIds) =>
      [...new Set(athleteIds)].flatMap(id => factsOf(actorId, id) ?? []),
  };
}
