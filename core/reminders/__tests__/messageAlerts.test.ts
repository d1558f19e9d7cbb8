import { firedIds, idsAt, messagesToTrigger, movedTo, withTriggers } from '../messageAlerts';
import { MAX_REMINDERS } from '../planReminders';

const message = { id: 'm', title: 'Water', body: 'Have a glass.', sendAt: '2027-06-09T20:00:00Z' };
const minutesAfter = minutes => Date.parse(message.sendAt) + minutes * 60_000;
const waiting = { items: [], upcoming: [message] };
const sent = { items: [message], upcoming: [] };
const canceled = { items: [], upcoming: [] };
const numbered = length => Array.from({ length }, (_, index) => `n${index}`);

function sync(inbox, before, minutes, pendingIds = []) {
  const now = minutesAfter(minutes);
  const seen = movedTo('shown', before, firedIds(inbox, before, pendingIds, now));
  const triggers = messagesToTrigger(inbox, seen, now);
  return { triggers, alerts: withTriggers(seen, triggers) };
}
const ahead = sync(waiting, [], -60);

test('a scheduled message counts as shown once its trigger has fired, offline too', () => {
  expect(ahead).toEqual({ triggers: [message], alerts: [{ id: 'm', stage: 'set' }] });
  const fired = { triggers: [], alerts: [{ id: 'm', stage: 'shown' }] };
  expect(sync(sent, ahead.alerts, 1)).toEqual(fired);
  expect(sync(waiting, ahead.alerts, 3000)).toEqual(fired);
});

test('a trigger that runs late is kept for an hour, and never counts as shown', () => {
  expect(sync(sent, ahead.alerts, 5, ['m'])).toEqual(ahead);
  expect(sync(sent, ahead.alerts, 61, ['m'])).toEqual({ triggers: [], alerts: [] });
});

test('a trigger that the system lost before its time is set again', () => {
  expect(sync(waiting, ahead.alerts, -30)).toEqual(ahead);
});

test('a canceled one leaves nothing', () => {
  expect(sync(canceled, ahead.alerts, -30, ['m'])).toEqual({ triggers: [], alerts: [] });
});

test('one that is about to go out, or has by a clock ahead of ours, is left to its push', () => {
  expect(sync(waiting, [], -0.01).triggers).toEqual([]);
  expect(sync(sent, [], -2).triggers).toEqual([]);
  expect(sync(waiting, movedTo('shown', [], ['m']), -2).triggers).toEqual([]);
});

test("the soonest messages get the room that reminders leave in Android's 50", () => {
  const upcoming = numbered(20).map(id => ({ ...message, id }));
  const { alerts } = sync({ items: [], upcoming }, [], -60);
  expect(idsAt('set', alerts)).toEqual(numbered(50 - MAX_REMINDERS));
});

test('only the latest shown are remembered, and no trigger makes room for them', () => {
  const { alerts } = sync(waiting, movedTo('confirmed', ahead.alerts, numbered(80)), -30, ['m']);
  expect(idsAt('confirmed', alerts)).toEqual(numbered(80).slice(30));
  expect(idsAt('set', alerts)).toEqual(['m']);
});
