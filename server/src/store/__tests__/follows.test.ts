import { randomUUID } from 'node:crypto';
import { addAthlete, addLink, addUser, describeStores, NOW, TODAY } from '../../test-utils/stores';

const LATER = '2027-07-01T00:00:00.000Z';
const timeZone = 'America/New_York';

describeStores('follows', store => {
  async function squad() {
    const coach = await addUser(store, { role: 'coach' });
    const zoe = await addAthlete(store, { displayName: 'Zoe' });
    const former = await addAthlete(store);
    await addLink(store, zoe, coach);
    await addLink(store, former, coach, 'revoked');
    return { coach, zoe, former };
  }

  test('a journal is followed by its athlete and by those with an active link', async () => {
    const { coach, zoe, former } = await squad();
    const [follow, ...others] = await store.follows.ofUsers([coach.id, coach.id]);
    expect([follow, others]).toEqual([
      { userId: coach.id, athleteId: zoe.id, rev: 2, timeZone },
      [],
    ]);

    await store.days.touch([{ athleteId: zoe.id, date: TODAY }]);
    expect(new Set(await store.follows.ofAthletes([zoe.id, former.id]))).toEqual(
      new Set([
        { userId: coach.id, athleteId: zoe.id, rev: 3, timeZone },
        { userId: zoe.id, athleteId: zoe.id, rev: 3, timeZone },
        { userId: former.id, athleteId: former.id, rev: 2, timeZone },
      ]),
    );
  });

  test("a live session has its account's rev and the sum of its journals'", async () => {
    const { coach, former } = await squad();
    const tokenHash = randomUUID();
    await store.sessions.add({ tokenHash, userId: coach.id, expiresAt: LATER });
    await store.users.bumpRevs([coach.id]);
    await addLink(store, former, coach);
    expect(await store.follows.sessionRevs([tokenHash, 'unknown'], NOW)).toEqual([
      { tokenHash, accountRev: 1, journalRevs: 4 },
    ]);
    expect(await store.follows.sessionRevs([tokenHash], LATER)).toEqual([]);
  });

  test("a roster has the active links by name, with only the supervisor's teams", async () => {
    const { coach, zoe, former } = await squad();
    const ana = await addAthlete(store, { displayName: 'ana' });
    await addLink(store, ana, coach);
    const rival = await addUser(store, { role: 'coach' });
    await addLink(store, zoe, await addUser(store, { role: 'parent' }));
    for (const { id } of [coach, rival]) {
      await store.teams.add({ id, name: 'Sharks', ownerId: id, createdAt: NOW });
      await store.teams.enlist(id, 'memberIds', zoe.id);
    }
    const roster = await store.follows.roster(coach.id);
    expect(roster).toEqual([
      expect.objectContaining({ athleteId: ana.id, teamIds: [], hasParent: false }),
      {
        linkId: expect.any(String),
        supervisorId: coach.id,
        athleteId: zoe.id,
        displayName: 'Zoe',
        managed: false,
        hasParent: true,
        teamIds: [coach.id],
        hasJournal: true,
      },
    ]);
    expect(await store.follows.rosterEntries([coach.id, rival.id], [zoe.id, former.id])).toEqual([
      roster[1],
    ]);
  });
});
