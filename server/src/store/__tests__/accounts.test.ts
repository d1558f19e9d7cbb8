import {
  addAthlete,
  addLink,
  addUser,
  describeStores,
  NOW,
  PROFILE,
  TODAY,
} from '../../test-utils/stores';

const LATER = '2027-06-09T14:00:00.000Z';
const LATEST = '2027-06-09T15:00:00.000Z';

describeStores('accounts', store => {
  test('an email belongs to one user, and any number can have none', async () => {
    const [sam, child] = [await addUser(store), await addUser(store, { email: null })];
    expect(await store.users.findByEmail(sam.email)).toEqual(sam);
    expect(await store.users.add({ ...sam, id: 'twin' })).toBe(false);
    expect(await store.users.add({ ...child, id: 'sibling' })).toBe(true);
    expect(await store.users.update(child.id, { email: sam.email })).toBe(false);
    expect(await store.users.update(child.id, { email: 'own@example.com' })).toBe(true);
    await store.users.bumpRevs([child.id]);
    expect(await store.users.find(child.id)).toEqual({
      ...child,
      email: 'own@example.com',
      rev: 1,
    });
  });

  test('a transaction that throws leaves nothing behind, not even a cascade', async () => {
    const sam = await addAthlete(store);
    const failing = store.transaction(async tx => {
      await tx.users.remove(sam.id);
      await tx.users.add({ ...sam, id: 'never' });
      throw new Error('refused');
    });
    await expect(failing).rejects.toThrow('refused');
    expect(await store.users.find('never')).toBeUndefined();
    expect(await store.athletes.findMany([sam.id])).toHaveLength(1);
  });

  test('sessions are extended, and removed by token, by user or by age', async () => {
    const { id: userId } = await addUser(store);
    const hashes = ['a', 'b', 'c', 'd'];
    const expiries = () =>
      Promise.all(hashes.map(async hash => (await store.access.ofSession(hash, null))?.expiresAt));
    await Promise.all(
      hashes.map(tokenHash => store.sessions.add({ tokenHash, userId, expiresAt: LATER })),
    );
    await Promise.all(['a', 'b', 'c'].map(hash => store.sessions.extend(hash, LATEST)));
    await store.sessions.removeExpired(LATER);
    await store.sessions.remove('c');
    expect(await expiries()).toEqual([LATEST, LATEST, undefined, undefined]);
    await store.sessions.removeAllOf(userId, 'a');
    expect(await expiries()).toEqual([LATEST, undefined, undefined, undefined]);
  });

  test('a session comes with what its user is to an athlete', async () => {
    const [child, newcomer] = [await addAthlete(store, { email: null }), await addUser(store)];
    const [parent, coach] = [
      await addUser(store, { role: 'parent' }),
      await addUser(store, { role: 'coach' }),
    ];
    await addLink(store, child, parent);
    await addLink(store, newcomer, coach);
    await store.sessions.add({ tokenHash: 'parent', userId: parent.id, expiresAt: LATER });
    const { birthDate, timeZone } = PROFILE;
    const subject = {
      athleteId: child.id,
      linked: true,
      hasParent: true,
      managed: true,
      handedOverAt: null,
      birthDate,
      timeZone,
    };
    expect(await store.access.ofSession('parent', child.id)).toEqual({
      user: {
        id: parent.id,
        role: 'parent',
        displayName: 'Sam',
        email: parent.email,
        createdAt: NOW,
      },
      accountRev: 0,
      expiresAt: LATER,
      subject,
    });
    expect(await store.access.subjects(coach.id, [child.id, parent.id, 'nobody'])).toEqual([
      { ...subject, linked: false },
    ]);
    expect(await store.access.subjects(coach.id, [newcomer.id])).toMatchObject([
      { linked: true, hasParent: false, birthDate: null },
    ]);
  });

  test('attempts count within a window, and start again after it', async () => {
    await store.attempts.count('key', NOW, LATER);
    await store.attempts.count('key', NOW, LATEST);
    await store.attempts.refund('key');
    expect(await store.attempts.count('key', NOW, LATEST)).toEqual({
      key: 'key',
      count: 2,
      resetsAt: LATER,
    });
    expect(await store.attempts.count('key', LATER, LATEST)).toEqual({
      key: 'key',
      count: 1,
      resetsAt: LATEST,
    });
    await store.attempts.removeExpired(LATEST);
    expect(await store.attempts.count('key', NOW, LATER)).toMatchObject({ count: 1 });
  });

  test("an athlete has the newest basis's facts, and loses only the name of a deleted adjuster", async () => {
    const [sam, dietitian] = [
      await addAthlete(store),
      await addUser(store, { role: 'dietitian', displayName: 'Dee' }),
    ];
    const [first] = await store.athletes.bases(sam.id);
    const second = { ...first, from: TODAY, sweatMlPerHour: 900 };
    await store.athletes.saveBases(sam.id, [{ ...second, sweatMlPerHour: 800 }]);
    await store.athletes.saveBases(sam.id, [second]);
    await store.athletes.setAdjuster(sam.id, { userId: dietitian.id, on: TODAY });
    expect(await store.athletes.bases(sam.id)).toEqual([first, second]);
    expect(await store.athletes.findMany([sam.id, dietitian.id])).toMatchObject([
      { profile: PROFILE, sweatMlPerHour: 900, adjustedBy: { name: 'Dee', on: TODAY } },
    ]);
    await store.users.remove(dietitian.id);
    expect(await store.athletes.findMany([sam.id])).toMatchObject([
      { adjustedBy: { name: null, on: TODAY } },
    ]);
  });

  test('the catalog is seeded once, replaced at will, and read only when it differs', async () => {
    const catalog = version => ({ version, items: [], beverages: [] });
    expect(await store.catalog.read()).toBeUndefined();
    await store.catalog.addIfMissing(catalog('1'));
    await store.catalog.addIfMissing(catalog('2'));
    expect(await store.catalog.read('1')).toBeUndefined();
    await store.catalog.replace(catalog('3'));
    expect(await store.catalog.read('1')).toEqual(catalog('3'));
  });
});
