import type { TeamList, TeamRepository, TeamRow } from '../../server/src/store/teams';
import type { MemoryDatabase } from './database';
import { oldestFirst, TEAM_PEOPLE, TEAMS } from './linkTables';

export function teamRepository(db: MemoryDatabase): TeamRepository {
  const teams = db.table(TEAMS);
  const people = db.table(TEAM_PEOPLE);

  function recordOf({ id, name, ownerId }: TeamRow) {
    const idsIn = (list: TeamList) =>
      people
        .filter(row => row.teamId === id && row.list === list)
        .map(row => row.userId)
        .sort();
    return {
      id,
      name,
      ownerId,
      staffIds: idsIn('staffIds'),
      memberIds: idsIn('memberIds'),
      applicantIds: idsIn('applicantIds'),
    };
  }

  function listing(userIds: readonly string[], lists: TeamList[]) {
    const rows = people.filter(row => lists.includes(row.list) && userIds.includes(row.userId));
    const teamIds = new Set(rows.map(row => row.teamId));
    return teams
      .filter(team => teamIds.has(team.id))
      .sort(oldestFirst)
      .map(recordOf);
  }

  return {
    // Transactions already run one at a time.
    async lock() {},
    async find(id) {
      const team = teams.get(id);
      return team && recordOf(team);
    },
    ofStaff: async userId => listing([userId], ['staffIds']),
    ofAthletes: async athleteIds => listing(athleteIds, ['memberIds', 'applicantIds']),
    async add(team) {
      if (teams.get(team.id)) {
        return false;
      }
      teams.put(team);
      people.put({ teamId: team.id, list: 'staffIds', userId: team.ownerId });
      return true;
    },
    async update(id, patch) {
      teams.update(team => team.id === id, patch);
    },
    async remove(id) {
      teams.remove(team => team.id === id);
    },
    enlist: async (teamId, list, userId) => people.put({ teamId, list, userId }),
    async strike(id, list, userIds) {
      people.remove(row => row.teamId === id && row.list === list && userIds.includes(row.userId));
    },
  };
}
