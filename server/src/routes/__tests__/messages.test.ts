import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@topoff/core/api/account';
import { unlink } from '@topoff/core/api/links';
import {
  cancelMessage,
  confirmDelivery,
  getInbox,
  getSentMessage,
  listSentMessages,
  markMessagesRead,
  sendMessage,
} from '@topoff/core/api/messages';
import { MESSAGES_PER_HOUR } from '../../services/messages/messages';
import { eventually } from '../../test-utils/eventually';
import { approveAll, entitle, joinStaff, link, teamOf } from '../../test-utils/people';
import { listen } from '../../test-utils/streams';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const TEXT = { title: 'Water', body: 'Two glasses before practice' };
const LATER = '2027-06-09T19:00:00.000Z';

const send = (from, to, details = {}) =>
  t.call(from, sendMessage, {
    body: {
      id: randomUUID(),
      audience: Array.isArray(to) ? { athleteIds: to.map(one => one.id) } : { teamId: to.id },
      ...TEXT,
      ...details,
    },
  });
const inboxOf = (person, after?) => t.call(person, getInbox, { query: { after } });
const reportOf = (from, { id }) => t.call(from, getSentMessage, { params: { id } });
const pushesOf = ({ id }) => t.ports.push.sends.filter(push => push.messageId === id);

let coach, athlete, linkId;
beforeEach(async () => {
  t.ports.push.denyPermission(false);
  [coach, athlete] = [await t.signUp('coach', 'Coach Lee'), await t.athlete({}, 'Maya')];
  linkId = (await link(t, athlete, coach)).id;
});

test('a push arrives, the inbox has the message, and it is delivered once confirmed', async () => {
  const stream = await listen(t, athlete);
  const sent = await send(coach, [athlete]);
  const { id } = sent;
  expect(sent).toMatchObject({ status: 'sent', recipients: [{ delivery: 'not_delivered' }] });
  await eventually(() => expect(stream.sync).toHaveLength(1));
  expect(stream.push).toEqual([{ id, ...TEXT }]);
  expect(await inboxOf(athlete)).toMatchObject({
    unread: 1,
    items: [{ id, ...TEXT, fromName: 'Coach Lee', read: false }],
  });

  await t.call(athlete, confirmDelivery, { body: { ids: [id] } });
  await t.call(athlete, markMessagesRead, { body: { ids: [id] } });
  const { recipients } = await reportOf(coach, sent);
  expect(recipients).toMatchObject([{ delivery: 'delivered', read: true }]);
  expect((await inboxOf(athlete)).unread).toBe(0);
});

test('with permission denied it reaches the inbox and not the device', async () => {
  t.ports.push.denyPermission(true);
  const stream = await listen(t, athlete);
  const sent = await send(coach, [athlete]);
  await eventually(() => expect(stream.sync).toHaveLength(1));
  expect(stream.push).toEqual([]);
  expect((await inboxOf(athlete)).unread).toBe(1);
  expect((await reportOf(coach, sent)).deliveredCount).toBe(0);
});

test("repeats send one message, and another sender can't use or read its id", async () => {
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => send(coach, [athlete, athlete], { id })));
  await send(coach, [athlete], { id });
  expect(pushesOf({ id })).toHaveLength(1);
  expect((await inboxOf(athlete)).items).toHaveLength(1);

  const other = await t.signUp('coach');
  await expect(send(other, [athlete], { id })).rejects.toMatchObject({ code: 'id_taken' });
  await expect(send(other, [athlete])).rejects.toMatchObject({ code: 'no_link' });
  await expect(reportOf(other, { id })).rejects.toMatchObject({ status: 404 });
  expect((await t.send(other, cancelMessage, { params: { id } })).statusCode).toBe(404);
});

test("parents see what staff send to a minor, and not an adult's messages or each other's notes", async () => {
  const [parent, adult] = [await t.signUp('parent'), await t.athlete({ birthDate: '2001-01-01' })];
  await Promise.all([link(t, athlete, parent), link(t, adult, parent), link(t, adult, coach)]);
  await send(parent, [athlete, adult]);
  await expect(send(coach, [athlete, adult])).rejects.toMatchObject({
    code: 'entitlement_required',
  });

  await entitle(t, coach);
  const { id, recipients } = await send(coach, [athlete, adult]);
  expect(recipients.map(one => one.sharedWithParents)).toEqual([true, false]);
  expect((await inboxOf(parent)).items).toMatchObject([{ id, copyOf: [{ displayName: 'Maya' }] }]);
});

test("a colleague reaches the members who approved them, on the owner's entitlement", async () => {
  const [second, third, outsider] = [await t.athlete(), await t.athlete(), await t.athlete()];
  const team = await teamOf(t, coach, [athlete, second, third]);
  const colleague = await t.signUp('dietitian');
  await expect(send(colleague, team)).rejects.toMatchObject({ status: 404 });
  await joinStaff(t, coach, team.id, colleague);
  await expect(send(colleague, team)).rejects.toMatchObject({ code: 'nobody_to_reach' });

  await Promise.all([approveAll(t, athlete), approveAll(t, second), link(t, outsider, colleague)]);
  expect(await send(colleague, team)).toMatchObject({ teamName: 'Sharks', recipientCount: 2 });
  await expect(send(colleague, [athlete, outsider])).rejects.toMatchObject({
    code: 'entitlement_required',
  });
});

describe('a scheduled message', () => {
  test('syncs ahead, and enters the inbox at its time', async () => {
    const stream = await listen(t, athlete);
    const sent = await send(coach, [athlete], { sendAt: '2027-06-09T15:00:00-04:00' });
    await eventually(() => expect(stream.sync).toHaveLength(1));
    expect(await inboxOf(athlete)).toMatchObject({
      items: [],
      upcoming: [{ id: sent.id, ...TEXT, sendAt: LATER }],
    });

    t.clock.set(LATER);
    await eventually(() => expect(stream.sync).toHaveLength(2));
    expect(stream.push).toHaveLength(1);
    expect(await inboxOf(athlete)).toMatchObject({ unread: 1, upcoming: [] });
    await expect(t.call(coach, cancelMessage, { params: sent })).rejects.toMatchObject({
      code: 'already_sent',
    });
  });

  test('stays canceled, even if its request is repeated', async () => {
    const { id } = await send(coach, [athlete], { sendAt: LATER });
    await t.call(coach, cancelMessage, { params: { id } });
    await t.call(coach, cancelMessage, { params: { id } });
    await expect(send(coach, [athlete], { id })).rejects.toMatchObject({ status: 404 });
    t.clock.set(LATER);
    await t.ports.jobs.runRecurring();
    expect(await inboxOf(athlete)).toMatchObject({ items: [], upcoming: [] });
    expect((await t.call(coach, listSentMessages)).items).toEqual([]);
  });

  test('is dropped by an unlink, and linking again does not bring it back', async () => {
    const sent = await send(coach, [athlete], { sendAt: LATER });
    await t.call(athlete, unlink, { params: { id: linkId } });
    await link(t, athlete, coach);
    expect((await inboxOf(athlete)).upcoming).toEqual([]);
    t.clock.set(LATER);
    await eventually(async () => expect((await reportOf(coach, sent)).status).toBe('failed'));
    expect(pushesOf(sent)).toEqual([]);
  });

  test.each([
    ['cancels it', id => t.call(coach, cancelMessage, { params: { id } })],
    ['unlinks', () => t.call(coach, unlink, { params: { id: linkId } })],
    ['deletes the account', () => t.call(coach, deleteAccount, { body: { password: PASSWORD } })],
  ])('still reaches the parents, marked as canceled, if the coach %s', async (_, withdraw) => {
    const parent = await t.signUp('parent');
    await link(t, athlete, parent);
    const { id } = await send(coach, [athlete], { sendAt: LATER });
    await withdraw(id);
    t.clock.set(LATER);
    await eventually(async () =>
      expect(await inboxOf(parent)).toMatchObject({
        unread: 1,
        items: [{ id, ...TEXT, canceled: true }],
      }),
    );
    expect(await inboxOf(athlete)).toMatchObject({ unread: 0, items: [], upcoming: [] });
  });

  test('is taken over from a process that claimed it and died', async () => {
    const sent = await send(coach, [athlete], { sendAt: LATER });
    await t.store.messages.claim(sent.id, LATER, LATER);
    t.clock.set(LATER);
    await t.ports.jobs.runRecurring();
    expect(pushesOf(sent)).toEqual([]);
    t.clock.advance(11_000);
    await t.ports.jobs.runRecurring();
    await eventually(() => expect(pushesOf(sent)).toHaveLength(1));
  });

  test.each(['2027-06-09T12:00:00Z', '2029-01-01T00:00:00Z'])('is refused for %s', sendAt =>
    expect(send(coach, [athlete], { sendAt })).rejects.toHaveProperty('fields.sendAt'),
  );
});

test("a deleted sender's messages stay, without the name", async () => {
  await send(coach, [athlete]);
  await t.call(coach, deleteAccount, { body: { password: PASSWORD } });
  expect((await inboxOf(athlete)).items).toMatchObject([{ ...TEXT, fromName: null }]);
});

test('sending is limited by the hour, and the inbox pages through everything', async () => {
  for (let count = 0; count < MESSAGES_PER_HOUR; count++) {
    await send(coach, [athlete], { title: `${count}` });
  }
  await expect(send(coach, [athlete])).rejects.toThrow('Too many messages.');

  const titles = [];
  let after;
  do {
    const page = await inboxOf(athlete, after);
    titles.push(...page.items.map(item => Number(item.title)));
    after = page.next;
  } while (after);
  expect(titles.reverse()).toEqual([...Array(MESSAGES_PER_HOUR).keys()]);
});
