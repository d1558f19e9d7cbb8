import {
  idsToConfirm,
  messagesToTrigger,
  withConfirmed,
  withPush,
  withTriggers,
} from '../messageAlerts';

const message = { id: 'm', title: 'Water', body: 'Have a glass.', sendAt: '2027-06-09T20:00:00Z' };
const minutesAfter = minutes => Date.parse(message.sendAt) + minutes * 60_000;
const waiting = { items: [], upcoming: [message] };
const sent = { items: [message], upcoming: [] };
const canceled = { items: [], upcoming: [] };

function sync(inbox, before, minutes) {
  const triggers = messagesToTrigger(inbox, before, minutesAfter(minutes));
  return { triggers, alerts: withTriggers(before, triggers, inbox) };
}
const ahead = sync(waiting, [], -60);

test('a scheduled message is confirmed once, and only after it has gone out', () => {
  expect(ahead.triggers).toEqual([message]);
  expect(idsToConfirm(ahead.alerts, waiting.items)).toEqual([]);
  expect(idsToConfirm(ahead.alerts, sent.items)).toEqual(['m']);
  expect(idsToConfirm(withConfirmed(ahead.alerts, ['m']), sent.items)).toEqual([]);
});

test('a trigger that may be running late outlives the sending, and is then forgotten', () => {
  const confirmed = withConfirmed(ahead.alerts, ['m']);
  expect(sync(sent, confirmed, 5).triggers).toEqual([message]);
  expect(sync(sent, confirmed, 61)).toEqual({ triggers: [], alerts: [] });
});

test('one that fired offline is still confirmed days later', () => {
  const offline = sync(waiting, ahead.alerts, 3000);
  expect(offline.triggers).toEqual([]);
  expect(idsToConfirm(sync(sent, offline.alerts, 4000).alerts, sent.items)).toEqual(['m']);
});

test('a canceled one leaves nothing', () => {
  expect(sync(canceled, ahead.alerts, -30)).toEqual({ triggers: [], alerts: [] });
});

test('one that is about to go out, or has by a clock ahead of ours, is left to its push', () => {
  expect(sync(waiting, [], -0.01).triggers).toEqual([]);
  expect(sync(sent, [], -2).triggers).toEqual([]);
  expect(sync(waiting, withPush([], 'm'), -2).triggers).toEqual([]);
});

test('only the latest pushes are remembered, and no trigger makes room for them', () => {
  const alerts = Array.from({ length: 80 }, (_, index) => `p${index}`).reduce(
    withPush,
    ahead.alerts,
  );
  expect(alerts).toHaveLength(51);
  expect([alerts[0].id, alerts[50].id]).toEqual(['m', 'p79']);
});
