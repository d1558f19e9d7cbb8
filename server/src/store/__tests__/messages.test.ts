import { randomUUID } from 'node:crypto';
import { addLink, addUser, describeStores, NOW } from '../../test-utils/stores';

const EARLIER = '2027-06-09T12:00:00.000Z';
const LATER = '2027-06-09T18:00:00.000Z';
const ALL = { limit: 10 };
const idsOf = items => items.map(item => item.id);

describeStores('messages and inboxes', store => {
  let coach, parent, ana, ben;
  beforeEach(async () => {
    coach = await addUser(store, { role: 'coach', displayName: 'Coach' });
    parent = await addUser(store, { role: 'parent' });
    ben = await addUser(store, { displayName: 'Ben' });
    ana = await addUser(store, { displayName: 'ana' });
    for (const athlete of [ana, ben]) {
      await addLink(store, athlete, coach);
      await addLink(store, athlete, parent);
    }
  });

  /** To both athletes, and shared with the parent for Ana alone. */
  async function add(details = {}) {
    const message = {
      id: randomUUID(),
      fromId: coach.id,
      fromRole: 'coach',
      teamId: null,
      title: 'Water',
      body: 'Drink up',
      status: 'sent',
      sendAt: NOW,
      claimedAt: null,
      createdAt: NOW,
      ...details,
    };
    await store.messages.add(message, [
      { athleteId: ben.id, sharedWithParents: false },
      { athleteId: ana.id, sharedWithParents: true },
    ]);
    return message;
  }
  const schedule = () => add({ status: 'scheduled', sendAt: LATER });

  test('an id is taken once', async () => {
    const message = await add();
    expect(await store.messages.add({ ...message, title: 'Again' }, [])).toBe(false);
    expect(await store.messages.find(message.id)).toEqual(message);
  });

  test('pages go newest first, also among messages of one instant', async () => {
    const [a, b, oldest, c] = [
      await add(),
      await add(),
      await add({ sendAt: EARLIER }),
      await add(),
    ];
    for (const list of [
      page => store.messages.listSent(coach.id, page),
      page => store.inboxes.list(ana.id, page),
    ]) {
      expect(idsOf(await list({ limit: 2 }))).toEqual([c.id, b.id]);
      expect(idsOf(await list({ limit: 3, after: b.id }))).toEqual([a.id, oldest.id]);
      expect(await list({ limit: 3, after: 'unknown' })).toEqual([]);
    }
  });

  test("the sender's pages begin with what is scheduled, soonest first", async () => {
    const last = await add({ status: 'scheduled', sendAt: '2027-07-01T00:00:00.000Z' });
    const [sent, first, second] = [await add(), await schedule(), await schedule()];
    const page = async (after?) =>
      idsOf(await store.messages.listSent(coach.id, { limit: 2, after }));
    expect(await page()).toEqual([first.id, second.id]);
    expect(await page(second.id)).toEqual([last.id, sent.id]);
  });

  test('the sender sees delivery and reading, of linked athletes only', async () => {
    const { id } = await add();
    expect(await store.inboxes.markDelivered([ana.id], [id], EARLIER)).toEqual([]);
    expect(await store.inboxes.markDelivered([ana.id], [id], NOW)).toEqual([coach.id]);
    expect(await store.inboxes.markDelivered([ana.id], [id], NOW)).toEqual([]);
    expect(await store.inboxes.markRead(ben.id, [id, 'unknown'])).toEqual([coach.id]);
    expect(await store.inboxes.markRead(ben.id, [id])).toEqual([]);
    expect(await store.inboxes.markRead(coach.id, [id])).toEqual([]);

    expect(await store.messages.recipients(id)).toMatchObject([
      { displayName: 'ana', delivery: 'delivered', read: false, sharedWithParents: true },
      { displayName: 'Ben', delivery: 'not_delivered', read: true, sharedWithParents: false },
    ]);
    const counts = { recipientNames: ['ana', 'Ben'], recipientCount: 2, deliveredCount: 1 };
    expect(await store.messages.findSent(coach.id, id)).toMatchObject(counts);
    expect(await store.messages.findSent(parent.id, id)).toBeUndefined();

    await addLink(store, ana, coach, 'revoked');
    expect(await store.messages.findSent(coach.id, id)).toMatchObject({ recipientNames: ['Ben'] });
  });

  test('a parent has a copy of what is shared, with unread marks of their own', async () => {
    const { id } = await add();
    await store.inboxes.markRead(ana.id, [id]);
    expect(await store.inboxes.list(parent.id, ALL)).toMatchObject([
      { id, fromName: 'Coach', read: false, copyOf: [{ athleteId: ana.id, displayName: 'ana' }] },
    ]);
    expect(await store.inboxes.countUnread(parent.id)).toBe(1);
    expect(await store.inboxes.countUnread(ana.id)).toBe(0);

    await addLink(store, ana, parent, 'revoked');
    expect(await store.inboxes.list(parent.id, ALL)).toEqual([]);
  });

  test('a message outlives its sender, without the name', async () => {
    const { id } = await add();
    await schedule();
    await store.users.remove(coach.id);
    expect(await store.inboxes.list(ana.id, ALL)).toMatchObject([
      { id, fromName: null, fromRole: 'coach', copyOf: [] },
    ]);
    expect(await store.inboxes.upcoming(ana.id, 10)).toEqual([]);
  });

  test('one of many claims wins, until it has gone stale', async () => {
    const { id } = await schedule();
    expect(await store.messages.due(NOW)).not.toContain(id);
    expect(await store.messages.due(LATER)).toContain(id);
    const claims = await Promise.all([1, 2, 3].map(() => store.messages.claim(id, NOW, EARLIER)));
    expect(claims.filter(Boolean)).toMatchObject([{ id, claimedAt: NOW }]);
    expect(await store.messages.cancel(id, NOW)).toBe(false);
    expect(await store.messages.claim(id, LATER, LATER)).toBeDefined();

    await store.messages.finish(id, 'sent', [ana.id]);
    expect(await store.messages.claim(id, LATER, '2028-01-01T00:00:00.000Z')).toBeUndefined();
    expect(idsOf(await store.inboxes.list(ana.id, ALL))).toEqual([id]);
    expect(await store.inboxes.list(ben.id, ALL)).toEqual([]);
  });

  test('a scheduled message is upcoming until it is dropped, and then only parents have it', async () => {
    const sent = await add();
    const { id, title, body } = await schedule();
    await store.messages.dropScheduled([{ athleteId: ben.id, supervisorId: coach.id }]);
    expect(await store.inboxes.upcoming(ana.id, 10)).toEqual([{ id, title, body, sendAt: LATER }]);
    expect(await store.inboxes.upcoming(ben.id, 10)).toEqual([]);
    expect(idsOf(await store.inboxes.list(ben.id, ALL))).toEqual([sent.id]);

    expect(await store.messages.cancel(id, NOW)).toBe(true);
    expect(await store.inboxes.upcoming(ana.id, 10)).toEqual([]);
    expect(idsOf(await store.messages.listSent(coach.id, ALL))).toEqual([sent.id]);

    await store.messages.removeUnaddressed(LATER);
    expect(await store.messages.copiedParentIds(id)).toEqual([parent.id]);
    expect(idsOf(await store.inboxes.list(ana.id, ALL))).toEqual([sent.id]);
    expect(await store.inboxes.list(parent.id, ALL)).toMatchObject([
      { id, canceled: true, sendAt: NOW },
      { id: sent.id, canceled: false },
    ]);

    await store.users.remove(ana.id);
    await store.messages.removeUnaddressed(NOW);
    expect(await store.messages.find(id)).toMatchObject({ status: 'canceled' });
    await store.messages.removeUnaddressed(LATER);
    expect(await store.messages.find(id)).toBeUndefined();
    expect(await store.messages.find(sent.id)).toBeDefined();
  });

  test('a push is pending until it is delivered', async () => {
    const { id, title, body } = await add();
    const both = [ana.id, ben.id];
    expect(await store.inboxes.markPushed([ana.id], id, NOW)).toEqual([
      { athleteId: ana.id, delivered: false },
    ]);
    expect(await store.inboxes.pendingPushes(both, NOW)).toEqual([
      { id, title, body, athleteId: ana.id, pushedAt: NOW },
    ]);
    expect(await store.inboxes.pendingPushes(both, LATER)).toEqual([]);
    await store.inboxes.markDelivered(both, [id], NOW);
    expect(await store.inboxes.pendingPushes(both, NOW)).toEqual([]);
  });
});
