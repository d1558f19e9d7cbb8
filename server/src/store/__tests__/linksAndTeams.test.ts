import { randomUUID } from 'node:crypto';
import { addUser, describeStores, NOW } from '../../test-utils/stores';

const LATER = '2027-06-10T13:00:00.000Z';

describeStores('links and teams', store => {
  const userId = async () => (await addUser(store)).id;

  async function addTeam() {
    const team = { id: randomUUID(), name: 'Sharks', ownerId: await userId(), createdAt: NOW };
    expect(await store.teams.add(team)).toBe(true);
    return team;
  }

  const workoutOf = (team, id, date, startTime = '16:00') => ({
    teamId: team.id,
    id,
    seriesId: 'series',
    date,
    startTime,
    durationMin: 60,
    type: 'Swim',
    intensity: 'high' as const,
    game: false,
    createdBy: team.ownerId,
    excusedIds: [],
  });

  test('links are saved, replaced, listed oldest first, and go with either person', async () => {
    const athleteId = await userId();
    const linkAt = async createdAt => ({
      id: randomUUID(),
      athleteId,
      supervisorId: await userId(),
      kind: 'staff' as const,
      status: 'invited' as const,
      direct: false,
      teamIds: [],
      createdAt,
    });
    const [newer, older] = [await linkAt(LATER), await linkAt(NOW)];
    await store.links.save([newer, older]);
    const approved = { ...older, status: 'active' as const, direct: true, teamIds: ['a', 'b'] };
    await store.links.save([approved]);
    expect(await store.links.ofAthletes([athleteId])).toEqual([approved, newer]);
    expect(await store.links.ofSupervisor(newer.supervisorId)).toEqual([newer]);
    expect(await store.links.find(older.id)).toEqual(approved);

    await store.links.remove([older.id]);
    await store.users.remove(newer.supervisorId);
    expect(await store.links.ofAthletes([athleteId])).toEqual([]);
  });

  test("a team's lists are kept apart, and each holds a person once", async () => {
    const { createdAt, ...team } = await addTeam();
    const [colleague, member, applicant] = [await userId(), await userId(), await userId()];
    expect(await store.teams.add({ ...team, createdAt, ownerId: member })).toBe(false);
    await store.teams.enlist(team.id, 'staffIds', colleague);
    await store.teams.enlist(team.id, 'memberIds', member);
    await store.teams.enlist(team.id, 'memberIds', member);
    await store.teams.enlist(team.id, 'applicantIds', applicant);
    const staffIds = [team.ownerId, colleague].sort();
    const record = { ...team, staffIds, memberIds: [member], applicantIds: [applicant] };
    expect(await store.teams.ofStaff(colleague)).toEqual([record]);
    expect(await store.teams.ofAthletes([member, applicant])).toEqual([record]);
    expect(await store.teams.ofAthletes([colleague])).toEqual([]);

    await store.teams.strike(team.id, 'memberIds', [member, applicant]);
    await store.teams.update(team.id, { ownerId: colleague });
    expect(await store.teams.find(team.id)).toEqual({
      ...record,
      ownerId: colleague,
      memberIds: [],
    });
    await store.teams.remove(team.id);
    expect(await store.teams.ofAthletes([applicant])).toEqual([]);
  });

  test("team workouts are read from each team's date, in time order", async () => {
    const [one, two] = [await addTeam(), await addTeam()];
    const late = workoutOf(one, 'a', '2027-06-10');
    const early = workoutOf(one, 'b', '2027-06-10', '06:00');
    const others = workoutOf(two, 'a', '2027-06-09');
    await store.teamWorkouts.save([late, early, workoutOf(one, 'c', '2027-06-09'), others]);
    const starts = [
      { teamId: one.id, date: '2027-06-10' },
      { teamId: two.id, date: '2027-06-01' },
    ];
    expect(await store.teamWorkouts.from(starts)).toEqual([others, early, late]);
    expect(await store.teamWorkouts.from(starts, 1)).toEqual([others, early]);
  });

  test('an excuse outlasts an edit, and a canceled workout leaves its id behind', async () => {
    const [team, athleteId] = [await addTeam(), await userId()];
    const { teamWorkouts } = store;
    const workout = workoutOf(team, 'a', '2027-06-10');
    await teamWorkouts.save([workout]);
    await teamWorkouts.setExcused(team.id, 'a', athleteId, true);
    await teamWorkouts.save([{ ...workout, game: true }]);
    const edited = { ...workout, game: true, excusedIds: [athleteId] };
    expect(await teamWorkouts.find(team.id, 'a')).toEqual(edited);
    await teamWorkouts.setExcused(team.id, 'a', athleteId, false);
    expect(await teamWorkouts.find(team.id, 'a')).toEqual({ ...edited, excusedIds: [] });

    await teamWorkouts.remove(team.id, ['a']);
    expect(await teamWorkouts.find(team.id, 'a')).toBeUndefined();
    const had = ['a', 'series', 'b'].map(id => teamWorkouts.hasHad(team.id, id));
    expect(await Promise.all(had)).toEqual([true, true, false]);
  });

  test('a code is unique, is taken once, and is removed by holder or by age', async () => {
    const { id: teamId } = await addTeam();
    const codeOf = (code, purpose, expiresAt = LATER) => ({
      code,
      purpose,
      issuerId: null,
      athleteId: null,
      teamId,
      expiresAt,
    });
    const records = [codeOf('A', 'team'), codeOf('B', 'colleague'), codeOf('C', 'team', NOW)];
    await Promise.all(records.map(store.codes.add));
    expect(await store.codes.add(codeOf('A', 'colleague'))).toBe(false);
    await store.codes.removeExpired(NOW);
    expect(await store.codes.of('team', 'teamId', [teamId])).toEqual([records[0]]);
    await store.codes.removeOf('colleague', 'teamId', teamId);
    expect(await store.codes.find('B')).toBeUndefined();
    expect((await Promise.all(['A', 'A'].map(store.codes.take))).sort()).toEqual([false, true]);
  });
});
