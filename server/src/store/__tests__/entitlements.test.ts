import { addUser, describeStores, NOW } from '../../test-utils/stores';

const JULY = '2027-07-01T00:00:00.000Z';
const AUGUST = '2027-08-01T00:00:00.000Z';

describeStores('entitlements', store => {
  test('the longer-lasting of two is kept', async () => {
    const { id: userId } = await addUser(store, { role: 'coach' });
    const expiryAfter = async expiresAt => {
      await store.entitlements.extend({ userId, productId: 'p', expiresAt });
      return (await store.entitlements.list(userId, NOW)).map(one => one.expiresAt);
    };
    expect(await expiryAfter(JULY)).toEqual([JULY]);
    expect(await expiryAfter(AUGUST)).toEqual([AUGUST]);
    expect(await expiryAfter(JULY)).toEqual([AUGUST]);
    expect(await expiryAfter(null)).toEqual([null]);
    expect(await expiryAfter(AUGUST)).toEqual([null]);
  });

  test('one is active until it expires', async () => {
    const [paying, club, free] = await Promise.all([1, 2, 3].map(() => addUser(store)));
    await store.entitlements.extend({ userId: paying.id, productId: 'p', expiresAt: JULY });
    await store.entitlements.extend({ userId: club.id, productId: 'club', expiresAt: null });
    const ids = [paying.id, club.id, free.id];

    expect(new Set(await store.entitlements.entitledAmong(ids, NOW))).toEqual(
      new Set([paying.id, club.id]),
    );
    expect(await store.entitlements.entitledAmong(ids, JULY)).toEqual([club.id]);
    expect(await store.entitlements.list(paying.id, JULY)).toEqual([
      { userId: paying.id, productId: 'p', expiresAt: JULY, active: false },
    ]);
  });
});
