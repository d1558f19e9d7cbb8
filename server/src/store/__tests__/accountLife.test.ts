import { addAthlete, addUser, describeStores, NOW } from '../../test-utils/stores';

const LATER = '2027-06-10T13:00:00.000Z';

describeStores("an account's life", store => {
  test('a wait for consent keeps its first deadline', async () => {
    const { id: athleteId } = await addAthlete(store);
    await store.consents.beginWait({ athleteId, erasesAt: LATER });
    await store.consents.beginWait({ athleteId, erasesAt: NOW });
    expect(await store.consents.overdue(NOW)).toEqual([]);
    expect(await store.consents.overdue(LATER)).toEqual([athleteId]);
    await store.consents.endWait(athleteId);
    expect(await store.consents.findWait(athleteId)).toBeUndefined();
  });

  test("children are found by their parent's address", async () => {
    const [{ id }] = [await addAthlete(store), await addAthlete(store)];
    const [{ profile }] = await store.athletes.findMany([id]);
    await store.athletes.saveProfile(id, { ...profile, guardianEmail: 'mom@example.com' });
    expect(await store.consents.namingGuardian('mom@example.com')).toEqual([id]);
  });

  test('only the newest reset code works, once and in time', async () => {
    const { id: userId } = await addUser(store);
    const save = codeHash => store.resets.save({ userId, codeHash, expiresAt: LATER });
    await save('old');
    await save('new');
    expect(await store.resets.take(userId, 'old', NOW)).toBe(false);
    expect(await store.resets.take(userId, 'new', LATER)).toBe(false);
    expect(await store.resets.take(userId, 'new', NOW)).toBe(true);
    expect(await store.resets.take(userId, 'new', NOW)).toBe(false);
    await save('withdrawn');
    await store.resets.remove(userId);
    expect(await store.resets.take(userId, 'withdrawn', NOW)).toBe(false);
  });

  test('people are named, and a message goes only with its sole recipient', async () => {
    const coach = await addUser(store, { role: 'coach', displayName: 'Cole' });
    const [ana, bo] = [(await addAthlete(store)).id, (await addAthlete(store)).id];
    const text = { title: 'Hi', body: 'Drink up', sendAt: NOW, createdAt: NOW, claimedAt: NOW };
    for (const [id, to] of Object.entries({ one: [ana], both: [ana, bo] })) {
      await store.messages.add(
        { ...text, id, fromId: coach.id, fromRole: 'coach', teamId: null, status: 'sent' },
        to.map(athleteId => ({ athleteId, sharedWithParents: false })),
      );
    }
    expect([...(await store.accounts.people([coach.id, 'nobody']))]).toEqual([
      [coach.id, { id: coach.id, displayName: 'Cole', role: 'coach' }],
    ]);
    expect((await store.accounts.recipientsOf(coach.id)).sort()).toEqual([ana, bo].sort());
    await store.accounts.removeMessagesOnlyTo(ana);
    expect(await store.messages.find('one')).toBeUndefined();
    expect(await store.messages.find('both')).toBeDefined();
  });
});
