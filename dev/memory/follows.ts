import type { LinkRecord } from '@topoff/core/links/records';
import { sumBy } from '@topoff/core/numbers';
import type { Follow, FollowRepository, RosterEntry } from '../../server/src/store/follows';
import { activeLinksOf, ATHLETES, hasParent } from './athletes';
import { keyOf, type MemoryDatabase } from './database';
import { LINKS, TEAM_PEOPLE } from './linkTables';
import { SESSIONS } from './sessions';
import { nameOf, USERS } from './users';

export function followRepository(db: MemoryDatabase): FollowRepository {
  const athletes = db.table(ATHLETES);
  const teamPeople = db.table(TEAM_PEOPLE);

  const everyFollow = (): Follow[] =>
    athletes.filter(Boolean).flatMap(({ userId: athleteId, rev, profile: { timeZone } }) => {
      const supervisorIds = activeLinksOf(db, athleteId).map(link => link.supervisorId);
      return [athleteId, ...supervisorIds].map(userId => ({ userId, athleteId, rev, timeZone }));
    });

  const entryOf = ({ id, supervisorId, athleteId }: LinkRecord): RosterEntry => ({
    linkId: id,
    supervisorId,
    athleteId,
    displayName: nameOf(db, athleteId) ?? '',
    managed: db.table(USERS).get(athleteId)?.email === null,
    hasParent: hasParent(db, athleteId),
    teamIds: teamPeople
      .filter(row => row.userId === athleteId && row.list === 'memberIds')
      .map(row => row.teamId)
      .filter(teamId => teamPeople.get(keyOf(teamId, 'staffIds', supervisorId)))
      .sort(),
    hasJournal: athletes.get(athleteId) !== undefined,
  });

  const entriesWhere = (matches: (link: LinkRecord) => boolean) =>
    db
      .table(LINKS)
      .filter(link => link.status === 'active' && matches(link))
      .map(entryOf)
      .sort((a, b) => a.displayName.localeCompare(b.displayName));

  return {
    ofUsers: async userIds => everyFollow().filter(one => userIds.includes(one.userId)),
    ofAthletes: async athleteIds => everyFollow().filter(one => athleteIds.includes(one.athleteId)),
    async sessionRevs(tokenHashes, now) {
      const follows = everyFollow();
      return db
        .table(SESSIONS)
        .filter(session => tokenHashes.includes(session.tokenHash) && session.expiresAt > now)
        .map(({ tokenHash, userId }) => ({
          tokenHash,
          accountRev: db.table(USERS).get(userId)?.rev ?? 0,
          journalRevs: sumBy(follows, one => (one.userId === userId ? one.rev : 0)),
        }));
    },
    journals: async supervisorId =>
      entriesWhere(link => link.supervisorId === supervisorId)
        .map(entry => entry.athleteId)
        .sort()
        .flatMap(id => athletes.get(id) ?? [])
        .map(({ userId, epoch, rev, profile }) => ({
          athleteId: userId,
          epoch,
          rev,
          timeZone: profile.timeZone,
        })),
    roster: async supervisorId => entriesWhere(link => link.supervisorId === supervisorId),
    rosterEntries: async (supervisorIds, athleteIds) =>
      entriesWhere(
        link => supervisorIds.includes(link.supervisorId) && athleteIds.includes(link.athleteId),
      ),
  };
}
